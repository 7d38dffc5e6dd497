// Quality across blocks: where each stands, and what the assessed ones add up to.
import { isContractor, type Actor } from '../access/actor';
import { compareText, mean } from '../lists';
import { hasReached } from '../model/enums';
import type { Assessment, Block, Order, QualityPlot } from '../model/records';
import type { Records } from '../records/records';
import { assessmentObstacle } from './figures';

export type QualityStage = 'awaiting' | 'measuring' | 'no_stems' | 'assessed';

export interface QualityEntry {
  id: string;
  block: Block;
  order: Order;
  assessment?: Assessment;
  stage: QualityStage;
  /** When it was assessed or else last measured; empty if neither. */
  lastAt: string;
}

function stageOf(block: Block, plots: readonly QualityPlot[]): QualityStage {
  if (block.state === 'assessed') return 'assessed';
  if (block.state !== 'done') return 'measuring';
  return assessmentObstacle(block, plots) === 'no_stems' ? 'no_stems' : 'awaiting';
}

const awaitingFirst = (a: QualityEntry, b: QualityEntry) =>
  Number(b.stage === 'awaiting') - Number(a.stage === 'awaiting') ||
  compareText(b.lastAt, a.lastAt);

/** The blocks that are done or have plots: those awaiting assessment, then the latest. */
export function qualityEntries(records: Records) {
  const entries: QualityEntry[] = [];
  for (const block of records.all('block')) {
    const plots = records.where('qualityPlot', 'blockId', block.id);
    const order = records.get('order', block.orderId);
    if (!order || (plots.length === 0 && !hasReached(block.state, 'done'))) continue;
    const assessment = records.where('assessment', 'blockId', block.id).at(0);
    const lastAt =
      assessment?.createdAt ??
      plots.reduce((last, { createdAt }) => (createdAt > last ? createdAt : last), '');
    entries.push({ id: block.id, block, order, assessment, stage: stageOf(block, plots), lastAt });
  }
  return entries.sort(awaitingFirst);
}

export type QualityFacet = 'customer' | 'contractor' | 'workType' | 'resource' | 'verdict';

/** What the actor's blocks can be compared by. */
export const facetsFor = (actor: Actor): [QualityFacet, ...QualityFacet[]] =>
  isContractor(actor) ? ['customer', 'workType', 'resource'] : ['contractor', 'workType'];

/** The ids or kinds that the block counts under. It may have had several resources. */
export function facetValues(records: Records, entry: QualityEntry, facet: QualityFacet): string[] {
  switch (facet) {
    case 'customer':
      return [entry.order.customerId];
    case 'contractor':
      return [entry.order.contractorId];
    case 'workType':
      return [entry.order.workType];
    case 'verdict':
      return entry.assessment ? [entry.assessment.verdict] : [];
    case 'resource': {
      const assignments = records.where('assignment', 'blockId', entry.id);
      return [...new Set(assignments.map(({ resourceId }) => resourceId))];
    }
  }
}

/** For at least one assessment. Each block counts once, and remarks do not undo an acceptance. */
export const assessmentTotals = (assessments: readonly Assessment[]) => ({
  count: assessments.length,
  acceptance: mean(assessments.map(({ verdict }) => (verdict === 'rejected' ? 0 : 100))),
  damage: mean(assessments.map(({ damagePct }) => damagePct)),
  density: mean(assessments.map(({ avgStemsPerHa }) => avgStemsPerHa)),
});

export const assessmentsOf = (entries: readonly QualityEntry[]) =>
  entries.flatMap(({ assessment }) => assessment ?? []);
