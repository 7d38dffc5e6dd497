import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@hooks/useIsWide';

/** Keeps clear of a notch at the side, and of the home bar where no tab bar lies over it. */
export function SafeEdges({ hasTabs, children }: { hasTabs: boolean; children: ReactNode }) {
  const { left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = useIsWide() || !hasTabs ? bottom : 0;
  return (
    <View
      testID="safe-edges"
      style={[styles.fill, { paddingLeft: left, paddingRight: right, paddingBottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
