// Edits to a shape's corners, and which of them get a handle.
import {
  edgesOf,
  ringsOf,
  type EdgeRef,
  type LatLng,
  type Shape,
  type XY,
} from '@standmark/domain';
import { sizes } from '@theme/tokens';
import { fromScreen, isNearView, pxBetween, toScreen, type Viewport } from '../scene/viewport';

const MOST_GRIPS = 120;

/** A corner, or with `isNew` the place between two where one would be put in at `index`. */
export interface Grip extends EdgeRef {
  position: LatLng;
  isNew?: boolean;
}

export const gripId = ({ ring, index, isNew }: Omit<Grip, 'position'>) =>
  `${isNew ? 'middle' : 'corner'}-${ring}-${index}`;

/** A hole goes when it is left with fewer than three corners. */
function spliced(shape: Shape, at: EdgeRef, removed: number, added: LatLng[]): Shape {
  const [boundary = [], ...holes] = ringsOf(shape).map((points, ring) =>
    ring === at.ring
      ? [...points.slice(0, at.index), ...added, ...points.slice(at.index + removed)]
      : points,
  );
  return { boundary, holes: shape.holes && holes.filter((hole) => hole.length >= 3) };
}

export const withCorner = (shape: Shape, grip: Grip) =>
  spliced(shape, grip, grip.isNew ? 0 : 1, [{ lat: grip.position.lat, lng: grip.position.lng }]);

export const withoutCorner = (shape: Shape, corner: EdgeRef) => spliced(shape, corner, 1, []);

export const extended = (shape: Shape, position: LatLng) =>
  withCorner(shape, { ring: 0, index: shape.boundary.length, position, isNew: true });

/** The grips in view that a finger can tell apart. Zooming in brings out the rest. */
export function gripsIn(view: Viewport, shape: Shape, gapPx = sizes.target / 2): Grip[] {
  const corners: Grip[] = [];
  const middles: Grip[] = [];
  for (const [ring, points] of ringsOf(shape).entries()) {
    let last: XY | undefined;
    for (const [index, [position, next]] of edgesOf(points).entries()) {
      const from = toScreen(view, position);
      const to = toScreen(view, next);
      if (isNearView(view, from) && (!last || pxBetween(last, from) >= gapPx)) {
        corners.push({ ring, index, position });
        last = from;
      }
      const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
      if (points.length >= 3 && pxBetween(from, to) >= 3 * gapPx && isNearView(view, middle)) {
        middles.push({ ring, index: index + 1, position: fromScreen(view, middle), isNew: true });
      }
    }
  }
  const grips = [...middles, ...corners];
  return grips.length > MOST_GRIPS && gapPx < view.width
    ? gripsIn(view, shape, gapPx * 2)
    : grips.slice(0, MOST_GRIPS);
}
