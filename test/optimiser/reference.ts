// The constraints and the optimum worked out the slow, plain way, apart from the optimiser's code.
import {
  addDays,
  dayNumber,
  dayFromNumber,
  isoWeekday,
  measurePlan,
  periodsOverlap,
} from '@standmark/domain';

function workingDaysIn({ start, end }, { workdays }) {
  let count = 0;
  for (let day = start; day <= end; day = addDays(day, 1))
    count += Number(workdays.includes(isoWeekday(day)));
  return count;
}

/** The names of the constraints that a proposal breaks. */
export function brokenConstraints({ from, resources, jobs }, { placed, unplaced }) {
  const answered = [...placed, ...unplaced].map(({ jobId }) => jobId).sort();
  const broken =
    String(answered) === String(jobs.map(({ id }) => id).sort())
      ? []
      : ['every job is answered once'];
  for (const placing of placed) {
    const job = jobs.find(({ id }) => id === placing.jobId);
    const resource = resources.find(({ id }) => id === placing.resourceId);
    const leader = placed.find(({ jobId }) => jobId === job.follows);
    const others = placed.filter((other) => other !== placing && other.resourceId === resource.id);
    const holds = {
      'takes its working days': workingDaysIn(placing, resource) === job.days[resource.id],
      'starts and ends on working days': [placing.start, placing.end].every((day) =>
        resource.workdays.includes(isoWeekday(day)),
      ),
      'starts late enough': placing.start >= from && placing.start >= (job.earliest ?? from),
      'ends early enough': placing.end <= (job.latest ?? placing.end),
      'has the resource to itself': ![...others, ...(resource.busy ?? [])].some((other) =>
        periodsOverlap(other, placing),
      ),
      'keeps behind its leader':
        !job.follows || (leader && placing.start >= leader.start && placing.end >= leader.end),
    };
    broken.push(
      ...Object.keys(holds)
        .filter((name) => !holds[name])
        .map((name) => `${job.id} ${name}`),
    );
  }
  return broken;
}

/** Unplaced jobs, late days and kilometres, in order of weight. */
export function scoreOf(input, placed) {
  const { lateDays, km } = measurePlan(input, placed);
  return [input.jobs.length - placed.length, lateDays, km];
}

/** Below 0 when the first score is the better one. */
export const compareScores = (a, b) =>
  a.map((part, index) => part - b[index]).find((difference) => Math.abs(difference) > 1e-3) ?? 0;

function firstFit(job, resource, notBefore, endNotBefore = notBefore) {
  const works = (day) => resource.workdays.includes(((day + 3) % 7) + 1);
  for (let start = dayNumber(notBefore); ; start++) {
    if (!works(start)) continue;
    let end = start;
    for (let left = job.days[resource.id] - 1; left > 0;) left -= Number(works(++end));
    const period = { start: dayFromNumber(start), end: dayFromNumber(end) };
    if (period.end > (job.latest ?? period.end)) return undefined;
    if (
      period.end >= endNotBefore &&
      !resource.busy?.some((taken) => periodsOverlap(taken, period))
    )
      return period;
  }
}

/** Tries every order of jobs on every resource. Leaders' resources must come before followers'. */
export function optimumOf(input) {
  let best = scoreOf(input, []);
  function extend(placed, index, freeFrom) {
    const resource = input.resources[index];
    if (!resource) {
      const score = input.jobs.length - placed.length <= best[0] && scoreOf(input, placed);
      if (score && compareScores(score, best) < 0) best = score;
      return;
    }
    for (const job of input.jobs) {
      const leader = placed.find(({ jobId }) => jobId === job.follows);
      if (
        !job.days[resource.id] ||
        (job.follows && !leader) ||
        placed.some(({ jobId }) => jobId === job.id)
      )
        continue;
      const period = firstFit(
        job,
        resource,
        [freeFrom, job.earliest ?? '', leader?.start ?? ''].sort().at(-1),
        leader?.end,
      );
      if (period)
        extend(
          [...placed, { jobId: job.id, resourceId: resource.id, ...period }],
          index,
          addDays(period.end, 1),
        );
    }
    extend(placed, index + 1, input.from);
  }
  extend([], 0, input.from);
  return best;
}
