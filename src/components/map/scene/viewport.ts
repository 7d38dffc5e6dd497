// Web Mercator with Google's zoom levels, so that one camera suits every renderer.
import { wrapLongitude, type LatLng, type XY } from '@standmark/domain';

export interface Size {
  width: number;
  height: number;
}

/** In world units: the world is 1 wide and 1 high, from its north-west corner. */
export interface Box extends Size {
  centre: XY;
}

export interface Camera {
  centre: XY;
  zoom: number;
}

export type Viewport = Camera & Size;

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;
/** How far past its edges a map is drawn, in px, so that a pan uncovers no blank. */
export const OVERSCAN = 160;

const TILE_PX = 256;
const EQUATOR_M = 40_075_016.686;
const MERCATOR_LIMIT_DEG = 85.051;
const RADIAN = Math.PI / 180;
/** At this scale a few taps across a phone's map enclose a few hectares. */
const DRAWING_M_PER_PX = 1;
const CLOSEST_FIT_M_PER_PX = 0.2;

const clamp = (value: number, min: number, max: number) => Math.max(min, Math.min(max, value));

export function toWorld({ lat, lng }: LatLng): XY {
  const radians = clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG) * RADIAN;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export const fromWorld = ({ x, y }: XY): LatLng => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIAN,
  lng: wrapLongitude((x - 0.5) * 360),
});

export const worldPx = (zoom: number) => TILE_PX * 2 ** zoom;

export const metresPerPx = ({ centre, zoom }: Camera) =>
  (EQUATOR_M * Math.cos(fromWorld(centre).lat * RADIAN)) / worldPx(zoom);

export function worldToScreen({ centre, zoom, width, height }: Viewport, { x, y }: XY): XY {
  const scale = worldPx(zoom);
  const east = x - centre.x;
  return {
    x: (east - Math.round(east)) * scale + width / 2,
    y: (y - centre.y) * scale + height / 2,
  };
}

const screenToWorld = ({ centre, zoom, width, height }: Viewport, { x, y }: XY): XY => ({
  x: centre.x + (x - width / 2) / worldPx(zoom),
  y: clamp(centre.y + (y - height / 2) / worldPx(zoom), 0, 1),
});

export const toScreen = (view: Viewport, place: LatLng) => worldToScreen(view, toWorld(place));
export const fromScreen = (view: Viewport, point: XY) => fromWorld(screenToWorld(view, point));
export const middleOf = ({ width, height }: Size): XY => ({ x: width / 2, y: height / 2 });
export const pxBetween = (a: XY, b: XY) => Math.hypot(a.x - b.x, a.y - b.y);

/** Whether something that reaches `reach` px from a point on the screen needs drawing. */
export const isNearView = ({ width, height }: Size, { x, y }: XY, reach = 0) =>
  Math.abs(x - width / 2) <= width / 2 + OVERSCAN + reach &&
  Math.abs(y - height / 2) <= height / 2 + OVERSCAN + reach;

/** Moves the map's content by so many px. */
export const panned = (view: Viewport, right: number, down: number): Viewport => ({
  ...view,
  centre: screenToWorld(view, { x: view.width / 2 - right, y: view.height / 2 - down }),
});

/** Zooms so that what lies under `focus` stays there. */
export function zoomed(view: Viewport, levels: number, focus = middleOf(view)): Viewport {
  const zoom = clamp(view.zoom + levels, MIN_ZOOM, MAX_ZOOM);
  const onFocus = { ...view, zoom, centre: screenToWorld(view, focus) };
  return panned(onFocus, focus.x - view.width / 2, focus.y - view.height / 2);
}

/** The box around all the places, the short way round the world. */
export function boxAround(groups: (readonly LatLng[])[]): Box | undefined {
  let origin: number | undefined;
  let [west, east, south, north] = [0, 0, 90, -90];
  for (const places of groups) {
    for (const { lat, lng } of places) {
      origin ??= lng;
      const offset = wrapLongitude(lng - origin);
      if (offset < west) west = offset;
      if (offset > east) east = offset;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
  }
  if (origin === undefined) return undefined;
  const from = toWorld({ lat: north, lng: origin + west });
  const to = toWorld({ lat: south, lng: origin + east });
  return {
    centre: { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
    width: to.x - from.x,
    height: to.y - from.y,
  };
}

const zoomAtScale = (centre: XY, mPerPx: number) =>
  Math.log2(metresPerPx({ centre, zoom: 0 }) / mPerPx);

export const closeOn = (centre: XY): Camera => ({
  centre,
  zoom: zoomAtScale(centre, DRAWING_M_PER_PX),
});

/** The side margins keep the box clear of the map's buttons. */
export function fitted({ centre, width, height }: Box, size: Size): Camera {
  if (width === 0 && height === 0) return closeOn(centre);
  const roomAcross = Math.max(size.width - 140, size.width / 2);
  const roomDown = Math.max(size.height - 120, size.height * 0.8);
  const zoom = Math.log2(Math.min(roomAcross / width, roomDown / height) / TILE_PX);
  return { centre, zoom: clamp(zoom, MIN_ZOOM, zoomAtScale(centre, CLOSEST_FIT_M_PER_PX)) };
}
