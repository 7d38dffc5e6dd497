// An entry of its own, `@standmark/domain/repair`, which keeps Clipper out of the app's first load.
import { area, EndType, FillRule, inflatePaths, JoinType, union } from 'clipper2-ts';
import type { LatLng } from '../model/values';
import { planeAt, type XY } from './plane';

/** Clipper works in whole numbers. */
const UNITS_PER_M = 10_000;
/** Pulling the outline in by this much parts it wherever it touches itself. */
const INSET_M = 0.005;

const scaled = ({ x, y }: XY, factor: number) => ({ x: x * factor, y: y * factor });
const rounded = ({ x, y }: XY) => ({ x: Math.round(x), y: Math.round(y) });
const largest = (rings: XY[][]) =>
  rings
    .map((ring) => ({ ring, size: area(ring) }))
    .reduce((best, each) => (each.size > best.size ? each : best), { ring: [], size: 0 }).ring;

/**
 * The outline of the largest area that a self-crossing track goes round, without its loops and
 * spurs. It is empty when the track encloses nothing.
 */
export function repairRing(points: LatLng[]): LatLng[] {
  const [origin] = points;
  if (!origin) return [];
  const plane = planeAt(origin);
  const track = points.map((point) => rounded(scaled(plane.toXY(point), UNITS_PER_M)));
  const outline = largest(union([track], FillRule.NonZero));
  const parts = inflatePaths([outline], -INSET_M * UNITS_PER_M, JoinType.Miter, EndType.Polygon);
  return largest(parts).map((point) => plane.toLatLng(scaled(point, 1 / UNITS_PER_M)));
}
