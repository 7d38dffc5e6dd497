// Small edits to a plan. Each brings one job next to another, or into its place.
import { kmBetween, type Job } from './problem';
import type { Schedule } from './schedule';

const NEIGHBOURS = 10;
const LONGEST_RUN = 8;

type Move = (schedule: Schedule, job: Job, other: Job) => void;

/** Takes a run of jobs out, starting with `job`, and puts it in before or after `other`. */
const shift =
  (length: number, isAfter: boolean, isReversed: boolean): Move =>
  (schedule, job, other) => {
    if (!job.route || !other.route) return;
    const rest = job.route.jobs.slice();
    const run = rest.splice(rest.indexOf(job), length);
    if (run.includes(other)) return;
    schedule.setJobs(job.route, rest);
    const target = other.route.jobs.slice();
    target.splice(
      target.indexOf(other) + Number(isAfter),
      0,
      ...(isReversed ? run.reverse() : run),
    );
    schedule.setJobs(other.route, target);
  };

const swap: Move = (schedule, job, other) => {
  const [first, second] = [job.route, other.route];
  const swapped = (each: Job) => (each === job ? other : each === other ? job : each);
  if (first) schedule.setJobs(first, first.jobs.map(swapped));
  if (second && second !== first) schedule.setJobs(second, second.jobs.map(swapped));
};

/** Makes the two adjacent: on one route by reversing what lies between, on two by trading tails. */
const join =
  (isAfter: boolean): Move =>
  (schedule, job, other) => {
    const [first, second] = [job.route, other.route];
    if (!first || !second) return;
    const [here, there] = [first.jobs.indexOf(job), second.jobs.indexOf(other)];
    const { jobs } = first;
    if (first === second) {
      const [from, to] = [
        Math.min(here, there) + Number(isAfter),
        Math.max(here, there) + Number(isAfter),
      ];
      schedule.setJobs(
        first,
        jobs.slice(0, from).concat(jobs.slice(from, to).reverse(), jobs.slice(to)),
      );
    } else {
      schedule.setJobs(first, jobs.slice(0, here + 1).concat(second.jobs.slice(there)));
      schedule.setJobs(second, second.jobs.slice(0, there).concat(jobs.slice(here + 1)));
    }
  };

/** Returns a function that makes one random edit. `nearShare` of them pair jobs that lie close. */
export function randomMoves(schedule: Schedule, random: () => number) {
  const { jobs } = schedule.problem;
  const chance = (share: number) => random() < share;
  const below = (count: number) => (random() * count) | 0;
  const anyOf = <Item>(items: Item[]) => items[below(items.length)] as Item;
  const neighbours = new Map<Job, Job[]>();

  function nearTo(job: Job) {
    let nearest = neighbours.get(job);
    if (!nearest) {
      nearest = jobs
        .filter((other) => job.capable.some(({ index }) => other.days[index]))
        .map((other) => ({
          other,
          km: other === job ? Infinity : kmBetween(job.place, other.place),
        }))
        .sort((a, b) => a.km - b.km)
        .slice(0, NEIGHBOURS)
        .map(({ other }) => other);
      neighbours.set(job, nearest);
      schedule.steps += 4 * jobs.length;
    }
    return anyOf(nearest);
  }

  function atAboutTheSameTimeAs(job: Job) {
    const candidates = anyOf(job.capable).jobs;
    const level = candidates.findIndex(({ end }) => end >= job.start);
    return (
      (chance(0.8) && candidates[Math.max(0, level + below(5) - 2)]) ||
      candidates[below(candidates.length)] ||
      job
    );
  }

  /** The only edit that reaches a resource with no work yet. */
  function dropAnywhere(job: Job) {
    if (job.route)
      schedule.setJobs(
        job.route,
        job.route.jobs.filter((each) => each !== job),
      );
    const route = anyOf(job.capable);
    const target = route.jobs.slice();
    target.splice(below(target.length + 1), 0, job);
    schedule.setJobs(route, target);
    if (chance(0.5)) job.followers.forEach(dropAnywhere);
  }

  function anyMove() {
    if (chance(0.2)) return swap;
    if (chance(0.35)) return join(chance(0.5));
    return shift(chance(0.5) ? 1 : 1 + below(LONGEST_RUN), chance(0.5), chance(0.5));
  }

  return (nearShare: number) => {
    const job = anyOf(jobs);
    if (chance(0.02 + 1 / jobs.length)) return dropAnywhere(job);
    const other = chance(nearShare) ? nearTo(job) : atAboutTheSameTimeAs(job);
    const move = anyMove();
    // A forwarder mostly has to change its order along with its harvester, or it would stand waiting.
    const isTogether = chance(0.8);
    if (isTogether && job.leader && other.leader) move(schedule, job.leader, other.leader);
    move(schedule, job, other);
    if (isTogether && job.followers[0] && other.followers[0])
      move(schedule, job.followers[0], other.followers[0]);
  };
}
