import { metresOutside } from '../geometry/measure';
import type { Shape } from '../geometry/plane';
import { mean, sum } from '../lists';
import { hasReached } from '../model/enums';
import type { Block, QualityPlot } from '../model/records';
import type { LatLng } from '../model/values';

export const DEFAULT_RADIUS_M = 5.64;
export const PLOTS_REQUIRED = 3;
export const OUTSIDE_WARNING_M = 50;

/** The trade's radii stand for whole areas: 5.64 m is 100 m². */
const WHOLE_FACTORS = new Map([
  [2.82, 400],
  [3.99, 200],
  [5.64, 100],
  [7.98, 50],
  [11.28, 25],
]);

export const stemsPerHa = (stemCount: number, radiusM: number) =>
  stemCount * (WHOLE_FACTORS.get(radiusM) ?? 10_000 / (Math.PI * radiusM ** 2));

export const isFarOutside = (block: Shape, place: LatLng) =>
  metresOutside(block, place) > OUTSIDE_WARNING_M;

export function damagePct(plots: readonly Pick<QualityPlot, 'stemCount' | 'damagedStems'>[]) {
  const stems = sum(plots.map((plot) => plot.stemCount));
  return stems === 0 ? 0 : (100 * sum(plots.map((plot) => plot.damagedStems))) / stems;
}

/** Empty plots count in the mean; a missing strip-road width does not. */
export function plotAverages(plots: readonly QualityPlot[]) {
  const widths = plots.flatMap((plot) => plot.stripRoadWidthM ?? []);
  return {
    plotCount: plots.length,
    avgStemsPerHa: mean(plots.map((plot) => plot.stemsPerHa)),
    damagePct: damagePct(plots),
    avgStripRoadM: widths.length > 0 ? mean(widths) : undefined,
  };
}

/** Why the block cannot be assessed yet, or nothing when it can. */
export function assessmentObstacle(block: Block, plots: readonly QualityPlot[]) {
  if (!hasReached(block.state, 'done')) return 'block_not_done';
  if (plots.length < PLOTS_REQUIRED) return 'plots_required';
  return plots.every((plot) => plot.stemCount === 0) ? 'no_stems' : undefined;
}
