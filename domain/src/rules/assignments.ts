import { dequal } from 'dequal';
import { isPlanner } from '../access/actor';
import { addDays } from '../calendar';
import { hasReached } from '../model/enums';
import { assignmentFields } from '../model/inputs';
import { newAssignment, planEdit, type NewAssignment } from '../model/payloads';
import type { Assignment } from '../model/records';
import { fieldRefusal, parseOrRefuse, refusal } from '../model/refusal';
import { planAround, workEndingFrom } from '../planning/planChange';
import {
  addToHistory,
  allow,
  creating,
  find,
  merge,
  subjectId,
  type Context,
  type Rules,
} from './context';
import { checkLive } from './orderMoves';

const placeOf = ({
  resourceName,
  start,
  end,
}: Pick<Assignment, 'resourceName' | 'start' | 'end'>) => ({ resourceName, start, end });

const RECENT_DAYS = 60;

/** A place between the earlier and the later work. Equal numbers go by date, so no other changes. */
function sequenceByDate(
  { records }: Context,
  { id, resourceId, start }: NewAssignment,
  recent: Assignment[],
) {
  const saved = records.get('assignment', id);
  if (saved?.resourceId === resourceId && saved.start === start) return saved.sequence;
  // The resource's older history matters only if none of its recent work comes before this.
  const reachesBack = recent.some((other) => other.id !== id && other.start <= start);
  let earlier = 0;
  let later = Infinity;
  for (const other of reachesBack
    ? recent
    : records.where('assignment', 'resourceId', resourceId)) {
    if (other.id === id) continue;
    if (other.start <= start) earlier = Math.max(earlier, other.sequence);
    else later = Math.min(later, other.sequence);
  }
  return later > earlier ? earlier + 1 : earlier;
}

function save(context: Context, input: NewAssignment) {
  const { records } = context;
  const before = records.get('assignment', input.id);
  const resource = records.get('resource', input.resourceId);
  // Asked for before any refusal, so that a server has it loaded by the time that it is judged.
  const recent = workEndingFrom(records, input.resourceId, addDays(context.today, -RECENT_DAYS));
  const block = find(context, 'block', before?.blockId ?? input.blockId);
  allow(isPlanner(context.actor));
  const order = find(context, 'order', block.orderId);
  checkLive(order);
  if (!resource) throw refusal('not_found');
  if (resource.id !== before?.resourceId) {
    if (resource.status === 'inactive') throw fieldRefusal('resourceId', 'resource_inactive');
    if (resource.module !== order.workType) throw fieldRefusal('resourceId', 'resource_module');
    if (hasReached(block.state, 'done')) throw refusal('block_finished');
  }
  const assignment = {
    ...input,
    blockId: block.id,
    orderId: order.id,
    resourceName: resource.name,
    sequence: input.sequence ?? sequenceByDate(context, input, recent),
  };
  if (block.state === 'open') records.put('block', { ...block, state: 'assigned' });
  if (!before || !dequal(placeOf(before), placeOf(assignment))) {
    addToHistory(context, before ? 'moved' : 'assigned', assignment, placeOf(assignment));
  }
  return records.put('assignment', assignment);
}

function remove(context: Context, id: string) {
  const { records } = context;
  const assignment = find(context, 'assignment', id);
  allow(isPlanner(context.actor));
  const block = find(context, 'block', assignment.blockId);
  const wasLast = records.where('assignment', 'blockId', block.id).length === 1;
  if (wasLast && block.state === 'assigned') records.put('block', { ...block, state: 'open' });
  addToHistory(context, 'unassigned', assignment, placeOf(assignment));
  return records.remove('assignment', id);
}

export const assignmentRules: Rules = {
  create: creating('assignment', newAssignment, save),
  update(context, change) {
    const assignment = find(context, 'assignment', subjectId(change));
    allow(isPlanner(context.actor));
    const { sequence, ...edited } = merge(
      context,
      'assignment',
      assignment,
      assignmentFields,
      change,
    );
    return save(context, change.payload.sequence === undefined ? edited : { ...edited, sequence });
  },
  delete: (context, change) => remove(context, subjectId(change)),
};

/** Tries every step before refusing, so that a server can load the records of all of them at once. */
function runAll(steps: (() => unknown)[]) {
  const failures: unknown[] = [];
  for (const step of steps) {
    try {
      step();
    } catch (failure) {
      failures.push(failure);
    }
  }
  if (failures.length > 0) throw failures[0];
}

export const planRules: Rules = {
  update(context, { payload, base }) {
    allow(isPlanner(context.actor));
    const edit = parseOrRefuse(planEdit, payload);
    if (base && !dequal(base.assignments, planAround(context.records, edit)))
      throw refusal('conflict');
    runAll([
      ...(edit.put ?? []).map((input) => () => save(context, input)),
      ...(edit.remove ?? []).map((id) => () => remove(context, id)),
    ]);
    return undefined;
  },
};
