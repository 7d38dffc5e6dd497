// What dragging on the timeline does to a piece of work. Each gives nothing if it is not allowed.
import { addDays } from '../calendar';
import type { Period } from '../model/inputs';
import type { NewAssignment } from '../model/payloads';
import type { Assignment, Resource } from '../model/records';
import { orderOfBlock, type Records } from '../records/records';
import { durationOf, durationOn } from './durations';
import { canTake, isWorkStarted } from './work';
import { nearestWorkday, workPeriod } from './workdays';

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

/**
 * One step by key or button: a working day `across`, or `down` to the next of the listed resources
 * that can take the work. With `shift`, only the end moves.
 */
export function nudged(
  records: Records,
  id: string,
  { across, down, shift }: { across: number; down: number; shift: boolean },
  resourceIds: string[],
) {
  const work = records.get('assignment', id);
  const resource = records.get('resource', work?.resourceId);
  if (!work || !resource) return undefined;
  if (down !== 0) {
    const inOrder = down > 0 ? resourceIds : [...resourceIds].reverse();
    return inOrder
      .slice(inOrder.indexOf(resource.id) + 1)
      .flatMap((otherId) => records.get('resource', otherId) ?? [])
      .map((other) => placedAt(records, work, other, work.start))
      .find(Boolean);
  }
  const step = (day: string) => nearestWorkday(resource, addDays(day, across), across);
  return shift
    ? stretchedTo(records, work, 'end', step(work.end))
    : placedAt(records, work, resource, step(work.start));
}
