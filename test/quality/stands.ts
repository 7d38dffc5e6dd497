// Made-up stands, tree by tree, measured at the suggested points. The whole stand is the truth.
import { randomLcg, randomNormal } from 'd3-random';
import {
  DEFAULT_RADIUS_M,
  mean,
  measures,
  planeAt,
  plotResults,
  stemsPerHa,
  suggestedPlots,
} from '@standmark/domain';

const SIDE_M = 200;
/** 1200 stems/ha. */
const SPACING_M = 2.887;
const DAMAGED_SHARE = 0.05;
const ROAD_M = 4.2;

const plane = planeAt({ lat: 62, lng: 25 });
const boundary = [
  { x: 0, y: 0 },
  { x: SIDE_M, y: 0 },
  { x: SIDE_M, y: SIDE_M },
  { x: 0, y: SIDE_M },
].map(plane.toLatLng);

const isWithin = (a, b, metres) => (a.x - b.x) ** 2 + (a.y - b.y) ** 2 <= metres ** 2;
const anywhere = (random) => ({ x: SIDE_M * random(), y: SIDE_M * random() });

/** One tree somewhere in each cell of a grid, as after planting or thinning. */
function spacedTrees(random) {
  const across = Math.round(SIDE_M / SPACING_M);
  const within = (cell) => ((cell + random()) * SIDE_M) / across;
  const trees = [];
  for (let row = 0; row < across; row++)
    for (let column = 0; column < across; column++)
      trees.push({ x: within(column), y: within(row) });
  return trees;
}

/** Discs that may also reach in from outside, so that edges get their share. */
function patches(random, count, radiusM) {
  const along = () => random() * (SIDE_M + 2 * radiusM) - radiusM;
  const centres = Array.from({ length: count }, () => ({ x: along(), y: along() }));
  return (place) => centres.some((centre) => isWithin(centre, place, radiusM));
}

const everywhere = spacedTrees(() => 0.5);
const uniform = { damageAt: () => DAMAGED_SHARE, roadAt: () => ROAD_M };

export const stands = {
  even: (random) => ({ ...uniform, trees: spacedTrees(random) }),
  random: (random) => ({ ...uniform, trees: spacedTrees(random).map(() => anywhere(random)) }),
  /** A fifth of it is gaps, and another fifth soft ground with wide roads and most of the damage. */
  patchy(random) {
    const [isGap, isSoft] = [patches(random, 10, 20), patches(random, 10, 20)];
    return {
      trees: spacedTrees(random).filter((tree) => !isGap(tree) || random() < 0.2),
      damageAt: (place) => DAMAGED_SHARE * (isSoft(place) ? 4 : 0.25),
      roadAt: (place) => ROAD_M + (isSoft(place) ? 1 : 0),
    };
  },
};

function survey(stand, plotCount, random) {
  const trees = stand.trees.map(({ x, y }) => ({
    x,
    y,
    isDamaged: random() < stand.damageAt({ x, y }),
  }));
  const damagedIn = (some) => some.filter(({ isDamaged }) => isDamaged).length;
  const roadNoise = randomNormal.source(random)(0, 0.4);
  // The stated area sets the number of points. Fewer than 5 plots is a walk cut short.
  const block = { id: String(random()), boundary, areaHa: Math.max(1, 2 * (plotCount - 5)) };
  const plots = suggestedPlots(block, 'company')
    .slice(0, plotCount)
    .map(plane.toXY)
    .map((centre) => {
      const counted = trees.filter((tree) => isWithin(tree, centre, DEFAULT_RADIUS_M));
      return {
        radiusM: DEFAULT_RADIUS_M,
        stemCount: counted.length,
        damagedStems: damagedIn(counted),
        stemsPerHa: stemsPerHa(counted.length, DEFAULT_RADIUS_M),
        stripRoadWidthM: Math.round(10 * (stand.roadAt(centre) + roadNoise())) / 10,
      };
    });
  const truth = {
    density: (10_000 * trees.length) / SIDE_M ** 2,
    damage: (100 * damagedIn(trees)) / trees.length,
    stripRoad: mean(everywhere.map(stand.roadAt)),
  };
  return { truth, results: plotResults(plots, {}) };
}

/** In percent of new stands: how often each interval holds the truth, and gaps are pointed out. */
export function coverage(kind, plotCount, runs) {
  const random = randomLcg(plotCount);
  const surveys = Array.from({ length: runs }, () =>
    survey(stands[kind](random), plotCount, random),
  );
  const percentWhere = (holds) => (100 * surveys.filter(holds).length) / runs;
  const covers = (measure) =>
    percentWhere(({ truth, results }) => {
      const { lower, upper } = results[measure]?.interval ?? {};
      return lower <= truth[measure] && truth[measure] <= upper;
    });
  return {
    ...Object.fromEntries(measures.map((measure) => [measure, covers(measure)])),
    gaps: percentWhere(({ results }) => results.suggestsGaps),
  };
}
