// Each file is read or made in a process of its own. A worker thread would not do: its memory adds
// to the server's, and its limit leaves out WebAssembly, which GDAL runs in.
import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const WASM_PAGES_PER_MB = 16;
const SPARE_WAITS_MS = 5 * 60_000;

export interface MemoryCaps {
  heapMb: number;
  youngMb: number;
  wasmMb: number;
}

/** Starts a module of `server/src/` that calls `answerJob`. */
export function startProcess(module: string, caps: MemoryCaps, env: NodeJS.ProcessEnv) {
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
  return spawn(process.execPath, flags, {
    env,
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    serialization: 'advanced',
  });
}

/** A process takes about a second to load, so one more of the kind last asked for is kept waiting. */
export function createSpare() {
  let spare: { kind: string; child: ChildProcess; expiry: NodeJS.Timeout } | undefined;

  function take() {
    const taken = spare?.child;
    clearTimeout(spare?.expiry);
    spare = undefined;
    return taken;
  }
  const dismiss = () => void take()?.kill('SIGKILL');

  const start: typeof startProcess = (module, caps, env) => {
    const kind = JSON.stringify([module, caps]);
    if (spare?.kind !== kind || !spare.child.connected) dismiss();
    const child = take() ?? startProcess(module, caps, env);
    // One that fails to start is not connected, and so is never taken.
    const next = startProcess(module, caps, env).on('error', () => {});
    spare = { kind, child: next, expiry: setTimeout(dismiss, SPARE_WAITS_MS) };
    return child;
  };

  return { start, dismiss };
}
