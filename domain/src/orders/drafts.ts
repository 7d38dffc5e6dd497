// How a draft comes to be: from nothing, as a copy, for rework, or by switching its party.
import { z } from 'zod';
import { isOrderAuthor, type Actor } from '../access/actor';
import { orderFields } from '../model/inputs';
import { fieldMessages } from '../model/messages';
import type { ChangeRequest } from '../model/protocol';
import type { Block, Company, Order } from '../model/records';
import { withoutNulls } from '../model/values';
import type { Records } from '../records/records';
import type { Viewpoint } from '../rules/context';
import { suitedTo } from '../rules/orders';
import { changes } from '../rules/requests';
import { isPin, needsRework } from '../rules/rework';
import { partyField } from './standing';

/** An order's details as either side enters them. */
export const draftFields = orderFields.extend({ partyId: z.guid(fieldMessages.choose) });
type DraftValues = z.output<typeof draftFields>;

/** What a new draft takes its blocks and its first values from. */
export interface DraftSource {
  order: Order;
  blocks: Block[];
  reworkOf?: string;
}

interface Editing {
  /** The id for the draft, should a new one be needed. */
  freshId: string;
  /** The order being edited, as it was when the typing began. */
  seen?: Order;
  source?: DraftSource;
  /** For a refused rework order that is being mended: its block is already in the queue. */
  reworkOf?: string;
}

interface Writer extends Viewpoint {
  newId(): string;
}

export const mayEditOrder = (actor: Actor, order: Order) =>
  order.status === 'draft' && isOrderAuthor(actor, order);

export const workTypesWith = (actor: Actor, party: Company | undefined) =>
  actor.visibleModules.filter((module) => !party || party.modules.includes(module));

export const blocksLosingQuantity = (blocks: readonly Block[], workType: Order['workType']) =>
  blocks.filter((block) => suitedTo(workType, block) !== block);

export function copySource(records: Records, orderId: string | undefined): DraftSource | undefined {
  const order = records.get('order', orderId);
  if (!order) return undefined;
  // A rework order that was turned down is still rework when it is tried again.
  const reworked = records.get('block', order.reworkOf);
  return {
    order,
    blocks: records.where('block', 'orderId', order.id),
    reworkOf: reworked && needsRework(records, reworked) ? reworked.id : undefined,
  };
}

/** The assessor's comment says what is to be done again, so it becomes the notes. */
export function reworkSource(records: Records, blockId: string): DraftSource | undefined {
  const block = records.get('block', blockId);
  const order = records.get('order', block?.orderId);
  if (!block || !order) return undefined;
  const [assessment] = records.where('assessment', 'blockId', blockId);
  return {
    order: { ...order, notes: assessment?.comment ?? '' },
    blocks: [block],
    reworkOf: blockId,
  };
}

export const reworkDraftOf = (records: Records, blockId: string) =>
  records.where('order', 'reworkOf', blockId).find(({ status }) => status === 'draft');

/** The writer's own side's pins go with a copy. So do a draft's notes, which no work has dated. */
function notesToCopy({ records, actor }: Viewpoint, order: Order, block: Block) {
  return records
    .where('note', 'blockId', block.id)
    .filter((note) => note.byCompanyId === actor.companyId)
    .filter((note) => order.status === 'draft' || isPin(note));
}

function newDraft(writer: Writer, values: DraftValues, editing: Editing) {
  const { freshId: id, source } = editing;
  const { partyId, ...fields } = values;
  const party = partyField(writer.actor);
  const reworkOf = source?.order[party] === partyId ? source.reworkOf : editing.reworkOf;
  const copies = source?.blocks.flatMap((block) => {
    const { state, shelvedReason, reworkOrderId, ...entered } = suitedTo(fields.workType, block);
    const blockId = writer.newId();
    // A rework order gets both sides' pins from the rules, when it is sent.
    const notes = reworkOf ? [] : notesToCopy(writer, source.order, block);
    return [
      changes.create('block', { ...entered, id: blockId, orderId: id }),
      ...notes.map(({ text, kind, lat, lng, internal }) =>
        changes.create('note', { id: writer.newId(), blockId, text, kind, lat, lng, internal }),
      ),
    ];
  });
  return [
    changes.create('order', { ...fields, id, [party]: partyId, reworkOf }),
    ...(copies ?? []),
  ];
}

/** A photo belongs to one note, so it cannot go with a copy. */
const holdsPhotos = (records: Records, { blocks }: DraftSource) =>
  blocks.some(({ id }) =>
    records.where('note', 'blockId', id).some(({ photoIds }) => photoIds.length > 0),
  );

/**
 * The changes that save an order's details. Switching a draft's party puts a copy in its place. An
 * order that was sent or deleted meanwhile gives a new draft, so that nothing typed is lost.
 */
export function draftChanges(
  writer: Writer,
  values: DraftValues,
  editing: Editing,
): { orderId: string; requests: ChangeRequest[] } {
  const { records, actor } = writer;
  const { freshId, source } = editing;
  // The new draft exists already if the app was killed just after saving it.
  const seen = records.get('order', freshId) ?? editing.seen;
  const { partyId, ...fields } = values;
  const current = records.get('order', seen?.id);
  const isEditable = seen && current && mayEditOrder(actor, current);
  if (isEditable && current[partyField(actor)] === partyId) {
    const edits = { ...fields, targets: withoutNulls(fields.targets ?? {}) };
    const update = changes.update('order', seen, edits);
    const isUnchanged = Object.keys(update.base ?? {}).length === 0;
    return { orderId: seen.id, requests: isUnchanged ? [] : [update] };
  }
  const requests = newDraft(writer, values, editing);
  if (isEditable && source && !holdsPhotos(records, source))
    requests.push(changes.remove('order', seen.id));
  return { orderId: freshId, requests };
}
