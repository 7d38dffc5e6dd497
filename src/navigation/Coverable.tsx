// What is covered keeps its size. Under `display: none`, which is how the navigators hide a screen on
// the web, a list finds that its rows take no room, and mounts every one of them.
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

const isWeb = Platform.OS === 'web';

/** Makes a stack on the web leave the hiding to `ScreenFrame`. */
export const presentation = isWeb ? 'transparentModal' : 'card';

export function Coverable({ isCovered, style, ...props }: ViewProps & { isCovered?: boolean }) {
  return <View {...props} aria-hidden={isCovered} style={[style, isCovered && styles.covered]} />;
}

export function ScreenFrame({ children }: { children: ReactNode }) {
  return (
    <Coverable isCovered={!useIsFocused() && isWeb} style={styles.fill}>
      {children}
    </Coverable>
  );
}

/** `visibility` is inherited, so a browser restyles all that is inside. Older ones have no other way. */
const hiddenInBrowser = (): object =>
  CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden' }
    : { visibility: 'hidden' };

const styles = StyleSheet.create({
  // The tab navigator toggles `pointerEvents`, which would be inherited too.
  fill: { flex: 1, pointerEvents: 'auto' },
  covered: { opacity: 0, ...(isWeb ? hiddenInBrowser() : { pointerEvents: 'none' }) },
});
