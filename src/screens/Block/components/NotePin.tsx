import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Block, LatLng, NoteKind } from '@standmark/domain';
import { blockShape } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import { usePosition } from '@hooks/usePosition';
import { noteLook } from '@theme/looks';
import { usePlace } from '../hooks/usePlace';
import { CoordinateFields, GpsButton } from './CoordinateFields';

interface Props {
  block: Block;
  kind?: NoteKind;
}

interface PinMapProps extends Props {
  place?: LatLng;
  /** Kept in view along with the block. */
  inView?: LatLng;
  onPlace?: (place: LatLng) => void;
}

export function PinMap({ block, kind, place, inView, onPlace }: PinMapProps) {
  const { t } = useTranslation('block');
  const shapes = useMemo(() => [{ ...blockShape(block), label: undefined }], [block]);
  return (
    <MapView
      label={t('map', { name: block.name })}
      height={260}
      shapes={shapes}
      pins={
        place ? [{ id: 'note', position: place, title: t('note.title'), ...noteLook(kind) }] : []
      }
      fitTo={block.boundary.concat(inView ?? [])}
      showOwnPosition
      onPressMap={onPlace}
    />
  );
}

/** The pin of the surrounding form: tapped on the map, taken from the GPS or typed. */
export function NotePin(props: Props) {
  const { t } = useTranslation(['block', 'plot', 'common']);
  const { place, setPlace } = usePlace();
  const gps = usePosition();
  const [inView, setInView] = useState(place);
  function takeFix() {
    setPlace(gps.fix);
    setInView(gps.fix);
  }
  return (
    <Card title={t('note.pin')} aside={<Text variant="caption">{t('common:optional')}</Text>}>
      <PinMap {...props} place={place} inView={inView} onPlace={setPlace} />
      <Text variant="caption">
        {t(gps.status === 'denied' ? 'note.pinHintNoGps' : 'note.pinHint')}
      </Text>
      <CoordinateFields />
      <Row wrap>
        <GpsButton gps={gps} onTake={takeFix} />
        {place && (
          <Button
            grow
            kind="secondary"
            icon="x"
            label={t('note.removePin')}
            onPress={() => setPlace(undefined)}
          />
        )}
      </Row>
    </Card>
  );
}
