// What the entries of the outbox mean, and how they move on.
import { instantAfter, type ChangeResult, type ErrorBody } from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';

export type Entries = readonly PendingChange[];

/** How long acknowledged changes are kept, to be sent again if the server is restored. */
const KEEP_DAYS = 7;

const isAcknowledged = ({ state }: PendingChange) => state === 'sent' || state === 'settled';
export const awaitsUpload = (entry: PendingChange) =>
  isAcknowledged(entry) && entry.unsentPhotoIds.length > 0;
export const isQueued = ({ state }: PendingChange) => state === 'queued';
export const isPending = (entry: PendingChange) => isQueued(entry) || awaitsUpload(entry);
export const isRefused = ({ state }: PendingChange) => state === 'refused';
/** Refused since a restore, and tried again in case another device brings what it needs. */
export const awaitsOthers = (entry: PendingChange) =>
  isQueued(entry) && entry.refusal !== undefined;

export function atTheEnd(entries: Entries, added: Omit<PendingChange, 'position'>[]) {
  const last = entries.at(-1)?.position ?? 0;
  return added.map((entry, index): PendingChange => ({ ...entry, position: last + index + 1 }));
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
  const { retryUntil = '', refusal: _earlier, ...tried } = attempted(entry);
  if (status < 300) return { ...tried, state: 'sent', sentAt: now.toISOString() };
  const turnedDown = refused(tried, status, body as ErrorBody);
  return retryUntil > now.toISOString()
    ? { ...turnedDown, state: 'queued', retryUntil }
    : turnedDown;
}

/** After a restore, all that the server had taken goes again. Receipts make what survived a no-op. */
export const requeuedAfterRestore = (entries: Entries, now: Date) =>
  entries
    .filter((entry) => entry.sentAt !== undefined || isQueued(entry))
    .map((entry): PendingChange => ({
      ...entry,
      state: 'queued',
      attempts: 0,
      sentAt: undefined,
      refusal: undefined,
      unsentPhotoIds: entry.photoIds,
      retryUntil: instantAfter(now, KEEP_DAYS),
    }));

export function isObsoleteAt(now: Date) {
  const oldest = instantAfter(now, -KEEP_DAYS);
  return (entry: PendingChange) =>
    entry.state === 'dropped' ||
    (entry.state === 'settled' && !isPending(entry) && (entry.sentAt ?? '') < oldest);
}
