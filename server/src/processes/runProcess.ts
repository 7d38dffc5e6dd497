import { Refusal } from '@standmark/domain';
import type { Message } from './protocol';
import { startProcess, type MemoryCaps } from './startProcess';

const OUT_OF_MEMORY = /out of memory|Cannot enlarge memory/i;
const KEPT_LOG_LENGTH = 8000;

export interface Caps extends MemoryCaps {
  seconds: number;
}

interface Options {
  caps: Caps;
  env: NodeJS.ProcessEnv;
  /** Aborts when nobody waits for the result any more. */
  signal: AbortSignal;
  /** The refusal of a job that takes, say, "too much memory". */
  tooLarge(takes: string): Refusal;
  answer?(question: string): Promise<object>;
  start?: typeof startProcess;
}

/** Runs a module of `server/src/` that calls `answerJob`. It settles only once the process is gone. */
export async function runProcess<Result>(
  module: string,
  job: object,
  { caps, env, signal, tooLarge, answer, start = startProcess }: Options,
) {
  signal.throwIfAborted();
  const child = start(module, caps, env);
  const kill = () => child.kill('SIGKILL');
  const deadline = setTimeout(kill, caps.seconds * 1000);
  signal.addEventListener('abort', kill);
  let log = '';
  child.stderr?.on('data', (text) => (log = (log + text).slice(-KEPT_LOG_LENGTH)));
  const closed = new Promise((resolve) => child.on('close', resolve));

  function causeOfDeath() {
    if (signal.aborted) return signal.reason;
    if (child.killed) return tooLarge(`more than ${caps.seconds} s`);
    if (OUT_OF_MEMORY.test(log)) return tooLarge('too much memory');
    return new Error(`${module} stopped: ${log}`);
  }

  try {
    return await new Promise<Result>((resolve, reject) => {
      child.on('error', reject).on('close', () => reject(causeOfDeath()));
      child.on('message', (message: Message<Result>) => {
        if ('result' in message) resolve(message.result);
        else if ('status' in message) reject(new Refusal(message.status, message.body));
        else answer?.(message.question).then((reply) => child.send(reply), reject);
      });
      child.send(job);
    });
  } finally {
    clearTimeout(deadline);
    kill();
    await closed;
  }
}
