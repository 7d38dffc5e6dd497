// Takes a GeoJSON geometry apart, whatever state it is in.
import type { LatLng } from '@standmark/domain';
import type { Feature } from './features';

/** A polygon's rings with the outer one first, or a single line. */
export interface Outline {
  rings: LatLng[][];
  isLine: boolean;
}

/** To a tenth of a millimetre. */
const PRECISION = 1e9;

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
/** Some exporters put numbers in quotes. A blank or a null is not 0. */
const isFigure = (value: unknown) =>
  typeof value === 'number' || (typeof value === 'string' && /\d/.test(value));
const degrees = (value: unknown) =>
  isFigure(value) ? Math.round(Number(value) * PRECISION) / PRECISION : NaN;
const pointsOf = (line: unknown) =>
  listOf(line)
    .map(listOf)
    .map(([lng, lat]) => ({ lat: degrees(lat), lng: degrees(lng) }));

const polygon = (rings: unknown) => ({ rings: listOf(rings).map(pointsOf), isLine: false });
const line = (points: unknown) => ({ rings: [pointsOf(points)], isLine: true });

export function outlinesOf(geometry: unknown): Outline[] {
  const pending = [geometry];
  const outlines: Outline[][] = [];
  for (const part of pending) {
    const { type, coordinates, geometries } = Object(part);
    if (type === 'Polygon') outlines.push([polygon(coordinates)]);
    if (type === 'MultiPolygon') outlines.push(listOf(coordinates).map(polygon));
    if (type === 'LineString') outlines.push([line(coordinates)]);
    if (type === 'MultiLineString') outlines.push(listOf(coordinates).map(line));
    for (const member of listOf(geometries)) pending.push(member);
  }
  return outlines.flat();
}

export const hasCoordinates = ({ geometry }: Feature) =>
  outlinesOf(geometry).some(({ rings }) => rings[0]?.some(({ lat }) => Number.isFinite(lat)));

export const isOnEarth = ({ lat, lng }: LatLng) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** A point of the first shape that lies on Earth. There is none when the numbers are not degrees. */
export function firstPlaceOf(features: Feature[]) {
  for (const { geometry } of features) {
    for (const { rings } of outlinesOf(geometry)) {
      if (rings[0]?.[0] && rings[0].every(isOnEarth)) return rings[0][0];
    }
  }
  return undefined;
}
