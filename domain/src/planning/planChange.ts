import { periodsOverlap } from '../calendar';
import type { NewAssignment, PlanEdit } from '../model/payloads';
import type { ChangeRequest } from '../model/protocol';
import type { Assignment } from '../model/records';
import { Overlay } from '../records/overlay';
import type { Records } from '../records/records';
import { isWorkStarted } from './work';

export const byStart = (a: Assignment, b: Assignment) =>
  a.start === b.start ? a.sequence - b.sequence : a.start < b.start ? -1 : 1;

const inPlan = (records: Records, work: Assignment[]) =>
  work
    .filter(({ blockId }) => records.get('block', blockId)?.shelvedReason === undefined)
    .sort(byStart);

/** A resource's work that ends on or after a day. A server leaves the years before it unread. */
export const workEndingFrom = (records: Records, resourceId: string, day: string) =>
  records
    .where('assignment', 'resourceId', resourceId, { field: 'end', value: day })
    .filter(({ end }) => end >= day);

/** A resource's work by date. Shelved blocks have left the plan. */
export const plannedWork = (records: Records, resourceId: string) =>
  inPlan(records, records.where('assignment', 'resourceId', resourceId));

/** The planned work that has not ended before `today`, and any earlier work that it overlaps. */
export function currentWork(records: Records, resourceId: string, today: string) {
  const all = records.where('assignment', 'resourceId', resourceId);
  let from = today;
  for (const { start, end } of all) if (end >= today && start < from) from = start;
  return inPlan(
    records,
    all.filter(({ end }) => end >= from),
  );
}

/** Other work on the same resource that shares a day. It warns, and never stops a save. */
export const overlapsOf = (
  records: Records,
  assignment: Pick<Assignment, 'id' | 'resourceId' | 'start' | 'end'>,
) =>
  inPlan(
    records,
    records
      .where('assignment', 'resourceId', assignment.resourceId)
      .filter((other) => other.id !== assignment.id && periodsOverlap(other, assignment)),
  );

/**
 * The part of the plan that an edit was made against: the assignments that it changes, the others
 * on their blocks, and its resources' work from its first day on. Those that it changes also say if
 * their work had started, so that an edit made earlier cannot move work that is now under way.
 */
export function planAround(records: Records, { put = [], remove = [] }: PlanEdit) {
  const [firstDay = ''] = put.map(({ start }) => start).sort();
  const resourceIds = [...new Set(put.map(({ resourceId }) => resourceId))];
  const changed = new Set([...put.map(({ id }) => id), ...remove]);
  const seen = new Set([
    ...[...changed].flatMap((id) => records.get('assignment', id) ?? []),
    ...put.flatMap(({ blockId }) => records.where('assignment', 'blockId', blockId)),
    ...resourceIds.flatMap((id) => workEndingFrom(records, id, firstDay)),
  ]);
  return [...seen]
    .map(({ id, blockId, resourceId, start, end, sequence, pinned = false }) => ({
      id,
      resourceId,
      start,
      end,
      sequence,
      pinned,
      ...(changed.has(id) && isWorkStarted(records, { blockId }) && { started: true }),
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
}

const enteredFields = ({
  id,
  blockId,
  resourceId,
  start,
  end,
  sequence,
  pinned,
}: NewAssignment) => ({ id, blockId, resourceId, start, end, sequence, pinned });

/** One change for a reorder, a bulk assignment, a proposal or an undo: all of it applies, or none. */
export const planChange = (records: Records, edit: PlanEdit): ChangeRequest => ({
  entity: 'plan',
  op: 'update',
  payload: { put: edit.put?.map(enteredFields), remove: edit.remove },
  base: { assignments: planAround(records, edit) },
});

/** The edit that takes `edit` back. Make it before `edit` is applied. */
export function inverseOf(records: Records, { put = [], remove = [] }: PlanEdit): PlanEdit {
  const ids = [...put.map(({ id }) => id), ...remove];
  return {
    put: ids.flatMap((id) => records.get('assignment', id) ?? []),
    remove: ids.filter((id) => !records.get('assignment', id)),
  };
}

/** The assignments as they would be after `edit`, for a preview. */
export function withEdit(records: Records, { put = [], remove = [] }: PlanEdit): Records {
  const preview = new Overlay(records);
  for (const id of remove) preview.remove('assignment', id);
  for (const work of put) {
    preview.put('assignment', {
      ...work,
      sequence: work.sequence ?? 0,
      orderId: records.get('block', work.blockId)?.orderId ?? '',
      resourceName: records.get('resource', work.resourceId)?.name ?? '',
    });
  }
  return preview;
}
