// Files are read and drawn on other threads, so that a large one holds up no other request. They
// go to the caller by way of the disk, so that a slow link holds neither a thread nor memory.
import { mkdtemp, open, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal, refusal } from '@standmark/domain';
import { Piscina } from 'piscina';
import { createAdmission } from '../imports/admission';
import type { Job, JobResult } from './job';

export const fileCaps = { threads: 2, heapMb: 192, youngMb: 12, seconds: 100, idleSeconds: 300 };

type Wanted = Omit<Job, 'path'>;

export function createFileMaker() {
  const { admit } = createAdmission();
  const threads = new Piscina<Job, JobResult>({
    filename: new URL('./thread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: fileCaps.threads,
    idleTimeout: fileCaps.idleSeconds * 1000,
    resourceLimits: {
      maxOldGenerationSizeMb: fileCaps.heapMb,
      maxYoungGenerationSizeMb: fileCaps.youngMb,
    },
  });

  async function write(job: Job) {
    const signal = AbortSignal.timeout(fileCaps.seconds * 1000);
    const refused = await threads.run(job, { signal }).catch((error: NodeJS.ErrnoException) => {
      if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw refusal('too_large', {
        message: 'This file is too large to make just now. Try a shorter period or a single block',
      });
    });
    if (refused) throw new Refusal(refused.status, refused.body);
  }

  async function make(wanted: Wanted) {
    const folder = await mkdtemp(join(tmpdir(), 'standmark-report-'));
    try {
      const path = join(folder, 'file');
      await write({ ...wanted, path });
      const { size } = await stat(path);
      return { size, contents: (await open(path)).createReadStream() };
    } finally {
      // An open file can be read to its end after it has lost its name.
      await rm(folder, { recursive: true, force: true });
    }
  }

  return {
    make: (wanted: Wanted) => admit(wanted.actor.companyId, () => make(wanted)),
    close: () => threads.destroy(),
  };
}
