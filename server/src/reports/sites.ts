import { blockEvidence, type Block, type Records } from '@standmark/domain';
import { inNameOrder } from './wording';

/** A block with its order, parties and plots. */
export function siteOf(records: Records, block: Block | undefined) {
  if (!block) return undefined;
  const { order, ...evidence } = blockEvidence(records, block);
  if (!order) return undefined;
  const contractor = records.get('company', order.contractorId)?.name;
  const customer = records.get('company', order.customerId)?.name;
  return { ...evidence, order, contractor, customer };
}

export type Site = NonNullable<ReturnType<typeof siteOf>>;

interface Sortable {
  order: { number?: number | null };
  block: { name: string };
}

/** By order number, and then by name. */
export const inSiteOrder = (a: Sortable, b: Sortable) =>
  (a.order.number ?? 0) - (b.order.number ?? 0) || inNameOrder(a.block.name, b.block.name);

export const sitesIn = (records: Records) =>
  records
    .all('block')
    .flatMap((block) => siteOf(records, block) ?? [])
    .sort(inSiteOrder);
