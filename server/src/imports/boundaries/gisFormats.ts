// The formats that can be in any coordinate system.
import { rename, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Refusal } from '@standmark/domain';
import { z } from 'zod';
import { headOf } from '../fileKind';
import { damaged, unreadable } from '../problems';
import type { Source } from './archive';
import { nameOf, readText, WGS84, type FeatureLayer } from './features';
import { openLayers, type Crs, type GdalLayer } from './gdal';
import { firstPlaceOf, hasCoordinates, outlinesOf } from './outlines';
import { crsNamed, placeLayer } from './placement';

async function readWithGdal(source: Source, fallback?: Crs, known?: Partial<GdalLayer>) {
  const placed: FeatureLayer[] = [];
  try {
    for (const layer of (await openLayers(source.path)).layers)
      if (layer.count !== 0) placed.push(await placeLayer({ ...layer, ...known }, fallback));
  } catch (error) {
    throw error instanceof Refusal ? error : damaged(`“${source.fileName}”`);
  }
  return placed;
}

export async function readShapefile(source: Source, fallback?: Crs) {
  // GDAL would return the shapes up to the cut. The header has the length in 16-bit words.
  const head = await headOf(source.path);
  if (head.length < 100 || 2 * head.readUInt32BE(24) > (await stat(source.path)).size)
    throw damaged(`“${source.fileName}”`);
  return readWithGdal(source, fallback, { name: nameOf(source) });
}

export async function readGeoPackage(source: Source, fallback?: Crs) {
  const path = `${source.path}.gpkg`;
  await rename(source.path, path);
  return readWithGdal({ ...source, path }, fallback);
}

const feature = z.object({
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish().catch(null),
});
const featuresOf = z.union([
  z
    .object({ type: z.literal('FeatureCollection'), features: z.array(feature.catch({})) })
    .transform(({ features }) => features),
  feature.extend({ type: z.literal('Feature') }).transform((only) => [only]),
  z
    .looseObject({ type: z.string().regex(/(Point|LineString|Polygon|GeometryCollection)$/) })
    .transform((geometry) => [{ geometry, properties: null }]),
]);

async function readJson(source: Source): Promise<Record<string, unknown>> {
  const text = await readText(source);
  try {
    return JSON.parse(text);
  } catch {
    throw damaged(`“${source.fileName}”`, 'it is not valid JSON');
  }
}

/** The 2008 standard's `crs`, as a name, a URN, an address or a code. A link is not followed. */
function legacyCode(crs: unknown) {
  const stated = JSON.stringify(crs ?? 'CRS84');
  return /CRS:?84/i.test(stated) ? '4326' : /EPSG.*?(\d{4,6})\b/i.exec(stated)?.[1];
}

/** GDAL picks its driver by a file's content, so it gets the numbers and none of the user's text. */
const numbersOf = (geometry: unknown) => ({
  type: 'GeometryCollection',
  geometries: outlinesOf(geometry).map(({ rings, isLine }) => ({
    type: isLine ? 'MultiLineString' : 'Polygon',
    coordinates: rings.map((ring) => ring.map(({ lat, lng }) => [lng, lat])),
  })),
});

export async function readGeoJson(source: Source, fallback?: Crs): Promise<FeatureLayer[]> {
  const json = await readJson(source);
  const { data: features } = featuresOf.safeParse(json);
  if (!features) throw unreadable(`“${source.fileName}” is JSON, but not GeoJSON`);
  if (!features.some(hasCoordinates)) return [];
  const name = typeof json.name === 'string' ? json.name : nameOf(source);
  const code = legacyCode(json.crs);
  if (code === '4326' && firstPlaceOf(features)) return [{ name, features, crs: WGS84 }];

  const path = `${source.path}.geojson`;
  const shapes = features.map(({ geometry }, index) => ({
    type: 'Feature',
    geometry: numbersOf(geometry),
    properties: { index },
  }));
  await writeFile(path, JSON.stringify({ type: 'FeatureCollection', features: shapes }));
  const crs = code ? await crsNamed(`EPSG:${code}`, dirname(path)) : undefined;
  const layers = await readWithGdal({ ...source, path }, fallback, { name, crs });
  for (const placed of layers.flatMap((layer) => layer.features))
    placed.properties = features[Number(placed.properties?.index)]?.properties;
  return layers;
}
