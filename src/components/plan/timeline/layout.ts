// Where things are on the timeline. Days count from its first day; sizes are in px.
import {
  currentWork,
  groupBy,
  periodsOverlap,
  plannedWork,
  type Assignment,
  type Period,
  type Records,
  type Resource,
} from '@standmark/domain';
import { sizes, spacing } from '@theme/tokens';

/** A window narrower than this shows lists instead. */
export const TIMELINE_FROM = 700;
export const WEEKS_BEFORE_TODAY = 52;
export const DAYS = 7 * (WEEKS_BEFORE_TODAY + 105);
export const dayWidths = { weeks: 36, months: 12 };
export type Scale = keyof typeof dayWidths;

export const NAMES_WIDTH = 188;
const BAR_HEIGHT = sizes.target;
const BAR_GAP = spacing.xs;
const MOST_LANES = 3;
export const MOST_BARS = 300;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Overlapping work lies in `lanes` lanes, one above the other. */
export interface Slot {
  work: Assignment;
  index: number;
  lane: number;
  lanes: number;
}

export interface TimelineRow {
  resource: Resource;
  top: number;
  height: number;
}

function slotsOf(byDate: Assignment[]): Slot[] {
  let laneEnds: string[] = [];
  return byDate
    .map((work) => {
      if (laneEnds.every((end) => end < work.start)) laneEnds = [];
      const free = laneEnds.findIndex((end) => end < work.start);
      const lane = free < 0 ? laneEnds.length : free;
      laneEnds[lane] = work.end;
      return { work, lane, cluster: laneEnds };
    })
    .map(({ work, lane, cluster }, index) => ({ work, index, lane, lanes: cluster.length }));
}

/** A row grows for overlaps that are still to come; past ones share its height. */
export function rowsOf(records: Records, resources: Resource[], today: string) {
  let top = 0;
  return resources.map((resource): TimelineRow => {
    const slots = slotsOf(currentWork(records, resource.id, today));
    const lanes = slots.reduce(
      (most, slot) => (slot.work.end >= today ? Math.max(most, slot.lanes) : most),
      1,
    );
    const height = Math.min(lanes, MOST_LANES) * (BAR_HEIGHT + BAR_GAP) + 2 * BAR_GAP;
    top += height;
    return { resource, height, top: top - height };
  });
}

export const heightOf = (rows: TimelineRow[]) => rows.reduce((sum, row) => sum + row.height, 0);

export function laneBox(row: TimelineRow, { lane, lanes } = { lane: 0, lanes: 1 }) {
  const pitch = Math.min(BAR_HEIGHT + BAR_GAP, (row.height - 2 * BAR_GAP) / lanes);
  const first = row.top + (row.height - pitch * lanes + BAR_GAP) / 2;
  return { top: first + lane * pitch, height: Math.max(2, pitch - BAR_GAP) };
}

/** The bars to mount. Where there would be more than MOST_BARS, neighbours share one. */
export function barsIn(records: Records, rows: TimelineRow[], shown: Period) {
  const inView = rows.map((row) => ({
    row,
    slots: slotsOf(plannedWork(records, row.resource.id)).filter(({ work }) =>
      periodsOverlap(work, shown),
    ),
  }));
  const isCrowded = inView.reduce((count, { slots }) => count + slots.length, 0) > MOST_BARS;
  const perRow = Math.max(1, Math.floor(MOST_BARS / rows.length) - 1);
  return inView.flatMap(({ row, slots }) => {
    const span = (slots.at(-1)?.index ?? 0) - (slots[0]?.index ?? 0) + 1;
    const size = isCrowded ? Math.ceil(span / perRow) : 1;
    const groups = groupBy(slots, ({ index }) => Math.floor(index / size));
    return [...groups.values()].map((group) => ({ row, slots: group as [Slot, ...Slot[]] }));
  });
}
