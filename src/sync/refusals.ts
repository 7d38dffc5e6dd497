// "Not sent": what waits with a refused change, and what fixing, resending and discarding do.
import {
  anchorOf,
  attachmentFields,
  changes,
  photoOwners,
  type Change,
  type Records,
} from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import { atTheEnd, isQueued, isRefused, type Entries } from './queue';

function parentIdsOf(change: Change): unknown[] {
  const { entity, payload } = change;
  const placed = entity === 'assignment' ? [payload] : ((payload.put ?? []) as Change['payload'][]);
  return [
    anchorOf(change)?.id,
    payload.blockIds,
    payload.remove,
    ...placed.map(({ blockId, resourceId }) => [blockId, resourceId]),
  ].flat();
}

/** The queued changes that wait for a refused create, each with the id of that change. */
export function heldChanges(entries: Entries, mayWait = isQueued) {
  const held = new Map<string, string>();
  const missingRecords = new Map<unknown, string>();
  for (const entry of entries) {
    const { id, op, payload } = entry.change;
    const waitsFor =
      missingRecords.size > 0 &&
      mayWait(entry) &&
      parentIdsOf(entry.change)
        .map((parent) => missingRecords.get(parent))
        .find(Boolean);
    if (waitsFor) held.set(id, waitsFor);
    if (op !== 'create' || entry.state === 'dropped') continue;
    if (waitsFor || (isRefused(entry) && !entry.sentAt))
      missingRecords.set(payload.id, waitsFor || id);
    else missingRecords.delete(payload.id);
  }
  return held;
}

/** A child that was refused along with its parent goes back into the queue, to wait for it. */
export function withChildrenWaiting(entries: Entries, isFresh: (entry: PendingChange) => boolean) {
  const held = heldChanges(
    entries,
    (entry) => isQueued(entry) || (isRefused(entry) && isFresh(entry)),
  );
  return entries.map((entry): PendingChange =>
    held.has(entry.change.id) ? { ...entry, state: 'queued', refusal: undefined } : entry,
  );
}

const waitingFor = (entries: Entries, parent: PendingChange, held = heldChanges(entries)) =>
  entries.filter(({ change }) => held.get(change.id) === parent.change.id);

export const newPhotosOf = ({ payload }: Pick<Change, 'payload'>) =>
  attachmentFields.shape.photos.parse(payload.photos ?? undefined) ?? [];

/** A step such as "Send" or "Start work", as opposed to entered values. */
const isStep = ({ op, base }: Change) => op === 'update' && !base;

function withEdit(entry: PendingChange, { change: edit, photoIds }: PendingChange): PendingChange {
  const { change } = entry;
  if (edit.payload.id !== change.payload.id || isStep(edit)) return entry;
  const photos = [...newPhotosOf(change), ...newPhotosOf(edit)];
  const payload = { ...change.payload, ...edit.payload, ...(photos.length > 0 && { photos }) };
  return { ...entry, change: { ...change, payload }, photoIds: [...entry.photoIds, ...photoIds] };
}

/** The refused changes as their author last saw them: a new record includes its later edits. */
export function notSent(entries: Entries) {
  const held = heldChanges(entries);
  const waiting = entries.filter(({ change }) => held.has(change.id));
  return entries
    .filter(isRefused)
    .map((entry) => waitingFor(waiting, entry, held).reduce(withEdit, entry));
}

/** A record that did arrive is still kept for a restore, without the photos that were refused. */
const givenUp = (entry: PendingChange): PendingChange =>
  entry.sentAt
    ? {
        ...entry,
        state: 'settled',
        refusal: undefined,
        photoIds: entry.photoIds.filter((id) => !entry.unsentPhotoIds.includes(id)),
        unsentPhotoIds: [],
      }
    : { ...entry, state: 'dropped' };

export const discarded = (entries: Entries, entry: PendingChange) =>
  [entry, ...waitingFor(entries, entry)].map(givenUp);

/** The edit that takes refused photos off their record, so that nobody waits for them. */
export function photoRemoval({ change, sentAt, unsentPhotoIds }: PendingChange, records: Records) {
  const entity = photoOwners.find((owner) => owner === change.entity);
  const record = entity && records.get(entity, String(change.payload.id));
  if (!sentAt || !record) return undefined;
  const photoIds = record.photoIds.filter((id) => !unsentPhotoIds.includes(id));
  return changes.update(entity, record, { photoIds });
}

/** Having seen the conflict, the user puts their values over the present ones. */
function rebased(change: Change, records: Records): Change {
  const anchor = anchorOf(change);
  const present: Change['payload'] | undefined = anchor && records.get(anchor.entity, anchor.id);
  if (change.op !== 'update' || !change.base || !present) return change;
  const fields = Object.keys(change.base);
  return { ...change, base: Object.fromEntries(fields.map((key) => [key, present[key] ?? null])) };
}

/** It goes last, behind whatever the user has done meanwhile to let it pass. */
export function resent(entries: Entries, entry: PendingChange, records: Records): PendingChange[] {
  const { refusal, ...again } = entry;
  if (entry.sentAt) return [{ ...again, state: 'settled' }];
  const change = refusal?.status === 409 ? rebased(entry.change, records) : entry.change;
  return atTheEnd(entries, [{ ...again, change, state: 'queued' }, ...waitingFor(entries, entry)]);
}

/** `fix` stands for the refused change and for all that was entered for the records that it makes. */
export function replaced(
  entries: Entries,
  entry: PendingChange,
  fix: Omit<PendingChange, 'position'>[],
) {
  const remade = new Set(fix.map(({ change }) => change.op === 'create' && change.payload.id));
  const isOutdated = ({ change }: PendingChange) =>
    remade.has(change.payload.id) && !isStep(change);
  const waiting = waitingFor(entries, entry);
  return [
    ...[entry, ...waiting.filter(isOutdated)].map(givenUp),
    ...atTheEnd(entries, [...fix, ...waiting.filter((each) => !isOutdated(each))]),
  ];
}
