import {
  compareSides,
  densityChart,
  FIRM_FROM_PLOTS,
  measures,
  plotResults,
  targetRanges,
  type DensityChart,
  type Measure,
  type MeasureResult,
  type SideComparison,
  type TargetRange,
} from '@standmark/domain';
import type { Site } from '../sites';
import { rounded, wordFor } from '../wording';
import { inks, sideInks, tones } from './colours';
import { heading, LEFT, makeRoom, oneLine, WIDTH, write, type Pdf, type Phrase } from './page';
import { drawTable } from './table';

export const measureTerms = {
  density: { name: 'Density', unit: 'stems/ha', decimals: 0 },
  damage: { name: 'Damage', unit: '%', decimals: 1 },
  stripRoad: { name: 'Strip road', unit: 'm', decimals: 2 },
};
const readings = {
  within: { text: 'Within target', ink: tones.green.ink },
  outside: { text: 'Outside target', ink: tones.red.ink },
  close: { text: 'Too close to call', ink: tones.amber.ink },
};

/** One value or a range, with its unit. */
export function amount(measure: Measure, ...values: number[]) {
  const { unit, decimals } = measureTerms[measure];
  return `${values.map((value) => rounded(value, decimals)).join('–')} ${unit}`;
}

export function targetOf(measure: Measure, { min, max }: TargetRange) {
  if (min === undefined) return max === undefined ? undefined : `at most ${amount(measure, max)}`;
  return max === undefined ? `at least ${amount(measure, min)}` : amount(measure, min, max);
}

function readingOf({ reading, isEarly }: MeasureResult): Phrase | undefined {
  if (!reading) return undefined;
  const { text, ink } = readings[reading];
  return { text: isEarly ? `${text} *` : text, ink, style: 'strong' };
}

function agreement({ test }: SideComparison) {
  if (!test) return undefined;
  if (!test.differs) return 'No clear difference between the two sides’ plots.';
  const [higher, lower] =
    test.difference > 0 ? ['contractor', 'customer'] : ['customer', 'contractor'];
  const difference = amount('density', Math.abs(test.difference));
  return `The ${higher}’s plots average ${difference} more than the ${lower}’s, which is more than sampling explains.`;
}

const ROW = 30;
const BAR = 12;
const DOT = 2.8;
const LABELS = 84;
const AXIS = 18;

function drawChart(pdf: Pdf, { rows, band, ticks }: DensityChart) {
  const height = rows.length * ROW;
  const top = makeRoom(pdf, height + 2 * AXIS);
  const length = WIDTH - LABELS - 10;
  const xAt = (share: number) => LEFT + LABELS + share * length;
  if (band) {
    pdf.rect(xAt(band.from), top, band.width * length, height);
    pdf.lineWidth(0.5).fillAndStroke(tones.neutral.tint, inks.line);
  }
  for (const [index, { side, mean, bar, dots }] of rows.entries()) {
    const y = top + (index + 0.5) * ROW;
    const ink = sideInks[side];
    write(pdf, { text: wordFor(side), style: 'strong', ink }, { y: y - 11 });
    write(pdf, { text: amount('density', mean), style: 'caption' });
    if (bar) {
      pdf.roundedRect(xAt(bar.from), y - BAR / 2, bar.width * length, BAR, BAR / 2);
      pdf.fillOpacity(0.25).fill(ink).fillOpacity(1);
    }
    for (const { at, lift } of dots) pdf.circle(xAt(at), y + lift * (2 * DOT + 1), DOT).fill(ink);
  }
  for (const { value, at } of ticks) {
    const place = { ...oneLine, x: xAt(at) - 25, y: top + height + 3, width: 50 };
    write(pdf, { text: String(value), style: 'caption' }, { ...place, align: 'center' });
  }
  const key = `Stems per hectare. Dots are plots, and bars the 90 % interval of each side’s mean.${band ? ' The grey band is the target.' : ''}`;
  write(pdf, { text: key, style: 'caption' }, { y: top + height + AXIS });
}

export function drawResults(pdf: Pdf, { counted, targets }: Site) {
  const results = counted.length > 0 ? plotResults(counted, targets) : undefined;
  const ranges = targetRanges(targets);
  const rows = measures
    .map((measure) => ({
      measure,
      result: results?.[measure],
      target: targetOf(measure, ranges[measure]),
    }))
    .filter(({ result, target }) => result ?? target);
  heading(pdf, 'Targets and results');
  drawTable(pdf, rows, [
    { title: 'Measure', weight: 4, cell: ({ measure }) => measureTerms[measure].name },
    { title: 'Target', weight: 6, cell: ({ target }) => target },
    {
      title: 'Result',
      weight: 4.5,
      cell: ({ measure, result }) =>
        result ? { text: amount(measure, result.value), style: 'strong' } : 'Not measured',
    },
    {
      title: '90 % interval',
      weight: 5.5,
      cell: ({ measure, result }) =>
        result?.interval && amount(measure, result.interval.lower, result.interval.upper),
    },
    { title: 'Reading', weight: 4.5, cell: ({ result }) => result && readingOf(result) },
  ]);
  pdf.y += 12;
  if (!results) return write(pdf, { text: 'No plots in this block.' });

  const comparison = compareSides(counted);
  drawChart(pdf, densityChart(comparison, ranges.density));
  const remarks = [
    agreement(comparison),
    results.suggestsGaps && 'The plots are uneven enough to suggest gaps.',
    results.hasMixedRadii && 'The plots have different radii. Each counts the same.',
    rows.some(({ result }) => result?.reading && result.isEarly) &&
      `* An early sign, from fewer than ${FIRM_FROM_PLOTS} plots.`,
  ];
  write(pdf, { text: remarks.filter(Boolean).join('\n') }, { y: pdf.y + 5 });
}
