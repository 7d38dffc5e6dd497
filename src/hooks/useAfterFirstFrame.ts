import { startTransition, useEffect, useState } from 'react';

/** False until the component has been drawn once. */
export function useAfterFirstFrame() {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDrawn;
}
