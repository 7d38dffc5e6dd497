import { useEffect, useState } from 'react';
import { loadAllParts } from '@services/lazyPart';
import { useWorkspace } from '@store/workspace';

/** Long enough for the first screen to have drawn. */
const AFTER_START_MS = 500;

/** True once the other screens have been fetched. A failed try is repeated after the next sync. */
export function usePreloadedScreens(isWanted: boolean) {
  const [areLoaded, setLoaded] = useState(false);
  const lastSyncAt = useWorkspace((state) => (areLoaded ? undefined : state.lastSyncAt));
  useEffect(() => {
    if (!isWanted) return;
    const timer = setTimeout(() => loadAllParts().then(setLoaded), AFTER_START_MS);
    return () => clearTimeout(timer);
  }, [isWanted, lastSyncAt]);
  return areLoaded;
}
