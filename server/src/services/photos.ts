import { readFile } from 'node:fs/promises';
import {
  ownPhoto,
  markPhotoUploaded,
  refusal,
  replyFor,
  viewOf,
  type Actor,
  type PhotoSize,
} from '@standmark/domain';
import type { Runtime } from '../runtime';
import { readAround, spaceOf } from '../sync/locate';
import { actorNow, transact } from '../sync/transaction';
import { newPhotoKey, photoPath, storePhotoFiles } from './photoFiles';
import { renderPictures } from './pictures';

/** The files are whole on disk before the record says that they exist. */
export async function uploadPhoto(runtime: Runtime, actor: Actor, id: string, file: Buffer) {
  const ref = { entity: 'photo', id } as const;
  const photo = await readAround(runtime.db, actor, ref, (records) =>
    ownPhoto({ records, actor }, id),
  );
  const spaceId = await spaceOf(runtime.db, actor, ref);
  const remoteKey = newPhotoKey(spaceId);
  if (!photo.remoteKey) await storePhotoFiles(runtime, remoteKey, await renderPictures(file));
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
