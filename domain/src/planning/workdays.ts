import { addDays, daysBetween, isoWeekday, periodsOverlap } from '../calendar';
import type { Period } from '../model/inputs';
import type { Resource } from '../model/records';

type Calendar = Pick<Resource, 'workdays' | 'outages'>;

export const defaultWorkdays = [1, 2, 3, 4, 5];

export const workdaysOf = (resource: Calendar) => resource.workdays ?? defaultWorkdays;

export const isWorkday = (resource: Calendar, day: string) =>
  workdaysOf(resource).includes(isoWeekday(day));

export const latestDay = (first: string, ...others: (string | undefined)[]) =>
  others.reduce<string>((latest, day) => (day && day > latest ? day : latest), first);

/** `day` if the resource works on it, or else its nearest working day in that direction. */
export function nearestWorkday(resource: Calendar, day: string, direction = 1): string {
  return isWorkday(resource, day)
    ? day
    : nearestWorkday(resource, addDays(day, direction), direction);
}

/** So many working days, beginning on `from` or the first working day after it. */
export function workPeriod(resource: Calendar, from: string, days: number): Period {
  const perWeek = workdaysOf(resource).length;
  const start = nearestWorkday(resource, from);
  let end = addDays(start, 7 * Math.floor((days - 1) / perWeek));
  for (let left = (days - 1) % perWeek; left > 0; left--)
    end = nearestWorkday(resource, addDays(end, 1));
  return { start, end };
}

/** At least 1: work that was put on a day off still takes a day. */
export function workdaysIn(resource: Calendar, { start, end }: Period) {
  const length = daysBetween(start, end) + 1;
  let days = Math.floor(length / 7) * workdaysOf(resource).length;
  for (let offset = 0; offset < length % 7; offset++)
    if (isWorkday(resource, addDays(start, offset))) days++;
  return Math.max(1, days);
}

/** The first stretch from `from` on that touches neither an outage nor anything in `taken`. */
export function firstFreePeriod(resource: Calendar, taken: Period[], from: string, days: number) {
  const obstacles = [...taken, ...(resource.outages ?? [])];
  for (let period = workPeriod(resource, from, days); ;) {
    const obstacle = obstacles.find((each) => periodsOverlap(each, period));
    if (!obstacle) return period;
    period = workPeriod(resource, addDays(obstacle.end, 1), days);
  }
}

/** The first start from which so many working days neither begin nor end before `leader` does. */
export function firstStartBehind(resource: Calendar, leader: Period, days: number) {
  let start = nearestWorkday(resource, leader.end);
  for (let left = days - 1; left > 0 && start > leader.start; left--)
    start = nearestWorkday(resource, addDays(start, -1), -1);
  return latestDay(start, leader.start);
}
