// A block's stated area may differ from its boundary's, as when roads and ditches are left out.
import { areaHaOf } from '../geometry/measure';
import type { Shape } from '../geometry/plane';

export const AREA_TOLERANCE_PCT = 10;

/** To the nearest 0.01 ha, with more digits for a patch that would lose its size to rounding. */
export const roundedArea = (areaHa: number) =>
  Number(areaHa < 0.1 ? areaHa.toFixed(4) : areaHa.toFixed(2));

/** The area to fill in for a boundary that is being drawn, once it encloses anything. */
export function drawnArea(shape: Shape) {
  const areaHa = shape.boundary.length < 3 ? 0 : roundedArea(areaHaOf(shape));
  return areaHa > 0 ? areaHa : undefined;
}

export const areasDisagree = (statedHa: number, drawnHa: number) =>
  // In whole square metres, so that exactly 10 % is not tipped over by binary fractions.
  100 * Math.round(10_000 * Math.abs(statedHa - drawnHa)) >
  AREA_TOLERANCE_PCT * Math.round(10_000 * drawnHa);
