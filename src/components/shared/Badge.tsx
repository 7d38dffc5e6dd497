import { StyleSheet } from 'react-native';
import type { IconName } from '@theme/looks';
import { radii, spacing, type Tone } from '@theme/tokens';
import { Icon, tintStyles } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Badge({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}) {
  return (
    <Row gap="xs" style={[styles.badge, tintStyles[tone]]}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Text variant="label" ink={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A small icon with a few words, for a card's line of facts. */
export function Fact({ label, icon, tone }: { label: string; icon: IconName; tone?: Tone }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={14} ink={tone ?? 'secondary'} />
      <Text variant={tone ? 'label' : 'caption'} ink={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
  fact: { maxWidth: '100%' },
});
