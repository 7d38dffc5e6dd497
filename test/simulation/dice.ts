import { createHash } from 'node:crypto';
import { randomLcg } from 'd3-random';

/** Every choice of a history, from its seed. */
export function diceFor(seed) {
  // Neighbouring seeds would otherwise start with nearly the same numbers.
  const next = randomLcg(createHash('sha256').update(String(seed)).digest().readUInt32BE());
  const below = (limit) => Math.floor(next() * limit);
  const pick = (items) => items[below(items.length)];
  let serial = 0;
  return {
    below,
    pick,
    chance: (probability) => next() < probability,
    /** One of the keys, as often as its weight says. */
    weighted: (weights) =>
      pick(Object.keys(weights).flatMap((key) => Array(weights[key]).fill(key))),
    id: () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => below(16).toString(16)),
    serial: () => ++serial,
  };
}
