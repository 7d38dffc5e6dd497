import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@theme/looks';
import { spacing } from '@theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ComponentProps<typeof Button>;
  /** Without a card of its own, for use in a card or a sheet. */
  bare?: boolean;
}

export function EmptyState({ icon, title, hint, action, bare }: Props) {
  const content = (
    <Column style={styles.frame}>
      <IconDisc icon={icon} size={64} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text ink="secondary" style={styles.centred}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
  return bare ? content : <Card>{content}</Card>;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  centred: { textAlign: 'center', maxWidth: 360 },
});
