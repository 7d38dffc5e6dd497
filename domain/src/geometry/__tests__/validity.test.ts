import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { limits } from '../../model/limits';
import { cleanRing, crossingEdges, shapeProblem } from '../validity';
import { anyGridRing, anyPlace, anyStar, check, onGrid, placeFrom } from './shapes';

const turn = (a, b, c) => Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
const liesOn = (a, b, p) =>
  turn(a, b, p) === 0 && (p.x - a.x) * (p.x - b.x) + (p.y - a.y) * (p.y - b.y) <= 0;

/** Tries every pair of edges in whole numbers, where nothing is rounded. */
function crossingByBruteForce(ring) {
  const at = (index) => ring[index % ring.length];
  const clashes = (i, j) => {
    const [a, b, c, d] = [at(i), at(i + 1), at(j), at(j + 1)];
    if (b === c) return liesOn(a, b, d) || liesOn(c, d, a);
    if (d === a) return clashes(j, i);
    const crosses = turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;
    return crosses || liesOn(a, b, c) || liesOn(a, b, d) || liesOn(c, d, a) || liesOn(c, d, b);
  };
  const edges = [...ring.keys()];
  return edges.filter((i) => edges.some((j) => i !== j && clashes(i, j)));
}

test('crossing edges and the verdict agree with brute force', () => {
  check(
    fc.property(anyPlace, anyGridRing(9), (origin, cells) => {
      const boundary = cleanRing(cells.map((cell) => ({ ...cell, ...onGrid(origin)(cell) })));
      const problem = shapeProblem({ boundary });
      if (boundary.length < 3) return assert.equal(problem, 'too_few_points');
      if (boundary.every((point) => turn(boundary[0], boundary[1], point) === 0)) {
        return assert.equal(problem, 'points_in_line');
      }
      const expected = crossingByBruteForce(boundary);
      const found = crossingEdges({ boundary }).map(({ index }) => index);
      assert.deepEqual(found.sort(), expected);
      assert.equal(problem, expected.length > 0 ? 'edges_cross' : undefined);
    }),
    5000,
  );
});

test('a sound ring passes either way round, with repeated and closing points', () => {
  check(
    fc.property(anyPlace, anyStar, (origin, star) => {
      const ring = star.map((corner) => placeFrom(origin, corner));
      const stuttered = [...ring, ring[0]].flatMap((point) => [point, { ...point }]);
      assert.deepEqual(cleanRing(stuttered), ring);
      assert.equal(shapeProblem({ boundary: ring }), undefined);
      assert.equal(shapeProblem({ boundary: ring.reverse() }), undefined);
    }),
  );
});

test('a hole must lie inside the boundary and outside other holes', () => {
  check(
    fc.property(anyPlace, (origin) => {
      const square = (x, y, side) =>
        [
          { x, y },
          { x: x + side, y },
          { x: x + side, y: y + side },
          { x, y: y + side },
        ].map(onGrid(origin));
      const withHoles = (...holes) => shapeProblem({ boundary: square(0, 0, 10), holes });
      assert.equal(withHoles(square(1, 1, 2), square(5, 5, 2)), undefined);
      assert.equal(withHoles(square(1, 1, 2), square(3, 3, 2)), undefined);
      assert.equal(withHoles(square(8, 8, 4)), 'edges_cross');
      assert.equal(withHoles(square(11, 1, 2)), 'hole_outside');
      assert.equal(withHoles(square(1, 1, 6), square(2, 2, 2)), 'hole_outside');
    }),
    50,
  );
});

test('a ring past the limit is refused', () => {
  const boundary = Array.from({ length: limits.pointsPerBlock + 1 }, (_, index) => ({
    lat: index % 2,
    lng: index / 1e4,
  }));
  assert.equal(shapeProblem({ boundary }), 'too_many_points');
});
