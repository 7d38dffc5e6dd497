// What the server and a process of its own say to each other, and that process's side of it.
import { once } from 'node:events';
import { Refusal, type ErrorBody } from '@standmark/domain';

export type Message<Result> =
  | { result: Result }
  /** A Refusal would lose its class on the way, so it travels as data. */
  | { status: number; body: ErrorBody }
  | { question: string };

async function fromServer<Said>() {
  const [said] = await once(process, 'message');
  return said as Said;
}

const toServer = (message: Message<unknown>) => process.send?.(message);

export function askServer<Answer>(question: string) {
  toServer({ question });
  return fromServer<Answer>();
}

export async function answerJob<Job>(work: (job: Job) => Promise<unknown>) {
  // Also keeps the process alive until the server has its answer.
  process.on('disconnect', () => process.exit());
  try {
    toServer({ result: await work(await fromServer()) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    toServer({ status: error.status, body: error.body });
  }
}
