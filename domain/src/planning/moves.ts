// What dragging on the timeline does to a piece of work. Each gives nothing if it is not allowed.
import type { Period } from '../model/inputs';
import type { NewAssignment } from '../model/payloads';
import type { Assignment, Resource } from '../model/records';
import { orderOfBlock, type Records } from '../records/records';
import { durationOf, durationOn } from './durations';
import { canTake, isWorkStarted } from './work';
import { workPeriod } from './workdays';

/** Puts work, new or already planned, on a resource from this day or its next working day. */
export function placedAt(
  records: Records,
  { id, blockId }: Pick<Assignment, 'id' | 'blockId'>,
  resource: Resource,
  day: string,
): NewAssignment | undefined {
  const block = records.get('block', blockId);
  const before = records.get('assignment', id);
  if (!block || (before && isWorkStarted(records, before))) return undefined;
  const workType = orderOfBlock(records, blockId)?.workType;
  if (resource.id !== before?.resourceId && !canTake(resource, workType)) return undefined;
  const days = before
    ? durationOn(block, before, records.get('resource', before.resourceId), resource)
    : durationOf(block, resource);
  const period = workPeriod(resource, day, days);
  return { id, blockId, resourceId: resource.id, pinned: before?.pinned, ...period };
}

/** Moves one end of the work, at most as far as the other. Started work keeps its start. */
export function stretchedTo(
  records: Records,
  { sequence, ...work }: Assignment,
  edge: keyof Period,
  day: string,
): NewAssignment | undefined {
  if (edge === 'end') return { ...work, end: day < work.start ? work.start : day };
  if (isWorkStarted(records, work)) return undefined;
  return { ...work, start: day > work.end ? work.end : day };
}
