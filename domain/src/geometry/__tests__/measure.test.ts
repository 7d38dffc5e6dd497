import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areaHaOf, centreOf, courseBetween, metresOutside } from '../measure';
import { edgesOf, planeAt } from '../plane';
import { extendsTrack } from '../walk';
import { anyPlace, anyStar, between, check, isNear, placeFrom } from './shapes';

const rectangle = (origin, x, y) =>
  [
    { x, y },
    { x: -x, y },
    { x: -x, y: -y },
    { x, y: -y },
  ].map((corner) => placeFrom(origin, corner));

test('the area is that of the same corners on flat ground, less the holes', () => {
  check(
    fc.property(anyPlace, anyStar, fc.boolean(), (origin, star, isReversed) => {
      const flatHa = edgesOf(star).reduce((sum, [a, b]) => sum + a.x * b.y - b.x * a.y, 0) / 20_000;
      const boundary = star.map((corner) => placeFrom(origin, corner));
      if (isReversed) boundary.reverse();
      assert.ok(isNear(areaHaOf({ boundary }), flatHa, 1e-4));
      assert.ok(
        isNear(areaHaOf({ boundary, holes: [rectangle(origin, 10, 5)] }), flatHa - 0.02, 1e-4),
      );
    }),
  );
});

test('the distance outside is to the nearest edge, within 10 cm', () => {
  const offset = fc.record({ x: between(-300, 300), y: between(-300, 300) });
  check(
    fc.property(
      anyPlace,
      between(20, 200),
      between(20, 200),
      offset,
      (origin, east, north, { x, y }) => {
        const expected = Math.hypot(
          Math.max(0, Math.abs(x) - east),
          Math.max(0, Math.abs(y) - north),
        );
        const shape = { boundary: rectangle(origin, east, north) };
        assert.ok(isNear(metresOutside(shape, placeFrom(origin, { x, y })), expected, 0.1));
      },
    ),
  );
});

test('50 m is told from the middle of a long edge, and a hole is outside', () => {
  check(
    fc.property(anyPlace, (origin) => {
      const shape = { boundary: rectangle(origin, 400, 100), holes: [rectangle(origin, 80, 60)] };
      const outside = (y) => metresOutside(shape, placeFrom(origin, { x: 0, y }));
      assert.ok(outside(149.9) < 50 && outside(150.1) > 50);
      assert.equal(outside(80), 0);
      assert.ok(isNear(outside(0), 60, 0.01));
    }),
  );
});

test('the flat map and courses agree with the ellipsoid across a block', () => {
  check(
    fc.property(anyPlace, between(1, 500), between(-500, 500), (origin, x, y) => {
      const place = placeFrom(origin, { x, y });
      const { toXY, toLatLng } = planeAt(origin);
      assert.ok(isNear(toXY(place).x, x, 0.2) && isNear(toXY(place).y, y, 0.2));
      assert.ok(courseBetween(toLatLng(toXY(place)), place).distanceM < 1e-6);
      const { distanceM, bearingDeg } = courseBetween(origin, place);
      assert.ok(isNear(distanceM, Math.hypot(x, y), 1e-6));
      assert.ok(isNear(bearingDeg, (Math.atan2(x, y) * 180) / Math.PI, 1e-4));
    }),
  );
});

test('the centre does not lean towards an edge with more points', () => {
  check(
    fc.property(anyPlace, between(20, 300), between(20, 300), (origin, x, y) => {
      const boundary = [...rectangle(origin, x, y), placeFrom(origin, { x, y: 0 })];
      assert.ok(courseBetween(centreOf({ boundary }), origin).distanceM < 0.1);
    }),
  );
});

test('a walk takes no point while standing still, or from a rough fix', () => {
  const start = { lat: 62, lng: 25 };
  const takes = (x, accuracyM) =>
    extendsTrack([start], { ...placeFrom(start, { x, y: 0 }), accuracyM });
  assert.deepEqual(
    [takes(6, 3), takes(4, 3), takes(10, 15), takes(16, 15), takes(90, 40)],
    [true, false, false, true, false],
  );
  assert.ok(extendsTrack([], { ...start, accuracyM: 5 }));
});
