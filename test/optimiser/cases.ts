// Seeded planning problems, for the tests and the benchmark.
import { randomLcg } from 'd3-random';
import { addDays } from '@standmark/domain';

const FROM = '2027-03-03';
const WEEKDAYS = [1, 2, 3, 4, 5];

function dice(seed) {
  const random = randomLcg(seed);
  // Neighbouring seeds give alike first numbers.
  for (let skipped = 0; skipped < 5; skipped++) random();
  const whole = (low, high) => low + Math.floor(random() * (high - low + 1));
  /** Anywhere in about 65 × 60 km. */
  const position = () => ({ lat: 62 + 0.6 * random(), lng: 25 + 1.2 * random() });
  return { whole, position, chance: (share) => random() < share };
}

/**
 * A contractor's blocks and machines. Due dates lie between the two `due` shares of the time that
 * all the work takes. With forwarders, each block is a harvester's job and a forwarder's after it.
 */
export function fleetCase(seed, { blocks, harvesters, forwarders = 0, due: [soonest, last] }) {
  const { whole, position } = dice(seed);
  const machines = (kind, count) =>
    Array.from({ length: count }, (_, index) => ({
      id: `${kind}${index}`,
      workdays: WEEKDAYS,
      position: position(),
      pace: whole(8, 12) / 10,
    }));
  const [cutters, carriers] = [machines('h', harvesters), machines('f', forwarders)];
  const horizon = (blocks * 3.5 * 1.4) / Math.min(harvesters, forwarders || harvesters);
  const jobs = Array.from({ length: blocks }, (_, index) => {
    const size = whole(1, 6);
    const site = {
      position: position(),
      due: addDays(FROM, whole(Math.round(soonest * horizon), Math.round(last * horizon))),
    };
    const daysOn = (fleet) =>
      Object.fromEntries(fleet.map(({ id, pace }) => [id, Math.max(1, Math.round(size * pace))]));
    const cut = { id: `cut${index}`, ...site, days: daysOn(cutters) };
    return forwarders
      ? [cut, { id: `carry${index}`, ...site, days: daysOn(carriers), follows: cut.id }]
      : [cut];
  });
  return { from: FROM, seed, resources: [...cutters, ...carriers], jobs: jobs.flat() };
}

/** Up to 8 jobs, with every kind of constraint. */
export function smallCase(seed) {
  const { whole, position, chance } = dice(seed + 1e6);
  const shape = chance(0.5)
    ? { blocks: whole(4, 7), harvesters: whole(1, 3) }
    : { blocks: whole(3, 4), harvesters: whole(1, 2), forwarders: whole(1, 2) };
  const input = fleetCase(seed, { ...shape, due: chance(0.5) ? [0.2, 1.1] : [0.8, 2.5] });
  const someDay = (low, high) => addDays(FROM, whole(low, high));
  for (const resource of input.resources) {
    const start = someDay(0, 14);
    if (chance(0.3)) resource.workdays = [...WEEKDAYS, 6];
    if (chance(0.4))
      resource.busy = [
        { start, end: addDays(start, whole(0, 5)), position: chance(0.5) ? position() : undefined },
      ];
  }
  for (const job of input.jobs) {
    if (chance(0.15)) job.earliest = someDay(1, 12);
    if (chance(0.15)) job.latest = someDay(8, 30);
  }
  return input;
}
