/// <reference path="./jstat.d.ts" />
// Estimates from a simple random sample. docs/quality.md gives the method.
import jStat from 'jstat';
import { mean, sum } from '../lists';

export const CONFIDENCE = 0.9;

export interface Sampling {
  /** From 0 to 1; 0.9 when left out. */
  confidence?: number;
  /** How many plots would cover the whole area. Without it the area counts as endless. */
  populationPlots?: number;
}

export interface Summary {
  count: number;
  mean: number;
  sd: number;
}

export interface Interval {
  lower: number;
  upper: number;
}

/** The two-sided critical value of Student's t. One value alone bounds nothing. */
export const tValue = (confidence: number, freedom: number) =>
  freedom > 0 ? jStat.studentt.inv((1 + confidence) / 2, freedom) : Infinity;

export function summarise(values: readonly number[]): Summary {
  const centre = mean(values);
  const squares = sum(values.map((value) => (value - centre) ** 2));
  return { count: values.length, mean: centre, sd: Math.sqrt(squares / (values.length - 1 || 1)) };
}

export function meanInterval(
  { count, mean: centre, sd }: Summary,
  { confidence = CONFIDENCE, populationPlots = Infinity }: Sampling = {},
) {
  const se = (sd / Math.sqrt(count)) * Math.sqrt(1 - count / populationPlots);
  const margin = count > 1 ? tValue(confidence, count - 1) * se : Infinity;
  return { se, lower: centre - margin, upper: centre + margin };
}

/** The mean of plot values with its t interval, which is endless for a single value. */
export function estimateMean(values: readonly number[], sampling: Sampling = {}) {
  const { confidence = CONFIDENCE, populationPlots = Infinity } = sampling;
  if (values.length === 0 || !values.every(Number.isFinite))
    throw new RangeError('values must hold at least one number, and only finite numbers');
  if (!(confidence > 0 && confidence < 1))
    throw new RangeError('confidence must be between 0 and 1, such as 0.9');
  if (!(populationPlots >= values.length))
    throw new RangeError('populationPlots cannot be less than the number of values');
  const summary = summarise(values);
  return { mean: summary.mean, sd: summary.sd, ...meanInterval(summary, sampling) };
}

/** Wilson's interval for a share, which stays wide when nothing, or everything, was a hit. */
export function shareInterval(share: number, trials: number, critical: number): Interval {
  const weight = critical ** 2 / trials;
  const centre = (share + weight / 2) / (1 + weight);
  const margin = Math.sqrt(weight * share * (1 - share) + weight ** 2 / 4) / (1 + weight);
  return { lower: share === 0 ? 0 : centre - margin, upper: share === 1 ? 1 : centre + margin };
}

/** Welch's test of whether two unpaired samples, of at least two values each, differ in their mean. */
export function welchTest(a: Summary, b: Summary, confidence: number) {
  const [ofA, ofB] = [a.sd ** 2 / a.count, b.sd ** 2 / b.count];
  const freedom = (ofA + ofB) ** 2 / (ofA ** 2 / (a.count - 1) + ofB ** 2 / (b.count - 1));
  const difference = a.mean - b.mean;
  const t = difference / Math.sqrt(ofA + ofB);
  return { difference, t, freedom, differs: Math.abs(t) > tValue(confidence, freedom) };
}
