import { refusal, type Refusal, type Tagged } from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import { isFinal } from '@services/http';
import { awaitsUpload, refused } from './queue';
import { photoFileName } from './replica';
import { isServerFault, metRestore, type ServerLink } from './serverLink';

/** A change goes under "Not sent" only when all of its other photos have arrived. */
function afterUpload(entry: PendingChange, photoId: string, refusals: Map<string, Refusal>) {
  const unsentPhotoIds = entry.unsentPhotoIds.filter((id) => id !== photoId || refusals.has(id));
  const reasons = unsentPhotoIds.map((id) => refusals.get(id));
  const reason = reasons.every(Boolean) && reasons[0];
  const updated = { ...entry, unsentPhotoIds };
  return reason ? refused(updated, reason.status, reason.body) : updated;
}

function upload(link: ServerLink, photoId: string, refusals: Map<string, Refusal>) {
  const concerns = (entry: PendingChange) =>
    awaitsUpload(entry) && entry.unsentPhotoIds.includes(photoId);
  return link.call({
    concerns,
    async request(api, seen): Promise<Tagged<unknown>> {
      try {
        const file = await link.replica.photos.forUpload(photoFileName(photoId));
        if (!file) throw refusal('not_an_image');
        return await api.uploadPhoto(photoId, file, seen);
      } catch (error) {
        if (!isFinal(error)) throw error;
        // A 404 means that the photo has been taken off its record since.
        if (error.status !== 404) refusals.set(photoId, error);
        return { body: undefined, tags: {} };
      }
    },
    onReply: (entries) =>
      entries.filter(concerns).map((entry) => afterUpload(entry, photoId, refusals)),
  });
}

async function uploadEachOnce(link: ServerLink) {
  const { outbox } = link.replica;
  const tried = new Set<string>();
  const refusals = new Map<string, Refusal>();
  const next = () =>
    outbox.entries
      .filter(awaitsUpload)
      .flatMap(({ unsentPhotoIds }) => unsentPhotoIds)
      .find((id) => !tried.has(id));
  let fault: unknown;
  await outbox.load();
  for (let photoId = next(); photoId; photoId = next()) {
    tried.add(photoId);
    try {
      await upload(link, photoId, refusals);
    } catch (error) {
      if (!isServerFault(error)) throw error;
      fault = error;
    }
  }
  if (fault) throw fault;
}

/** Sends the photos of acknowledged changes, beside the cycles. True when a cycle should follow. */
export const uploadPhotos = (link: ServerLink) =>
  link.replica.locked('photos', () => metRestore(uploadEachOnce(link)));
