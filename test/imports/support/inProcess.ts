import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '@standmark/domain';
import { readBoundaries } from '../../../server/src/imports/boundaries/readBoundaries';
import { readProduction } from '../../../server/src/imports/production/readProduction';

export async function onDisk({ name, buffer }, read) {
  const folder = await mkdtemp(join(tmpdir(), 'standmark-test-'));
  const path = join(folder, 'upload');
  await writeFile(path, buffer);
  return read({ path, fileName: name }).finally(() => rm(folder, { recursive: true }));
}

const asReply = (reading) =>
  reading.then(
    (preview) => ({ status: 200, ...JSON.parse(JSON.stringify(preview)) }),
    (error) =>
      error instanceof Refusal ? { status: error.status, ...error.body } : Promise.reject(error),
  );

// The readers without a process for each file, which saves a second a call.
export const boundariesIn = (file, epsg?) =>
  asReply(onDisk(file, (job) => readBoundaries({ ...job, epsg })));
export const productionIn = (file) =>
  asReply(onDisk(file, ({ path }) => readProduction(path, async () => [])));
