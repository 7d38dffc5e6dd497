// How an order's status moves: sent, accepted or rejected by people, and on by its blocks.
import type { z } from 'zod';
import { isOrderAuthor, isPlanner } from '../access/actor';
import { hasReached, type OrderStatus } from '../model/enums';
import { reasonFields } from '../model/inputs';
import type { orderMove } from '../model/payloads';
import type { Order } from '../model/records';
import { fieldRefusal, parseOrRefuse, refusal } from '../model/refusal';
import { isAccepted } from '../model/states';
import type { Records } from '../records/records';
import { addToHistory, allow, conflict, type Context } from './context';
import { linkRework, unlinkRework } from './rework';

type Move = z.output<typeof orderMove>;

export const unassignedBlocks = (records: Records, orderId: string) =>
  records
    .where('block', 'orderId', orderId)
    .filter((block) => records.where('assignment', 'blockId', block.id).length === 0);

export function checkWorkType(
  { records }: Context,
  order: Pick<Order, 'contractorId' | 'customerId' | 'workType'>,
) {
  const contractor = records.get('company', order.contractorId);
  const customer = records.get('company', order.customerId);
  if (!contractor?.modules.includes(order.workType))
    throw fieldRefusal('workType', 'work_type_not_offered');
  if (!customer?.modules.includes(order.workType))
    throw fieldRefusal('workType', 'work_type_not_ordered');
}

function setStatus(context: Context, order: Order, status: OrderStatus) {
  context.records.put('order', { ...order, status, updatedAt: context.madeAt });
}

function send(context: Context, order: Order, { blockIds = [] }: Move) {
  allow(isOrderAuthor(context.actor, order));
  if (order.status !== 'draft') return;
  const saved = new Set(context.records.where('block', 'orderId', order.id).map(({ id }) => id));
  if (blockIds.some((id) => !saved.has(id))) throw refusal('order_missing_block');
  if (saved.size === 0) throw refusal('order_needs_block');
  checkWorkType(context, order);
  linkRework(context, order);
  setStatus(context, { ...order, number: context.orderNumber }, 'received');
  addToHistory(context, order.recordedBy ? 'order_recorded' : 'order_sent', { orderId: order.id });
}

function accept(context: Context, order: Order) {
  allow(isPlanner(context.actor));
  if (isAccepted(order)) return;
  checkAwaitsAnswer(context, order);
  if (unassignedBlocks(context.records, order.id).length > 0) throw refusal('blocks_unassigned');
  setStatus(context, order, 'planned');
  addToHistory(context, 'order_accepted', { orderId: order.id });
}

function reject(context: Context, order: Order, move: Move) {
  const { records } = context;
  allow(isPlanner(context.actor));
  const { reason } = parseOrRefuse(reasonFields, { reason: move.rejectReason });
  if (order.rejectReason === reason) return;
  checkAwaitsAnswer(context, order);
  for (const { id } of records.where('assignment', 'orderId', order.id))
    records.remove('assignment', id);
  for (const block of records.where('block', 'orderId', order.id))
    records.put('block', { ...block, state: 'open' });
  unlinkRework(context, order);
  setStatus(context, { ...order, rejectReason: reason }, 'rejected');
  addToHistory(context, 'order_rejected', { orderId: order.id }, { reason });
}

function checkAwaitsAnswer(context: Context, order: Order) {
  if (order.status === 'draft') throw refusal('order_not_sent');
  if (order.status !== 'received') throw conflict(context, { entity: 'order', id: order.id });
}

export function moveOrder(context: Context, order: Order, move: Move) {
  if (move.status === 'received') send(context, order, move);
  else if (move.status === 'planned') accept(context, order);
  else if (move.status === 'rejected') reject(context, order, move);
  else if (move.status !== order.status) throw refusal('state_not_settable');
}

/** Moves an accepted order on after one of its blocks has started or finished. */
export function followBlocks(context: Context, order: Order) {
  const blocks = context.records.where('block', 'orderId', order.id);
  const status = blocks.every((block) => hasReached(block.state, 'done'))
    ? 'completed'
    : 'in_progress';
  if (status === order.status) return;
  setStatus(context, order, status);
  if (status === 'completed') addToHistory(context, 'order_completed', { orderId: order.id });
}

export function checkNotRejected(order: Order | undefined) {
  if (order?.status === 'rejected') throw refusal('order_rejected');
}

/** Nothing is planned, logged or measured on a draft or on a rejected order. */
export function checkLive(order: Order) {
  if (order.status === 'draft') throw refusal('order_not_sent');
  checkNotRejected(order);
}
