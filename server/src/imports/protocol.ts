import { answerJob } from '../processes/protocol';

export interface Job {
  /** The upload, alone in a folder that the reader may write to. */
  path: string;
  fileName: string;
  epsg?: number;
}

/** As JSON already, so that the server has nothing to do but send it. */
export const answerWithPreview = (read: (job: Job) => Promise<object>) =>
  answerJob(async (job: Job) => Buffer.from(JSON.stringify(await read(job))));
