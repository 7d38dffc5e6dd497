import { useEffect, useEffectEvent, useState } from 'react';
import type { usePosition } from '@hooks/usePosition';
import type { Fix } from '@services/location';

/** "Show where I am": asks for permission if need be, and calls `onFound` once for each press. */
export function useLocate(
  { status, fix, retry }: ReturnType<typeof usePosition>,
  onFound: (fix: Fix) => void,
) {
  const [search, setSearch] = useState<{ found?: Fix }>();
  if (search && !search.found && fix) setSearch({ found: fix });

  const found = search?.found;
  const announce = useEffectEvent(onFound);
  useEffect(() => {
    if (found) announce(found);
  }, [found]);

  return {
    /** Why the last press has not moved the map yet. */
    obstacle: search && !found && status !== 'found' ? status : undefined,
    giveUp: () => setSearch(undefined),
    start() {
      if (fix) return onFound(fix);
      setSearch({});
      retry();
    },
  };
}
