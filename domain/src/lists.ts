export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);
export const mean = (values: readonly number[]) => sum(values) / values.length;

/** Sorts days, instants and ids, in no locale's order. */
export const compareText = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);

/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyFor: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyFor(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
