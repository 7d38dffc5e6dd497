import { dequal } from 'dequal';
import type { CompanyKind } from '../model/enums';
import type { Block, Order, QualityPlot } from '../model/records';
import { isLiveOrder } from '../model/states';
import type { Records } from '../records/records';

export interface ListedPlot extends QualityPlot {
  /** What people call the plot, on screens and in files alike. */
  number: number;
  side: CompanyKind;
  /** It arrived after the assessment, and changes nothing. */
  isLate: boolean;
}

const sideOfPlot = (plot: QualityPlot, order: Order | undefined): CompanyKind =>
  plot.byCompanyId === order?.customerId ? 'customer' : 'contractor';

/** A block's plots, and what its results rest on: once it is assessed, what the assessor saw. */
export function blockEvidence(records: Records, block: Block) {
  const order = records.get('order', block.orderId);
  const assessment = records.where('assessment', 'blockId', block.id).at(0);
  const used = assessment && new Set(assessment.plotIds);
  const isLate = ({ id }: QualityPlot) => used?.has(id) === false;
  // Late plots come last, so that they never renumber those of the assessment.
  const rank = (plot: QualityPlot) => `${Number(isLate(plot))}${plot.createdAt}${plot.id}`;
  const plots = records
    .where('qualityPlot', 'blockId', block.id)
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))
    .map((plot, index): ListedPlot => ({
      ...plot,
      number: index + 1,
      side: sideOfPlot(plot, order),
      isLate: isLate(plot),
    }));
  return {
    block,
    order,
    assessment,
    plots,
    counted: plots.filter((plot) => !plot.isLate),
    targets: assessment?.targets ?? order?.targets ?? {},
    takesPlots: order !== undefined && isLiveOrder(order),
  };
}

export type BlockEvidence = ReturnType<typeof blockEvidence>;

export const revisionsOf = (plots: readonly QualityPlot[]) =>
  Object.fromEntries(plots.map(({ id, revision }) => [id, revision]));

/** False once a plot has been added, edited or deleted. */
export const areSamePlots = (seen: readonly QualityPlot[], now: readonly QualityPlot[]) =>
  dequal(revisionsOf(seen), revisionsOf(now));
