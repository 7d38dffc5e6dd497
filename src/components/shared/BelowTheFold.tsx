import { startTransition, useEffect, useState, type ReactNode } from 'react';

/**
 * Draws its children just after the rest, so that a long screen opens without waiting for its end.
 * One inside another comes later still.
 */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
