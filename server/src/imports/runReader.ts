// Each file is read in a process of its own. A worker thread would not do: its memory limit
// leaves out WebAssembly, which GDAL runs in.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { Refusal, type ImportKind } from '@standmark/domain';
import { tooLarge } from './problems';
import type { Job, ReaderMessage } from './protocol';

const require = createRequire(import.meta.url);

const WASM_PAGES_PER_MB = 16;
const OUT_OF_MEMORY = /out of memory|Cannot enlarge memory/i;
const KEPT_LOG_LENGTH = 8000;

export const readerCaps = {
  boundaries: { seconds: 90, heapMb: 1024, youngMb: 16, wasmMb: 512 },
  production: { seconds: 120, heapMb: 256, youngMb: 8, wasmMb: 64 },
};

interface Options {
  /** Aborts when nobody waits for the answer any more. */
  signal: AbortSignal;
  loggedKeys(machineKey: string): Promise<string[]>;
  caps?: (typeof readerCaps)[ImportKind];
}

/** The preview as JSON. It settles only once the process is gone. */
export async function runReader(
  kind: ImportKind,
  job: Job,
  { signal, loggedKeys, caps = readerCaps[kind] }: Options,
) {
  signal.throwIfAborted();
  const flags = [
    `--max-old-space-size=${caps.heapMb}`,
    `--max-semi-space-size=${caps.youngMb}`,
    `--wasm-max-mem-pages=${caps.wasmMb * WASM_PAGES_PER_MB}`,
    // Optimising all of GDAL's warm code costs more than one file gains from it.
    '--wasm-tiering-budget=100000000',
    // As CommonJS, tsx needs no loader thread, so the reader starts sooner and smaller.
    `--require=${require.resolve('tsx/cjs')}`,
    `--eval=require(${JSON.stringify(require.resolve(`./${kind}Process.ts`))})`,
  ];
  const reader = spawn(process.execPath, flags, {
    // None of the server's secrets go to the code that opens strangers' files.
    env: { NODE_ENV: 'production', TMPDIR: process.env.TMPDIR },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    serialization: 'advanced',
    timeout: caps.seconds * 1000,
    killSignal: 'SIGKILL',
    signal,
  });
  let log = '';
  reader.stderr?.on('data', (text) => (log = (log + text).slice(-KEPT_LOG_LENGTH)));
  const closed = new Promise((resolve) => reader.on('close', resolve));

  function causeOfDeath() {
    if (reader.killed) return tooLarge(`reading it takes more than ${caps.seconds} s`);
    if (OUT_OF_MEMORY.test(log)) return tooLarge('reading it takes too much memory');
    return new Error(`The ${kind} reader stopped: ${log}`);
  }

  try {
    return await new Promise<Buffer>((resolve, reject) => {
      reader.on('error', reject).on('close', () => reject(causeOfDeath()));
      reader.on('message', (message: ReaderMessage) => {
        if ('preview' in message) resolve(message.preview);
        else if ('status' in message) reject(new Refusal(message.status, message.body));
        else loggedKeys(message.keysOfMachine).then((lists) => reader.send(lists), reject);
      });
      reader.send(job);
    });
  } finally {
    reader.kill('SIGKILL');
    await closed;
  }
}
