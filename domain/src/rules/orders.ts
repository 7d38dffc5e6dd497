import { isContractor, isOrderAuthor, mayWriteOrders } from '../access/actor';
import { unitsOf, type Module } from '../model/enums';
import { orderFields } from '../model/inputs';
import { fieldMessages } from '../model/messages';
import { newOrder, orderMove } from '../model/payloads';
import type { Change } from '../model/protocol';
import type { Block, Order } from '../model/records';
import { parseOrRefuse, refusal } from '../model/refusal';
import { withoutNulls } from '../model/values';
import {
  allow,
  alters,
  creating,
  find,
  merge,
  removeWithChildren,
  subjectId,
  type Context,
  type Rules,
} from './context';
import { linkBetween } from './customers';
import { checkWorkType, moveOrder } from './orderMoves';
import { blockToRework } from './rework';

export function checkEditable(context: Context, order: Order) {
  allow(isOrderAuthor(context.actor, order));
  if (order.status !== 'draft')
    throw refusal(order.status === 'rejected' ? 'order_rejected' : 'order_not_draft');
}

/** Drops an expected quantity that the work is not measured in, such as m³ for planting. */
export const suitedTo = (workType: Module, block: Block): Block =>
  block.expectedUnit && !unitsOf[workType].includes(block.expectedUnit)
    ? { ...block, expectedQuantity: undefined, expectedUnit: undefined }
    : block;

function editDraft(context: Context, order: Order, change: Change) {
  const { records } = context;
  checkEditable(context, order);
  const { contractorId = order.contractorId, customerId = order.customerId } = change.payload;
  if (contractorId !== order.contractorId || customerId !== order.customerId)
    throw refusal('party_fixed');
  const edited = { ...order, ...merge(context, 'order', order, orderFields, change) };
  if (edited.workType !== order.workType) {
    checkWorkType(context, edited);
    for (const block of records.where('block', 'orderId', order.id)) {
      records.put('block', suitedTo(edited.workType, block));
    }
  }
  return records.put('order', {
    ...edited,
    targets: withoutNulls(edited.targets),
    updatedAt: context.madeAt,
  });
}

export const orderRules: Rules = {
  create: creating('order', newOrder, (context, input) => {
    const { actor, records } = context;
    allow(mayWriteOrders(actor));
    const byPhone = isContractor(actor);
    const contractorId = byPhone ? actor.companyId : input.contractorId;
    const customerId = byPhone ? input.customerId : actor.companyId;
    if (!contractorId || !customerId) {
      throw refusal('invalid', {
        fields: { [byPhone ? 'customerId' : 'contractorId']: fieldMessages.choose },
      });
    }
    if (!linkBetween(records, contractorId, customerId)) throw refusal('not_found');
    const order: Order = {
      ...withoutNulls(input),
      contractorId,
      customerId,
      notes: input.notes ?? '',
      targets: withoutNulls(input.targets ?? {}),
      status: 'draft',
      recordedBy: byPhone ? actor.name : undefined,
      updatedAt: context.madeAt,
    };
    checkWorkType(context, order);
    if (order.reworkOf) blockToRework(context, order, order.reworkOf);
    return records.put('order', order);
  }),

  update(context, change) {
    const move = parseOrRefuse(orderMove, change.payload);
    const order = () => find(context, 'order', move.id);
    if (!move.status || alters(change, order(), Object.keys(orderFields.shape)))
      editDraft(context, order(), change);
    if (move.status) moveOrder(context, order(), move);
    return { entity: 'order', id: move.id };
  },

  delete(context, change) {
    const order = find(context, 'order', subjectId(change));
    checkEditable(context, order);
    return removeWithChildren(context.records, { entity: 'order', id: order.id });
  },
};
