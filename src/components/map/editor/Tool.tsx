import { StyleSheet } from 'react-native';
import { Icon } from '@components/shared/Icon';
import { Tappable, type TappableProps } from '@components/shared/Tappable';
import { Text } from '@components/shared/Text';
import type { IconName } from '@theme/looks';
import { colors, radii, sizes, spacing, tones } from '@theme/tokens';

/** A button of the drawing's tool bar, disabled while it has nothing to do. */
export function Tool({ label, icon, ...props }: TappableProps & { label: string; icon: IconName }) {
  return (
    <Tappable
      disabled={!props.onPress}
      {...props}
      style={[styles.tool, props['aria-expanded'] && styles.open]}
    >
      <Icon name={icon} size={18} />
      <Text variant="label">{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
