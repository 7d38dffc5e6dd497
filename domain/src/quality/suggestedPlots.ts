// Where to measure: parallel lines across the block, with points at an even interval that carries
// on from one line to the next. Unlike a fixed lattice, this gives the wanted number in any shape.
import { areaHaOf, perimeterM } from '../geometry/measure';
import { distanceToRing, edgesOf, planeAt, ringsOf, type XY } from '../geometry/plane';
import { sum } from '../lists';
import type { Block } from '../model/records';
import type { LatLng } from '../model/values';

/** The usual plot's radius, and as much again for GPS error. */
const EDGE_MARGIN_M = 11;
/** In a block too narrow for that margin, this share of it, the farthest from edges, is used. */
const LEAST_USABLE_SHARE = 0.2;
/** A narrow block has many short stretches, and each needs steps near its middle. */
const STEPS = { perPlot: 24, perStretch: 15, most: 2000 };
const DIRECTIONS_TRIED = 6;
/** A plot this near a suggested point counts as measured there. */
const REACH_M = 25;

type Site = Pick<Block, 'id' | 'areaHa' | 'boundary' | 'holes'>;
type Dice = Record<'direction' | 'firstLine' | 'firstPoint', number>;

export const suggestedPlotCount = (areaHa: number) => Math.min(10, 5 + Math.floor(areaHa / 2));

/** A number from 0 to 1 that is the same on every device (FNV-1a). */
function fractionFrom(seed: string) {
  let hash = 0x811c9dc5;
  for (const letter of seed) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  return (hash >>> 0) / 2 ** 32;
}

function turnedBy(angle: number) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return ({ x, y }: XY) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
}

/** The parts of evenly spaced level lines that lie inside the rings. */
function stretchesInside(rings: XY[][], spacing: number, firstLine: number) {
  const edges = rings.flatMap((ring) => edgesOf(ring));
  const heights = edges.map(([{ y }]) => y);
  const top = Math.max(...heights);
  const stretches: (XY & { length: number })[] = [];
  for (let y = Math.min(...heights) + firstLine * spacing; y < top; y += spacing) {
    const crossings = edges
      .filter(([a, b]) => a.y > y !== b.y > y)
      .map(([a, b]) => a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y))
      .sort((a, b) => a - b);
    crossings.forEach((x, index) => {
      if (index % 2 === 0) stretches.push({ x, y, length: (crossings[index + 1] ?? x) - x });
    });
  }
  return stretches;
}

/** Lines along a narrow arm either miss it, which shortens their total, or make one long stretch. */
function fairestLines(rings: XY[][], areaM2: number, spacing: number, dice: Dice) {
  return Array.from({ length: DIRECTIONS_TRIED }, (_, index) => {
    const angle = (dice.direction + index / DIRECTIONS_TRIED) * Math.PI;
    const turned = rings.map((ring) => ring.map(turnedBy(angle)));
    const stretches = stretchesInside(turned, spacing, dice.firstLine);
    const lengths = stretches.map(({ length }) => length);
    const totalM = sum(lengths);
    const fairM = areaM2 / spacing;
    const misfit = Math.abs(Math.log(totalM / fairM)) + Math.max(0, ...lengths) / fairM;
    return { angle, stretches, totalM, misfit };
  }).reduce((best, lines) => (lines.misfit < best.misfit - 1e-6 ? lines : best));
}

/** Short, even steps along the lines, without those that are near an edge or a hole. */
function clearSteps(rings: XY[][], lines: ReturnType<typeof fairestLines>, count: number) {
  const wanted = Math.max(count * STEPS.perPlot, lines.stretches.length * STEPS.perStretch);
  const stepCount = Math.min(STEPS.most, wanted);
  const stepM = lines.totalM / stepCount;
  const turnBack = turnedBy(-lines.angle);
  const steps: (XY & { clearanceM: number })[] = [];
  let along = stepM / 2;
  for (const { x, y, length } of lines.stretches) {
    for (; along < length; along += stepM) {
      const point = turnBack({ x: x + along, y });
      const clearanceM = Math.min(...rings.map((ring) => distanceToRing(ring, point)));
      steps.push({ ...point, clearanceM });
    }
    along -= length;
  }
  const widestFirst = steps.map(({ clearanceM }) => clearanceM).sort((a, b) => b - a);
  const roomM = widestFirst[Math.floor(stepCount * LEAST_USABLE_SHARE)] ?? 0;
  const clear = steps.filter(({ clearanceM }) => clearanceM >= Math.min(EDGE_MARGIN_M, roomM));
  return { steps: clear, share: clear.length / stepCount };
}

/** The same points on all of a company's devices, and other points for the other company. */
export function suggestedPlots(block: Site, companyId: string): LatLng[] {
  const count = suggestedPlotCount(block.areaHa);
  const plane = planeAt(block.boundary[0] ?? { lat: 0, lng: 0 });
  const rings = ringsOf(block).map((ring) => ring.map(plane.toXY));
  const areaM2 = areaHaOf(block) * 10_000;
  // A sliver has no room for plots, and would need lines without number.
  if (areaM2 <= perimeterM(block.boundary) / 2) return [];

  const roll = (purpose: string) => fractionFrom(`${purpose} ${block.id} ${companyId} ${purpose}`);
  const dice = { direction: roll('turn'), firstLine: roll('line'), firstPoint: roll('point') };
  const stepsOver = (usableM2: number) =>
    clearSteps(rings, fairestLines(rings, areaM2, Math.sqrt(usableM2 / count), dice), count);
  // The first pass finds how much of the block is usable, so that the second makes square cells.
  const { steps } = stepsOver(areaM2 * stepsOver(areaM2).share);
  return Array.from({ length: count }, (_, index) => (index + dice.firstPoint) / count)
    .flatMap((share) => steps[Math.floor(share * steps.length)] ?? [])
    .map(plane.toLatLng);
}

/** The nearest of the points, with the metres to it. */
export function nearestPoint(points: readonly LatLng[], place: LatLng) {
  const { toXY } = planeAt(place);
  return points
    .map((point) => ({ point, distanceM: Math.hypot(toXY(point).x, toXY(point).y) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .at(0);
}

/** The points that are still to be measured. Each plot stands for at most one. */
export const unmeasuredPoints = (points: readonly LatLng[], plots: readonly LatLng[]) =>
  plots.reduce((left, plot) => {
    const nearest = nearestPoint(left, plot);
    return nearest && nearest.distanceM <= REACH_M
      ? left.filter((point) => point !== nearest.point)
      : left;
  }, points);
