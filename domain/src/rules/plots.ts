import { dequal } from 'dequal';
import { z } from 'zod';
import { isPlotLocked } from '../fieldwork/plots';
import { plotFields } from '../model/inputs';
import { limits } from '../model/limits';
import { newPlot } from '../model/payloads';
import type { Change } from '../model/protocol';
import type { QualityPlot } from '../model/records';
import { refusal } from '../model/refusal';
import { withoutNulls } from '../model/values';
import { DEFAULT_RADIUS_M, stemsPerHa } from '../quality/figures';
import {
  addToHistory,
  authorship,
  creating,
  merge,
  removeWithChildren,
  type Context,
  type Rules,
} from './context';
import { entryToCorrect, orderForEntry, withPhotosAttached } from './entries';
import { checkLive } from './orderMoves';

const measured = [
  'lat',
  'lng',
  'radiusM',
  'stemCount',
  'damagedStems',
  'meanHeightM',
  'stripRoadWidthM',
  'stemsPerHa',
] as const;

const measurementsOf = (plot: QualityPlot): Record<string, number> =>
  Object.fromEntries(
    measured.flatMap((field) => (plot[field] === undefined ? [] : [[field, plot[field]]])),
  );

function unlockedPlot(context: Context, change: Change) {
  const plot = entryToCorrect(context, 'qualityPlot', change);
  if (isPlotLocked(context.records, plot)) throw refusal('plot_locked');
  return {
    plot,
    subject: { orderId: orderForEntry(context, plot.blockId).id, blockId: plot.blockId },
  };
}

const withDefaultRadius = z.preprocess(
  (payload: object) => ({ radiusM: DEFAULT_RADIUS_M, ...payload }),
  newPlot,
);

export const plotRules: Rules = {
  create: creating('qualityPlot', withDefaultRadius, (context, input) => {
    const { records } = context;
    const plotCount = records.where('qualityPlot', 'blockId', input.blockId).length;
    checkLive(orderForEntry(context, input.blockId));
    if (plotCount >= limits.plotsPerBlock) throw refusal('too_many_plots');
    return records.put('qualityPlot', {
      ...withPhotosAttached(context, 'qualityPlot', input),
      ...authorship(context),
      notes: input.notes ?? '',
      stemsPerHa: stemsPerHa(input.stemCount, input.radiusM),
      revision: 0,
    });
  }),

  update(context, change) {
    const { plot, subject } = unlockedPlot(context, change);
    const values = withPhotosAttached(
      context,
      'qualityPlot',
      merge(context, 'qualityPlot', plot, plotFields, change),
    );
    const edited = withoutNulls({
      ...plot,
      ...values,
      stemsPerHa: stemsPerHa(values.stemCount, values.radiusM),
    });
    if (dequal(edited, plot)) return { entity: 'qualityPlot', id: plot.id };
    addToHistory(context, 'plot_edited', subject, {
      before: measurementsOf(plot),
      after: measurementsOf(edited),
    });
    return context.records.put('qualityPlot', { ...edited, revision: plot.revision + 1 });
  },

  delete(context, change) {
    const { plot, subject } = unlockedPlot(context, change);
    addToHistory(context, 'plot_deleted', subject, { before: measurementsOf(plot) });
    return removeWithChildren(context.records, { entity: 'qualityPlot', id: plot.id });
  },
};
