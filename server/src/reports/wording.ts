// The files are in English, whatever the language of the app that asks for them.
import type { Verdict } from '@standmark/domain';

/** `in_progress` as "In progress". */
export const wordFor = (code: string) =>
  code.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase());

export const verdictText = (verdict: Verdict) =>
  verdict === 'accepted_remarks' ? 'Accepted with remarks' : wordFor(verdict);

export const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const listed = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Writes instants as `YYYY-MM-DD HH:mm` on the clock of a time zone. */
export function clockIn(timeZone: string) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instant: string) => format.format(new Date(instant));
}

/** Sorts "Ridge 2" before "Ridge 10". */
export const inNameOrder = new Intl.Collator('en', { numeric: true }).compare;
