import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/looks';
import { colors, radii, sizes, spacing, tones, type Tone } from '@theme/tokens';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  /** A list makes the options tick boxes; a single value makes them radio buttons. */
  chosen: Value | readonly Value[] | null | undefined;
  onChoose: (value: Value) => void;
  look?: 'tiles' | 'pills';
  /** Lays a fixed set of pills out in even columns, so that none is left alone on a line. */
  columns?: number;
}

/** The list with `value` added, or taken out if it was there. */
export const toggled = <Value,>(list: readonly Value[], value: Value) =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];

export function Choices<Value extends string | number>({
  label,
  options,
  chosen,
  onChoose,
  look = 'tiles',
  columns,
}: ChoicesProps<Value>) {
  const isMultiple = Array.isArray(chosen);
  // Just too wide for one more to fit on a line.
  const even = columns
    ? ({ flexGrow: 1, flexBasis: `${100 / (columns + 1)}%` } as const)
    : undefined;
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map(({ value, label: name, hint, icon, tone, disabled }) => {
        const isChosen = isMultiple ? chosen.includes(value) : chosen === value;
        const ink = tone ?? (isChosen ? 'accent' : undefined);
        const paint = {
          backgroundColor: ink ? tones[ink].tint : colors.inset,
          borderColor: ink && isChosen ? tones[ink].ink : 'transparent',
        };
        return (
          <Tappable
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChoose(value)}
            style={[styles.option, styles[look], even, paint]}
          >
            {icon && (
              <Icon
                name={isMultiple && isChosen ? 'check' : icon}
                size={look === 'tiles' ? 22 : 16}
                ink={ink ?? 'secondary'}
              />
            )}
            <Text variant="label" ink={ink} style={styles.centred}>
              {name}
            </Text>
            {hint !== undefined && (
              <Text variant="caption" style={styles.centred}>
                {hint}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

export function TickRow({
  label,
  hint,
  checked,
  onChange,
  disabled,
}: {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.tickRow}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon name="check" size={16} ink="inverse" />}
      </View>
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    borderWidth: 2,
    alignItems: 'center',
    gap: spacing.xs,
  },
  tiles: {
    flexGrow: 1,
    flexBasis: 92,
    borderRadius: radii.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: 2,
  },
  pills: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
  },
  centred: { textAlign: 'center' },
  tickRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.target,
    paddingVertical: spacing.sm,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
