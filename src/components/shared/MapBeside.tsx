import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '@hooks/usePane';
import { sizes, spacing } from '@theme/tokens';

export function useRoomForMap() {
  const { width } = useWindowDimensions();
  return usePane() === 'whole' && width >= sizes.mapBesideFrom;
}

/** A screen with its map beside it, at the window's full height. Without `map`, just the screen. */
export function MapBeside({ map, children }: { map: ReactNode; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.panes}>
      <View style={map ? styles.screen : styles.fill}>{children}</View>
      {map ? <View style={[styles.map, { marginTop: top }]}>{map}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  screen: { width: sizes.dialog, maxWidth: '45%' },
  map: { flex: 1, padding: spacing.lg, paddingLeft: 0 },
});
