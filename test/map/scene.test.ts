import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { areaHaOf, courseBetween } from '@standmark/domain';
import { gripsIn, withCorner, withoutCorner } from '@components/map/editor/corners';
import { CLUSTER_PX } from '@components/map/scene/clusters';
import { shapeAt } from '@components/map/scene/hits';
import { sceneOf } from '@components/map/scene/scene';
import {
  boxAround,
  closeOn,
  fitted,
  fromScreen,
  metresPerPx,
  pxBetween,
  toScreen,
  toWorld,
  zoomed,
} from '@components/map/scene/viewport';
import {
  anyPlace,
  anyStar,
  between,
  check,
  placeFrom,
} from '../../domain/src/geometry/__tests__/shapes';

const phone = { width: 358, height: 354 };
const pc = { width: 1800, height: 1000 };
const origin = { lat: 62, lng: 25 };

const circle = (centre, radius, length) =>
  Array.from({ length }, (_, index) => (2 * Math.PI * index) / length).map((angle) =>
    placeFrom(centre, { x: radius * Math.cos(angle), y: radius * Math.sin(angle) }),
  );

function isOnScreen(view, place) {
  const { x, y } = toScreen(view, place);
  return x >= 0 && x <= view.width && y >= 0 && y <= view.height;
}

test('5,000 blocks and 25,000 pins mount at most 300 things, and none in view goes missing', () => {
  const shapes = Array.from({ length: 5000 }, (_, index) => {
    const position = placeFrom(origin, { x: 400 * (index % 71), y: 400 * Math.floor(index / 71) });
    return {
      id: `${index}`,
      label: `Block ${index}`,
      tone: 'info',
      position,
      boundary: circle(position, 60 + (index % 120), 40),
    };
  });
  const pins = shapes.flatMap(({ id, position }) =>
    circle(position, 40, 5).map((place, index) => ({
      id: `${id}.${index}`,
      position: place,
      tone: 'accent',
    })),
  );
  check(
    fc.property(fc.nat(4999), between(6, 20), fc.constantFrom(phone, pc), (index, zoom, size) => {
      const view = { ...size, zoom, centre: toWorld(shapes[index].position) };
      const { outlines, marks, labels } = sceneOf(view, { shapes, pins });
      assert.ok(outlines.length + marks.length + labels.length <= 300);
      const drawn = new Set(
        [...outlines, ...marks.flatMap((mark) => mark.members ?? mark)].map(({ id }) => id),
      );
      const missing = [...shapes, ...pins].filter(
        ({ id, position }) => isOnScreen(view, position) && !drawn.has(id),
      );
      assert.equal(missing.length, 0);
    }),
    25,
  );
});

test('a fitted block is whole, to scale and tappable, and zooming keeps the focus in place', () => {
  check(
    fc.property(anyPlace, anyStar, between(-3, 3), (centre, star, levels) => {
      const shape = { id: 'block', boundary: star.map((corner) => placeFrom(centre, corner)) };
      const view = { ...phone, ...fitted(boxAround([shape.boundary]), phone) };
      assert.ok(shape.boundary.every((corner) => isOnScreen(view, corner)));
      assert.equal(shapeAt(view, sceneOf(view, { shapes: [shape] }), centre), shape);

      const [corner] = shape.boundary;
      const focus = toScreen(view, corner);
      const metres = pxBetween(toScreen(view, centre), focus) * metresPerPx(view);
      assert.ok(Math.abs(metres / courseBetween(centre, corner).distanceM - 1) < 0.01);
      assert.ok(pxBetween(toScreen(zoomed(view, levels, focus), corner), focus) < 0.01);
    }),
  );
});

test('clusters never cover each other, and hold every block once', () => {
  const spot = fc.record({ x: between(0, phone.width), y: between(0, phone.height) });
  check(
    fc.property(fc.array(spot, { maxLength: 60, size: 'max' }), (spots) => {
      const view = { ...phone, centre: toWorld(origin), zoom: 8 };
      const shapes = spots.map((point, id) => ({
        id,
        boundary: circle(fromScreen(view, point), 50, 4),
      }));
      const { marks } = sceneOf(view, { shapes });
      const points = marks.map(({ position }) => toScreen(view, position));
      for (const [index, point] of points.entries())
        assert.ok(
          points.slice(0, index).every((other) => pxBetween(point, other) > CLUSTER_PX - 1),
        );
      assert.equal(marks.flatMap((mark) => mark.members ?? mark).length, shapes.length);
    }),
  );
});

test('taps 200 px apart on a new map enclose about 4 ha at any latitude', () => {
  check(
    fc.property(anyPlace, (place) => {
      const view = { ...phone, ...closeOn(toWorld(place)) };
      const boundary = [
        [50, 50],
        [250, 50],
        [250, 250],
        [50, 250],
      ].map(([x, y]) => fromScreen(view, { x, y }));
      assert.ok(Math.abs(areaHaOf({ boundary }) - 4) < 0.1);
    }),
  );
});

test('a dense boundary gets few handles, and editing it keeps its holes', () => {
  const shape = { boundary: circle(origin, 300, 5000), holes: [circle(origin, 100, 3)] };
  const grips = gripsIn({ ...pc, ...closeOn(toWorld(origin)) }, shape);
  assert.ok(grips.length > 30 && grips.length <= 120);
  assert.equal(grips.filter(({ ring }) => ring === 1).length, 6);
  assert.deepEqual(withCorner(shape, { ring: 0, index: 7, position: origin }).holes, shape.holes);
  assert.deepEqual(withoutCorner(shape, { ring: 1, index: 0 }), { ...shape, holes: [] });
});
