import { isContractor, isPlanner, mayWriteOrders, type Actor } from '../access/actor';
import { hasReached } from '../model/enums';
import type { Block, Order } from '../model/records';
import { isLiveOrder, isShelved } from '../model/states';
import type { Records } from '../records/records';
import { needsRework } from '../rules/rework';

/** Whether the actor may assign or shelve the block, or bring it back. */
export const mayPlanBlock = (actor: Actor, block: Block, order: Order) =>
  isPlanner(actor) && isLiveOrder(order) && !hasReached(block.state, 'done');

export type BlockStep = 'rework' | 'unshelve' | 'assign' | 'start' | 'finish' | 'log';

/** The main thing that the actor can do to the block now, if anything. */
export function nextStepOf(
  records: Records,
  actor: Actor,
  block: Block,
  order: Order,
): BlockStep | undefined {
  if (mayWriteOrders(actor) && needsRework(records, block)) return 'rework';
  if (!isContractor(actor) || !isLiveOrder(order)) return undefined;
  if (isShelved(block)) {
    if (isPlanner(actor)) return 'unshelve';
    // Work that was done before the shelving still has to be logged.
    return block.state === 'in_progress' ? 'log' : undefined;
  }
  if (block.state === 'open') return isPlanner(actor) ? 'assign' : undefined;
  if (block.state === 'assigned') return 'start';
  return block.state === 'in_progress' ? 'finish' : 'log';
}
