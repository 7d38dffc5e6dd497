import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { watchPosition, type Position } from '@services/location';

const SEARCHING: Position = { status: 'searching' };

/** Unlike `useIsFocused`, this also works in a sheet, which is outside any screen. */
function useIsShowing() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = (['focus', 'blur'] as const).map((event) =>
        navigation?.addListener(event, onChange),
      );
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Follows the device while the screen shows. With `ask: false` it uses only a permission that has
 * already been given, until `retry` is called.
 */
export function usePosition({ enabled = true, ask = true } = {}) {
  const isWatching = useIsShowing() && enabled;
  const [position, setPosition] = useState(SEARCHING);
  const [retries, setRetries] = useState(0);
  useEffect(() => {
    if (!isWatching) return;
    const stop = watchPosition(ask || retries > 0, setPosition);
    return () => {
      stop();
      setPosition(SEARCHING);
    };
  }, [isWatching, ask, retries]);
  const retry = useCallback(() => setRetries((count) => count + 1), []);
  return { ...position, retry };
}
