// Each file is read or made in a process of its own. A worker thread would not do: its memory adds
// to the server's, and its limit leaves out WebAssembly, which GDAL runs in.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { Refusal } from '@standmark/domain';
import type { Message } from './protocol';

const require = createRequire(import.meta.url);

const WASM_PAGES_PER_MB = 16;
const OUT_OF_MEMORY = /out of memory|Cannot enlarge memory/i;
const KEPT_LOG_LENGTH = 8000;

export interface Caps {
  seconds: number;
  heapMb: number;
  youngMb: number;
  wasmMb: number;
}

interface Options {
  caps: Caps;
  env: NodeJS.ProcessEnv;
  /** Aborts when nobody waits for the result any more. */
  signal: AbortSignal;
  /** The refusal of a job that takes, say, "too much memory". */
  tooLarge(takes: string): Refusal;
  answer?(question: string): Promise<object>;
}

/** Runs a module of `server/src/` that calls `answerJob`. It settles only once the process is gone. */
export async function runProcess<Result>(
  module: string,
  job: object,
  { caps, env, signal, tooLarge, answer }: Options,
) {
  signal.throwIfAborted();
  const flags = [
    `--max-old-space-size=${caps.heapMb}`,
    `--max-semi-space-size=${caps.youngMb}`,
    `--wasm-max-mem-pages=${caps.wasmMb * WASM_PAGES_PER_MB}`,
    // Optimising all of GDAL's warm code costs more than one file gains from it.
    '--wasm-tiering-budget=100000000',
    // As CommonJS, tsx needs no loader thread, so the process starts sooner and smaller.
    `--require=${require.resolve('tsx/cjs')}`,
    `--eval=require(${JSON.stringify(require.resolve(`../${module}`))})`,
  ];
  const child = spawn(process.execPath, flags, {
    env,
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    serialization: 'advanced',
    timeout: caps.seconds * 1000,
    killSignal: 'SIGKILL',
    signal,
  });
  let log = '';
  child.stderr?.on('data', (text) => (log = (log + text).slice(-KEPT_LOG_LENGTH)));
  const closed = new Promise((resolve) => child.on('close', resolve));

  function causeOfDeath() {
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
    child.kill('SIGKILL');
    await closed;
  }
}
