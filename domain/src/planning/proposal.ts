import { dequal } from 'dequal';
import { limits } from '../model/limits';
import type { NewAssignment } from '../model/payloads';
import { measurePlan } from '../optimiser/measurePlan';
import { baselinePlan, proposePlan } from '../optimiser/proposePlan';
import type { ProposalOptions, UnplacedReason } from '../optimiser/types';
import type { Records } from '../records/records';
import { RecordSet } from '../records/recordSet';
import { workToReplan } from './flags';
import { planAround } from './planChange';
import { proposalInput, type BlockPlanInput, type ProposalRequest } from './proposalInput';
import { plannableBlocks, staysPut } from './work';

/** Each may take two assignments, and a proposal is applied as one change. */
export const BLOCKS_PER_PROPOSAL = limits.assignmentsPerPlanChange / 2;

export interface WorkProposal {
  /** Both without the blocks that could not be placed. */
  request: ProposalRequest;
  input: BlockPlanInput;
  put: NewAssignment[];
  unplaced: { blockId: string; reason: UnplacedReason }[];
  baseline: ReturnType<typeof measurePlan> & { isComplete: boolean };
  /** The assignments that it was made from. */
  seen: Records;
}

/** The blocks that a proposal could place or move: all, one order's, or one resource's stranded. */
export function blocksToPropose(
  records: Records,
  { orderId, replanResourceId }: { orderId?: string; replanResourceId?: string },
  today: string,
) {
  const broken = records.get('resource', replanResourceId);
  const stranded =
    broken && new Set(workToReplan(records, broken, today).map(({ blockId }) => blockId));
  const canMove = (blockId: string) =>
    records.where('assignment', 'blockId', blockId).some((work) => !staysPut(records, work));
  return plannableBlocks(records).filter(({ id, order, isPlanned }) =>
    stranded ? stranded.has(id) : order.id === (orderId ?? order.id) && (!isPlanned || canMove(id)),
  );
}

export async function proposeWork(
  records: Records,
  request: ProposalRequest,
  options: ProposalOptions & { newId: () => string },
): Promise<WorkProposal> {
  const seen = new RecordSet();
  for (const work of records.all('assignment')) seen.set('assignment', work.id, work);
  const input = proposalInput(records, request);
  const { placed, unplaced } = await proposePlan(input, options);

  if (unplaced.length > 0) {
    // A block is placed whole or left as it is, and what it keeps is then in the others' way.
    const reasons = new Map(unplaced.map(({ jobId, reason }) => [jobId, reason]));
    const left = new Map<string, UnplacedReason>();
    for (const { id, blockId } of input.jobs) {
      const reason = left.get(blockId) ?? reasons.get(id);
      if (reason) left.set(blockId, reason);
    }
    const blockIds = request.blockIds.filter((id) => !left.has(id));
    const rest = await proposeWork(records, { ...request, blockIds }, options);
    const explained = [...left].map(([blockId, reason]) => ({ blockId, reason }));
    return { ...rest, unplaced: [...explained, ...rest.unplaced] };
  }

  const places = new Map(placed.map(({ jobId, ...place }) => [jobId, place]));
  const put = input.jobs.flatMap(({ id, blockId }) => {
    const place = places.get(id);
    return place
      ? { id: seen.get('assignment', id)?.id ?? options.newId(), blockId, ...place }
      : [];
  });
  const byDueDate = baselinePlan(input);
  const isComplete = byDueDate.unplaced.length === 0;
  const baseline = { ...measurePlan(input, byDueDate.placed), isComplete };
  return { request, input, put, unplaced: [], baseline, seen };
}

/** Late days and kilometres of a proposal, as the planner has edited it. */
export function measureWork({ input }: WorkProposal, put: NewAssignment[]) {
  const jobIds = new Map(input.jobs.map(({ id, blockId }) => [blockId, id]));
  return measurePlan(
    input,
    put.map((work) => ({ ...work, jobId: jobIds.get(work.blockId) ?? '' })),
  );
}

/** Whether anything that the proposal rests on has changed since it was made. */
export const isProposalStale = (records: Records, { request, input, put, seen }: WorkProposal) =>
  !dequal(proposalInput(records, request), input) ||
  !dequal(planAround(records, { put }), planAround(seen, { put }));
