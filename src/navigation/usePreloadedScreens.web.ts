import { useEffect } from 'react';
import { preloadScreens } from '@services/lazyScreen';
import { useWorkspace } from '@store/workspace';

/** Long enough for the first screen to have drawn. */
const AFTER_START_MS = 1000;

/** Fetches the other screens while there is a signal. A failed try is repeated when it is back. */
export function usePreloadedScreens() {
  const obstacle = useWorkspace((state) => state.obstacle);
  useEffect(() => {
    const timer = setTimeout(() => preloadScreens().catch(() => {}), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [obstacle]);
}
