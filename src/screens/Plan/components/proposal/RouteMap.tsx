import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  plannedWork,
  positionOfBlock,
  type Records,
  type Resource,
  type WorkProposal,
} from '@standmark/domain';
import { blockShape } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import type { MapPin } from '@components/map/types';
import { Text } from '@components/shared/Text';

const MAP_HEIGHT = 320;

interface Props {
  /** With the proposal laid over them. */
  records: Records;
  proposal: WorkProposal;
  resource: Resource;
}

/** Where a resource goes, from where it is now. Stops that were planned before are hollow. */
export function RouteMap({ records, proposal, resource }: Props) {
  const { t } = useTranslation('plan');
  const route = useMemo(() => {
    const proposed = new Set(proposal.put.map(({ id }) => id));
    const stops = plannedWork(records, resource.id)
      .filter(({ id, end }) => end >= proposal.input.from || proposed.has(id))
      .flatMap(({ id, blockId }) => {
        const block = records.get('block', blockId);
        return block ? { id, block } : [];
      });
    const pins = stops.map(({ id, block }, index): MapPin => ({
      id,
      position: positionOfBlock(block),
      title: block.name,
      tone: 'info',
      text: String(index + 1),
      hollow: !proposed.has(id),
      givesWay: true,
    }));
    const shapes = [...new Set(stops.map(({ block }) => block))].map(blockShape);
    const start = proposal.input.resources.find(({ id }) => id === resource.id)?.position;
    const points = [...(start ? [start] : []), ...pins.map(({ position }) => position)];
    return {
      shapes,
      pins,
      fitTo: points,
      lines: [{ id: resource.id, points, tone: 'info' as const }],
    };
  }, [records, proposal, resource]);
  if (route.pins.length === 0) return <Text ink="secondary">{t('queue.empty')}</Text>;
  return (
    <>
      <MapView
        key={resource.id}
        label={t('propose.route', { name: resource.name })}
        height={MAP_HEIGHT}
        outlinesOnly
        {...route}
      />
      <Text variant="caption">{t('propose.routesHint')}</Text>
    </>
  );
}
