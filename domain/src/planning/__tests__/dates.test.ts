import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  changes,
  datesFromSequence,
  durationOf,
  flagsOf,
  inSequence,
  inverseOf,
  overlapsOf,
  placedAt,
  planChange,
  plannedWork,
  stretchedTo,
  suggestedDates,
  unplannedBlocks,
  workQueue,
} from '@standmark/domain';
import { isWorkday, workdaysIn, workPeriod } from '../workdays';
import { day, daysOf, desk, during, today } from './desk';

const idsOf = (work) => work.map(({ id }) => id);

test('a duration follows from the expected quantity, or else from the area', () => {
  const harvester = { type: 'harvester', module: 'harvesting' };
  const crew = { type: 'crew', module: 'improvement' };
  const measured = { areaHa: 4, expectedQuantity: 250, expectedUnit: 'm3' };
  assert.equal(durationOf(measured, harvester), 3);
  assert.equal(durationOf(measured, { ...harvester, dailyOutput: 250 }), 1);
  assert.equal(durationOf({ areaHa: 4 }, harvester), 5);
  assert.equal(durationOf(measured, { ...harvester, dailyOutput: 0.5, outputUnit: 'ha' }), 8);
  assert.equal(durationOf({ areaHa: 3 }, crew), 2);
  assert.equal(durationOf({ areaHa: 2.1 }, { ...crew, dailyOutput: 0.7, outputUnit: 'ha' }), 3);
});

test('a daily output must be in a unit of the resource’s module', () => {
  const { save, resource } = desk();
  assert.throws(
    () => save(changes.update('resource', resource(), { outputUnit: 'seedlings' })),
    /This unit is not used/,
  );
});

test('a period of working days agrees with counting them one by one', () => {
  const weeks = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  fc.assert(
    fc.property(weeks, fc.nat(6), fc.integer({ min: 1, max: 20 }), (workdays, from, days) => {
      const counted = Array.from({ length: 140 }, (_, index) => day(from + index)).filter((each) =>
        isWorkday({ workdays }, each),
      );
      const period = workPeriod({ workdays }, day(from), days);
      assert.deepEqual(period, { start: counted[0], end: counted[days - 1] });
      assert.equal(workdaysIn({ workdays }, period), days);
    }),
    { seed: 1 },
  );
});

test('the first free start skips other work, outages, weekends and unworkable days', () => {
  const { records, resource, block, assign } = desk();
  const harvester = resource({ outages: [during(4, 7)] });
  assign(block(), harvester, during(0, 1));
  const blocks = [block(), block(), block({ workableFrom: day(30) })];
  assert.deepEqual(suggestedDates(records, harvester, blocks, { today }).map(daysOf), [
    [8, 10],
    [11, 15],
    [30, 32],
  ]);
});

test('a quick forwarder is suggested so that it ends no sooner than the harvester', () => {
  const { records, resource, block, assign } = desk();
  const felled = block();
  assign(felled, resource(), during(0, 7));
  const forwarder = resource({ type: 'forwarder', dailyOutput: 180 });
  assert.deepEqual(suggestedDates(records, forwarder, [felled], { today }).map(daysOf), [[4, 7]]);
});

test('work that is added or moved in any order is listed by date, with no new dates on offer', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(20))), (steps) => {
      const { records, resource, block, assign, save } = desk();
      const harvester = resource();
      for (const [which, start] of steps) {
        const work = records.all('assignment')[which];
        if (work) save(changes.update('assignment', work, during(start, start)));
        else assign(block(), harvester, during(start, start));
      }
      assert.deepEqual(
        workQueue(records, harvester.id).waiting,
        plannedWork(records, harvester.id),
      );
      assert.equal(datesFromSequence(records, harvester, today), undefined);
    }),
    { seed: 1 },
  );
});

