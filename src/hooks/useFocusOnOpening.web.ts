import { useEffect, useRef, useState } from 'react';

// By the time a screen has loaded, the control that opened it is hidden and has lost the focus.
let lastFocused: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement) lastFocused = target;
});

/**
 * The props of a view that takes the keyboard's focus when its screen opens, unless a field has
 * taken it, and hands it back when the screen closes.
 */
export function useFocusOnOpening(isWanted: boolean): object | undefined {
  const ref = useRef<HTMLElement>(null);
  const [opener] = useState(lastFocused);
  useEffect(() => {
    if (!isWanted) return;
    const isAdrift = () => document.activeElement === document.body;
    if (isAdrift() || document.activeElement === opener) ref.current?.focus();
    return () => {
      // The screen beneath shows only from the next frame.
      requestAnimationFrame(() => isAdrift() && opener?.focus({ preventScroll: true }));
    };
  }, [isWanted, opener]);
  return { ref, tabIndex: -1 };
}
