import { daysBetween } from '../calendar';
import { groupBy, sum } from '../lists';
import { kmBetween, placeOf } from './problem';
import type { PlacedJob, PlanInput } from './types';

/** Calendar days past the due dates, and straight-line kilometres moved, for any placing of the jobs. */
export function measurePlan(
  { resources, jobs }: Pick<PlanInput, 'resources' | 'jobs'>,
  placed: readonly PlacedJob[],
) {
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const work = placed.flatMap((placing) => {
    const job = jobsById.get(placing.jobId);
    return job ? { ...placing, due: job.due, position: job.position } : [];
  });
  const workByResource = groupBy(work, ({ resourceId }) => resourceId);
  const legs = resources.flatMap(({ id, position, busy = [] }) => {
    const stops = [...busy, ...(workByResource.get(id) ?? [])].sort((a, b) =>
      daysBetween(b.start, a.start),
    );
    const places = [{ position }, ...stops].flatMap((stop) =>
      stop.position ? placeOf(stop.position) : [],
    );
    return places.map((place, index) => kmBetween(places[index - 1], place));
  });
  return {
    lateDays: sum(work.map(({ due, end }) => Math.max(0, daysBetween(due, end)))),
    km: sum(legs),
  };
}
