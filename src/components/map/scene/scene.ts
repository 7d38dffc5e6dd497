// Decides what is worth drawing in a viewport. Every renderer draws the result.
import type { LatLng, XY } from '@standmark/domain';
import { i18n } from '@i18n/index';
import type { MapPin, MapShape } from '../types';
import { CLUSTER_PX, clustered } from './clusters';
import { MARK_PX, placeLabels, type Label } from './labels';
import {
  boxAround,
  fromWorld,
  isNearView,
  toScreen,
  worldPx,
  worldToScreen,
  type Viewport,
} from './viewport';

/** Running totals: outlines, then the marks of shapes, then pins. Labels bring it to 300. */
const MOST = { outlines: 180, withShapeMarks: 230, withPins: 260 };
/** More marks than this would hide the ground. */
const MOST_SHAPE_MARKS = 80;
const SMALLEST_OUTLINE_PX = 6;
const ROOM_FOR_PINS_PX = 90;

export interface Content {
  shapes: readonly MapShape[];
  pins?: readonly MapPin[];
  /** A shape's own pins, which are asked for only when it is drawn large enough to hold them. */
  pinsOf?: (shapeId: string) => MapPin[];
  /** Where pins stand for the shapes, one that is too small to draw gets no mark of its own. */
  outlinesOnly?: boolean;
}

/** A pin, a shape that is too small to draw, or a cluster of either. */
export interface Mark extends MapPin {
  kind: 'pin' | 'shape' | 'cluster';
  members?: (MapShape | MapPin)[];
}

export interface Scene {
  /** Largest first, so that none is hidden. */
  outlines: MapShape[];
  marks: Mark[];
  labels: Label[];
}

function footprintOf(boundary: LatLng[]) {
  const box = boxAround([boundary]);
  if (!box) return undefined;
  const { centre, width, height } = box;
  const corners = [-0.5, 0.5].map((side) =>
    fromWorld({ x: centre.x + side * width, y: centre.y + side * height }),
  );
  return { centre, width, height, corners, position: fromWorld(centre) };
}

const footprints = new WeakMap<LatLng[], ReturnType<typeof footprintOf>>();

function boxOf({ boundary }: MapShape) {
  if (!footprints.has(boundary)) footprints.set(boundary, footprintOf(boundary));
  return footprints.get(boundary);
}

/** The places that bound a shape or a pin. */
export const extentOf = (item: MapShape | MapPin) =>
  'boundary' in item ? (boxOf(item)?.corners ?? []) : [item.position];

function shapesNear(view: Viewport, shapes: readonly MapShape[]) {
  const scale = worldPx(view.zoom);
  const near = [];
  for (const shape of shapes) {
    const box = boxOf(shape);
    if (!box) continue;
    const { x, y } = worldToScreen(view, box.centre);
    const width = box.width * scale;
    const height = box.height * scale;
    const span = Math.max(width, height);
    if (!isNearView(view, { x, y }, span / 2)) continue;
    near.push({ shape, position: box.position, x, y, width, height, span });
  }
  return near;
}

function clusterMark(position: LatLng, members: (MapShape | MapPin)[], title: string): Mark {
  return {
    kind: 'cluster',
    id: `cluster-${members[0]?.id}`,
    position,
    title,
    text:
      members.length < 1000
        ? String(members.length)
        : i18n.t('thousands', { ns: 'map', number: Math.round(members.length / 1000) }),
    tone: 'neutral',
    members,
  };
}

export const boxOfCluster = ({ members = [] }: Mark) => boxAround(members.map(extentOf));

function shapeMark(position: LatLng, shapes: MapShape[]): Mark {
  const [shape] = shapes;
  if (!shape || shapes.length > 1) {
    return clusterMark(position, shapes, i18n.t('blocks', { count: shapes.length }));
  }
  const { id, tone, icon, emphasis, label = i18n.t('blocks', { count: 1 }) } = shape;
  return { kind: 'shape', id, position, tone, icon, title: label, hollow: emphasis === 'faint' };
}

function pinMark(position: LatLng, pins: MapPin[]): Mark {
  const [pin] = pins;
  return pin && pins.length === 1
    ? { ...pin, kind: 'pin' }
    : clusterMark(position, pins, i18n.t('pins', { ns: 'map', count: pins.length }));
}

/** The pins in view, less those that give way to an earlier one. */
function pinsWithRoom(view: Viewport, pins: MapPin[]) {
  const taken: XY[] = [];
  return pins.filter(({ position, givesWay }) => {
    const point = toScreen(view, position);
    const covers = ({ x, y }: XY) => Math.hypot(x - point.x, y - point.y) < MARK_PX;
    if (!isNearView(view, point) || (givesWay && taken.some(covers))) return false;
    taken.push(point);
    return true;
  });
}

export function sceneOf(
  view: Viewport,
  { shapes, pins = [], pinsOf, outlinesOnly }: Content,
): Scene {
  const { zoom } = view;
  const near = shapesNear(view, shapes);
  const visible = near.filter(({ span }) => span >= SMALLEST_OUTLINE_PX);
  // Clusters would cover small outlines among them, so in a crowd those are clustered too.
  const isCrowded = visible.length > MOST.outlines || visible.length < 0.8 * near.length;
  const drawn = visible
    .filter(({ span }) => !isCrowded || span >= CLUSTER_PX)
    .sort((a, b) => b.span - a.span)
    .slice(0, MOST.outlines);
  const isDrawn = new Set(drawn);

  const shapeMarks = clustered(outlinesOnly ? [] : near.filter((each) => !isDrawn.has(each)), {
    zoom,
    radiusPx: CLUSTER_PX,
    most: Math.min(MOST_SHAPE_MARKS, MOST.withShapeMarks - drawn.length),
  }).map(({ position, members }) =>
    shapeMark(
      position,
      members.map(({ shape }) => shape),
    ),
  );

  const ownPins = drawn.flatMap(({ shape, span }) =>
    pinsOf && span >= ROOM_FOR_PINS_PX ? pinsOf(shape.id) : [],
  );
  const pinMarks = clustered(pinsWithRoom(view, [...ownPins, ...pins]), {
    zoom,
    radiusPx: 0,
    most: MOST.withPins - drawn.length - shapeMarks.length,
  }).map(({ position, members }) => pinMark(position, members));

  const marks = [...shapeMarks, ...pinMarks];
  const covered = marks.map(({ position }) => toScreen(view, position));
  return {
    outlines: drawn.map(({ shape }) => shape),
    marks,
    labels: placeLabels(view, drawn, covered),
  };
}
