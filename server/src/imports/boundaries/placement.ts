// Brings a layer into WGS 84, or says why its place on the map cannot be trusted.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importLimits, type LatLng } from '@standmark/domain';
import { checkCount, damaged } from '../problems';
import type { FeatureLayer } from './features';
import { latitudeIn, openLayers, type Crs, type CrsDescription, type GdalLayer } from './gdal';
import { firstPlaceOf, hasCoordinates } from './outlines';

/** The radius of WGS 84's and GRS 80's ellipsoid. Datums on it agree to within about 2 m… */
const MODERN_RADIUS_M = 6_378_137;
/** …but for those of Greece and Israel. */
const hasOffsetDatum = ({ lat, lng }: LatLng) => lat > 29 && lat < 42 && lng > 19 && lng < 36;
/** Grids are used past their official area: Norway stretches one UTM zone over the country. */
const MARGIN_DEGREES = { lat: 5, lng: 15 };

/** The system that a name such as "EPSG:3067" stands for, if it is known. */
export async function crsNamed(name: string, folder: string) {
  const path = join(folder, 'crs.geojson');
  const crs = { type: 'name', properties: { name } };
  await writeFile(path, JSON.stringify({ type: 'FeatureCollection', crs, features: [] }));
  const { layers, failures } = await openLayers(path);
  return failures.length === 0 ? layers[0]?.crs : undefined;
}

function geographicPart(crs: CrsDescription): CrsDescription {
  const inner = crs.components?.[0] ?? crs.base_crs;
  return inner ? geographicPart(inner) : crs;
}

/** PROJ takes a datum that it cannot shift for WGS 84, which puts old ones up to 1 km off. */
async function isDatumGuessed({ projjson }: Crs, { lat, lng }: LatLng) {
  const system = geographicPart(projjson);
  const statesItsShift = system.source_crs !== undefined;
  if (statesItsShift) return false;
  const { name = '', ellipsoid } = system.datum ?? system.datum_ensemble ?? {};
  if (!ellipsoid) return true;
  const isModern = (ellipsoid.semi_major_axis ?? ellipsoid.radius) === MODERN_RADIUS_M;
  if (isModern) return /unknown|not.specified/i.test(name) && hasOffsetDatum({ lat, lng });
  return Math.abs(((await latitudeIn(system, lng, lat)) ?? lat) - lat) < 1e-10;
}

function isInAreaOf({ projjson }: Crs, { lat, lng }: LatLng) {
  return (projjson.usages ?? [projjson]).some(({ bbox }) => {
    if (!bbox) return true;
    const width = (bbox.east_longitude - bbox.west_longitude + 360) % 360 || 360;
    const eastwards = (lng - bbox.west_longitude + MARGIN_DEGREES.lng + 360) % 360;
    return (
      lat >= bbox.south_latitude - MARGIN_DEGREES.lat &&
      lat <= bbox.north_latitude + MARGIN_DEGREES.lat &&
      eastwards <= width + 2 * MARGIN_DEGREES.lng
    );
  });
}

async function placeIn(layer: GdalLayer, crs: Crs | undefined): Promise<FeatureLayer> {
  const { name } = layer;
  const unplaced = (crsProblem: string) => ({ name, features: [], crsProblem });
  const system = (crs?.projjson.source_crs ?? crs?.projjson)?.name ?? '';
  if (!crs || system.startsWith('Undefined'))
    return unplaced(
      'The file does not say which coordinate system it uses: its .prj or crs is missing or unreadable',
    );

  const { features, failures } = await layer.readAs(crs);
  const place = firstPlaceOf(features);
  const hadShapes = () => failures.length > 0 || features.some(hasCoordinates);
  if (place ? !isInAreaOf(crs, place) : hadShapes())
    return unplaced(`The file’s coordinates do not fit the coordinate system “${system}”`);
  if (features.length < layer.count) throw damaged(`The layer “${name}”`);
  if (place && (await isDatumGuessed(crs, place)))
    return unplaced(
      `The datum of the coordinate system “${system}” is unknown, so blocks could land hundreds of metres off`,
    );
  return { name, features, crs: system };
}

/** `fallback` is the user's answer. It serves only where the layer's own system does not. */
export async function placeLayer(layer: GdalLayer, fallback: Crs | undefined) {
  checkCount(layer.count, importLimits.shapes, 'shapes');
  const placed = await placeIn(layer, layer.crs);
  return placed.crsProblem && fallback ? placeIn(layer, fallback) : placed;
}
