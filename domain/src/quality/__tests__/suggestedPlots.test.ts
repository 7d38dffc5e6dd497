import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { areaHaOf, metresOutside } from '../../geometry/measure';
import { distanceToRing, planeAt, ringsOf } from '../../geometry/plane';
import { mean } from '../../lists';
import {
  nearestPoint,
  suggestedPlotCount,
  suggestedPlots,
  unmeasuredPoints,
} from '../suggestedPlots';

const plane = planeAt({ lat: 62.24, lng: 25.74 });
/** From corners written as "x,y x,y …" in metres. */
const ringOf = (corners) =>
  corners.split(' ').map((corner) => {
    const [x, y] = corner.split(',').map(Number);
    return plane.toLatLng({ x, y });
  });

function blockOf(id, [outline, ...holes]) {
  const shape = { boundary: ringOf(outline), holes: holes.map(ringOf) };
  return { id, ...shape, areaHa: areaHaOf(shape) };
}

const square = ['0,0 200,0 200,200 0,200'];
const elbow = ['0,0 400,0 400,30 30,30 30,400 0,400'];

/** The least metres from a point to any edge, and to the next point. */
const shapes = {
  'a square': { rings: square, toEdge: 11, apart: 30 },
  'a large block': { rings: ['0,0 9000,500 8000,9000 -500,7000'], toEdge: 11, apart: 1000 },
  'a ring around a lake': {
    rings: [...square, '40,40 160,40 160,160 40,160'],
    toEdge: 11,
    apart: 12,
  },
  'a strip 16 m wide': { rings: ['0,0 800,600 790.4,612.8 -9.6,12.8'], toEdge: 5.64, apart: 50 },
  'an elbow': { rings: elbow, toEdge: 5.64, apart: 12 },
  'a quarter hectare': { rings: ['0,0 50,0 50,50 0,50'], toEdge: 5.64, apart: 5 },
};

for (const [name, { rings, toEdge, apart }] of Object.entries(shapes)) {
  it(`spreads the right number of points over ${name}, clear of its edges`, () => {
    const property = fc.property(fc.uuid(), fc.uuid(), (blockId, companyId) => {
      const block = blockOf(blockId, rings);
      const points = suggestedPlots(block, companyId);
      assert.equal(points.length, suggestedPlotCount(block.areaHa));
      for (const point of points) {
        assert.equal(metresOutside(block, point), 0);
        for (const ring of ringsOf(block))
          assert.ok(
            distanceToRing(ring.map(plane.toXY), plane.toXY(point)) >= toEdge,
            'near an edge',
          );
        const others = points.filter((other) => other !== point);
        assert.ok(nearestPoint(others, point).distanceM >= apart, 'crowded');
      }
    });
    fc.assert(property, { seed: 6, numRuns: 100, endOnFailure: true });
  });
}

it('suggests 5 plots, and one more for every 2 ha up to 10', () => {
  assert.deepEqual(
    [0.3, 1.99, 2, 3.4, 9.9, 10, 500].map(suggestedPlotCount),
    [5, 5, 6, 6, 9, 10, 10],
  );
});

it('gives a company the same points every time, and the other company others', () => {
  const block = blockOf('block', square);
  assert.deepEqual(suggestedPlots(block, 'one'), suggestedPlots({ ...block }, 'one'));
  assert.notDeepEqual(suggestedPlots(block, 'one'), suggestedPlots(block, 'two'));
});

it('favours no part of a block, and reaches both arms of an elbow 99 times in 100', () => {
  const layouts = (rings) =>
    Array.from({ length: 200 }, (_, id) =>
      suggestedPlots(blockOf(`${id}`, rings), 'one').map(plane.toXY),
    );
  const points = layouts(square).flat();
  for (const axis of ['x', 'y'])
    assert.ok(Math.abs(mean(points.map((point) => point[axis])) - 100) < 3);
  // The middle 89 m square is a quarter of the part that is 11 m clear of the edges.
  const inMiddle = ({ x, y }) => Math.max(Math.abs(x - 100), Math.abs(y - 100)) < 44.5;
  assert.ok(Math.abs(points.filter(inMiddle).length / points.length - 0.25) < 0.04);
  const missesAnArm = (layout) =>
    layout.every(({ x }) => x < 60) || layout.every(({ y }) => y < 60);
  assert.ok(layouts(elbow).filter(missesAnArm).length <= 2);
});

it('suggests nothing in a sliver with no room to stand', () => {
  assert.deepEqual(suggestedPlots(blockOf('block', ['0,0 5000,0 5000,0.01']), 'one'), []);
});

it('ticks off the point that a plot is near, and none for a plot elsewhere', () => {
  const points = ringOf('0,0 30,0 200,0');
  assert.deepEqual(unmeasuredPoints(points, ringOf('20,0 100,100')), [points[0], points[2]]);
});
