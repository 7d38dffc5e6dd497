// The list of orders: what each shows, in what order, and how it is filtered.
import type { Actor } from '../access/actor';
import { compareText } from '../lists';
import type { Module, OrderStatus } from '../model/enums';
import type { Order } from '../model/records';
import type { Records } from '../records/records';
import { blocksToAssign, isOverdue, orderProgress, partyField } from './standing';

export const summariseOrder = (records: Records, order: Order, today: string) => ({
  id: order.id,
  order,
  ...orderProgress(records, order),
  isOverdue: isOverdue(records, order, today),
  toAssign: blocksToAssign(records, order),
});
export type OrderSummary = ReturnType<typeof summariseOrder>;

const urgencies = { toAnswer: 0, inTrouble: 1, draft: 2, running: 3, closed: 4 };

function urgencyOf({ order: { status }, isOverdue: isLate, toRework, toAssign }: OrderSummary) {
  if (status === 'received') return urgencies.toAnswer;
  if (isLate || toRework.length > 0 || toAssign.length > 0) return urgencies.inTrouble;
  if (status === 'draft') return urgencies.draft;
  return status === 'completed' || status === 'rejected' ? urgencies.closed : urgencies.running;
}

/** What needs someone comes first, by due date. Closed orders come last, the latest first. */
const byUrgency = (a: OrderSummary, b: OrderSummary) =>
  urgencyOf(a) - urgencyOf(b) ||
  (urgencyOf(a) === urgencies.closed
    ? compareText(b.order.updatedAt, a.order.updatedAt)
    : compareText(a.order.dueDate, b.order.dueDate)) ||
  compareText(b.id, a.id);

export const listOrders = (records: Records, today: string) =>
  records
    .all('order')
    .map((order) => summariseOrder(records, order, today))
    .sort(byUrgency);

export const orderFlags = ['overdue', 'rework'] as const;
export type OrderFlag = (typeof orderFlags)[number];

/** An order must match one value of each list that has any. */
export interface OrderFilter {
  statuses: OrderStatus[];
  partyIds: string[];
  workTypes: Module[];
  flags: OrderFlag[];
}

export const everyOrder: OrderFilter = { statuses: [], partyIds: [], workTypes: [], flags: [] };

export function passesOrderFilter(actor: Actor, summary: OrderSummary, filter: OrderFilter) {
  const { order } = summary;
  const flags = { overdue: summary.isOverdue, rework: summary.toRework.length > 0 };
  const allows = <Value>(chosen: Value[], matches: (value: Value) => boolean) =>
    chosen.length === 0 || chosen.some(matches);
  return (
    allows(filter.statuses, (status) => status === order.status) &&
    allows(filter.partyIds, (id) => id === order[partyField(actor)]) &&
    allows(filter.workTypes, (workType) => workType === order.workType) &&
    allows(filter.flags, (flag) => flags[flag])
  );
}
