import type { ReactNode } from 'react';
import { useAfterFirstFrame } from '@hooks/useAfterFirstFrame';

/**
 * Draws its children just after the rest, so that a long screen opens without waiting for its end.
 * One inside another comes later still.
 */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useAfterFirstFrame() && children;
