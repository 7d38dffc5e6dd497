// The overview's periods, each cut into months, quarters or years on the device's calendar.
import { parseISO } from 'date-fns/parseISO';
import { languageTag } from '@i18n/format';
import { i18n } from '@i18n/index';

export const spans = ['month', 'quarter', 'year'] as const;
export type Span = (typeof spans)[number];

const cuts = {
  month: { months: 1, steps: 6 },
  quarter: { months: 3, steps: 8 },
  year: { months: 12, steps: 6 },
};
const monthName = new Intl.DateTimeFormat(languageTag, { month: 'short' });

const stepAt = (span: Span, date: Date) =>
  Math.floor((date.getFullYear() * 12 + date.getMonth()) / cuts[span].months);

export const stepOf = (span: Span, instant: string) => stepAt(span, new Date(instant));

/** The steps up to the one that holds today. A step names its year where that changes. */
export function stepsUntil(span: Span, today: string) {
  const { months, steps } = cuts[span];
  const first = stepAt(span, parseISO(today)) - steps + 1;
  return Array.from({ length: steps }, (_, index) => {
    const step = first + index;
    const [year, month] = [Math.floor((step * months) / 12), (step * months) % 12];
    if (span === 'year') return { step, label: String(year) };
    const label =
      span === 'month'
        ? monthName.format(new Date(year, month, 15))
        : i18n.t('overview.quarter', { ns: 'quality', number: month / 3 + 1 });
    return { step, label, year: index === 0 || month === 0 ? year : undefined };
  });
}
