// Made-up ground for the demo, the same on every run.
import { randomLcg } from 'd3-random';
import { areaHaOf, centreOf, planeAt, type LatLng, type Shape } from '@standmark/domain';

/** A number between two bounds, from a seeded generator. */
export type Between = (low: number, high: number) => number;

export function seededBetween(seed: number): Between {
  const random = randomLcg(seed);
  return (low, high) => low + random() * (high - low);
}

const GOLDEN_ANGLE = 2.4;
/** Points on a sunflower's spiral keep their distance, so blocks never overlap. */
export const spiral = (index: number, stepM: number) => ({
  x: stepM * Math.sqrt(index + 0.5) * Math.cos(index * GOLDEN_ANGLE),
  y: stepM * Math.sqrt(index + 0.5) * Math.sin(index * GOLDEN_ANGLE),
});

export const district = planeAt({ lat: 62.42, lng: 25.35 });

export const rounded = (value: number, decimals = 0) => Number(value.toFixed(decimals));
const asMeasured = ({ lat, lng }: LatLng) => ({ lat: rounded(lat, 6), lng: rounded(lng, 6) });

/** An irregular outline of about `areaHa`. Its points go round the centre, so no edges cross. */
export function outline(
  between: Between,
  centre: LatLng,
  areaHa: number,
  points = rounded(between(9, 16)),
) {
  const [turn, lobes, stretch] = [between(0, Math.PI), between(0, 6), between(0.1, 0.35)];
  const ring = (scale: number, radii: number[]) =>
    radii.map((radius, index) => {
      const angle = turn + (2 * Math.PI * index) / points;
      return asMeasured(
        planeAt(centre).toLatLng({
          x: scale * radius * Math.cos(angle),
          y: scale * radius * Math.sin(angle),
        }),
      );
    });
  const radii = Array.from({ length: points }, (_, index) => {
    const angle = (2 * Math.PI * index) / points;
    return (
      1 +
      stretch * Math.cos(2 * angle) +
      0.14 * Math.sin(3 * angle + lobes) +
      between(-1.4, 1.4) / points
    );
  });
  return ring(100 * Math.sqrt(areaHa / areaHaOf({ boundary: ring(100, radii) })), radii);
}

/** Places spread round an outline's inside. */
export function placesIn(between: Between, shape: Shape, count: number) {
  const centre = centreOf(shape);
  return Array.from({ length: count }, (_, index) => {
    const corner = shape.boundary[Math.floor((index * shape.boundary.length) / count)] ?? centre;
    const share = between(0.25, 0.7);
    return asMeasured({
      lat: centre.lat + share * (corner.lat - centre.lat),
      lng: centre.lng + share * (corner.lng - centre.lng),
    });
  });
}
