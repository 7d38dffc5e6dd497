import { kmBetween, UNPLACED, type Job, type Problem, type Route } from './problem';

// Costs are in kilometres. These weights put placing first, then late days, then distance.
export const LATE_DAY_COST = 1e5;
const UNPLACED_COST = 1e5 * LATE_DAY_COST;

/** The dates and the cost that follow from each route's order. An edit can be tried and taken back. */
export class Schedule {
  /** How many jobs have been dated: a measure of work that is the same on every machine. */
  steps = 0;
  private stale: Route[] = [];
  private routesBefore: { route: Route; jobs: Job[]; cost: number }[] = [];
  private jobsBefore: Job[] = [];
  private datesBefore: number[] = [];
  private changedJobs = 0;

  constructor(readonly problem: Problem) {}

  get cost() {
    return this.problem.routes.reduce((total, { cost }) => total + cost, 0);
  }

  setJobs(route: Route, jobs: Job[]) {
    this.markStale(route);
    route.jobs = jobs;
    for (const job of jobs) job.route = route;
  }

  /**
   * Dates the edited routes and those that wait for them, and returns the change in cost. It is
   * Infinity for a job on a resource that cannot do it, and for routes that wait for each other.
   */
  settle(passesPerRoute = 4) {
    let change = 0;
    let passes = passesPerRoute * this.problem.routes.length;
    for (let route = this.stale.shift(); route; route = this.stale.shift()) {
      const cost = passes-- > 0 ? this.date(route) : Infinity;
      if (cost === Infinity) return cost;
      change += cost - route.cost;
      route.cost = cost;
    }
    return change;
  }

  /** In a plan with nothing late or unplaced: the least that the edit can add, found without dating. */
  leastChange() {
    let change = 0;
    for (const { home, jobs, cost } of this.stale) {
      let place = home;
      for (const job of jobs) {
        change += kmBetween(place, job.place);
        place = job.place;
      }
      change -= cost;
      this.steps += jobs.length >> 2;
    }
    return change;
  }

  keep() {
    this.stale = [];
    this.routesBefore = [];
    this.changedJobs = 0;
  }

  takeBack() {
    for (let index = this.changedJobs - 1; index >= 0; index--) {
      const job = this.jobsBefore[index] as Job;
      job.start = this.datesBefore[2 * index] as number;
      job.end = this.datesBefore[2 * index + 1] as number;
    }
    for (const { route, jobs, cost } of this.routesBefore.reverse()) {
      if (route.jobs !== jobs) for (const job of jobs) job.route = route;
      route.jobs = jobs;
      route.cost = cost;
    }
    this.keep();
  }

  snapshot() {
    return this.problem.routes.map(({ jobs }) => jobs);
  }

  restore(snapshot: Job[][]) {
    for (const route of this.problem.routes) this.setJobs(route, snapshot[route.index] ?? []);
    for (const job of this.problem.jobs) job.start = job.end = UNPLACED;
    this.settle(this.problem.jobs.length + 1);
    this.keep();
  }

  private markStale(route: Route) {
    if (this.stale.includes(route)) return;
    this.stale.push(route);
    this.routesBefore.push({ route, jobs: route.jobs, cost: route.cost });
  }

  private setDates(job: Job, start: number, end: number) {
    if (job.start === start && job.end === end) return;
    const index = this.changedJobs++;
    this.jobsBefore[index] = job;
    this.datesBefore[2 * index] = job.start;
    this.datesBefore[2 * index + 1] = job.end;
    job.start = start;
    job.end = end;
    for (const { route } of job.followers) if (route) this.markStale(route);
  }

  /** Puts each job on its first possible days, passing over those that do not fit. Returns the cost. */
  private date({ index, week, home, busy, jobs }: Route) {
    let cost = 0;
    let place = home;
    let freeFrom = 0;
    let passed = 0;
    this.steps += jobs.length;
    for (const job of jobs) {
      const days = job.days[index];
      if (!days) return Infinity;
      const { leader } = job;
      let first = week.numberOf(Math.max(freeFrom, job.earliest, leader ? leader.start : 0));
      if (leader && leader.end > 0) first = Math.max(first, week.numberOf(leader.end) - days + 1);
      let end = week.dayOf(first + days - 1);
      let reached = passed;
      for (; reached < busy.length; reached++) {
        const taken = busy[reached];
        if (!taken || taken.start > end) break;
        if (taken.end >= 0) first = Math.max(first, week.numberOf(taken.end + 1));
        end = week.dayOf(first + days - 1);
      }
      if (end > job.latest || leader?.end === UNPLACED) {
        this.setDates(job, UNPLACED, UNPLACED);
        cost += UNPLACED_COST;
        continue;
      }
      for (; passed < reached; passed++) {
        cost += kmBetween(place, busy[passed]?.place);
        place = busy[passed]?.place ?? place;
      }
      cost += kmBetween(place, job.place) + LATE_DAY_COST * Math.max(0, end - job.due);
      place = job.place;
      freeFrom = end + 1;
      this.setDates(job, week.dayOf(first), end);
    }
    for (; passed < busy.length; passed++) {
      cost += kmBetween(place, busy[passed]?.place);
      place = busy[passed]?.place ?? place;
    }
    return cost;
  }
}
