import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@theme/looks';
import { radii, tones, type Tone } from '@theme/tokens';
import { inkColor, type Ink } from './Text';

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  ink = 'primary',
}: {
  name: IconName;
  size?: number;
  ink?: Ink;
}) {
  return <Feather name={name} size={size} color={inkColor(ink)} aria-hidden />;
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
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
