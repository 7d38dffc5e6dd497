import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  devDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  siblingDatabase,
} from '../../dev/server/database';

/** An empty database and photo folder, on the server that `npm run dev` uses. */
export async function createScratchStore() {
  const databaseUrl = siblingDatabase(
    devDatabaseUrl,
    `standmark_test_${randomBytes(6).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl);
  const photoDir = await mkdtemp(join(tmpdir(), 'standmark-photos-'));
  const remove = () =>
    Promise.all([dropDatabase(databaseUrl), rm(photoDir, { recursive: true, force: true })]);
  return { databaseUrl, photoDir, remove };
}
