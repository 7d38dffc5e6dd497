import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  ownPhoto,
  markPhotoUploaded,
  refusal,
  replyFor,
  viewOf,
  photoSizes,
  type Actor,
  type PhotoSize,
} from '@standmark/domain';
import sharp from 'sharp';
import writeFileAtomic from 'write-file-atomic';
import type { Runtime } from '../runtime';
import { readAround, spaceOf } from '../sync/locate';
import { transact } from '../sync/transaction';

/** The longer side, in pixels. */
const sidePx = { full: 2560, thumbnail: 400 };

export const photoPath = ({ photoDir }: Runtime, remoteKey: string, size: PhotoSize) =>
  join(photoDir, `${remoteKey}.${size}.jpg`);

/** Decoding and encoding anew turns the picture upright and drops its metadata. */
const render = (file: Buffer, size: PhotoSize) =>
  sharp(file)
    .autoOrient()
    .resize(sidePx[size], sidePx[size], { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();

async function storeFiles(runtime: Runtime, remoteKey: string, file: Buffer) {
  for (const size of photoSizes) {
    const picture = await Promise.resolve()
      .then(() => render(file, size))
      .catch(() => Promise.reject(refusal('not_an_image')));
    const path = photoPath(runtime, remoteKey, size);
    await mkdir(dirname(path), { recursive: true });
    await writeFileAtomic(path, picture);
  }
}

/** The files are whole on disk before the record says that they exist. */
export async function uploadPhoto(runtime: Runtime, actor: Actor, id: string, file: Buffer) {
  const ref = { entity: 'photo', id } as const;
  const photo = await readAround(runtime.db, actor, ref, (records) =>
    ownPhoto({ records, actor }, id),
  );
  const spaceId = await spaceOf(runtime.db, actor, ref);
  const remoteKey = `${spaceId}/${randomUUID()}`;
  if (!photo.remoteKey) await storeFiles(runtime, remoteKey, file);
  return transact(runtime, async ({ open }) => {
    const writer = await open(spaceId);
    await writer.editAs(actor, (context) => markPhotoUploaded(context, id, remoteKey));
    return writer.read((records) => replyFor(records, actor, ref));
  });
}

export async function readPhoto(runtime: Runtime, actor: Actor, id: string, size: PhotoSize) {
  const ref = { entity: 'photo', id } as const;
  const photo = await readAround(runtime.db, actor, ref, (records) => viewOf(records, actor, ref));
  if (!photo?.remoteKey) throw refusal('not_found');
  return readFile(photoPath(runtime, photo.remoteKey, size));
}
