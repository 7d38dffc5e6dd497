import { useRef, useState } from 'react';

/** Runs one task at a time, so a double tap does it once, and holds its error for a banner. */
export function useAction() {
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error?: unknown }>({ isBusy: false });

  /** True when the task succeeded. */
  async function run(task: () => Promise<unknown>) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await task();
      setState({ isBusy: false });
      return true;
    } catch (error) {
      setState({ isBusy: false, error });
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run };
}
