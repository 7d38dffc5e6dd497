// What a tap lands on. Anything within half a target's width counts, however small it is drawn.
import { metresOutside, type LatLng } from '@standmark/domain';
import { sizes } from '@theme/tokens';
import { labelAt } from './labels';
import type { Mark, Scene } from './scene';
import { metresPerPx, pxBetween, toScreen, type Viewport } from './viewport';

/** Of equally near items the last wins, since it is drawn on top. */
function nearest<Item>(items: Item[], pxTo: (item: Item) => number) {
  let best: Item | undefined;
  let reach = sizes.target / 2;
  for (const item of items) {
    const px = pxTo(item);
    if (px <= reach) [best, reach] = [item, px];
  }
  return best;
}

const MARK_RADIUS_PX = 16;

/** Beside an outline, the mark of another block takes only the taps that fall on it. */
export const markAt = (view: Viewport, marks: Mark[], place: LatLng, isByOutline: boolean) =>
  nearest(marks, ({ position, kind }) => {
    const px = pxBetween(toScreen(view, position), toScreen(view, place));
    return isByOutline && kind !== 'pin' && px > MARK_RADIUS_PX ? Infinity : px;
  });

export const shapeAt = (view: Viewport, { labels, outlines }: Scene, place: LatLng) =>
  labelAt(labels, toScreen(view, place))?.shape ??
  nearest(outlines, (shape) => metresOutside(shape, place) / metresPerPx(view));
