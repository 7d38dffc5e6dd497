import { useEffect, useState } from 'react';
import { preloadScreens } from '@services/lazyScreen';
import { useWorkspace } from '@store/workspace';

/** Long enough for the first screen to have drawn. */
const AFTER_START_MS = 500;

/** True once the other screens have been fetched. A failed try is repeated when the signal is back. */
export function usePreloadedScreens() {
  const obstacle = useWorkspace((state) => state.obstacle);
  const [areLoaded, setLoaded] = useState(false);
  useEffect(() => {
    const load = () =>
      preloadScreens().then(
        () => setLoaded(true),
        () => {},
      );
    const timer = setTimeout(load, AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [obstacle]);
  return areLoaded;
}
