import { courseBetween } from '../geometry/measure';
import { planeAt } from '../geometry/plane';
import type { Block } from '../model/records';
import type { LatLng } from '../model/values';
import type { Records } from '../records/records';

const NEIGHBOURHOOD_M = 2000;
const MOST_NEIGHBOURS = 30;

type Fix = LatLng & { accuracyM: number };

/**
 * Whether a fix is a closer reading of the same spot. Once counting has begun only such a fix may
 * move the plot, so that it does not follow someone who walks on before saving.
 */
export const refinesFix = (held: Fix, fix: Fix) =>
  fix.accuracyM < held.accuracyM &&
  courseBetween(held, fix).distanceM <= held.accuracyM + fix.accuracyM;

/** The nearest other blocks. First corners are close enough for a map's surroundings. */
export function neighboursOf(records: Records, { id, boundary: [origin] }: Block) {
  if (!origin) return [];
  const plane = planeAt(origin);
  return records
    .all('block')
    .map((block) => {
      const { x, y } = plane.toXY(block.boundary[0] ?? origin);
      return { block, distanceM: Math.hypot(x, y) };
    })
    .filter(({ block, distanceM }) => block.id !== id && distanceM <= NEIGHBOURHOOD_M)
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, MOST_NEIGHBOURS)
    .map(({ block }) => block);
}
