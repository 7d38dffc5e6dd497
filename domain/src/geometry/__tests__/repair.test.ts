import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areaHaOf } from '../measure';
import { repairRing } from '../repair';
import { shapeProblem } from '../validity';
import {
  anyGridRing,
  anyPlace,
  anyStar,
  between,
  check,
  isNear,
  onGrid,
  placeFrom,
} from './shapes';

function assertRepairs(origin, track, expectedHa, share) {
  const boundary = repairRing(track.map((point) => placeFrom(origin, point)));
  assert.equal(shapeProblem({ boundary }), undefined);
  assert.ok(isNear(areaHaOf({ boundary }), expectedHa, share * expectedHa));
}

test('any scribble becomes a valid boundary, or nothing', () => {
  check(
    fc.property(anyPlace, anyGridRing(30), (origin, cells) => {
      const boundary = repairRing(cells.map(onGrid(origin)));
      if (boundary.length > 0) assert.equal(shapeProblem({ boundary }), undefined);
    }),
    1000,
  );
});

test('a shaky walk that overshoots its start keeps its area, either way round', () => {
  const shake = fc.record({ x: between(-4, 4), y: between(-4, 4) });
  const shakes = fc.array(shake, { minLength: 330, maxLength: 330 });
  check(
    fc.property(anyPlace, shakes, fc.constantFrom(1, -1), (origin, steps, direction) => {
      const track = steps.map(({ x, y }, step) => {
        const angle = (direction * 2 * Math.PI * step) / 300;
        return { x: 120 * Math.cos(angle) + x, y: 120 * Math.sin(angle) + y };
      });
      assertRepairs(origin, track, (Math.PI * 120 ** 2) / 10_000, 0.02);
    }),
    50,
  );
});

test('a sound ring keeps its area', () => {
  check(
    fc.property(anyPlace, anyStar, (origin, star) => {
      const boundary = star.map((corner) => placeFrom(origin, corner));
      assertRepairs(origin, star, areaHaOf({ boundary }), 0.001);
    }),
  );
});

test('of a figure of eight the larger loop stays, and of a line nothing', () => {
  const origin = { lat: 62, lng: 25 };
  const eight = [
    { x: -20, y: -20 },
    { x: 200, y: 200 },
    { x: 200, y: -200 },
    { x: -20, y: 20 },
  ];
  assertRepairs(origin, eight, 4, 0.001);
  assertRepairs(origin, eight.reverse(), 4, 0.001);
  assert.deepEqual(repairRing([origin, { lat: 62.01, lng: 25 }, origin]), []);
  assert.deepEqual(repairRing([]), []);
});
