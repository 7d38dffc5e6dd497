import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { mark } from '@theme/mark';
import { colors } from '@theme/tokens';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.accent} />
      <Circle {...mark.ring} fill="none" stroke={colors.sun} />
      <Path d={mark.spruce} fill={colors.onAccent} />
    </Svg>
  );
}
