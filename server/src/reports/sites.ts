import { blockEvidence, type Records } from '@standmark/domain';
import { inNameOrder } from './wording';

/** Each block with its order, parties and plots, by order number and then by name. */
export const sitesIn = (records: Records) =>
  records
    .all('block')
    .flatMap((block) => {
      const { order, ...evidence } = blockEvidence(records, block);
      if (!order) return [];
      const contractor = records.get('company', order.contractorId)?.name;
      const customer = records.get('company', order.customerId)?.name;
      return { ...evidence, order, contractor, customer };
    })
    .sort(
      (a, b) =>
        (a.order.number ?? 0) - (b.order.number ?? 0) || inNameOrder(a.block.name, b.block.name),
    );

export type Site = ReturnType<typeof sitesIn>[number];
