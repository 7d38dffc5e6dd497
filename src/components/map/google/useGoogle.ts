import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { settings } from '@config/settings';
import { useIsShowing } from '@hooks/useIsShowing';
import { useKept } from '@hooks/useKept';
import { services } from '@store/services';

type Stage = 'loading' | 'showing' | 'failed' | 'offline';

/** Whether Google's map is worth mounting, and whether it has anything to show yet. */
export function useGoogle() {
  const apiKey = Platform.select(settings.googleMapsKeys);
  const [stage, setStage] = useState<Stage>('loading');
  const [prefersSatellite = false, setSatellite] = useKept<boolean>('map.satellite');
  // Google charges for each map that it loads, and a tab is mounted before it is opened.
  const isOpen = useIsShowing();
  const [wasOpened, setOpened] = useState(isOpen);
  if (isOpen && !wasOpened) setOpened(true);

  useEffect(() => {
    if (!apiKey) return;
    return services().signals.onConnectivity((isOnline) =>
      setStage((now) => (!isOnline ? 'offline' : now === 'offline' ? 'loading' : now)),
    );
  }, [apiKey]);
  const onTiles = useCallback(() => setStage((now) => (now === 'loading' ? 'showing' : now)), []);
  const onFailure = useCallback(() => setStage((now) => (now === 'offline' ? now : 'failed')), []);

  const isShowing = stage === 'showing';
  return {
    /** Android's map crashes when it is mounted without a key. */
    props:
      apiKey && wasOpened && (isShowing || stage === 'loading')
        ? { apiKey, isSatellite: prefersSatellite, onTiles, onFailure }
        : undefined,
    isShowing,
    buttons: {
      satellite: isShowing && !prefersSatellite && (() => setSatellite(true)),
      roads: isShowing && prefersSatellite && (() => setSatellite(false)),
    },
  };
}
