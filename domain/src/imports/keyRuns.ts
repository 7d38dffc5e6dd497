// The keys of a log's stems or loads, as text. Machines count in even steps, so the list
// "7,500+100x3" stands for 7, 500, 600 and 700. A key may be longer than a double can hold.
import { importLimits } from './importLimits';

export interface KeyRun {
  first: bigint;
  last: bigint;
  step: bigint;
}

const RUN = /^(\d{1,40})(?:\+([1-9]\d{0,39})x([1-9]\d{0,6}))?$/;

export function formatKeys(keys: Iterable<bigint>) {
  const runs: KeyRun[] = [];
  for (const key of [...keys].sort((a, b) => (a < b ? -1 : 1))) {
    const run = runs.at(-1);
    if (key === run?.last) continue;
    if (run && (run.first === run.last || key - run.last === run.step)) {
      run.step = key - run.last;
      run.last = key;
    } else {
      runs.push({ first: key, last: key, step: 1n });
    }
  }
  return runs
    .map(({ first, last, step }) =>
      first === last ? `${first}` : `${first}+${step}x${(last - first) / step + 1n}`,
    )
    .join(',');
}

/** Nothing, unless the list is well formed, rising and within the limit. */
export function parseKeys(list: string) {
  const runs: KeyRun[] = [];
  let total = 0;
  for (const part of list.split(',')) {
    const [, start, stride = '1', count = '1'] = RUN.exec(part) ?? [];
    if (start === undefined) return undefined;
    const [first, step] = [BigInt(start), BigInt(stride)];
    total += Number(count);
    if (first <= (runs.at(-1)?.last ?? -1n) || total > importLimits.items) return undefined;
    runs.push({ first, step, last: first + step * (BigInt(count) - 1n) });
  }
  return runs;
}

/** The position of the first run that reaches `key`. */
function runReaching(runs: KeyRun[], key: bigint) {
  let [low, high] = [0, runs.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((runs[middle]?.last ?? key) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function hasKey(runs: KeyRun[], key: bigint) {
  const run = runs[runReaching(runs, key)];
  return run !== undefined && run.first <= key && (key - run.first) % run.step === 0n;
}

export function shareKey(some: KeyRun[], others: KeyRun[]) {
  return some.some(({ first, last, step }) => {
    const nearest = others[runReaching(others, first)];
    if (!nearest || nearest.first > last) return false;
    for (let key = first; key <= last; key += step) if (hasKey(others, key)) return true;
    return false;
  });
}
