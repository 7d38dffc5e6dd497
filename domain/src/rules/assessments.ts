import { dequal } from 'dequal';
import type { z } from 'zod';
import { isContractor } from '../access/actor';
import { newAssessment } from '../model/payloads';
import type { ChangeRequest } from '../model/protocol';
import type { QualityPlot } from '../model/records';
import { refusal } from '../model/refusal';
import { revisionsOf } from '../quality/evidence';
import { assessmentObstacle, plotAverages } from '../quality/figures';
import { addToHistory, allow, conflict, creating, find, type Rules } from './context';

const idsOf = (plots: readonly QualityPlot[]) => plots.map(({ id }) => id).sort();

/** An assessment that holds only while the plots are those that the assessor saw. */
export const assessmentChange = (
  input: z.input<typeof newAssessment>,
  seen: readonly QualityPlot[],
): ChangeRequest => ({
  entity: 'assessment',
  op: 'create',
  payload: { ...input, plotIds: idsOf(seen) },
  base: { plotRevisions: revisionsOf(seen) },
});

export const assessmentRules: Rules = {
  create: creating('assessment', newAssessment, (context, input, { base }) => {
    const { actor, records } = context;
    const block = find(context, 'block', input.blockId);
    allow(isContractor(actor));
    const [earlier] = records.where('assessment', 'blockId', block.id);
    if (earlier) throw conflict(context, { entity: 'assessment', id: earlier.id });

    // Sorted, so that the sums round the same way on every device.
    const plots = records
      .where('qualityPlot', 'blockId', block.id)
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const plotIds = idsOf(plots);
    const sawOthers = input.plotIds && !dequal([...input.plotIds].sort(), plotIds);
    const sawOlder = base?.plotRevisions && !dequal(base.plotRevisions, revisionsOf(plots));
    if (sawOthers || sawOlder) throw conflict(context, { entity: 'block', id: block.id });
    const obstacle = assessmentObstacle(block, plots);
    if (obstacle) throw refusal(obstacle);

    const order = find(context, 'order', block.orderId);
    records.put('block', { ...block, state: 'assessed' });
    addToHistory(
      context,
      'assessed',
      { orderId: order.id, blockId: block.id },
      { verdict: input.verdict },
    );
    return records.put('assessment', {
      ...input,
      ...plotAverages(plots),
      plotIds,
      targets: order.targets,
      comment: input.comment ?? '',
      byUserId: actor.id,
      byUserName: actor.name,
      createdAt: context.madeAt,
    });
  }),
};
