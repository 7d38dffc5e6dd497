// From what a screen asks for to entries of the outbox.
import {
  anchorOf,
  changes,
  photoOwners,
  type Change,
  type ChangeRequest,
  type Records,
  type Refusal,
} from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import type { LocalView } from './localView';
import type { Entries } from './queue';
import { newPhotosOf } from './refusals';

/** The server takes a log, plot or note even when its block has left this device meanwhile. */
const serverMayTake = ({ entity, op }: Change, refusal: Refusal) =>
  refusal.status === 404 && op !== 'delete' && photoOwners.some((owner) => owner === entity);

function asNewEntry(request: ChangeRequest, id: string, takenPhotoIds: string[]): ChangeRequest {
  const photos = newPhotosOf(request).filter((photo) => !takenPhotoIds.includes(photo.id));
  const photoIds = photos.map((photo) => photo.id);
  return { ...request, payload: { ...request.payload, id, photos, photoIds } };
}

/**
 * A draft can be saved twice: by a double tap, after a kill, or from two tabs. The same values add
 * nothing. Other values make another log, plot or note, so that no work is overwritten, and
 * correct any other record.
 */
export function withoutRepeat(
  request: ChangeRequest,
  entries: Entries,
  records: Records,
  newId: () => string,
) {
  const { entity, op, payload } = request;
  if (op !== 'create' || entity === 'plan' || entity === 'assessment') return [request];
  const saved = records.get(entity, String(payload.id));
  const isOwn = ({ change }: PendingChange) => change.op === op && change.payload.id === payload.id;
  const first = saved && entries.filter(isOwn).at(-1);
  if (!saved || !first) return [request];
  if (JSON.stringify(first.change.payload) === JSON.stringify(payload)) return [];
  if ('photoIds' in saved) return [asNewEntry(request, newId(), saved.photoIds)];
  return [changes.update(entity, saved, payload)];
}

function subjectNameOf(change: Change, records: Records) {
  const anchor = anchorOf(change);
  const { name, blockId }: Change['payload'] = {
    ...(anchor && records.get(anchor.entity, anchor.id)),
    ...change.payload,
  };
  return typeof name === 'string' ? name : records.get('block', String(blockId))?.name;
}

/** Throws the rules' refusal, or else lays the change over `trial` for the next one to build on. */
export function admit(
  request: ChangeRequest,
  stamp: Pick<Change, 'id' | 'madeAt' | 'utcOffsetMinutes'>,
  trial: LocalView,
): Omit<PendingChange, 'position'> {
  // Through JSON, so that the change is the same now as after a restart or on the server.
  const change = JSON.parse(JSON.stringify({ ...request, ...stamp })) as Change;
  const subjectName = subjectNameOf(change, trial.records);
  const outcome = trial.attempt(change);
  if (!outcome.refusal) trial.records.apply(outcome.writes);
  else if (!serverMayTake(change, outcome.refusal)) throw outcome.refusal;
  const photoIds = newPhotosOf(change).map(({ id }) => id);
  return { change, state: 'queued', attempts: 0, subjectName, photoIds, unsentPhotoIds: photoIds };
}
