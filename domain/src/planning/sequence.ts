// The order of a resource's work. It agrees with the dates, except after a planner has changed it.
import { addDays } from '../calendar';
import type { PlanEdit } from '../model/payloads';
import type { Assignment, Resource } from '../model/records';
import type { Records } from '../records/records';
import { firstAllowedStart } from './assigning';
import { byStart, plannedWork } from './planChange';
import { isWorkFinished, isWorkStarted } from './work';
import { firstFreePeriod, latestDay, workdaysIn } from './workdays';

export function workQueue(records: Records, resourceId: string) {
  const open = plannedWork(records, resourceId).filter((work) => !isWorkFinished(records, work));
  return {
    started: open.filter((work) => isWorkStarted(records, work)),
    waiting: open
      .filter((work) => !isWorkStarted(records, work))
      .sort((a, b) => a.sequence - b.sequence || byStart(a, b)),
  };
}

/** The edit that puts waiting work in this order, with any dates that it has been given. */
export function inSequence(records: Records, waiting: Assignment[]): PlanEdit {
  const first = Math.min(...waiting.map(({ sequence }) => sequence));
  const put = waiting
    .map((work, index) => ({ ...work, sequence: first + index }))
    .filter(({ id, sequence, start, end }) => {
      const saved = records.get('assignment', id);
      return sequence !== saved?.sequence || start !== saved.start || end !== saved.end;
    });
  return { put };
}

/** The edit that makes the dates follow the sequence, or nothing if they already do. */
export function datesFromSequence(records: Records, resource: Resource, today: string) {
  const { waiting } = workQueue(records, resource.id);
  const dated = [...waiting].sort(byStart);
  const displaced = waiting.map((work, index) => work !== dated[index]);
  const first = displaced.indexOf(true);
  if (first < 0) return undefined;
  const last = displaced.lastIndexOf(true);

  const moving = new Set(waiting.slice(first).filter(({ pinned }) => !pinned));
  const taken = plannedWork(records, resource.id).filter((work) => !moving.has(work));
  let next = latestDay(today, dated[first]?.start);
  const redated = waiting.map((work, index) => {
    if (!moving.has(work)) return work;
    const days = workdaysIn(resource, work);
    // Work after the reordered stretch gives way if it must, and is never pulled forward.
    const from = index > last ? latestDay(next, work.start) : next;
    const allowed = firstAllowedStart(records, resource, { blockId: work.blockId, days, from });
    const period = firstFreePeriod(resource, taken, allowed, days);
    next = addDays(period.end, 1);
    return { ...work, ...period };
  });
  return inSequence(records, redated.sort(byStart));
}
