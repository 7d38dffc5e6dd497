import type { Entity } from '../model/records';
import type { FieldOf, Records, Ref } from './records';

const blockChildren = [
  'assignment',
  'workLog',
  'qualityPlot',
  'assessment',
  'note',
  'event',
] as const;

/** The records directly under this one. */
export function childrenOf(records: Records, parent: Ref): Ref[] {
  const under = <E extends Entity>(entity: E, field: FieldOf<E>) =>
    records.where(entity, field, parent.id).map(({ id }) => ({ entity, id }));
  switch (parent.entity) {
    case 'order':
      return [...under('block', 'orderId'), ...under('event', 'orderId')];
    case 'block':
      return blockChildren.flatMap((entity) => under(entity, 'blockId'));
    case 'workLog':
    case 'qualityPlot':
    case 'note':
      return (records.get(parent.entity, parent.id)?.photoIds ?? []).map((id) => ({
        entity: 'photo',
        id,
      }));
    default:
      return [];
  }
}
