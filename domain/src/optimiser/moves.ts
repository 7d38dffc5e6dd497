// Small edits to a plan. Each brings one job next to another, or into its place.
import { kmBetween, type Job } from './problem';
import type { Schedule } from './schedule';

const NEIGHBOURS = 10;
const LONGEST_RUN = 8;

type Move = (schedule: Schedule, job: Job, other: Job, runEnd: Job) => void;

/** Takes out the run from `job` to `runEnd`, and puts it in with `job` next to `other`. */
const shift =
  (isAfter: boolean): Move =>
  (schedule, job, other, runEnd) => {
    if (!job.route || !other.route) return;
    const rest = job.route.jobs.slice();
    const from = rest.indexOf(job);
    const to = runEnd.route === job.route ? rest.indexOf(runEnd) : from;
    const run = rest.splice(Math.min(from, to), Math.abs(to - from) + 1);
    if (run.includes(other)) return;
    if (isAfter !== from < to) run.reverse();
    const target = other.route === job.route ? rest : other.route.jobs.slice();
    target.splice(target.indexOf(other) + Number(isAfter), 0, ...run);
    if (target !== rest) schedule.setJobs(job.route, rest);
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

const partnerOf = (job: Job) => job.leader ?? job.followers[0];

function alongRoute(job: Job, steps: number) {
  const jobs = job.route?.jobs ?? [];
  return jobs[Math.max(0, Math.min(jobs.length - 1, jobs.indexOf(job) + steps))] ?? job;
}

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
    return nearest[below(nearest.length * Math.sqrt(random()))] ?? job;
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

  /** The job alone, a few on from it, or one that lies close to where the run will have to end. */
  function endOfRunFrom(job: Job, other: Job, isAfter: boolean) {
    if (chance(0.3)) return job;
    if (chance(0.3)) return alongRoute(job, below(2 * LONGEST_RUN + 1) - LONGEST_RUN);
    return nearTo(alongRoute(other, isAfter ? 1 : -1));
  }

  return (nearShare: number) => {
    const job = anyOf(jobs);
    if (chance(0.02 + 1 / jobs.length)) return dropAnywhere(job);
    const other = chance(nearShare) ? nearTo(job) : atAboutTheSameTimeAs(job);
    const isAfter = chance(0.5);
    const runEnd = endOfRunFrom(job, other, isAfter);
    const move = chance(0.25 - nearShare / 5)
      ? swap
      : chance(0.35)
        ? join(isAfter)
        : shift(isAfter);
    // A forwarder mostly has to change its order along with its harvester, or it would stand waiting.
    if (chance(0.8)) {
      const [partner, otherPartner] = [partnerOf(job), partnerOf(other)];
      if (partner && otherPartner)
        move(schedule, partner, otherPartner, partnerOf(runEnd) ?? partner);
    }
    move(schedule, job, other, runEnd);
  };
}
