// Simulated annealing: edits that make the plan worse are taken too, ever more rarely.
import { randomLcg } from 'd3-random';
import { randomMoves } from './moves';
import { kmBetween } from './problem';
import { LATE_DAY_COST, type Schedule } from './schedule';

/** What making an edit costs beside dating its jobs, in the schedule's steps. */
const STEPS_PER_EDIT = 30;
const STEPS_PER_SLICE = 20_000;

interface Cooling {
  /** Temperatures, as a rise in cost that is often accepted. */
  hot: number;
  cold: number;
  nearShare: number;
  /** The share of a round that has passed when this ends. */
  until: number;
  /** It ends early under this cost. */
  goodEnough: number;
}

function coolings({ problem: { jobs } }: Schedule): Cooling[] {
  const opposite = (index: number) => jobs[(index + Math.ceil(jobs.length / 3)) % jobs.length];
  const typicalKm =
    jobs.reduce((total, job, index) => total + kmBetween(job.place, opposite(index)?.place), 0) /
    jobs.length;
  const neighbourKm = (typicalKm || 1) / Math.sqrt(jobs.length);
  return [
    {
      hot: LATE_DAY_COST * (0.5 + 30 / jobs.length),
      cold: LATE_DAY_COST / 8,
      nearShare: 0,
      until: 0.4,
      goodEnough: LATE_DAY_COST,
    },
    { hot: neighbourKm, cold: neighbourKm / 10, nearShare: 0.9, until: 1, goodEnough: 0 },
  ];
}

/** Improves the schedule's plan, yielding its progress often. It never leaves a worse one. */
export function* anneal(schedule: Schedule, seed: number) {
  const size = schedule.problem.jobs.length;
  if (size === 0) return;
  const random = randomLcg(seed);
  const edit = randomMoves(schedule, random);
  const budget = Math.min(30_000 * size ** 2, 300_000 * size, 22e6 + 90_000 * size, 120e6);
  // A small plan or a single route gains more from several fresh tries than from one long one.
  const rounds = Math.max(Math.ceil(60 / size), schedule.problem.routes.length === 1 ? 4 : 1);
  const firstStep = schedule.steps;
  const roundsDone = () => (rounds * (schedule.steps - firstStep)) / budget;
  let best = { cost: schedule.cost, plan: schedule.snapshot() };

  function runSlice(temperature: number, nearShare: number) {
    let { cost } = schedule;
    for (
      const last = schedule.steps + Math.min(STEPS_PER_SLICE, budget / rounds / 50);
      schedule.steps < last;
      schedule.steps += STEPS_PER_EDIT
    ) {
      edit(nearShare);
      const tolerated = -temperature * Math.log(random());
      const isHopeless = cost < LATE_DAY_COST && schedule.leastChange() >= tolerated;
      const change = isHopeless ? Infinity : schedule.settle();
      if (change >= tolerated) {
        schedule.takeBack();
        continue;
      }
      schedule.keep();
      cost += change;
      if (cost < best.cost) best = { cost, plan: schedule.snapshot() };
    }
  }

  for (let round = 0; round < rounds; round++) {
    for (const { hot, cold, nearShare, until, goodEnough } of coolings(schedule)) {
      const [begin, end] = [roundsDone(), round + until];
      // In a small plan, the way between two good orders often leads through late ones.
      const mayEndEarly = round === 0 || size > 20;
      while (roundsDone() < end && !(mayEndEarly && best.cost < goodEnough)) {
        runSlice(hot * (cold / hot) ** ((roundsDone() - begin) / (end - begin)), nearShare);
        yield Math.min(1, roundsDone() / rounds);
      }
    }
  }
  schedule.restore(best.plan);
}
