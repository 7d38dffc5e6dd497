// The pictures on this device: the user's own, and copies of those that they have looked at.
import { Semaphore } from 'async-mutex';
import type { PhotoSize } from '@standmark/domain';
import type { SessionApi } from '@services/api';
import { photoFileName, type Replica } from '@sync/replica';

/** About 150 MB of full pictures and 60 MB of thumbnails. */
export const MOST_KEPT: Record<PhotoSize, number> = { full: 200, thumbnail: 2000 };

/** Two at a time, so that a screen full of thumbnails leaves a weak link to unsent work. */
const downloads = new Semaphore(2);
const shownAt = new Map<string, string>();

const isInOutbox = ({ outbox }: Replica, id: string) =>
  outbox.entries.some(({ photoIds }) => photoIds.includes(id));

/** Drops the copies that have gone unused for longest, but only those that the server can give again. */
async function trimPhotos(replica: Replica, size: PhotoSize) {
  const recordOf = (id: string) => replica.view.records.get('photo', id);
  const lastUse = (id: string) => shownAt.get(id) ?? recordOf(id)?.takenAt ?? '';
  const suffix = photoFileName('', size);
  const surplus = (await replica.photos.names())
    .filter((name) => name.endsWith(suffix))
    .map((name) => name.slice(0, -suffix.length))
    .filter((id) => size === 'thumbnail' || (recordOf(id)?.remoteKey && !isInOutbox(replica, id)))
    .sort((a, b) => (lastUse(a) < lastUse(b) ? 1 : -1))
    .slice(MOST_KEPT[size]);
  await replica.photos.remove(surplus.map((id) => photoFileName(id, size)));
}

/** The address of a picture that is on the device. A full one also serves as its thumbnail. */
export async function storedPhoto(replica: Replica, id: string, size: PhotoSize) {
  const { photos, services } = replica;
  shownAt.set(id, services.clock().toISOString());
  return (await photos.uriOf(photoFileName(id, size))) ?? photos.uriOf(photoFileName(id));
}

/** Downloads a picture and keeps it, so that it shows again without a signal. */
export const fetchPhoto = (replica: Replica, api: SessionApi, id: string, size: PhotoSize) =>
  downloads.runExclusive(async () => {
    const name = photoFileName(id, size);
    if (!(await replica.photos.uriOf(name))) {
      await replica.photos.write(name, await api.downloadPhoto(id, size));
      await trimPhotos(replica, size);
    }
    return replica.photos.uriOf(name);
  });

/** Frees a picture that was taken off a form before it was ever saved. */
export async function forgetPhoto(replica: Replica, id: string) {
  if (!isInOutbox(replica, id)) await replica.photos.remove([photoFileName(id)]);
}
