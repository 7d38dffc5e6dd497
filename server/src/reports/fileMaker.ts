// Files are read and drawn on other threads, so that a large one holds up no other request.
import { Refusal, refusal } from '@standmark/domain';
import { Piscina } from 'piscina';
import { createAdmission } from '../imports/admission';
import type { Job, JobResult } from './job';

const caps = { threads: 2, heapMb: 1024, seconds: 100, idleSeconds: 300 };

export function createFileMaker() {
  const { admit } = createAdmission();
  const threads = new Piscina<Job, JobResult>({
    filename: new URL('./thread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: caps.threads,
    idleTimeout: caps.idleSeconds * 1000,
    resourceLimits: { maxOldGenerationSizeMb: caps.heapMb },
  });

  async function make(job: Job) {
    const signal = AbortSignal.timeout(caps.seconds * 1000);
    const result = await threads.run(job, { signal }).catch((error: NodeJS.ErrnoException) => {
      if (!signal.aborted && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw refusal('too_large', {
        message: 'This file is too large to make just now. Try a shorter period or a single block',
      });
    });
    if ('status' in result) throw new Refusal(result.status, result.body);
    return Buffer.from(result.file);
  }

  return {
    make: (job: Job) => admit(job.actor.companyId, () => make(job)),
    close: () => threads.destroy(),
  };
}
