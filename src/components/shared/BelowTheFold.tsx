import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest, so that a long screen opens without waiting for its end. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
