import { periodsOverlap } from '../calendar';
import type { NewAssignment, PlanEdit } from '../model/payloads';
import type { ChangeRequest } from '../model/protocol';
import type { Assignment } from '../model/records';
import type { Records } from '../records/records';

/** A resource's work by date. Shelved blocks have left the plan. */
export const plannedWork = (records: Records, resourceId: string) =>
  records
    .where('assignment', 'resourceId', resourceId)
    .filter(({ blockId }) => records.get('block', blockId)?.shelvedReason === undefined)
    .sort((a, b) => (a.start === b.start ? a.sequence - b.sequence : a.start < b.start ? -1 : 1));

/** Other work on the same resource that shares a day. It warns, and never stops a save. */
export const overlapsOf = (
  records: Records,
  assignment: Pick<Assignment, 'id' | 'resourceId' | 'start' | 'end'>,
) =>
  plannedWork(records, assignment.resourceId).filter(
    (other) => other.id !== assignment.id && periodsOverlap(other, assignment),
  );

/**
 * The part of the plan that an edit was made against: the assignments that it changes, the others
 * on their blocks, and its resources' work from its first day on.
 */
export function planAround(records: Records, { put = [], remove = [] }: PlanEdit) {
  const [firstDay = ''] = put.map(({ start }) => start).sort();
  const resourceIds = [...new Set(put.map(({ resourceId }) => resourceId))];
  const seen = new Set([
    ...[...put.map(({ id }) => id), ...remove].flatMap((id) => records.get('assignment', id) ?? []),
    ...put.flatMap(({ blockId }) => records.where('assignment', 'blockId', blockId)),
    ...resourceIds
      .flatMap((id) => records.where('assignment', 'resourceId', id))
      .filter(({ end }) => end >= firstDay),
  ]);
  return [...seen]
    .map(({ id, resourceId, start, end, sequence, pinned = false }) => ({
      id,
      resourceId,
      start,
      end,
      sequence,
      pinned,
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
