import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { extendsTrack, ROUGHEST_WALK_FIX_M, type LatLng } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Column, Row } from '@components/shared/Layout';
import { usePosition } from '@hooks/usePosition';
import { formatNumber } from '@i18n/format';
import type { Fix } from '@services/location';

interface Props {
  track: LatLng[];
  onPoint(place: LatLng): void;
  onWalked(): void;
}

/** The GPS stops when the screen sleeps. A device may refuse to stay awake; the walk goes on. */
function stayAwake() {
  const awake = activateKeepAwakeAsync().catch(() => undefined);
  return () => void awake.then(() => deactivateKeepAwake()).catch(() => undefined);
}

/** Takes a boundary's points from the GPS: one at each corner, or all along a walk. */
export function GpsPanel({ track, onPoint, onWalked }: Props) {
  const { t } = useTranslation(['map', 'common']);
  const { status, fix, retry } = usePosition();
  const [isWalking, setWalking] = useState(false);

  const step = useEffectEvent((here: Fix) => {
    if (extendsTrack(track, here)) onPoint(here);
  });
  useEffect(() => {
    if (isWalking && fix) step(fix);
  }, [isWalking, fix]);
  useEffect(() => (isWalking ? stayAwake() : undefined), [isWalking]);

  const isRough = fix !== undefined && fix.accuracyM > ROUGHEST_WALK_FIX_M;
  const hasFailed = status === 'denied' || status === 'unavailable';
  const accuracy = formatNumber(fix?.accuracyM ?? 0, 0);
  return (
    <Column gap="sm">
      <Banner
        icon="navigation"
        tone={hasFailed || isRough ? 'warning' : 'info'}
        message={
          status === 'found'
            ? t(`gps.${isRough ? 'rough' : isWalking ? 'walking' : 'ready'}`, { accuracy })
            : t(`position.${status}`)
        }
        action={hasFailed ? { label: t('common:action.retry'), onPress: retry } : undefined}
      />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('gps.addPoint')}
          disabled={!fix}
          onPress={() => fix && onPoint(fix)}
        />
        <Button
          grow
          kind={isWalking ? 'primary' : 'secondary'}
          label={t(isWalking ? 'gps.finish' : 'gps.start')}
          disabled={!isWalking && !fix}
          onPress={() => {
            setWalking(!isWalking);
            if (isWalking) onWalked();
          }}
        />
      </Row>
    </Column>
  );
}
