import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { metresOutside, neighboursOf, type Block } from '@standmark/domain';
import { blockShape, notePins } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import { usePlotPins } from '@components/quality/usePlotPins';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';

const LEAST_HEIGHT = 220;
/** A landing or a hazard this close to the block is brought into view with it. */
const NEARBY_M = 300;

/** It reads by itself, so that a new plot or note does not start the search for neighbours again. */
function useBlockAmongNeighbours(block: Block) {
  const records = useRecords();
  return useMemo(
    () => [
      ...neighboursOf(records, block).map((other) => ({
        ...blockShape(other),
        emphasis: 'faint' as const,
      })),
      { ...blockShape(block), label: undefined, emphasis: 'selected' as const },
    ],
    [records, block],
  );
}

export function BlockMap({ block, fills }: { block: Block; fills?: boolean }) {
  const { t } = useTranslation('block');
  const { height } = useWindowDimensions();
  const records = useRecords();
  const plotPins = usePlotPins(block);
  const shapes = useBlockAmongNeighbours(block);
  const blockId = block.id;
  const noted = useMemo(
    () => notePins(records.where('note', 'blockId', blockId)),
    [records, blockId],
  );
  const pins = useMemo(() => [...plotPins, ...noted], [plotPins, noted]);
  const fitTo = useMemo(() => {
    const places = noted.map(({ position }) => position);
    return [
      ...block.boundary,
      ...places.filter((place) => metresOutside(block, place) <= NEARBY_M),
    ];
  }, [block, noted]);
  function openPin(id: string) {
    if (records.get('note', id)) go.to('Note', { blockId, noteId: id });
    else if (records.get('qualityPlot', id)) go.to('Plot', { blockId, plotId: id });
  }
  return (
    <MapView
      label={t('map', { name: block.name })}
      height={fills ? undefined : Math.max(LEAST_HEIGHT, Math.round(height * 0.3))}
      shapes={shapes}
      pins={pins}
      fitTo={fitTo}
      onPressPin={openPin}
      showOwnPosition
    />
  );
}
