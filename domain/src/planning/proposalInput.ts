// Records as the optimiser's input.
import { addDays } from '../calendar';
import { centreOf } from '../geometry/measure';
import type { Assignment, Block, Order, Resource } from '../model/records';
import type { LatLng } from '../model/values';
import type { PlanInput, PlanJob, PlanResource } from '../optimiser/types';
import { orderOfBlock, type Records } from '../records/records';
import { durationOf, durationOn } from './durations';
import { isOutOfService } from './flags';
import { byStart, plannedWork } from './planChange';
import { canTake, isForwarder, isForwarding, isWorkFinished, staysPut } from './work';
import { firstStartBehind, latestDay, workdaysOf, workPeriod } from './workdays';

export interface ProposalRequest {
  from: string;
  resourceIds: string[];
  blockIds: string[];
  /** Moves only what this resource cannot do of the blocks, and the forwarding that follows it. */
  replanResourceId?: string;
}

/** A job has the id of the assignment that it moves, if there is one. */
export interface BlockJob extends PlanJob {
  blockId: string;
}

export interface BlockPlanInput extends PlanInput {
  jobs: BlockJob[];
}

const SEED = 1;

const centres = new WeakMap<Block, LatLng>();
export function positionOfBlock(block: Block) {
  const centre = centres.get(block) ?? centreOf(block);
  centres.set(block, centre);
  return centre;
}

/** Harvesters, if there are any; crews and other resources do the rest. */
function leadResources(able: Resource[], { workType }: Order) {
  const harvesters = able.filter(({ type }) => workType === 'harvesting' && type === 'harvester');
  return harvesters.length > 0 ? harvesters : able.filter((resource) => !isForwarder(resource));
}

function jobsOf(records: Records, request: ProposalRequest, chosen: Resource[], blockId: string) {
  const block = records.get('block', blockId);
  const order = orderOfBlock(records, blockId);
  if (!block || !order || block.shelvedReason || isWorkFinished(records, { blockId })) return [];
  const able = chosen.filter((resource) => canTake(resource, order.workType));
  const broken = records.get('resource', request.replanResourceId);
  const planned = records.where('assignment', 'blockId', blockId).sort(byStart);
  const leading = planned.filter((work) => !isForwarding(records, work));
  const forwarding = planned.filter((work) => isForwarding(records, work));

  const isFree = (work: Assignment) => !staysPut(records, work);
  const isAskedFor = (work: Assignment) =>
    !broken || (work.resourceId === broken.id && isOutOfService(broken, work, request.from));
  const lead = leading.find((work) => isFree(work) && isAskedFor(work));
  const forward = forwarding.find((work) => isFree(work) && (lead || isAskedFor(work)));

  const durations = (resources: Resource[], work?: Assignment) =>
    resources.map((resource) => ({
      resource,
      days: work
        ? durationOn(block, work, records.get('resource', work.resourceId), resource)
        : durationOf(block, resource),
    }));
  const jobOf = (id: string, options: ReturnType<typeof durations>): BlockJob => ({
    id,
    blockId,
    position: positionOfBlock(block),
    due: order.dueDate,
    days: Object.fromEntries(options.map(({ resource, days }) => [resource.id, days])),
    earliest: block.workableFrom,
    latest: block.workableUntil,
  });

  const jobs: BlockJob[] = [];
  if (lead || (!broken && leading.length === 0)) {
    // Felling that a planner gave to a crew is not work for a harvester.
    const kind = order.workType === 'harvesting' && records.get('resource', lead?.resourceId)?.type;
    const resources = kind ? able.filter(({ type }) => type === kind) : leadResources(able, order);
    const options = durations(resources, lead);
    // Ending before work begun a day after a forwarder's start would end means starting no later.
    const limits = forwarding
      .filter((work) => work !== forward)
      .flatMap(({ start, end }) => [
        end,
        ...options.map(({ resource, days }) =>
          addDays(workPeriod(resource, addDays(start, 1), days).end, -1),
        ),
      ]);
    const [latest] = [...limits, block.workableUntil].sort();
    jobs.push({ ...jobOf(lead?.id ?? `${blockId}:lead`, options), latest });
  }
  const forwarders = able.filter(isForwarder);
  if (forward || (!broken && forwarding.length === 0 && forwarders.length > 0)) {
    const options = durations(forwarders, forward);
    const limits = leading
      .filter((work) => work !== lead)
      .flatMap((work) =>
        options.map(({ resource, days }) => firstStartBehind(resource, work, days)),
      );
    jobs.push({
      ...jobOf(forward?.id ?? `${blockId}:forward`, options),
      earliest: latestDay(request.from, block.workableFrom, ...limits),
      follows: jobs[0]?.id,
    });
  }
  return jobs;
}

export function proposalInput(records: Records, request: ProposalRequest): BlockPlanInput {
  const { from } = request;
  const chosen = request.resourceIds
    .flatMap((id) => records.get('resource', id) ?? [])
    .filter(({ status }) => status === 'active');
  const jobs = request.blockIds.flatMap((id) => jobsOf(records, request, chosen, id));
  const moving = new Set(jobs.map(({ id }) => id));

  function placeOf(work: Assignment | undefined) {
    const block = records.get('block', work?.blockId);
    return block && positionOfBlock(block);
  }
  function resourceOf(resource: Resource): PlanResource {
    const staying = plannedWork(records, resource.id).filter(({ id }) => !moving.has(id));
    const taken = staying
      .filter(({ end }) => end >= from)
      .map((work) => ({ start: work.start, end: work.end, position: placeOf(work) }));
    return {
      id: resource.id,
      workdays: workdaysOf(resource),
      position: placeOf(staying.filter(({ end }) => end < from).at(-1)),
      busy: [...taken, ...(resource.outages ?? []).filter(({ end }) => end >= from)],
    };
  }
  const needed = chosen.filter(({ id }) => jobs.some(({ days }) => id in days));
  return { from, seed: SEED, resources: needed.map(resourceOf), jobs };
}
