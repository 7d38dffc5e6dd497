import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { styleForEach } from '@theme/styleForEach';
import { unlayered } from '@theme/unlayered';
import { spacing, type Space } from '@theme/tokens';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: Space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const gaps = styleForEach({ ...spacing, none: 0 }, (gap) => ({ ...unlayered, gap }));

export function Column({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  grow,
  wrap,
  spread,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean; top?: boolean }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gaps[gap],
        grow && styles.grow,
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
