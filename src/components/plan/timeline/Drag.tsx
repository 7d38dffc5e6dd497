// Dragging between the timeline and what lies beside it. Points are in the window.
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import type { Period, XY } from '@standmark/domain';

export interface Point {
  absoluteX: number;
  absoluteY: number;
}

/** An assignment, one end of it, or a block with the id that its assignment would get. */
export interface Load {
  id: string;
  blockId: string;
  edge?: keyof Period;
}

export interface Drag extends Load {
  from: Point;
  at: Point;
  isDropped?: boolean;
}

const newStore = () => createStore<{ held?: Omit<Drag, 'at'>; drag?: Drag }>(() => ({}));
const DragContext = createContext(newStore());

export const useDragStore = () => useContext(DragContext);

export function DragArea({ children }: { children: ReactNode }) {
  const [store] = useState(newStore);
  return <DragContext value={store}>{children}</DragContext>;
}

const LONG_PRESS_MS = 300;
const SLACK = 6;

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** What is picked up at this point of the view. */
  loadAt: (point: XY) => Load | undefined;
  /** Whether a finger drags it at once, instead of scrolling. A browser is told only on mounting. */
  eager?: boolean;
}

function panFor(store: ReturnType<typeof newStore>, loadAt: Props['loadAt'], eager?: boolean) {
  const isWeb = Platform.OS === 'web';
  const pan = Gesture.Pan().runOnJS(true);
  // Not chained to the line above, where Reanimated would compile the callbacks into worklets.
  pan
    .onBegin((from) => {
      const scrolls = isWeb && !eager && from.pointerType === PointerType.TOUCH;
      const load = scrolls ? undefined : loadAt(from);
      store.setState({ held: load && { ...load, from } });
    })
    .onUpdate((at) => store.setState(({ held }) => ({ drag: held && { ...held, at } })))
    .onEnd((at, isDropped) =>
      store.setState(({ held }) => ({
        drag: held && isDropped ? { ...held, at, isDropped } : undefined,
      })),
    );
  return eager || isWeb ? pan.minDistance(SLACK) : pan.activateAfterLongPress(LONG_PRESS_MS);
}

export function Draggable({ loadAt, eager, ...view }: Props) {
  const store = useDragStore();
  const pan = useMemo(() => panFor(store, loadAt, eager), [store, loadAt, eager]);
  const escapeKey: object = {
    onKeyDown: ({ key }: { key: string }) => key === 'Escape' && store.setState({}, true),
  };
  return (
    <GestureDetector gesture={pan} touchAction={eager ? 'none' : 'manipulation'}>
      <View collapsable={false} {...escapeKey} {...view} />
    </GestureDetector>
  );
}
