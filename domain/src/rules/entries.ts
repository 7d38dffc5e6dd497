// What work logs, plots and notes share: who may add and correct them, and their photos.
import type { z } from 'zod';
import { isContractor, mayCorrect } from '../access/actor';
import type { PhotoOwner } from '../model/enums';
import { photoFields, type attachmentFields } from '../model/inputs';
import type { Change } from '../model/protocol';
import type { RecordOf } from '../model/records';
import { fieldRefusal, parseOrRefuse, refusal } from '../model/refusal';
import { orderOfBlock } from '../records/records';
import {
  find,
  removeWithChildren,
  subjectId,
  type Context,
  type Rule,
  type Rules,
  type Viewpoint,
} from './context';
import { checkNotRejected } from './orderMoves';

/** Days may pass before an entry arrives, so the block need not be assigned any more. */
export function orderForEntry(context: Context, blockId: string) {
  const { actor, records } = context;
  const order = orderOfBlock(records, blockId);
  if (
    order &&
    isContractor(actor) &&
    order.status !== 'draft' &&
    actor.ownModules.includes(order.workType)
  )
    return order;
  return find(context, 'order', find(context, 'block', blockId).orderId);
}

export function entryToCorrect<E extends PhotoOwner>(
  context: Context,
  entity: E,
  change: Change,
): RecordOf<E> {
  const id = subjectId(change);
  const stored = context.records.get(entity, id);
  if (stored && mayCorrect(context.actor, stored)) {
    checkNotRejected(orderOfBlock(context.records, stored.blockId));
    return stored;
  }
  find(context, entity, id);
  throw refusal('not_author');
}

export const deleteEntry =
  (entity: PhotoOwner): Rule =>
  (context, change) =>
    removeWithChildren(context.records, { entity, id: entryToCorrect(context, entity, change).id });

type Attachments = z.output<typeof attachmentFields> & { id: string; blockId: string };

/** Makes the photo records match the entry's list, and returns the entry as it is stored. */
export function withPhotosAttached<Entry extends Attachments>(
  context: Context,
  ownerEntity: PhotoOwner,
  input: Entry,
) {
  const { actor, records } = context;
  const { photos = [], photoIds = [], ...entry } = input;
  const before = records.get(ownerEntity, input.id)?.photoIds ?? [];
  for (const id of before) if (!photoIds.includes(id)) records.remove('photo', id);
  for (const id of photoIds.filter((listed) => !before.includes(listed))) {
    const loose = records.get('photo', id);
    if (loose && (loose.ownerId || loose.userId !== actor.id))
      throw fieldRefusal('photoIds', 'photo_in_use');
    const details = { ...loose, ...photos.find((photo) => photo.id === id) };
    records.put('photo', {
      ...details,
      id,
      takenAt: details.takenAt ?? context.madeAt,
      userId: actor.id,
      blockId: input.blockId,
      ownerEntity,
      ownerId: input.id,
    });
  }
  return { ...entry, photoIds };
}

/** The photo, if the actor took it. Its block may have left their sight before the file is sent. */
export function ownPhoto(context: Viewpoint, id: string) {
  const photo = context.records.get('photo', id);
  if (photo?.userId === context.actor.id) return photo;
  find(context, 'photo', id);
  throw refusal('not_author');
}

/** The first file stays, so that a picture both sides have seen cannot be swapped. */
export function markPhotoUploaded(context: Context, id: string, remoteKey: string) {
  return context.records.put('photo', { remoteKey, ...ownPhoto(context, id) });
}

/** A photo's time and place may come before or after the entry that lists it. */
export const photoRules: Rules = {
  create(context, change) {
    const { actor, records } = context;
    const id = subjectId(change);
    const details = parseOrRefuse(photoFields, change.payload);
    const known = records.get('photo', id) && ownPhoto(context, id);
    if (known?.remoteKey) return { entity: 'photo', id };
    return records.put('photo', {
      id,
      userId: actor.id,
      takenAt: context.madeAt,
      ...known,
      ...details,
    });
  },
};
