import { Text as NativeText, type TextProps } from 'react-native';
import { styleForEach } from '@theme/styleForEach';
import { colors, textStyles, tones } from '@theme/tokens';
import { unlayered } from '@theme/unlayered';

const inks = {
  ...tones,
  primary: { ink: colors.text },
  secondary: { ink: colors.textSecondary },
  inverse: { ink: colors.onAccent },
};
export type Ink = keyof typeof inks;

export const inkColor = (ink: Ink) => inks[ink].ink;

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  ink?: Ink;
}

export function Text({ variant = 'body', ink, style, ...props }: Props) {
  const inkStyle = inkStyles[ink ?? (variant === 'caption' ? 'secondary' : 'primary')];
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[variantStyles[variant], inkStyle, style]}
    />
  );
}

const variantStyles = styleForEach(textStyles, (textStyle) => ({
  ...textStyle,
  ...unlayered,
  flexShrink: 1,
}));
export const inkStyles = styleForEach(inks, ({ ink }) => ({ color: ink }));
