import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { edgesOf, planeAt, ringsOf, sum, type LatLng, type ListedPlot } from '@standmark/domain';
import type { Site } from './sites';

const positionOf = ({ lat, lng }: LatLng) => [lng, lat];

/** RFC 7946: a ring is closed, and runs anticlockwise unless it is a hole. */
function linearRing(ring: LatLng[], index: number) {
  const flat = ring.map(planeAt(ring[0] ?? { lat: 0, lng: 0 }).toXY);
  const isClockwise = sum(edgesOf(flat).map(([a, b]) => a.x * b.y - b.x * a.y)) < 0;
  const isHole = index > 0;
  const wound = isClockwise === isHole ? ring : ring.toReversed();
  return [...wound, ...wound.slice(0, 1)].map(positionOf);
}

const placeOf = ({ block, order, contractor, customer }: Site) => ({
  blockId: block.id,
  block: block.name,
  order: order.number,
  contractor,
  customer,
  workType: order.workType,
});

const blockFeature = (site: Site) => ({
  type: 'Feature',
  id: site.block.id,
  geometry: { type: 'Polygon', coordinates: ringsOf(site.block).map(linearRing) },
  properties: {
    kind: 'block',
    ...placeOf(site),
    orderStatus: site.order.status,
    state: site.block.state,
    areaHa: site.block.areaHa,
    plotCount: site.counted.length,
    verdict: site.assessment?.verdict,
    stemsPerHa: site.assessment?.avgStemsPerHa,
    damagePct: site.assessment?.damagePct,
  },
});

const plotFeature = (site: Site, plot: ListedPlot) => ({
  type: 'Feature',
  id: plot.id,
  geometry: { type: 'Point', coordinates: positionOf(plot) },
  properties: {
    kind: 'plot',
    ...placeOf(site),
    number: plot.number,
    side: plot.side,
    measuredBy: plot.userName,
    measuredAt: plot.createdAt,
    accuracyM: plot.accuracyM,
    radiusM: plot.radiusM,
    stemCount: plot.stemCount,
    damagedStems: plot.damagedStems,
    stemsPerHa: plot.stemsPerHa,
    meanHeightM: plot.meanHeightM,
    stripRoadWidthM: plot.stripRoadWidthM,
    afterAssessment: plot.isLate,
    notes: plot.notes,
  },
});

async function* collectionOf(sites: AsyncIterable<Site>) {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '';
  for await (const site of sites) {
    const features = [blockFeature(site), ...site.plots.map((plot) => plotFeature(site, plot))];
    yield separator + features.map((feature) => JSON.stringify(feature)).join();
    separator = ',';
  }
  yield ']}';
}

/** By default the writing would pause for the disk after every few blocks. */
const BUFFERED = { highWaterMark: 1 << 20 };

export const writeGeoJson = (path: string, sites: AsyncIterable<Site>) =>
  pipeline(collectionOf(sites), createWriteStream(path, BUFFERED));
