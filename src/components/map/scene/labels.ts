import type { XY } from '@standmark/domain';
import type { MapShape } from '../types';
import { fromScreen, type Size, type Viewport } from './viewport';

export const LABEL_SIZE: Size = { width: 160, height: 22 };
const LETTER_PX = 7.5;
const ICON_AND_PADDING_PX = 30;
export const MARK_PX = 28;
/** The corners that the map's own controls take. */
const SCALE_BAR: Size = { width: 110, height: 36 };
const BUTTONS: Size = { width: 52, height: 150 };
const MOST_LABELS = 40;

type Patch = XY & Size;

const overlap = (a: Patch, b: Patch) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

const isWhollyIn = (view: Size, { x, y, width, height }: Patch) =>
  Math.min(x, view.width - x) >= width / 2 && Math.min(y, view.height - y) >= height / 2;

/** Names each shape inside it, or else next to it, wherever that hides nothing else. */
export function placeLabels(view: Viewport, shapes: (Patch & { shape: MapShape })[], marks: XY[]) {
  const taken: Patch[] = marks.map((mark) => ({ ...mark, width: MARK_PX, height: MARK_PX }));
  taken.push(...shapes.filter(({ height }) => height < 2 * LABEL_SIZE.height));
  taken.push({ x: view.width - BUTTONS.width / 2, y: BUTTONS.height / 2, ...BUTTONS });
  taken.push({ x: SCALE_BAR.width / 2, y: view.height - SCALE_BAR.height / 2, ...SCALE_BAR });
  const labels = [];
  for (const { shape, x, y, width, height } of shapes) {
    if (labels.length === MOST_LABELS) break;
    if (!shape.label) continue;
    const textWidth = shape.label.length * LETTER_PX + ICON_AND_PADDING_PX;
    const size = { width: Math.min(LABEL_SIZE.width, textWidth), height: LABEL_SIZE.height };
    const down = (height + size.height) / 2 + 2;
    const across = (width + size.width) / 2 + 2;
    const free = [
      ...(width > size.width ? [{ x, y }] : []),
      { x, y: y + down },
      { x, y: y - down },
      { x: x + across, y },
      { x: x - across, y },
    ]
      .map((place) => ({ ...place, ...size }))
      .filter((candidate) => !taken.some((other) => overlap(candidate, other)));
    const patch = free.find((candidate) => isWhollyIn(view, candidate)) ?? free[0];
    if (!patch) continue;
    taken.push(patch);
    labels.push({ shape, position: fromScreen(view, patch), patch });
  }
  return labels;
}

export type Label = ReturnType<typeof placeLabels>[number];

export const labelAt = (labels: Label[], point: XY) =>
  labels.find(({ patch }) => overlap(patch, { ...point, width: 0, height: 0 }));
