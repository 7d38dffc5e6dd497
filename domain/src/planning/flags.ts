import { addDays, daysBetween, periodsOverlap } from '../calendar';
import { blockProgress } from '../fieldwork/progress';
import type { Assignment, Block, Resource } from '../model/records';
import { orderOfBlock, type Records } from '../records/records';
import { wholeDays } from './durations';
import { overlapsOf, plannedWork } from './planChange';
import { isForwarder, isWorkFinished, leadersOf, staysPut } from './work';
import { latestDay, workPeriod } from './workdays';

export type Placement = Pick<Assignment, 'id' | 'blockId' | 'resourceId' | 'start' | 'end'>;

export type PlanFlag =
  | { kind: 'overlap'; other: Assignment }
  | { kind: 'late'; days: number }
  | { kind: 'slow'; forecastEnd: string }
  | { kind: 'unworkable' | 'outOfService' | 'aheadOfHarvester' };

/** How much of this resource's part of the block is logged: for a forwarder, wood at roadside. */
export const shareDoneBy = (records: Records, block: Block, resource: Resource) =>
  blockProgress(records, block).find(
    ({ stage, share }) => share && (stage === 'roadside') === isForwarder(resource),
  )?.share ?? 0;

/** The day that the work ends if it goes on as it has been logged so far. */
function forecastEndOf(records: Records, block: Block, resource: Resource, today: string) {
  const share = shareDoneBy(records, block, resource);
  if (share <= 0 || share >= 1) return undefined;
  const days = new Set(
    records
      .where('workLog', 'blockId', block.id)
      .filter(({ stage }) => (stage === 'roadside') === isForwarder(resource))
      .map(({ date }) => date),
  );
  const from = days.has(today) ? addDays(today, 1) : today;
  return workPeriod(resource, from, wholeDays((days.size * (1 - share)) / share)).end;
}

/** Whether the resource is inactive, or has an outage during what is left of the work. */
export const isOutOfService = (resource: Resource, work: Placement, today: string) =>
  resource.status === 'inactive' ||
  (resource.outages ?? []).some(
    (outage) =>
      outage.end >= today &&
      periodsOverlap(outage, { start: work.start, end: latestDay(work.end, today) }),
  );

/** The work that cannot be done as planned on this resource, and is free to move. */
export const workToReplan = (records: Records, resource: Resource, today: string) =>
  plannedWork(records, resource.id).filter(
    (work) => isOutOfService(resource, work, today) && !staysPut(records, work),
  );

/** What a planner should know about unfinished work, saved or not. None of it stops a save. */
export function flagsOf(records: Records, work: Placement, today: string): PlanFlag[] {
  const block = records.get('block', work.blockId);
  const order = orderOfBlock(records, work.blockId);
  const resource = records.get('resource', work.resourceId);
  if (!block || !order || !resource || isWorkFinished(records, work)) return [];
  const isPastSeason = (day: string) => day > (block.workableUntil ?? day);
  const forecastEnd = forecastEndOf(records, block, resource, today);
  const leaders = leadersOf(records, block.id, resource).filter(({ id }) => id !== work.id);

  const flags = overlapsOf(records, work).map((other): PlanFlag => ({ kind: 'overlap', other }));
  if (isOutOfService(resource, work, today)) flags.push({ kind: 'outOfService' });
  if (work.end > order.dueDate)
    flags.push({ kind: 'late', days: daysBetween(order.dueDate, work.end) });
  if (work.start < (block.workableFrom ?? work.start) || isPastSeason(work.end))
    flags.push({ kind: 'unworkable' });
  if (forecastEnd && forecastEnd > work.end)
    if (forecastEnd > order.dueDate || isPastSeason(forecastEnd))
      flags.push({ kind: 'slow', forecastEnd });
  if (leaders.some(({ start, end }) => work.start < start || work.end < end))
    flags.push({ kind: 'aheadOfHarvester' });
  return flags;
}
