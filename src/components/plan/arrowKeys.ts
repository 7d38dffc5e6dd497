const arrows = {
  ArrowLeft: { across: -1, down: 0 },
  ArrowRight: { across: 1, down: 0 },
  ArrowUp: { across: 0, down: -1 },
  ArrowDown: { across: 0, down: 1 },
};

export interface Arrow {
  across: number;
  down: number;
  shift: boolean;
}

interface KeyEvent {
  key: string;
  shiftKey: boolean;
  altKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
}

/** Props that give a focused control the arrow keys in a browser. Alt and ⌘ stay the browser's. */
export const arrowKeys = (onArrow: (arrow: Arrow) => void): object => ({
  onKeyDown(event: KeyEvent) {
    if (!(event.key in arrows) || event.altKey || event.metaKey) return;
    event.preventDefault();
    onArrow({ ...arrows[event.key as keyof typeof arrows], shift: event.shiftKey });
  },
});
