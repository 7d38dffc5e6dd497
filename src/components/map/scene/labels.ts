import type { XY } from '@standmark/domain';
import type { MapShape } from '../types';
import { fromScreen, type Size, type Viewport } from './viewport';

export const LABEL_SIZE: Size = { width: 160, height: 22 };
const LETTER_PX = 7.5;
const ICON_AND_PADDING_PX = 30;
const MARK_PX = 28;
const MOST_LABELS = 40;

type Patch = XY & Size;

const overlap = (a: Patch, b: Patch) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Names each shape inside it, or else under or over it, wherever that hides nothing else. */
export function placeLabels(view: Viewport, shapes: (Patch & { shape: MapShape })[], marks: XY[]) {
  const taken: Patch[] = marks.map((mark) => ({ ...mark, width: MARK_PX, height: MARK_PX }));
  taken.push(...shapes.filter(({ height }) => height < 2 * LABEL_SIZE.height));
  const labels = [];
  for (const { shape, x, y, width, height } of shapes) {
    if (labels.length === MOST_LABELS) break;
    if (!shape.label) continue;
    const textWidth = shape.label.length * LETTER_PX + ICON_AND_PADDING_PX;
    const size = { width: Math.min(LABEL_SIZE.width, textWidth), height: LABEL_SIZE.height };
    const aside = (height + size.height) / 2 + 2;
    const patch = [...(width > size.width ? [0] : []), aside, -aside]
      .map((down) => ({ x, y: y + down, ...size }))
      .find((candidate) => !taken.some((other) => overlap(candidate, other)));
    if (!patch) continue;
    taken.push(patch);
    labels.push({ shape, position: fromScreen(view, patch), patch });
  }
  return labels;
}

export type Label = ReturnType<typeof placeLabels>[number];

export const labelAt = (labels: Label[], point: XY) =>
  labels.find(({ patch }) => overlap(patch, { ...point, width: 0, height: 0 }));
