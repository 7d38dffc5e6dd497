// A file goes to its caller by way of the disk, so a slow link holds neither a process nor memory.
import { mkdtemp, open, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { refusal, type ReportFormat } from '@standmark/domain';
import { runProcess, type Caps } from '../processes/runProcess';
import type { startProcess } from '../processes/startProcess';
import type { Job } from './job';

export const fileCaps: Caps = { seconds: 100, heapMb: 256, youngMb: 16, wasmMb: 64 };

const tooLarge = (takes: string) =>
  refusal('too_large', {
    message: `Making this file takes ${takes}. Try a shorter period or a single block`,
  });

export async function makeFile(
  format: ReportFormat,
  job: Omit<Job, 'path'>,
  signal: AbortSignal,
  start: typeof startProcess,
) {
  const folder = await mkdtemp(join(tmpdir(), 'standmark-report-'));
  try {
    const path = join(folder, 'file');
    // The libraries are large, so each format has a module that loads only its own.
    await runProcess(
      `reports/${format}Process.ts`,
      { ...job, path },
      { caps: fileCaps, env: process.env, signal, tooLarge, start },
    );
    const { size } = await stat(path);
    return { size, contents: (await open(path)).createReadStream() };
  } finally {
    // An open file can be read to its end after it has lost its name.
    await rm(folder, { recursive: true, force: true });
  }
}
