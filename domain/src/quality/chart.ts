// Where the marks of the two sides' chart go, for the screen and the PDF alike.
import { groupBy } from '../lists';
import type { SideComparison, TargetRange } from './results';

const MOST_TICKS = 4;
/** Equal plots are stacked, up to this many. */
const STACK_HEIGHT = 4;

function ticksBetween(low: number, high: number) {
  const least = (high - low) / MOST_TICKS;
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * ([1, 2, 3, 5].find((each) => each * magnitude >= least) ?? 10);
  const ticks: number[] = [];
  for (let tick = Math.max(0, Math.ceil(low / step)) * step; tick <= high; tick += step)
    ticks.push(tick);
  return ticks;
}

/** Places run from 0 to 1 along the axis; a dot's `lift` is in dots above its row's middle. */
export function densityChart({ sides }: SideComparison, { min, max }: TargetRange) {
  const values = sides.flatMap(({ plots }) => plots.map((plot) => plot.stemsPerHa));
  const ends = sides.flatMap(({ density: { interval } }) => [interval?.lower, interval?.upper]);
  const marks = [...values, ...ends, min, max].flatMap((mark) => mark ?? []);
  const [lowest, highest] = [Math.min(...marks), Math.max(...marks)];
  const room = Math.max(40, (highest - lowest) / 10);
  const [low, high] = [Math.max(lowest - room, -room / 4), highest + room];
  const at = (value: number) => Math.min(1, Math.max(0, (value - low) / (high - low)));
  const span = (lower: number, upper: number) => ({
    from: at(lower),
    width: at(upper) - at(lower),
  });
  return {
    ticks: ticksBetween(low, high).map((value) => ({ value, at: at(value) })),
    band: min === undefined && max === undefined ? undefined : span(min ?? low, max ?? high),
    rows: sides.map(({ side, plots, density: { value, interval } }) => ({
      side,
      mean: value,
      bar: interval && span(interval.lower, interval.upper),
      dots: [...groupBy(plots, (plot) => Math.round(plot.stemsPerHa))].flatMap(([stems, equal]) =>
        equal
          .slice(0, STACK_HEIGHT)
          .map((_, index, stack) => ({ at: at(stems), lift: index - (stack.length - 1) / 2 })),
      ),
    })),
  };
}

export type DensityChart = ReturnType<typeof densityChart>;
