import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, tones, type Tone } from '@theme/tokens';

export type Ink = Tone | 'primary' | 'secondary' | 'inverse';

export function inkColor(ink: Ink) {
  if (ink === 'primary') return colors.text;
  if (ink === 'secondary') return colors.textSecondary;
  return ink === 'inverse' ? colors.onAccent : tones[ink].ink;
}

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
}

export function Text({
  variant = 'body',
  ink = variant === 'caption' ? 'secondary' : 'primary',
  style,
  ...props
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[textStyles[variant], { color: inkColor(ink), flexShrink: 1 }, style]}
    />
  );
}
