import type { ImportKind } from '@standmark/domain';
import { runProcess, type Caps } from '../processes/runProcess';
import { tooLarge } from './problems';
import type { Job } from './protocol';

export const readerCaps: Record<ImportKind, Caps> = {
  boundaries: { seconds: 90, heapMb: 1024, youngMb: 16, wasmMb: 512 },
  production: { seconds: 120, heapMb: 256, youngMb: 8, wasmMb: 64 },
};

interface Options {
  signal: AbortSignal;
  loggedKeys(machineKey: string): Promise<string[]>;
  caps?: Caps;
}

/** The preview as JSON. */
export const runReader = (
  kind: ImportKind,
  job: Job,
  { signal, loggedKeys, caps = readerCaps[kind] }: Options,
) =>
  runProcess<Buffer>(`imports/${kind}Process.ts`, job, {
    caps,
    // None of the server's secrets go to the code that opens strangers' files.
    env: { NODE_ENV: 'production', TMPDIR: process.env.TMPDIR },
    signal,
    tooLarge: (takes) => tooLarge(`reading it takes ${takes}`),
    answer: loggedKeys,
  });
