// The optimiser's input as numbers: days count from `from`, and places are points in space.
import { addDays, daysBetween, isoWeekday } from '../calendar';
import type { LatLng } from '../model/values';
import type { PlanInput, PlanResource } from './types';

const EARTH_RADIUS_KM = 6371;
/** Later than any day, and still a small integer. */
const NEVER = 1e8;
export const UNPLACED = -1;

export interface Place {
  x: number;
  y: number;
  z: number;
}

export function placeOf({ lat, lng }: LatLng): Place {
  const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  const fromAxis = EARTH_RADIUS_KM * Math.cos(north);
  return {
    x: fromAxis * Math.cos(east),
    y: fromAxis * Math.sin(east),
    z: EARTH_RADIUS_KM * Math.sin(north),
  };
}

/** The straight line. A move from or to an unknown place counts as nothing. */
export function kmBetween(a: Place | undefined, b: Place | undefined) {
  if (!a || !b) return 0;
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  const dz = a.z - b.z;
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

/** Converts between days and a resource's count of working days. */
class WorkWeek {
  private readonly offsets: number[];
  private readonly countBefore: number[];

  constructor(from: string, workdays: readonly number[]) {
    const week = [0, 1, 2, 3, 4, 5, 6];
    this.offsets = week.filter((offset) => workdays.includes(isoWeekday(addDays(from, offset))));
    this.countBefore = week.map((day) => this.offsets.filter((offset) => offset < day).length);
  }

  get hasWorkdays() {
    return this.offsets.length > 0;
  }

  /** The number of the first working day that is not before `day`. */
  numberOf(day: number) {
    return ((day / 7) | 0) * this.offsets.length + (this.countBefore[day % 7] ?? 0);
  }

  dayOf(number: number) {
    const weeks = (number / this.offsets.length) | 0;
    return weeks * 7 + (this.offsets[number - weeks * this.offsets.length] ?? 0);
  }
}

/** A resource, with the jobs that it does in order and what they cost. */
export interface Route {
  id: string;
  index: number;
  week: WorkWeek;
  home: Place | undefined;
  busy: { start: number; end: number; place: Place | undefined }[];
  jobs: Job[];
  cost: number;
}

export interface Job {
  id: string;
  place: Place;
  due: number;
  earliest: number;
  latest: number;
  /** By route index; 0 where the resource cannot do it. */
  days: number[];
  capable: Route[];
  leader: Job | undefined;
  followers: Job[];
  route: Route | undefined;
  start: number;
  end: number;
}

export interface Problem {
  routes: Route[];
  allJobs: Job[];
  /** Those that some plan could place, each after its leader. */
  jobs: Job[];
}

export function problemOf({ from, resources, jobs: givenJobs }: PlanInput): Problem {
  const dayOf = (date: string) => daysBetween(from, date) | 0;
  const toRoute = ({ id, workdays, position, busy = [] }: PlanResource, index: number): Route => ({
    id,
    index,
    week: new WorkWeek(from, workdays),
    home: position && placeOf(position),
    busy: busy
      .map((taken) => ({
        start: dayOf(taken.start),
        end: dayOf(taken.end),
        place: taken.position && placeOf(taken.position),
      }))
      .sort((a, b) => a.start - b.start),
    jobs: [],
    cost: 0,
  });
  const routes = resources.map(toRoute);

  const linked = givenJobs.map(
    ({ id, position, due, earliest, latest, follows, days: daysById }) => {
      const days = routes.map(({ id: resourceId, week }) => {
        const needed = daysById[resourceId];
        return needed !== undefined && Number.isFinite(needed) && week.hasWorkdays
          ? Math.max(1, Math.ceil(needed))
          : 0;
      });
      const job: Job = {
        id,
        place: placeOf(position),
        due: dayOf(due),
        earliest: earliest ? dayOf(earliest) : 0,
        latest: latest ? dayOf(latest) : NEVER,
        days,
        capable: routes.filter(({ index }) => days[index]),
        leader: undefined,
        followers: [],
        route: undefined,
        start: UNPLACED,
        end: UNPLACED,
      };
      return { job, follows };
    },
  );

  const byId = new Map(linked.map(({ job }) => [job.id, job]));
  for (const { job, follows } of linked) {
    job.leader = follows ? byId.get(follows) : undefined;
    if (job.capable.length > 0) job.leader?.followers.push(job);
  }
  const jobs = linked
    .filter(({ job, follows }) => !follows && job.capable.length > 0)
    .map(({ job }) => job);
  for (const job of jobs) jobs.push(...job.followers);
  return { routes, jobs, allJobs: linked.map(({ job }) => job) };
}
