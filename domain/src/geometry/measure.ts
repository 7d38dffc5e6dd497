import geodesic from 'geographiclib-geodesic';
import { sum } from '../lists';
import type { LatLng } from '../model/values';
import { distanceToRing, edgesOf, planeAt, ringContains, ringsOf, type Shape } from './plane';

const earth = geodesic.Geodesic.WGS84;

function ringAreaM2(ring: LatLng[]) {
  const polygon = earth.Polygon(false);
  for (const { lat, lng } of ring) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

export function areaHaOf({ boundary, holes }: Shape) {
  const holesM2 = sum((holes ?? []).map(ringAreaM2));
  return (ringAreaM2(boundary) - holesM2) / 10_000;
}

export function perimeterM(ring: LatLng[]) {
  const flat = ring[0] ? ring.map(planeAt(ring[0]).toXY) : [];
  return sum(edgesOf(flat).map(([a, b]) => Math.hypot(b.x - a.x, b.y - a.y)));
}

/** The longest scale bar of 1, 2 or 5 times a power of ten that fits. */
export function scaleBarM(longestM: number) {
  const decade = 10 ** Math.floor(Math.log10(longestM));
  return decade * ([5, 2].find((step) => step * decade <= longestM) ?? 1);
}

/** The straight line between two places; the bearing is clockwise from north. */
export function courseBetween(from: LatLng, to: LatLng) {
  const { s12 = 0, azi1 = 0 } = earth.Inverse(from.lat, from.lng, to.lat, to.lng);
  return { distanceM: s12, bearingDeg: (azi1 + 360) % 360 };
}

/** The centre of gravity of a valid boundary. */
export function centreOf({ boundary }: Shape): LatLng {
  const plane = planeAt(boundary[0] ?? { lat: 0, lng: 0 });
  let weight = 0;
  let x = 0;
  let y = 0;
  for (const [a, b] of edgesOf(boundary.map(plane.toXY))) {
    const cross = a.x * b.y - b.x * a.y;
    weight += 3 * cross;
    x += (a.x + b.x) * cross;
    y += (a.y + b.y) * cross;
  }
  return plane.toLatLng({ x: x / (weight || 1), y: y / (weight || 1) });
}

/** Metres to the nearest edge, or 0 inside. A hole is outside. */
export function metresOutside(shape: Shape, place: LatLng) {
  const here = { x: 0, y: 0 };
  const rings = ringsOf(shape).map((ring) => ring.map(planeAt(place).toXY));
  const inside = rings.filter((ring) => ringContains(ring, here)).length % 2 === 1;
  return inside ? 0 : Math.min(...rings.map((ring) => distanceToRing(ring, here)));
}
