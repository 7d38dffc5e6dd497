// What there is to plan, and what it can be planned on.
import { hasReached, type BlockState, type Module } from '../model/enums';
import type { Assignment, Block, Order, Resource } from '../model/records';
import { isLiveOrder, isShelved } from '../model/states';
import type { Records } from '../records/records';

type Work = Pick<Assignment, 'blockId'>;

const blockHasReached = (state: BlockState) => (records: Records, work: Work) =>
  hasReached(records.get('block', work.blockId)?.state ?? 'open', state);

export const isWorkStarted = blockHasReached('in_progress');
export const isWorkFinished = blockHasReached('done');

/** Started and pinned work stays where it is when other work is rearranged. */
export const staysPut = (records: Records, work: Assignment) =>
  work.pinned === true || isWorkStarted(records, work);

export const isForwarder = (resource: Resource | undefined) =>
  resource?.type === 'forwarder' && resource.module === 'harvesting';

export const isForwarding = (records: Records, work: Pick<Assignment, 'resourceId'>) =>
  isForwarder(records.get('resource', work.resourceId));

/** The work on a block that this resource must neither start nor end before. */
export const leadersOf = (records: Records, blockId: string, resource: Resource) =>
  isForwarder(resource)
    ? records.where('assignment', 'blockId', blockId).filter((work) => !isForwarding(records, work))
    : [];

export const canTake = (resource: Resource, module: Module | undefined) =>
  resource.status === 'active' && resource.module === module;

export interface BlockToPlan {
  id: string;
  block: Block;
  order: Order;
  isPlanned: boolean;
}

/** Work that was never begun by a resource that has since been deleted is in nobody's plan. */
const isPlanned = (records: Records, { id, state }: Block) =>
  records
    .where('assignment', 'blockId', id)
    .some(({ resourceId }) => state === 'in_progress' || records.get('resource', resourceId));

/** Every block that can be given an assignment. */
export const plannableBlocks = (records: Records): BlockToPlan[] =>
  ['open', 'assigned', 'in_progress']
    .flatMap((state) => records.where('block', 'state', state))
    .flatMap((block) => {
      const order = records.get('order', block.orderId);
      if (!order || !isLiveOrder(order) || isShelved(block)) return [];
      return { id: block.id, block, order, isPlanned: isPlanned(records, block) };
    });

export const unplannedBlocks = (records: Records) =>
  plannableBlocks(records).filter((each) => !each.isPlanned);
