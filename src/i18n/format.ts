// Numbers and dates as the device's locale writes them.
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';

const [locale] = getLocales();
/** A browser may name a locale that Intl refuses, such as en-US@posix. It then has no separator. */
export const languageTag = locale.decimalSeparator ? locale.languageTag : 'en';
export const decimalSeparator = locale.decimalSeparator ?? '.';

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, maximumFractionDigits = 1, useGrouping = true) {
  const key = `${maximumFractionDigits}${useGrouping}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(languageTag, { maximumFractionDigits, useGrouping });
  numberFormats.set(key, format);
  return format.format(value);
}

/** The trade writes stems per hectare without a thousands separator. */
export const formatStems = (perHa: number) => formatNumber(perHa, 0, false);

const dayAndMonth = { day: 'numeric', month: 'short' } as const;
const dateFormat = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(languageTag, options);
const thisYear = dateFormat(dayAndMonth);
const otherYear = dateFormat({ ...dayAndMonth, year: 'numeric' });
const timeOfDay = dateFormat({ hour: 'numeric', minute: '2-digit' });

/** Takes a day or an instant. The year shows when it is not the present one. */
export function formatDay(dayOrInstant: string) {
  const date = parseISO(dayOrInstant);
  return (date.getFullYear() === new Date().getFullYear() ? thisYear : otherYear).format(date);
}

export const formatInstant = (instant: string) =>
  `${formatDay(instant)}, ${timeOfDay.format(parseISO(instant))}`;

export const formatPeriod = ({ start, end }: { start: string; end: string }) =>
  start === end ? formatDay(start) : `${formatDay(start)} – ${formatDay(end)}`;

/** Monday is 1, as 1 January 2024 was. */
export const weekdayNames = () =>
  [1, 2, 3, 4, 5, 6, 7].map((value) => ({
    value,
    label: new Date(2024, 0, value).toLocaleDateString(languageTag, { weekday: 'short' }),
  }));

/** Sorts "Ridge 2" before "Ridge 10". */
export const compareNames = new Intl.Collator(languageTag, { numeric: true }).compare;
export const byName = (a: { name: string }, b: { name: string }) => compareNames(a.name, b.name);
