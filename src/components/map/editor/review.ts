import {
  areaHaOf,
  cleanRing,
  crossingEdges,
  ringsOf,
  shapeProblem,
  type LatLng,
  type Shape,
} from '@standmark/domain';
import type { MapLine } from '../types';

/** Judges a drawing as saving it would, and gives the edges to mark. */
export function review(points: LatLng[], holes: Shape['holes']) {
  const shape = { boundary: cleanRing(points), holes: holes?.map(cleanRing) };
  const problem = shapeProblem(shape);
  const crossings = problem === 'edges_cross' ? crossingEdges(shape) : [];
  const lines = crossings.map(({ ring, index }): MapLine => {
    const corners = ringsOf(shape)[ring] ?? [];
    const edge = [...corners.slice(index, index + 2), ...corners.slice(0, 1)].slice(0, 2);
    return { id: `crossing-${ring}-${index}`, points: edge, tone: 'danger' };
  });
  if (points.length === 2) lines.push({ id: 'start', points, tone: 'accent' });
  return { problem, lines, areaHa: problem ? undefined : areaHaOf(shape) } as const;
}
