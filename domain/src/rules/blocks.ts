import type { z } from 'zod';
import { isContractor, isPlanner } from '../access/actor';
import { areaHaOf } from '../geometry/measure';
import { hasReached, unitsOf, type BlockState } from '../model/enums';
import { blockFields } from '../model/inputs';
import { limits } from '../model/limits';
import { blockMove, newBlock } from '../model/payloads';
import type { Change } from '../model/protocol';
import type { Block, Order } from '../model/records';
import { fieldRefusal, parseOrRefuse, refusal } from '../model/refusal';
import { isAccepted, isShelved } from '../model/states';
import {
  addToHistory,
  allow,
  alters,
  conflict,
  creating,
  find,
  isStale,
  merge,
  removeWithChildren,
  subjectId,
  type Context,
  type Rules,
} from './context';
import { checkLive, followBlocks } from './orderMoves';
import { checkEditable } from './orders';

function saveDraftBlock(context: Context, order: Order, input: z.output<typeof newBlock>) {
  const units = unitsOf[order.workType];
  const expectedUnit = input.expectedQuantity ? (input.expectedUnit ?? units[0]) : null;
  if (expectedUnit && !units.includes(expectedUnit))
    throw fieldRefusal('expectedUnit', 'unit_not_available');
  const areaHa = input.areaHa ?? Number(areaHaOf(input).toFixed(4));
  if (input.areaHa === undefined) parseOrRefuse(blockFields, { ...input, areaHa });
  return context.records.put('block', { ...input, areaHa, expectedUnit, state: 'open' });
}

function checkSeen(context: Context, change: Change, block: Block, field: keyof Block) {
  if (isStale(change, block, field)) throw conflict(context, { entity: 'block', id: block.id });
}

function advance(context: Context, change: Change, order: Order, block: Block, state: BlockState) {
  allow(isContractor(context.actor));
  if (hasReached(block.state, state)) return;
  checkSeen(context, change, block, 'state');
  if (state === 'in_progress') {
    if (!isAccepted(order)) throw refusal('order_not_accepted');
    if (block.state === 'open') throw refusal('block_not_assigned');
    if (isShelved(block)) throw refusal('block_shelved');
  } else if (state === 'done') {
    if (block.state !== 'in_progress') throw refusal('block_not_started');
    if (context.records.where('workLog', 'blockId', block.id).length === 0)
      throw refusal('block_needs_log');
  } else {
    throw refusal('state_not_settable');
  }
  // Work that was finished before the crew heard of the shelving is finished all the same.
  context.records.put('block', { ...block, state, shelvedReason: null });
  addToHistory(context, state === 'done' ? 'block_done' : 'block_started', {
    orderId: order.id,
    blockId: block.id,
  });
  followBlocks(context, order);
}

function shelve(
  context: Context,
  change: Change,
  order: Order,
  block: Block,
  reason: string | null,
) {
  allow(isPlanner(context.actor));
  checkLive(order);
  if (reason === (block.shelvedReason ?? null)) return;
  checkSeen(context, change, block, 'shelvedReason');
  if (hasReached(block.state, 'done')) throw refusal('block_finished');
  context.records.put('block', { ...block, shelvedReason: reason });
  const subject = { orderId: order.id, blockId: block.id };
  if (reason) addToHistory(context, 'block_shelved', subject, { reason });
  else addToHistory(context, 'block_unshelved', subject);
}

export const blockRules: Rules = {
  create: creating('block', newBlock, (context, input) => {
    const order = find(context, 'order', input.orderId);
    checkEditable(context, order);
    if (context.records.where('block', 'orderId', order.id).length >= limits.blocksPerOrder)
      throw refusal('too_many_blocks');
    return saveDraftBlock(context, order, input);
  }),

  update(context, change) {
    const { id, state, shelvedReason } = parseOrRefuse(blockMove, change.payload);
    const block = () => find(context, 'block', id);
    const order = find(context, 'order', block().orderId);
    const moves = state && (state !== 'open' || order.status !== 'draft');
    const shelves =
      shelvedReason !== undefined && (!state || alters(change, block(), ['shelvedReason']));
    if (!(moves || shelves) || alters(change, block(), Object.keys(blockFields.shape))) {
      checkEditable(context, order);
      saveDraftBlock(context, order, merge(context, 'block', block(), blockFields, change));
    }
    if (shelves) shelve(context, change, order, block(), shelvedReason);
    if (moves) advance(context, change, order, block(), state);
    return { entity: 'block', id };
  },

  delete(context, change) {
    const block = find(context, 'block', subjectId(change));
    checkEditable(context, find(context, 'order', block.orderId));
    return removeWithChildren(context.records, { entity: 'block', id: block.id });
  },
};
