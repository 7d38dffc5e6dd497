import { addDays } from '../calendar';
import { anneal } from './anneal';
import { planByDueDate } from './baseline';
import { problemOf, UNPLACED, type Job } from './problem';
import { Schedule } from './schedule';
import type { PlanInput, Proposal, ProposalOptions, UnplacedReason } from './types';

declare function setTimeout(callback: () => void): unknown;

/** The longest that the search keeps the screen waiting. */
const BUSY_MS = 30;

function reasonFor({ capable, leader, route }: Job): UnplacedReason {
  if (capable.length === 0) return 'no_resource';
  return !route || leader?.end === UNPLACED ? 'leader_unplaced' : 'no_room';
}

function proposalOf({ problem }: Schedule, from: string): Proposal {
  const proposal: Proposal = { placed: [], unplaced: [] };
  for (const job of problem.allJobs) {
    const { id: jobId, route, start, end } = job;
    if (!route || start === UNPLACED) proposal.unplaced.push({ jobId, reason: reasonFor(job) });
    else
      proposal.placed.push({
        jobId,
        resourceId: route.id,
        start: addDays(from, start),
        end: addDays(from, end),
      });
  }
  return proposal;
}

function scheduleByDueDate(input: PlanInput) {
  const schedule = new Schedule(problemOf(input));
  planByDueDate(schedule);
  return schedule;
}

/** Earliest due date first, onto the first free resource: what a proposal is compared with. */
export const baselinePlan = (input: PlanInput) => proposalOf(scheduleByDueDate(input), input.from);

/**
 * Places as many jobs as it can, with the fewest late days and then the fewest kilometres. The same
 * input gives the same plan: the time decides only when the search pauses for the screen.
 */
export async function proposePlan(input: PlanInput, { signal, onProgress }: ProposalOptions = {}) {
  const schedule = scheduleByDueDate(input);
  let pauseAt = 0;
  for (const share of anneal(schedule, input.seed)) {
    if (Date.now() < pauseAt) continue;
    onProgress?.(share);
    await new Promise<void>((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new Error('The proposal was cancelled');
    pauseAt = Date.now() + BUSY_MS;
  }
  onProgress?.(1);
  return proposalOf(schedule, input.from);
}
