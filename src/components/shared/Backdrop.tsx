import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Defs, LinearGradient as Fade, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '@theme/tokens';

const HEIGHT = 340;

/** A row of spruces as one outline. The sines vary them without any randomness. */
function treeline(width: number, top: number, spread: number) {
  let outline = `M0 ${HEIGHT}`;
  for (let x = -spread / 3; x < width + spread; x += spread) {
    const tip = top + 11 * Math.sin(x * 1.7) + 9 * Math.sin(x / 90);
    const side = [
      [0.5, 52],
      [0.24, 32],
      [0.34, 32],
      [0.12, 16],
      [0.2, 16],
    ] as const;
    const left = side.map(([out, down]) => `L${x - out * spread} ${tip + down}`);
    const right = side.map(([out, down]) => `L${x + out * spread} ${tip + down}`).reverse();
    outline += `${left.join('')}L${x} ${tip}${right.join('')}`;
  }
  return `${outline}V${HEIGHT}Z`;
}

const Landscape = memo(function Landscape() {
  const { width } = useWindowDimensions();
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={styles.landscape}>
      <Defs>
        {(['sky', 'treeline'] as const).map((name) => (
          <Fade key={name} id={name} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={colors[name]} stopOpacity={name === 'sky' ? 1 : 0.5} />
            <Stop offset="1" stopColor={colors[name]} stopOpacity={0} />
          </Fade>
        ))}
      </Defs>
      <Rect width={width} height={HEIGHT} fill="url(#sky)" />
      <Circle cx={width * 0.68} cy={88} r={66} fill={colors.sun} />
      <Circle cx={width * 0.68} cy={88} r={34} fill={colors.surface} />
      <Path d={treeline(width, 104, 34)} fill="url(#treeline)" opacity={0.5} />
      <Path d={treeline(width, 138, 46)} fill="url(#treeline)" />
    </Svg>
  );
});

/** The one background, behind transparent navigators. */
export function Backdrop({ children }: { children: ReactNode }) {
  return (
    <LinearGradient colors={colors.backdrop} style={styles.fill}>
      <Landscape />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  landscape: { position: 'absolute', opacity: 0.25 },
});
