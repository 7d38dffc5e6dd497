// What a block's plots say, and how surely. docs/quality.md gives the method.
import { mean, sum } from '../lists';
import { companyKinds, type CompanyKind } from '../model/enums';
import type { QualityPlot, Targets } from '../model/records';
import {
  CONFIDENCE,
  meanInterval,
  shareInterval,
  summarise,
  tValue,
  welchTest,
  type Interval,
  type Summary,
} from './estimate';
import { damagePct, stemsPerHa } from './figures';

/** With fewer plots, a reading is an early sign. */
export const FIRM_FROM_PLOTS = 5;
const MOST_EXTRA_PLOTS = 30;
/** No strip road is more even than this, whatever a few equal tape readings say. */
const LEAST_WIDTH_SD_M = 0.2;
/** Stricter than the intervals, since a false alarm here starts a dispute. */
const DISAGREEMENT_CONFIDENCE = 0.95;

export type Measured = Pick<
  QualityPlot,
  'radiusM' | 'stemCount' | 'damagedStems' | 'stemsPerHa' | 'stripRoadWidthM'
>;
export type Reading = 'within' | 'outside' | 'close';
export const measures = ['density', 'damage', 'stripRoad'] as const;
export type Measure = (typeof measures)[number];

export interface TargetRange {
  min?: number;
  max?: number;
}

export interface MeasureResult {
  value: number;
  plotCount: number;
  /** The 90 % interval. A single plot gives none. */
  interval?: Interval;
  target: TargetRange;
  /** Missing when the order sets no target. */
  reading?: Reading;
  isEarly: boolean;
  /** When too close to call: about how many more would settle it, if a practical number would. */
  morePlots?: number;
}

function readingOf(interval: Interval | undefined, target: TargetRange): Reading {
  const { min = -Infinity, max = Infinity } = target;
  if (!interval) return 'close';
  if (interval.upper < min || interval.lower > max) return 'outside';
  return interval.lower >= min && interval.upper <= max ? 'within' : 'close';
}

/** `intervalWith` gives the interval for any number of plots that are like those measured. */
function judge(
  value: number,
  plotCount: number,
  target: TargetRange,
  intervalWith: (count: number) => Interval,
): MeasureResult {
  const interval = plotCount > 1 ? intervalWith(plotCount) : undefined;
  const result = { value, plotCount, interval, target, isEarly: plotCount < FIRM_FROM_PLOTS };
  if (target.min === undefined && target.max === undefined) return result;
  const reading = readingOf(interval, target);
  if (reading !== 'close') return { ...result, reading };
  const settles = (more: number) =>
    plotCount + more >= FIRM_FROM_PLOTS &&
    readingOf(intervalWith(plotCount + more), target) !== 'close';
  const morePlots = Array.from({ length: MOST_EXTRA_PLOTS }, (_, index) => index + 1).find(settles);
  return { ...result, reading, morePlots };
}

const judgeMean = (summary: Summary, target: TargetRange) =>
  judge(summary.mean, summary.count, target, (count) => {
    const { lower, upper } = meanInterval({ ...summary, count });
    return { lower: Math.max(0, lower), upper };
  });

function summariseAtLeast(values: number[], leastSd: number): Summary {
  const summary = summarise(values);
  return { ...summary, sd: Math.max(summary.sd, leastSd) };
}

const oneStemPerHa = (plots: readonly Measured[]) =>
  mean(plots.map(({ radiusM }) => stemsPerHa(1, radiusM)));

/** Even in a perfect planting grid, counts differ by about a stem with where the plot falls. */
const densitySummary = (plots: readonly Measured[]) =>
  summariseAtLeast(
    plots.map((plot) => plot.stemsPerHa),
    oneStemPerHa(plots),
  );

/** Damage comes in clusters, so the stems count for fewer the more that the plots differ. */
function judgeDamage(plots: readonly Measured[], target: TargetRange) {
  const stems = sum(plots.map((plot) => plot.stemCount));
  if (stems === 0) return undefined;
  const percent = damagePct(plots);
  const share = percent / 100;
  const { sd, count } = summarise(plots.map((plot) => plot.damagedStems - share * plot.stemCount));
  const variance = (count * sd ** 2) / stems ** 2;
  const trials = variance > 0 ? Math.min(stems, (share * (1 - share)) / variance) : stems;
  return judge(percent, count, target, (wanted) => {
    const critical = tValue(CONFIDENCE, wanted - 1);
    const { lower, upper } = shareInterval(share, (trials * wanted) / count, critical);
    return { lower: 100 * lower, upper: 100 * upper };
  });
}

/** A plot has under half the mean, and counts vary more than if trees stood at random. */
function suggestsGaps(plots: readonly Measured[], density: Summary) {
  const isClumped = density.sd ** 2 > density.mean * oneStemPerHa(plots);
  return plots.length > 2 && isClumped && plots.some((plot) => plot.stemsPerHa < density.mean / 2);
}

export const targetRanges = (targets: Targets): Record<Measure, TargetRange> => ({
  density: { min: targets.stemsPerHaMin, max: targets.stemsPerHaMax },
  damage: { max: targets.damagePctMax },
  stripRoad: { max: targets.stripRoadMaxM },
});

/** The results of at least one plot. A measure that no plot speaks of is left out. */
export function plotResults(plots: readonly Measured[], targets: Targets) {
  const ranges = targetRanges(targets);
  const density = densitySummary(plots);
  const widths = plots.flatMap((plot) => plot.stripRoadWidthM ?? []);
  return {
    density: judgeMean(density, ranges.density),
    damage: judgeDamage(plots, ranges.damage),
    stripRoad:
      widths.length > 0
        ? judgeMean(summariseAtLeast(widths, LEAST_WIDTH_SD_M), ranges.stripRoad)
        : undefined,
    hasMixedRadii: new Set(plots.map((plot) => plot.radiusM)).size > 1,
    suggestsGaps: suggestsGaps(plots, density),
  };
}

export type PlotResults = ReturnType<typeof plotResults>;

const concernOf = ({ reading, morePlots = MOST_EXTRA_PLOTS + 1 }: MeasureResult) =>
  reading ? { within: 0, close: morePlots, outside: Infinity }[reading] : -1;

/** The one result to show where there is room for one: a miss, or else the farthest from settled. */
export function decisiveResult(results: PlotResults) {
  let decisive = { measure: 'density' as Measure, result: results.density };
  for (const measure of measures) {
    const result = results[measure];
    if (result && concernOf(result) > concernOf(decisive.result)) decisive = { measure, result };
  }
  return decisive;
}

/** Each side's density. Plots are never paired: GPS under canopy errs by more than their radius. */
export function compareSides<Plot extends Measured & { side: CompanyKind }>(all: readonly Plot[]) {
  const sides = companyKinds.flatMap((side) => {
    const plots = all.filter((plot) => plot.side === side);
    if (plots.length === 0) return [];
    const summary = densitySummary(plots);
    return { side, plots, summary, density: judgeMean(summary, {}) };
  });
  const [contractor, customer] = sides.filter(({ plots }) => plots.length > 1);
  return {
    sides,
    /** Needs two plots from each side. Its `difference` is the contractor's less the customer's. */
    test:
      contractor &&
      customer &&
      welchTest(contractor.summary, customer.summary, DISAGREEMENT_CONFIDENCE),
  };
}

export type SideComparison = ReturnType<typeof compareSides>;
