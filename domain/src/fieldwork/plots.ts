import type { QualityPlot } from '../model/records';
import { DEFAULT_RADIUS_M } from '../quality/figures';
import type { Records } from '../records/records';
import { newestFirst } from './notes';

/** An assessment locks only the plots that it used. */
export const isPlotLocked = (records: Records, plot: QualityPlot) =>
  records
    .where('assessment', 'blockId', plot.blockId)
    .some(({ plotIds }) => plotIds.includes(plot.id));

export const lastRadiusM = (records: Records, blockId: string) =>
  records.where('qualityPlot', 'blockId', blockId).sort(newestFirst)[0]?.radiusM ??
  DEFAULT_RADIUS_M;
