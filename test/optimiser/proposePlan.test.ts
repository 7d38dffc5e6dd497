import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as fc from 'fast-check';
import { addDays, baselinePlan, measurePlan, proposePlan } from '@standmark/domain';
import { fleetCase, smallCase } from './cases';
import { brokenConstraints, compareScores, optimumOf, scoreOf } from './reference';

const MONDAY = '2027-03-01';
const here = { lat: 62, lng: 25 };
const maybe = (value, freq = 2) => fc.option(value, { nil: undefined, freq });
const day = fc.integer({ min: -10, max: 40 }).map((offset) => addDays(MONDAY, offset));
const position = fc.record({
  lat: fc.integer({ min: 600, max: 630 }).map((n) => n / 10),
  lng: fc.integer({ min: 24, max: 27 }),
});
const busy = fc
  .tuple(day, fc.nat(9), maybe(position))
  .map(([start, length, at]) => ({ start, end: addDays(start, length), position: at }));
const named = (prefix) => (items) =>
  items.map((item, index) => ({ ...item, id: `${prefix}${index}` }));

/** Also the odd: no working days, overlapping outages, leaders that share a resource or form a ring. */
const anyInput = fc.record({
  from: day,
  seed: fc.nat(),
  resources: fc
    .array(
      fc.record({
        workdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
        position: maybe(position),
        busy: fc.array(busy, { maxLength: 3 }),
      }),
      { maxLength: 3 },
    )
    .map(named('r')),
  jobs: fc
    .array(
      fc.record({
        position,
        due: day,
        earliest: maybe(day),
        latest: maybe(day),
        follows: maybe(fc.nat(4).map((index) => `j${index}`)),
        days: fc.dictionary(fc.constantFrom('r0', 'r1', 'r2'), fc.integer({ min: 1, max: 6 })),
      }),
      { maxLength: 9 },
    )
    .map(named('j')),
});

it('breaks no constraint, and is never worse than the baseline', () =>
  fc.assert(
    fc.asyncProperty(anyInput, async (input) => {
      const [proposal, baseline] = [await proposePlan(input), baselinePlan(input)];
      assert.deepEqual(
        [...brokenConstraints(input, proposal), ...brokenConstraints(input, baseline)],
        [],
      );
      assert.ok(
        compareScores(scoreOf(input, proposal.placed), scoreOf(input, baseline.placed)) <= 0,
      );
    }),
    { seed: 7, numRuns: 300 },
  ));

it('finds the optimum of small cases', async () => {
  for (const input of [1, 2, 3, 4].map(smallCase)) {
    assert.equal(
      compareScores(scoreOf(input, (await proposePlan(input)).placed), optimumOf(input)),
      0,
    );
  }
});

it('halves a fleet’s kilometres when the due dates leave room, the same way each time', async () => {
  const input = fleetCase(1, { blocks: 25, harvesters: 2, forwarders: 2, due: [1.5, 2] });
  const proposal = await proposePlan(input);
  assert.deepEqual(brokenConstraints(input, proposal), []);
  assert.ok(
    measurePlan(input, proposal.placed).km < measurePlan(input, baselinePlan(input).placed).km / 2,
  );
  assert.deepEqual(await proposePlan(input), proposal);
});

it('lets a quick forwarder end with its harvester, and says why the rest has no place', async () => {
  const job = (id, days, more = {}) => ({ id, position: here, due: '2027-04-01', days, ...more });
  const proposal = await proposePlan({
    from: '2027-03-04',
    seed: 1,
    resources: ['h', 'f'].map((id) => ({ id, workdays: [1, 2, 3, 4, 5] })),
    jobs: [
      job('cut', { h: 4 }),
      job('carry', { f: 2 }, { follows: 'cut' }),
      job('plant', {}),
      job('bog', { h: 3 }, { latest: '2027-03-07' }),
      job('bog out', { f: 1 }, { follows: 'bog' }),
    ],
  });
  assert.deepEqual(proposal, {
    placed: [
      { jobId: 'cut', resourceId: 'h', start: '2027-03-04', end: '2027-03-09' },
      { jobId: 'carry', resourceId: 'f', start: '2027-03-08', end: '2027-03-09' },
    ],
    unplaced: [
      { jobId: 'plant', reason: 'no_resource' },
      { jobId: 'bog', reason: 'no_room' },
      { jobId: 'bog out', reason: 'leader_unplaced' },
    ],
  });
});

it('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const shares = [];
  const onProgress = (share) => shares.push(share) === 2 && controller.abort();
  await assert.rejects(
    proposePlan(fleetCase(1, { blocks: 200, harvesters: 5, due: [1, 2] }), {
      signal: controller.signal,
      onProgress,
    }),
    /cancelled/,
  );
  assert.ok(shares.length === 2 && shares[0] < shares[1] && shares[1] < 1);
});
