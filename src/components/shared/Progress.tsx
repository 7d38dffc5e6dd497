import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii, tones, type Tone } from '@theme/tokens';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** For screen readers. */
  label: string;
  tone?: Tone;
}

const percentOf = (share: number) => Math.round(100 * Math.min(1, Math.max(0, share || 0)));
const described = ({ share, label }: Props) =>
  ({
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percentOf(share),
  }) as const;

export function ProgressBar({ tone = 'accent', ...props }: Props) {
  return (
    <View {...described(props)} style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${percentOf(props.share)}%`, backgroundColor: tones[tone].ink },
        ]}
      />
    </View>
  );
}

const ticks = Array.from({ length: 40 }, (_, index) => {
  const angle = (index / 40) * 2 * Math.PI;
  const at = (radius: number) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${at(39)}L${at(48)}`;
});

/** A ring of tick marks around a figure. */
export function ProgressDial({
  tone = 'accent',
  size = 88,
  children,
  ...props
}: Props & { size?: number; children?: ReactNode }) {
  const lit = Math.round((ticks.length * percentOf(props.share)) / 100);
  return (
    <View {...described(props)} style={[styles.dial, { width: size, height: size }]}>
      <Svg viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={ticks.slice(lit).join('')}
          stroke={colors.line}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={ticks.slice(0, lit).join('')}
          stroke={tones[tone].ink}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.tint,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
  dial: { alignItems: 'center', justifyContent: 'center' },
});
