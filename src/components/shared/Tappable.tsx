import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be pressed, and shows that it was. */
export function Tappable({ style, role = 'button', onPress, ...props }: TappableProps) {
  // Browsers press only buttons with the space bar; people expect it of tick boxes and options too.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...(spaceBar as object)}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
