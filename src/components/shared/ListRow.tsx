import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/looks';
import { sizes, spacing, type Tone } from '@theme/tokens';
import { unlayered } from '@theme/unlayered';
import { Icon, IconDisc } from './Icon';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** On the title's line, or under a long title, so that the texts keep the row's width. */
  badges?: ReactNode;
  /** At the row's end. With `onPress` it must not be pressable itself. */
  aside?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, subtitle, icon, tone, badges, aside, onPress }: Props) {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Column gap="none" grow>
        <Row wrap gap="xs">
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {badges}
        </Row>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
      {aside}
      {onPress && <Icon name="chevron-right" ink="secondary" />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Joins the parts of a subtitle, leaving out the missing ones. */
export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  row: {
    ...unlayered,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingVertical: spacing.sm + 2,
  },
});
