import { unitsOf, type Stage } from '../model/enums';
import type { Block, Order, Resource } from '../model/records';
import { canTake, isForwarder } from '../planning/work';
import type { Records } from '../records/records';
import { newestFirst } from './notes';
import { blockProgress } from './progress';

/** Less than this is rounding, not wood left in the forest. */
const LEAST_LAG_M3 = 0.5;

export const stageOf = (resource: Resource | undefined): Stage =>
  isForwarder(resource) ? 'roadside' : 'cut';

/** The name of each resource that is assigned to the block, by its id. */
export const assignedResources = (records: Records, blockId: string) =>
  new Map(
    records
      .where('assignment', 'blockId', blockId)
      .map(({ resourceId, resourceName }) => [resourceId, resourceName]),
  );

/** A new log starts with the user's last resource, or else the only one that is assigned. */
export function logDefaults(records: Records, userId: string, block: Block, order: Order) {
  const own = records.where('workLog', 'userId', userId).sort(newestFirst);
  const assigned = [...assignedResources(records, block.id).keys()];
  const resource = [...own.map((log) => log.resourceId), ...(assigned.length === 1 ? assigned : [])]
    .map((id) => records.get('resource', id))
    .find((candidate) => candidate && canTake(candidate, order.workType));
  return {
    unit: own.find((log) => log.blockId === block.id)?.unit ?? unitsOf[order.workType][0],
    resourceId: resource?.id,
    stage: order.workType === 'harvesting' ? stageOf(resource) : undefined,
  };
}

export interface Straggler {
  id: string;
  name: string;
  /** Cut but not yet at roadside. Left out when the resource has logged nothing. */
  behindM3?: number;
}

/** The assigned resources that seem not to have finished: a reason to ask before "Mark done". */
export function stragglersOf(records: Records, block: Block): Straggler[] {
  const logs = records.where('workLog', 'blockId', block.id);
  const [cut, roadside] = blockProgress(records, block).filter(({ stage }) => stage);
  const behindM3 = (cut?.logged ?? 0) - (roadside?.logged ?? 0);
  const assigned = [...assignedResources(records, block.id)].map(([id, name]) => ({
    id,
    name,
    stage: cut && stageOf(records.get('resource', id)),
  }));
  return assigned.flatMap(({ id, name, stage }): Straggler[] => {
    // A log that names no resource belongs to the only one that could have made it.
    const isAlone = assigned.filter((other) => other.stage === stage).length === 1;
    const hasLogged = logs.some((log) =>
      log.resourceId ? log.resourceId === id : isAlone && log.stage === stage,
    );
    if (!hasLogged) return [{ id, name }];
    return stage === 'roadside' && behindM3 >= LEAST_LAG_M3 ? [{ id, name, behindM3 }] : [];
  });
}
