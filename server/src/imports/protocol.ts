// What the server and a reading process say to each other, and the reader's side of it.
import { once } from 'node:events';
import { Refusal, type ErrorBody } from '@standmark/domain';

export interface Job {
  /** The upload, alone in a folder that the reader may write to. */
  path: string;
  fileName: string;
  epsg?: number;
}

export type ReaderMessage =
  /** Already JSON, so that the request thread has nothing to do but send it. */
  { preview: Buffer } | { status: number; body: ErrorBody } | { keysOfMachine: string };

async function fromServer<Message>() {
  const [message] = await once(process, 'message');
  return message as Message;
}

const toServer = (message: ReaderMessage) => process.send?.(message);

export function askLoggedKeys(keysOfMachine: string) {
  toServer({ keysOfMachine });
  return fromServer<string[]>();
}

export async function answerJob(read: (job: Job) => Promise<object>) {
  // Also keeps the process alive until the server has its answer.
  process.on('disconnect', () => process.exit());
  try {
    toServer({ preview: Buffer.from(JSON.stringify(await read(await fromServer()))) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    toServer({ status: error.status, body: error.body });
  }
}
