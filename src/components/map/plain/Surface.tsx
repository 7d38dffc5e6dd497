import type { ReactNode } from 'react';
import type { Motion } from './motion';

export interface SurfaceProps {
  motion: Motion;
  sharesScroll: boolean;
  onPressMiddle(): void;
  children: ReactNode;
}

/** Where a browser adds the wheel and the keyboard. A phone has neither. */
export const Surface = ({ children }: SurfaceProps) => children;
