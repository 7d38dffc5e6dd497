import { limits } from '../model/limits';
import type { LatLng } from '../model/values';
import {
  distanceToRing,
  edgesOf,
  planeAt,
  ringContains,
  ringsOf,
  type Shape,
  type XY,
} from './plane';

/** Nearer than this is rounding noise in the coordinates, so it counts as touching. */
const TOUCH_M = 1e-6;

/** The edge from point `index` to the next. Ring 0 is the boundary; the holes follow. */
export interface EdgeRef {
  ring: number;
  index: number;
}

const samePlace = (a: LatLng, b?: LatLng) => a.lat === b?.lat && a.lng === b.lng;

/** Drops repeated points and the closing point. */
export function cleanRing(ring: LatLng[]) {
  const points = ring.filter((point, index) => !samePlace(point, ring[index - 1]));
  const [first] = points;
  return first && points.length > 1 && samePlace(first, points.at(-1))
    ? points.slice(0, -1)
    : points;
}

/** 1 to the left of the line from `a` to `b`, -1 to its right, 0 on it. */
function sideOf(a: XY, b: XY, point: XY) {
  const cross = (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
  const tolerance = TOUCH_M * (Math.abs(b.x - a.x) + Math.abs(b.y - a.y));
  return Math.abs(cross) <= tolerance ? 0 : Math.sign(cross);
}

function flatRings(shape: Shape) {
  const { toXY } = planeAt(shape.boundary[0] ?? { lat: 0, lng: 0 });
  return ringsOf(shape).map((ring) => ring.map(toXY));
}

function boxedEdges(rings: XY[][]) {
  return rings.flatMap((points, ring) =>
    edgesOf(points).map(([a, b], index) => ({
      ring,
      index,
      next: (index + 1) % points.length,
      a,
      b,
      west: Math.min(a.x, b.x),
      east: Math.max(a.x, b.x),
      south: Math.min(a.y, b.y),
      north: Math.max(a.y, b.y),
    })),
  );
}
type Edge = ReturnType<typeof boxedEdges>[number];

/** For edges whose boxes meet. A hole may touch another ring; a ring may not touch itself. */
function clash(p: Edge, q: Edge) {
  const startSide = sideOf(p.a, p.b, q.a);
  const endSide = sideOf(p.a, p.b, q.b);
  if (startSide * endSide > 0) return false;
  const straddle = sideOf(q.a, q.b, p.a) * sideOf(q.a, q.b, p.b);
  if (p.ring !== q.ring) return startSide * endSide < 0 && straddle < 0;
  if (p.next !== q.index && q.next !== p.index) return straddle <= 0;
  const turnsBack = (p.b.x - p.a.x) * (q.b.x - q.a.x) + (p.b.y - p.a.y) * (q.b.y - q.a.y) < 0;
  return startSide === 0 && endSide === 0 && turnsBack;
}

/** Edges that cross another, found by a sweep from west to east that stops at `most`. */
export function crossingEdges(shape: Shape, most = 100): EdgeRef[] {
  const edges = boxedEdges(flatRings(shape)).sort((p, q) => p.west - q.west);
  const found = new Set<Edge>();
  for (const [position, p] of edges.entries()) {
    for (let ahead = position + 1; found.size < most; ahead++) {
      const q = edges[ahead];
      if (!q || q.west > p.east) break;
      if (q.south <= p.north && p.south <= q.north && clash(p, q)) found.add(p).add(q);
    }
  }
  return [...found].map(({ ring, index }) => ({ ring, index }));
}

function liesOnOneLine(ring: XY[]) {
  const [a, b] = ring;
  return !a || !b || ring.every((point) => sideOf(a, b, point) === 0);
}

/** For rings that do not cross, one point that is clear of `outer` decides. */
function encloses(outer: XY[], inner: XY[]) {
  const witness = inner.find((point) => distanceToRing(outer, point) > TOUCH_M);
  return !witness || ringContains(outer, witness);
}

function boxed(ring: XY[]) {
  const xs = ring.map(({ x }) => x);
  const ys = ring.map(({ y }) => y);
  return {
    ring,
    west: Math.min(...xs),
    east: Math.max(...xs),
    south: Math.min(...ys),
    north: Math.max(...ys),
  };
}

/** Only pairs whose boxes nest are looked at closely, since a block may have thousands of holes. */
function anyNested(rings: XY[][]) {
  const boxes = rings.map(boxed);
  return boxes.some((inner) =>
    boxes.some(
      (outer) =>
        outer.west <= inner.west + TOUCH_M &&
        outer.east >= inner.east - TOUCH_M &&
        outer.south <= inner.south + TOUCH_M &&
        outer.north >= inner.north - TOUCH_M &&
        outer !== inner &&
        encloses(outer.ring, inner.ring),
    ),
  );
}

/** Why cleaned rings cannot be a block, or nothing when they can. */
export function shapeProblem(shape: Shape) {
  const sizes = ringsOf(shape).map((ring) => ring.length);
  if (sizes.some((size) => size < 3)) return 'too_few_points';
  if (sizes.reduce((sum, size) => sum + size) > limits.pointsPerBlock) return 'too_many_points';
  const rings = flatRings(shape);
  if (rings.some(liesOnOneLine)) return 'points_in_line';
  if (crossingEdges(shape, 1).length > 0) return 'edges_cross';
  const [outline = [], ...holes] = rings;
  const hasStray = holes.some((hole) => !encloses(outline, hole));
  return hasStray || anyNested(holes) ? 'hole_outside' : undefined;
}