test('the dates offered for a new order follow it, keep lengths, overlap nothing and can be undone', () => {
  const queues = fc.array(
    fc.record({
      days: fc.integer({ min: 1, max: 6 }),
      rank: fc.nat(),
      pinned: fc.nat(4).map((roll) => roll === 1),
    }),
    { minLength: 2, maxLength: 7 },
  );
  fc.assert(
    fc.property(queues, (queue) => {
      const { records, resource, block, assign, edit } = desk();
      const harvester = resource();
      const started = assign(block({ state: 'in_progress' }), harvester, during(0, 1));
      const wanted = queue
        .map(({ days, rank, pinned }, index) => ({
          days,
          rank,
          work: assign(block(), harvester, {
            ...workPeriod(harvester, day(2 + 10 * index), days),
            pinned,
          }),
        }))
        .sort((a, b) => a.rank - b.rank);
      edit(
        inSequence(
          records,
          wanted.map(({ work }) => work),
        ),
      );
      assert.deepEqual(
        idsOf(workQueue(records, harvester.id).waiting),
        wanted.map(({ work }) => work.id),
      );

      const before = plannedWork(records, harvester.id);
      const offer = datesFromSequence(records, harvester, today) ?? {};
      const undo = inverseOf(records, offer);
      edit(offer);
      const [first, ...rest] = plannedWork(records, harvester.id);
      const free = (list) => idsOf(list.filter(({ pinned }) => !pinned));
      assert.deepEqual(first, started);
      assert.deepEqual(free(rest), free(wanted.map(({ work }) => work)));
      for (const { work, days } of wanted) {
        const now = records.get('assignment', work.id);
        assert.equal(workdaysIn(harvester, now), days);
        assert.deepEqual(overlapsOf(records, now), []);
        if (work.pinned) assert.deepEqual(daysOf(now), daysOf(work));
      }
      assert.equal(datesFromSequence(records, harvester, today), undefined);
      edit(undo);
      assert.deepEqual(plannedWork(records, harvester.id), before);
    }),
    { seed: 1 },
  );
});

test('started work can only get a new end, and an edit made before it started is a conflict', () => {
  const { records, resource, block, assign, amend, save } = desk();
  const [harvester, ridge] = [resource(), block()];
  const work = assign(ridge, harvester, during(0, 2));
  const move = planChange(records, { put: [placedAt(records, work, harvester, day(7))] });
  amend('block', ridge, { state: 'in_progress' });
  assert.throws(() => save(move), { status: 409 });
  assert.equal(placedAt(records, work, harvester, day(7)), undefined);
  assert.equal(stretchedTo(records, work, 'start', day(1)), undefined);
  assert.deepEqual(daysOf(stretchedTo(records, work, 'end', day(4))), [0, 4]);
});

test('a shelved block is neither planned nor waiting to be', () => {
  const { records, resource, block, assign } = desk();
  const [harvester, waiting] = [resource(), block()];
  block({ shelvedReason: 'Nesting' });
  assign(block({ shelvedReason: 'Soft ground' }), harvester, during(0, 2));
  const work = assign(block(), harvester, during(0, 2));
  assert.deepEqual(plannedWork(records, harvester.id), [work]);
  assert.deepEqual(flagsOf(records, work, today), []);
  assert.deepEqual(idsOf(unplannedBlocks(records)), [waiting.id]);
});

test('a block that a deleted resource never began waits to be planned again', () => {
  const { records, resource, block, assign, save } = desk();
  const [sold, missed] = [resource(), block()];
  assign(missed, sold, during(-5, -3));
  assert.deepEqual(unplannedBlocks(records), []);
  save(changes.remove('resource', sold.id));
  assert.deepEqual(idsOf(unplannedBlocks(records)), [missed.id]);
  assign(missed, resource(), during(0, 2));
  assert.deepEqual(unplannedBlocks(records), []);
});

test('flags name overlaps, outages, late days, workable dates and a forwarder that runs ahead', () => {
  const { records, resource, block, assign } = desk();
  const forwarder = resource({ type: 'forwarder', outages: [during(3, 3)] });
  const ridge = block({ dueDate: day(2), workableFrom: day(3) });
  const other = assign(block(), forwarder, during(0, 2));
  assign(ridge, resource(), during(3, 4));
  assert.deepEqual(flagsOf(records, assign(ridge, forwarder, during(2, 4)), today), [
    { kind: 'overlap', other },
    { kind: 'outOfService' },
    { kind: 'late', days: 2 },
    { kind: 'unworkable' },
    { kind: 'aheadOfHarvester' },
  ]);
});

test('logged pace flags the machine that will be late, and cut wood is not the forwarder’s pace', () => {
  const { records, resource, block, assign, add } = desk();
  const ridge = block({
    state: 'in_progress',
    dueDate: day(4),
    expectedQuantity: 400,
    expectedUnit: 'm3',
  });
  const cutting = assign(ridge, resource(), during(0, 2));
  const forwarding = assign(ridge, resource({ type: 'forwarder' }), during(0, 3));
  for (const [stage, quantity] of [
    ['cut', 150],
    ['roadside', 50],
  ])
    add('workLog', { blockId: ridge.id, date: today, unit: 'm3', stage, quantity });
  assert.deepEqual(flagsOf(records, cutting, today), []);
  assert.deepEqual(flagsOf(records, forwarding, today), [{ kind: 'slow', forecastEnd: day(9) }]);
});
