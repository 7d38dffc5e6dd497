import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { neighboursOf, type Block } from '@standmark/domain';
import { blockShape, notePins } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import { usePlotPins } from '@components/quality/usePlotPins';
import { useRecords } from '@hooks/useRecords';

const LEAST_HEIGHT = 220;

export function BlockMap({ block }: { block: Block }) {
  const { t } = useTranslation('block');
  const { height } = useWindowDimensions();
  const records = useRecords();
  const plotPins = usePlotPins(block);
  const shapes = useMemo(
    () => [
      ...neighboursOf(records, block).map((other) => ({
        ...blockShape(other),
        emphasis: 'faint' as const,
      })),
      { ...blockShape(block), label: undefined, emphasis: 'selected' as const },
    ],
    [records, block],
  );
  const pins = useMemo(
    () => [...plotPins, ...notePins(records.where('note', 'blockId', block.id))],
    [plotPins, records, block.id],
  );
  return (
    <MapView
      label={t('map', { name: block.name })}
      height={Math.max(LEAST_HEIGHT, Math.round(height * 0.3))}
      shapes={shapes}
      pins={pins}
      fitTo={block.boundary}
      showOwnPosition
    />
  );
}
