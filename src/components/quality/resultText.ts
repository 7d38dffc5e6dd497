// Results in words.
import {
  isFarOutside,
  type Block,
  type ListedPlot,
  type Measure,
  type MeasureResult,
  type TargetRange,
} from '@standmark/domain';
import { formatNumber, formatStems } from '@i18n/format';
import { i18n } from '@i18n/index';

const t = i18n.getFixedT(null, 'quality');
const units = { density: 'stemsPerHa', damage: 'percent', stripRoad: 'm' } as const;

const figure = (measure: Measure, value: number) =>
  measure === 'density' ? formatStems(value) : formatNumber(value, measure === 'damage' ? 1 : 2);

export const percentText = (percent: number, decimals = 1) =>
  `${formatNumber(percent, decimals)}\u00A0${i18n.t('unit.percent')}`;

export const valueText = (measure: Measure, value: number) =>
  `${figure(measure, value)}\u00A0${i18n.t(`unit.${units[measure]}`)}`;

const rangeText = (measure: Measure, lower: number, upper: number) =>
  `${figure(measure, lower)}–${valueText(measure, upper)}`;

export function targetText(measure: Measure, { min, max }: TargetRange) {
  if (min !== undefined && max !== undefined)
    return t('results.targetBetween', { range: rangeText(measure, min, max) });
  if (min !== undefined) return t('results.targetAtLeast', { limit: valueText(measure, min) });
  if (max !== undefined) return t('results.targetAtMost', { limit: valueText(measure, max) });
  return t('results.noTarget');
}

export const intervalText = (measure: Measure, { interval }: MeasureResult) =>
  interval
    ? t('results.interval', { range: rangeText(measure, interval.lower, interval.upper) })
    : t('results.noInterval');

/** What a reader should know before trusting a plot. */
export const plotCautions = (block: Block, plot: ListedPlot) =>
  [plot.isLate && t('plots.late'), isFarOutside(block, plot) && t('plots.outside')].flatMap(
    (caution) => caution || [],
  );

/** What would settle a result that is too close to call. */
export function adviceText({ reading, morePlots }: MeasureResult) {
  if (reading !== 'close') return undefined;
  return morePlots ? t('results.morePlots', { count: morePlots }) : t('results.unsettled');
}
