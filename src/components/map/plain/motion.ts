import { createStore } from 'zustand';
import { middleOf, OVERSCAN, pxBetween, worldToScreen, type Viewport } from '../scene/viewport';

/** How a picture drawn for one viewport must move and grow to suit another. */
export function driftBetween(drawn: Viewport, live: Viewport) {
  const { x, y } = worldToScreen(live, drawn.centre);
  const middle = middleOf(live);
  return { x: x - middle.x, y: y - middle.y, scale: 2 ** (live.zoom - drawn.zoom) };
}

/** Whether the drawn picture is about to show its edge, or has grown coarse. */
function needsRedraw(drawn: Viewport, live: Viewport) {
  const drift = driftBetween(drawn, live);
  return pxBetween(drift, { x: 0, y: 0 }) > OVERSCAN || drift.scale < 0.75 || drift.scale > 1.5;
}

/**
 * Follows a gesture. Each frame only moves the picture that is already drawn; `onMove` is asked for
 * a new one now and then, and when the gesture ends.
 */
export function createMotion(view: Viewport, onMove: (view: Viewport) => void) {
  const store = createStore<{ live?: Viewport }>(() => ({}));
  let current = { view, onMove };
  return {
    store,
    /** Letting go only once the new picture is on the screen keeps the old one from jumping back. */
    onDrawn(latest: typeof current) {
      current = latest;
      if (store.getState().live?.centre === latest.view.centre) store.setState({ live: undefined });
    },
    move(change: (view: Viewport) => Viewport) {
      const live = change(store.getState().live ?? current.view);
      store.setState({ live });
      if (needsRedraw(current.view, live)) current.onMove(live);
    },
    end() {
      const { live } = store.getState();
      if (live) current.onMove(live);
    },
  };
}

export type Motion = ReturnType<typeof createMotion>;
