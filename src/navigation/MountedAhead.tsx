import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Between one tab's mounting and the next, so that a tap never waits for more than one. */
const TURN_MS = 300;

/** Mounts a tab in the background when its `turn` comes, or at once if it is opened before that. */
export function MountedAhead({ turn, children }: { turn?: number; children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isMounted, setMounted] = useState(isFocused);
  if (isFocused && !isMounted) setMounted(true);
  useEffect(() => {
    if (turn === undefined) return;
    const timer = setTimeout(() => startTransition(() => setMounted(true)), turn * TURN_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  return isMounted && children;
}
