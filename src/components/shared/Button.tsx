import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@theme/looks';
import { colors, radii, shadows, sizes, spacing } from '@theme/tokens';
import { unlayered } from '@theme/unlayered';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { inkColor, Text } from './Text';

const inks = {
  primary: 'inverse',
  secondary: 'primary',
  danger: 'inverse',
  quiet: 'accent',
  inset: 'primary',
} as const;

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof inks;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  busy,
  grow,
  style,
  ...props
}: Props & { busy?: boolean; grow?: boolean }) {
  return (
    <Tappable
      aria-busy={busy}
      {...props}
      style={[styles.pill, styles.labelled, styles[kind], grow && styles.grow, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColor(inks[kind])} />
      ) : (
        icon && <Icon name={icon} ink={inks[kind]} />
      )}
      <Text variant="control" ink={inks[kind]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A round button. Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  kind = 'secondary',
  size = sizes.target,
  style,
  ...props
}: Props & { icon: IconName; size?: number }) {
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.pill, styles[kind], { width: size, height: size }, style]}
    >
      <Icon name={icon} ink={kind === 'quiet' ? 'secondary' : inks[kind]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...unlayered,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  labelled: {
    minHeight: sizes.target + spacing.xs,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
  label: { textAlign: 'center' },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accent, ...shadows.control },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.danger },
  inset: { backgroundColor: colors.inset },
  quiet: {},
});
