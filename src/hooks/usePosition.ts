import { useCallback, useEffect, useState } from 'react';
import { watchPosition, type Position } from '@services/location';
import { useIsShowing } from './useIsShowing';

const SEARCHING: Position = { status: 'searching' };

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
