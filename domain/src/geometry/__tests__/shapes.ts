import fc from 'fast-check';
import geodesic from 'geographiclib-geodesic';

export const check = (property, numRuns = 300) => fc.assert(property, { seed: 20270107, numRuns });

export const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);

/** Anywhere that trees grow, and often on the date line. */
export const anyPlace = fc.record({
  lat: between(-60, 72),
  lng: fc.oneof(between(-180, 180), fc.constant(179.9999)),
});

/** Found along the ellipsoid, so it owes nothing to the flat map under test. */
export function placeFrom({ lat, lng }, { x, y }) {
  const bearing = (Math.atan2(x, y) * 180) / Math.PI;
  const { lat2, lon2 } = geodesic.Geodesic.WGS84.Direct(lat, lng, bearing, Math.hypot(x, y));
  return { lat: lat2, lng: lon2 };
}

/** Corners in metres at even angles around the origin, so the ring never crosses itself. */
export const anyStar = fc.array(between(60, 400), { minLength: 3, maxLength: 40 }).map((radii) =>
  radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  }),
);

/** A small grid makes touching, overlapping and straight runs common. */
export const anyGridRing = (maxLength) =>
  fc.array(fc.record({ x: fc.nat(5), y: fc.nat(5) }), { maxLength, size: 'max' });

export const onGrid =
  (origin) =>
  ({ x, y }) => ({
    lat: origin.lat + y / 1000,
    lng: ((origin.lng + x / 1000 + 540) % 360) - 180,
  });

export const isNear = (actual, expected, tolerance) => Math.abs(actual - expected) <= tolerance;
