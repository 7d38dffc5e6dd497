import { useEffect, useEffectEvent, useState } from 'react';
import { usePosition } from '@hooks/usePosition';
import type { Fix } from '@services/location';

/** The user's place on a map. `locate` asks for permission if need be, and calls `onFound` once. */
export function useOwnPosition(
  options: Parameters<typeof usePosition>[0],
  onFound: (fix: Fix) => void,
) {
  const { status, fix, retry } = usePosition(options);
  const [search, setSearch] = useState<{ found?: Fix }>();
  if (search && !search.found && fix) setSearch({ found: fix });

  const found = search?.found;
  const announce = useEffectEvent(onFound);
  useEffect(() => {
    if (found) announce(found);
  }, [found]);

  return {
    fix,
    /** Why a press on the button has not moved the map yet. */
    obstacle: search && !found && status !== 'found' ? status : undefined,
    giveUp: () => setSearch(undefined),
    locate() {
      if (fix) return onFound(fix);
      setSearch({});
      retry();
    },
  };
}
