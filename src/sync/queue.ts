// What the entries of the outbox mean, and how they move on.
import { anchorOf, DAY_MS, type ChangeResult, type ErrorBody } from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';

/** How long acknowledged changes are kept, to be sent again if the server is restored. */
const KEEP_DAYS = 7;

const daysFrom = (now: Date, days: number) => new Date(now.getTime() + days * DAY_MS).toISOString();

export const isAcknowledged = ({ state }: PendingChange) => state === 'sent' || state === 'settled';
export const awaitsUpload = (entry: PendingChange) =>
  isAcknowledged(entry) && entry.unsentPhotoIds.length > 0;
export const isPending = (entry: PendingChange) => entry.state === 'queued' || awaitsUpload(entry);
export const isRefused = ({ state }: PendingChange) => state === 'refused';

function parentIdsOf({ change }: PendingChange): unknown[] {
  const { blockIds, resourceId } = change.payload;
  return [anchorOf(change)?.id, blockIds, change.entity === 'assignment' && resourceId].flat();
}

/** The queued changes that wait for a refused create, each with the id of that change. */
export function heldChanges(
  entries: readonly PendingChange[],
  mayWait = ({ state }: PendingChange) => state === 'queued',
) {
  const held = new Map<string, string>();
  const missingRecords = new Map<unknown, string>();
  for (const entry of entries) {
    const { id, op, payload } = entry.change;
    const waitsFor =
      mayWait(entry) &&
      parentIdsOf(entry)
        .map((parent) => missingRecords.get(parent))
        .find(Boolean);
    if (waitsFor) held.set(id, waitsFor);
    // With `sentAt`, the record itself arrived and only a photo of it was refused.
    if (op === 'create' && (waitsFor || (isRefused(entry) && !entry.sentAt)))
      missingRecords.set(payload.id, waitsFor || id);
  }
  return held;
}

/** A child that was refused along with its parent goes back into the queue, to wait for it. */
export function withChildrenWaiting(
  entries: readonly PendingChange[],
  isFresh: (entry: PendingChange) => boolean,
) {
  const held = heldChanges(
    entries,
    (entry) => entry.state === 'queued' || (isRefused(entry) && isFresh(entry)),
  );
  return entries.map((entry): PendingChange =>
    held.has(entry.change.id) ? { ...entry, state: 'queued', refusal: undefined } : entry,
  );
}

export function refused(
  entry: PendingChange,
  status: number,
  { code, message, fields }: ErrorBody,
): PendingChange {
  return { ...entry, state: 'refused', refusal: { status, code, message, fields } };
}

export const attempted = (entry: PendingChange): PendingChange => ({
  ...entry,
  attempts: entry.attempts + 1,
});

export function answered(
  entry: PendingChange,
  { status, body }: ChangeResult,
  now: Date,
): PendingChange {
  if (status < 300)
    return { ...attempted(entry), state: 'sent', sentAt: now.toISOString(), retryUntil: undefined };
  const mayStillSucceed = entry.retryUntil !== undefined && entry.retryUntil > now.toISOString();
  return mayStillSucceed ? attempted(entry) : refused(attempted(entry), status, body as ErrorBody);
}

/** After a restore, all that was acknowledged goes again. Receipts make what survived a no-op. */
export const requeuedAfterRestore = (entries: readonly PendingChange[], now: Date) =>
  entries
    .filter((entry) => isAcknowledged(entry) || entry.state === 'queued')
    .map((entry): PendingChange => ({
      ...entry,
      state: 'queued',
      attempts: 0,
      sentAt: undefined,
      unsentPhotoIds: entry.photoIds,
      retryUntil: daysFrom(now, KEEP_DAYS),
    }));

export const isObsolete = (entry: PendingChange, now: Date) =>
  entry.state === 'dropped' ||
  (entry.state === 'settled' &&
    !isPending(entry) &&
    (entry.sentAt ?? '') < daysFrom(now, -KEEP_DAYS));
