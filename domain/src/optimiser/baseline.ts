import { UNPLACED, type Job, type Route } from './problem';
import type { Schedule } from './schedule';

function append(schedule: Schedule, route: Route, job: Job) {
  schedule.setJobs(route, [...route.jobs, job]);
  schedule.settle();
}

function firstFree(schedule: Schedule, job: Job) {
  const offers = job.capable.map((route) => {
    append(schedule, route, job);
    const start = job.start === UNPLACED ? Infinity : job.start;
    schedule.takeBack();
    return { route, start };
  });
  return offers.reduce((best, offer) => (offer.start < best.start ? offer : best)).route;
}

/** Plans as one would by hand: earliest due date first, onto the first free resource. */
export function planByDueDate(schedule: Schedule) {
  function place(job: Job) {
    if (job.route) return;
    if (job.leader) place(job.leader);
    append(schedule, firstFree(schedule, job), job);
    schedule.keep();
  }
  schedule.restore([]);
  [...schedule.problem.jobs].sort((a, b) => a.due - b.due).forEach(place);
}
