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
import writeFileAtomic from 'write-file-atomic';
import type { Runtime } from '../runtime';
import { readAround, spaceOf } from '../sync/locate';
import { actorNow, transact } from '../sync/transaction';
import { renderPictures } from './pictures';

export const photoPath = (
  { photoDir }: Pick<Runtime, 'photoDir'>,
  remoteKey: string,
  size: PhotoSize,
) => join(photoDir, `${remoteKey}.${size}.jpg`);

async function storeFiles(runtime: Runtime, remoteKey: string, file: Buffer) {
  const pictures = await renderPictures(file);
  for (const size of photoSizes) {
    const path = photoPath(runtime, remoteKey, size);
    await mkdir(dirname(path), { recursive: true });
    await writeFileAtomic(path, pictures[size]);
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
  return transact(runtime, async (transaction) => {
    const writer = await transaction.open(spaceId);
    const uploader = await actorNow(transaction, actor);
    await writer.editAs(uploader, (context) => markPhotoUploaded(context, id, remoteKey));
    return writer.read((records) => replyFor(records, uploader, ref));
  });
}

export async function readPhoto(runtime: Runtime, actor: Actor, id: string, size: PhotoSize) {
  const ref = { entity: 'photo', id } as const;
  const photo = await readAround(runtime.db, actor, ref, (records) => viewOf(records, actor, ref));
  if (!photo?.remoteKey) throw refusal('not_found');
  return readFile(photoPath(runtime, photo.remoteKey, size));
}
