import { useRef, useState } from 'react';

/** Runs one task at a time, so a double tap does it once, and holds its error for a banner. */
export function useAction(busyAfterMs = 0) {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  /** True when the task succeeded. */
  async function run(task: () => Promise<unknown>) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setError(undefined);
    setBusy(busyAfterMs === 0);
    const timer = setTimeout(() => setBusy(true), busyAfterMs);
    let hasSucceeded = true;
    try {
      await task();
    } catch (thrown) {
      setError(thrown);
      hasSucceeded = false;
    }
    clearTimeout(timer);
    setBusy(false);
    isRunning.current = false;
    return hasSucceeded;
  }

  return { isBusy, error, run, forgetError: () => setError(undefined) };
}
