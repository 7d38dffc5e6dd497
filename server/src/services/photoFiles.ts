// The photo folder. It has a folder for each space, and a photo's key is `<space id>/<random id>`.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { daysBetween, groupBy, photoSizes, type PhotoSize } from '@standmark/domain';
import writeFileAtomic from 'write-file-atomic';
import { photoKeysIn } from '../db/records';
import { allSpaceIds, contractorsOf } from '../db/spaces';
import type { Runtime } from '../runtime';

type PhotoFolder = Pick<Runtime, 'photoDir'>;
type PhotoStore = Pick<Runtime, 'photoDir' | 'db' | 'clock'>;

/** A database restored from a backup of up to this age still finds the photos deleted since. */
const UNUSED_DAYS_KEPT = 30;
/** An empty file beside a photo's own. Its name ends with the day that they were found unused. */
const UNUSED_MARK = '.unused-since-';

export const newPhotoKey = (spaceId: string) => `${spaceId}/${randomUUID()}`;

export const photoPath = ({ photoDir }: PhotoFolder, remoteKey: string, size: PhotoSize) =>
  join(photoDir, `${remoteKey}.${size}.jpg`);

export async function storePhotoFiles(
  folder: PhotoFolder,
  remoteKey: string,
  pictures: Record<PhotoSize, Buffer>,
) {
  for (const size of photoSizes) {
    const path = photoPath(folder, remoteKey, size);
    await mkdir(dirname(path), { recursive: true });
    await writeFileAtomic(path, pictures[size]);
  }
}

async function sweepSpace({ db, photoDir, clock }: PhotoStore, spaceId: string) {
  const today = clock().toISOString().slice(0, 10);
  const folder = join(photoDir, spaceId);
  const remove = (names: string[]) =>
    Promise.all(names.map((name) => rm(join(folder, name), { force: true })));
  const ours = (await readdir(folder)).filter((name) => /^[\da-f-]{36}\./.test(name));
  // A customer's photo may be uploaded before it joins a record in a contractor's space.
  const inUse = await photoKeysIn(db, [spaceId, ...(await contractorsOf(db, spaceId))]);
  for (const [key, names] of groupBy(ours, (name) => `${spaceId}/${name.split('.')[0]}`)) {
    const marks = names.filter((name) => name.includes(UNUSED_MARK));
    const isOld = (mark: string) => daysBetween(mark.slice(-10), today) > UNUSED_DAYS_KEPT;
    if (inUse.has(key)) await remove(marks);
    else if (marks.length === 0) await writeFile(join(photoDir, key + UNUSED_MARK + today), '');
    else if (marks.every(isOld)) await remove(names);
  }
}

/**
 * Removes the files that no record has pointed to for long: those of deleted photos, of uploads
 * that were cut short, and of photos that a restore undid. Servers may sweep at the same time.
 */
export async function sweepPhotoFiles(store: PhotoStore, signal?: AbortSignal) {
  // Going by the database's spaces, a server that is started on the wrong one removes nothing.
  for (const spaceId of await allSpaceIds(store.db))
    if (!signal?.aborted && existsSync(join(store.photoDir, spaceId)))
      await sweepSpace(store, spaceId);
}
