// Days are `YYYY-MM-DD` strings. The arithmetic is in UTC, so no time zone can shift one.
import type { Period } from './model/inputs';

export const DAY_MS = 86_400_000;

export const dayNumber = (day: string) => Date.parse(day) / DAY_MS;
export const dayFromNumber = (days: number) => new Date(days * DAY_MS).toISOString().slice(0, 10);
export const addDays = (day: string, days: number) => dayFromNumber(dayNumber(day) + days);
export const instantAfter = (time: Date, days: number) =>
  new Date(time.getTime() + days * DAY_MS).toISOString();
export const dayAtOffset = (instant: string, utcOffsetMinutes: number) =>
  new Date(Date.parse(instant) + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
export const daysBetween = (from: string, to: string) => dayNumber(to) - dayNumber(from);
/** Monday is 1, Sunday 7. */
export const isoWeekday = (day: string) => new Date(day).getUTCDay() || 7;
/** Ends are inclusive, so a shared day overlaps. */
export const periodsOverlap = (a: Period, b: Period) => a.start <= b.end && b.start <= a.end;
