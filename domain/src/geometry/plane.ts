import type { LatLng } from '../model/values';

/** Metres east and north of an origin. */
export interface XY {
  x: number;
  y: number;
}

export interface Shape {
  boundary: LatLng[];
  holes?: LatLng[][] | null;
}

export const ringsOf = (shape: Shape) => [shape.boundary, ...(shape.holes ?? [])];

const EQUATOR_M_PER_DEGREE = 111_319.49;
const WGS84_ECCENTRICITY_SQUARED = 0.00669438;
export const wrapLongitude = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** A flat map in metres around `origin`, for work within one block. */
export function planeAt(origin: LatLng) {
  const radians = (origin.lat * Math.PI) / 180;
  const flattening = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const east = (EQUATOR_M_PER_DEGREE * Math.cos(radians)) / Math.sqrt(flattening);
  const north = (EQUATOR_M_PER_DEGREE * (1 - WGS84_ECCENTRICITY_SQUARED)) / flattening ** 1.5;
  return {
    toXY: ({ lat, lng }: LatLng): XY => ({
      x: wrapLongitude(lng - origin.lng) * east,
      y: (lat - origin.lat) * north,
    }),
    toLatLng: ({ x, y }: XY): LatLng => ({
      lat: origin.lat + y / north,
      lng: wrapLongitude(origin.lng + x / east),
    }),
  };
}

export const edgesOf = <Point>(ring: Point[]) =>
  ring.map((from, index): [Point, Point] => [from, ring[(index + 1) % ring.length] ?? from]);

export function ringContains(ring: XY[], { x, y }: XY) {
  let inside = false;
  let a = ring.at(-1) ?? { x, y };
  for (const b of ring) {
    if (a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)) inside = !inside;
    a = b;
  }
  return inside;
}

export function distanceToRing(ring: XY[], { x, y }: XY) {
  let leastSquare = Infinity;
  let a = ring.at(-1) ?? { x, y };
  for (const b of ring) {
    const dx = b.x - a.x;
    const dy = b.y - a.y;
    const along = ((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.max(0, Math.min(1, along));
    leastSquare = Math.min(leastSquare, (a.x + share * dx - x) ** 2 + (a.y + share * dy - y) ** 2);
    a = b;
  }
  return Math.sqrt(leastSquare);
}
