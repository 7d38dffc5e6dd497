import { metresOutside } from '../geometry/measure';
import type { Block, Note, Order } from '../model/records';
import { refusal } from '../model/refusal';
import type { Records } from '../records/records';
import { addToHistory, conflict, find, type Context } from './context';

const wasRejected = (records: Records, block: Block) =>
  records.where('assessment', 'blockId', block.id).some(({ verdict }) => verdict === 'rejected');

export const needsRework = (records: Records, block: Block) =>
  block.state === 'assessed' && !block.reworkOrderId && wasRejected(records, block);

export function blockToRework(context: Context, order: Order, blockId: string) {
  const block = find(context, 'block', blockId);
  const first = find(context, 'order', block.orderId);
  if (first.customerId !== order.customerId || first.contractorId !== order.contractorId)
    throw refusal('party_fixed');
  if (!wasRejected(context.records, block)) throw refusal('rework_not_needed');
  if (block.reworkOrderId) throw conflict(context, { entity: 'block', id: block.id });
  return block;
}

export const isPin = (note: Note) => note.kind !== undefined || note.lat !== undefined;

/** Pins are copied here rather than by the sender, who cannot see the other side's internal ones. */
function copyPins(context: Context, source: Block, order: Order) {
  const { records } = context;
  const blocks = records.where('block', 'orderId', order.id);
  for (const note of records.where('note', 'blockId', source.id).filter(isPin)) {
    const { lat, lng } = note;
    const place = lat !== undefined && lng !== undefined && { lat, lng };
    const distanceTo = (block: Block) => (place ? metresOutside(block, place) : 0);
    const nearest = blocks.reduce((best, block) =>
      distanceTo(block) < distanceTo(best) ? block : best,
    );
    records.put('note', { ...note, id: context.newId(), blockId: nearest.id, photoIds: [] });
  }
}

/** When a rework order is sent, the rejected block points at it. */
export function linkRework(context: Context, order: Order) {
  if (!order.reworkOf) return;
  const source = blockToRework(context, order, order.reworkOf);
  context.records.put('block', { ...source, reworkOrderId: order.id });
  copyPins(context, source, order);
  addToHistory(context, 'rework_ordered', { orderId: source.orderId, blockId: source.id });
}

/** When a rework order is rejected, the block needs rework again. */
export function unlinkRework({ records }: Context, order: Order) {
  const source = records.get('block', order.reworkOf);
  if (source) records.put('block', { ...source, reworkOrderId: null });
}
