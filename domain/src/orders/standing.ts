// Where an order stands, as its blocks tell it.
import { isContractor, isPlanner, type Actor } from '../access/actor';
import { hasReached } from '../model/enums';
import type { Block, Order } from '../model/records';
import { isShelved } from '../model/states';
import type { Records } from '../records/records';
import { unassignedBlocks } from '../rules/orderMoves';
import { needsRework } from '../rules/rework';

/** The field of an order that names the other company. */
export const partyField = (actor: Actor) => (isContractor(actor) ? 'customerId' : 'contractorId');

const isUnderWay = ({ status }: Order) =>
  status === 'received' || status === 'planned' || status === 'in_progress';
const isFinished = (block: Block) => hasReached(block.state, 'done');
const awaitsWork = (block: Block) => !isFinished(block) && !isShelved(block);

export const totalAreaHa = (blocks: readonly Pick<Block, 'areaHa'>[]) =>
  blocks.reduce((sum, { areaHa }) => sum + areaHa, 0);

/** Past its due date with work left. Shelved blocks don't count. */
export const isOverdue = (records: Records, order: Order, today: string) =>
  order.dueDate < today &&
  isUnderWay(order) &&
  records.where('block', 'orderId', order.id).some(awaitsWork);

/** Acceptance needs every block assigned; after it, only those that still await work. */
export function blocksToAssign(records: Records, order: Order) {
  if (!isUnderWay(order)) return [];
  const blocks = unassignedBlocks(records, order.id);
  return order.status === 'received' ? blocks : blocks.filter(awaitsWork);
}

export function orderProgress(records: Records, order: Order) {
  const blocks = records.where('block', 'orderId', order.id);
  const finished = blocks.filter(isFinished);
  return {
    blocks: blocks.length,
    finished: finished.length,
    share: blocks.length === 0 ? 0 : finished.length / blocks.length,
    areaHa: totalAreaHa(blocks),
    finishedHa: totalAreaHa(finished),
    shelved: blocks.filter(isShelved).length,
    toRework: blocks.filter((block) => needsRework(records, block)),
  };
}

export const ordersToAnswer = (records: Records, actor: Actor) =>
  isPlanner(actor) ? records.where('order', 'status', 'received') : [];
