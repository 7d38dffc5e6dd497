import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text, View } from 'react-native';
import type { IconName } from '@theme/looks';
import { styleForEach } from '@theme/styleForEach';
import { radii, tones, type Tone } from '@theme/tokens';
import { unlayered } from '@theme/unlayered';
import { inkStyles, type Ink } from './Text';

/**
 * Decorative: the text or label beside it carries the meaning. The app loads Feather's font at its
 * start, so an icon is one glyph of text.
 */
export function Icon({
  name,
  size = 20,
  ink = 'primary',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, inkStyles[ink], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

export function IconDisc({
  icon,
  tone = 'accent',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View style={[styles.disc, tintStyles[tone], { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} ink={tone} />
    </View>
  );
}

export const tintStyles = styleForEach(tones, ({ tint }) => ({ backgroundColor: tint }));

const styles = StyleSheet.create({
  glyph: { ...unlayered, fontFamily: Feather.getFontFamily() },
  disc: { ...unlayered, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
