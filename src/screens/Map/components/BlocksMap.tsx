import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaEntry } from '@standmark/domain';
import { blockShape, notePins, plotPin } from '@components/map/features';
import { MapView, type MapControl, type MapShape } from '@components/map/MapView';
import { useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';

interface Props {
  entries: AgendaEntry[];
  /** The map fits its blocks again when this changes, but not when a sync changes them. */
  filterKey: string;
  height?: number;
}

const openBlock = (blockId: string) => go.to('Block', { blockId });

const shapeOf = ({ block, group }: AgendaEntry): MapShape =>
  group === 'shelved'
    ? { ...blockShape(block), icon: 'pause-circle', emphasis: 'faint' }
    : blockShape(block);

export const BlocksMap = memo(function BlocksMap({ entries, filterKey, height }: Props) {
  const { t } = useTranslation('map');
  const records = useRecords();
  const map = useRef<MapControl>(null);
  useEffect(() => map.current?.fit(), [filterKey]);

  const shapes = useMemo(() => entries.map(shapeOf), [entries]);
  const pinsOf = useCallback(
    (blockId: string) => [
      ...records.where('qualityPlot', 'blockId', blockId).map((plot) => plotPin(plot)),
      ...notePins(records.where('note', 'blockId', blockId)),
    ],
    [records],
  );

  function openPin(id: string) {
    const entry = records.get('qualityPlot', id) ?? records.get('note', id);
    if (entry) openBlock(entry.blockId);
  }

  return (
    <MapView
      ref={map}
      label={t('tab.map')}
      height={height}
      shapes={shapes}
      pinsOf={pinsOf}
      showOwnPosition
      onPressShape={openBlock}
      onPressPin={openPin}
    />
  );
});
