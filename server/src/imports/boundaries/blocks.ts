import {
  areaHaOf,
  blockFields,
  cleanRing,
  courseBetween,
  limits,
  perimeterM,
  shapeProblem,
  type LatLng,
  type PreviewBlock,
} from '@standmark/domain';
import { repairRing } from '@standmark/domain/repair';
import type { Feature } from './features';
import { isOnEarth, outlinesOf, type Outline } from './outlines';

/** Smaller or thinner than this is a leftover of clipping, not a work site. */
const SLIVER = { areaHa: 0.05, widthM: 2 };
/** A line is a ring when its ends lie within this share of its length of each other. */
const CLOSED_SHARE = 0.1;
const NOTABLE_GAP_M = 50;
/** A drawn polygon is repaired only if that leaves its area within this share. */
const REPAIR_SHARE = 0.01;

type Part = Omit<PreviewBlock, 'feature' | 'attributes'>;

const unusable = (problem: string): Part => ({ boundary: [], holes: [], areaHa: 0, problem });

function gapM(line: LatLng[]) {
  const [start, end] = [line[0], line.at(-1)];
  return start && end ? courseBetween(start, end).distanceM : 0;
}

const isOpen = ({ isLine, rings: [line = []] }: Outline) =>
  isLine && gapM(line) > CLOSED_SHARE * perimeterM(line);

function repairOf(boundary: LatLng[], isLine: boolean) {
  const problem = shapeProblem({ boundary });
  if (problem !== 'edges_cross' && !(isLine && problem === 'too_many_points')) return undefined;
  // A receiver that logs every second passes a block's limit of points within three hours.
  const stride = Math.ceil(boundary.length / limits.pointsPerBlock);
  const repaired = repairRing(boundary.filter((_, index) => index % stride === 0));
  const change = Math.abs(areaHaOf({ boundary: repaired }) / areaHaOf({ boundary }) - 1);
  return repaired.length > 0 && (isLine || change <= REPAIR_SHARE) ? repaired : undefined;
}

/** Judged by the schema that the block will be saved with. */
function judged(boundary: LatLng[], holes: LatLng[][]): Part {
  const areaHa = Math.max(0, Number(areaHaOf({ boundary, holes }).toPrecision(7)));
  const block = { boundary, holes, areaHa };
  const problem = blockFields.safeParse({ ...block, name: '-' }).error?.issues.at(-1)?.message;
  const widthM = (2 * areaHa * 10_000) / perimeterM(boundary);
  const isSliver = !problem && (areaHa < SLIVER.areaHa || widthM < SLIVER.widthM);
  return { ...block, problem, sliver: isSliver || undefined };
}

function partOf({ rings, isLine }: Outline): Part {
  if (!rings.every((ring) => ring.every(isOnEarth)))
    return unusable('The shape has coordinates that are not positions on Earth');
  const [boundary = [], ...holes] = rings.map(cleanRing);
  const asDrawn = judged(boundary, holes);
  const repair = asDrawn.problem && repairOf(boundary, isLine);
  const gap = isLine ? Math.round(gapM(rings[0] ?? [])) : 0;
  return {
    ...(repair ? { ...judged(repair, holes), repaired: true } : asDrawn),
    closingGapM: gap > NOTABLE_GAP_M ? gap : undefined,
  };
}

function partsOf(outlines: Outline[], isWalked: boolean) {
  if (outlines.length === 0) return [unusable('This is a point or an empty shape, not an area')];
  // A receiver starts a new segment after every pause.
  if (isWalked && outlines.some(isOpen))
    return [partOf({ isLine: true, rings: [outlines.flatMap(({ rings }) => rings.flat())] })];
  return outlines.map((outline) =>
    isOpen(outline) ? unusable('This is a line whose ends do not meet') : partOf(outline),
  );
}

function attributesOf({ properties }: Feature) {
  const attributes: PreviewBlock['attributes'] = {};
  for (const [field, value] of Object.entries(properties ?? {})) {
    if (typeof value === 'string') attributes[field] = value.slice(0, limits.textLength);
    if (value === null || typeof value === 'number' || typeof value === 'boolean')
      attributes[field] = value;
  }
  return attributes;
}

/** A block for each part of each shape. A layer of only points and open lines gives none. */
export function blocksOf(features: Feature[], isWalked = false): PreviewBlock[] {
  let hasArea = false;
  const blocks = features.flatMap((feature, index) => {
    const outlines = outlinesOf(feature.geometry);
    hasArea ||= outlines.some((outline) => isWalked || !isOpen(outline));
    const attributes = attributesOf(feature);
    return partsOf(outlines, isWalked).map((part) => ({ feature: index, attributes, ...part }));
  });
  return hasArea ? blocks : [];
}
