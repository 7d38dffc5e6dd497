import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  epsgCode,
  importLimits,
  MEGABYTE,
  overUploadLimit,
  parseOrRefuse,
  refusal,
  type ImportKind,
} from '@standmark/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { unreadable } from './problems';
import type { Job } from './protocol';

/** By default the upload would pause for the disk after every chunk. */
const BUFFERED = { highWaterMark: 4 * MEGABYTE };

const form = z.object({
  file: z.object({ filename: z.string().default('') }, 'Send a file in the field “file”'),
  epsg: epsgCode.optional(),
});

async function storeForm(request: FastifyRequest, kind: ImportKind, path: string) {
  const fileSize = importLimits.uploadMb[kind] * MEGABYTE;
  const overLimit = refusal('too_large', { message: overUploadLimit(kind) });
  if (Number(request.headers['content-length']) > fileSize + MEGABYTE) throw overLimit;
  const fields = new Map<string, unknown>();
  const cutOff = new AbortController();
  try {
    for await (const part of request.parts({ limits: { fileSize, files: 1, fields: 10 } })) {
      fields.set(part.fieldname, part.type === 'file' ? part : part.value);
      if (part.type !== 'file') continue;
      part.file.on('limit', () => cutOff.abort());
      await pipeline(part.file, createWriteStream(path, BUFFERED), { signal: cutOff.signal });
    }
  } catch (error) {
    if (cutOff.signal.aborted) throw overLimit;
    const isOurDisk = error instanceof Error && 'syscall' in error;
    throw isOurDisk
      ? error
      : refusal('bad_request', { message: 'Send the whole file as multipart/form-data' });
  }
  return parseOrRefuse(form, Object.fromEntries(fields));
}

/** Streams the upload to disk for `read`, and leaves nothing of it afterwards. */
export async function receiveFile<Result>(
  request: FastifyRequest,
  kind: ImportKind,
  read: (job: Job) => Promise<Result>,
) {
  const folder = await mkdtemp(join(tmpdir(), 'standmark-import-'));
  try {
    const path = join(folder, 'upload');
    const { file, epsg } = await storeForm(request, kind, path);
    if ((await stat(path)).size === 0) throw unreadable('The file is empty');
    return await read({ path, fileName: file.filename, epsg });
  } finally {
    // Clients read the answer only once they have sent everything.
    request.raw.unpipe().resume();
    await rm(folder, { recursive: true, force: true });
  }
}
