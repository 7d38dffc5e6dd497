import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  blocksToPropose,
  flagsOf,
  isForwarding,
  isProposalStale,
  isWorkday,
  measureWork,
  planChange,
  proposeWork,
  staysPut,
  suggestedDates,
} from '@standmark/domain';
import { square } from '../../../../test/support/builders';
import { day, daysOf, desk, during, today } from './desk';

const idsOf = (list) => list.map(({ id }) => id);

function propose(records, replanResourceId?) {
  const blockIds = idsOf(blocksToPropose(records, { replanResourceId }, today));
  const resourceIds = idsOf(records.all('resource'));
  return proposeWork(
    records,
    { from: today, resourceIds, blockIds, replanResourceId },
    { newId: randomUUID },
  );
}

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const fleets = fc.array(
  fc.record({
    type: fc.constantFrom('harvester', 'harvester', 'forwarder', 'forwarder', 'crew'),
    status: fc.constantFrom('active', 'active', 'active', 'inactive'),
    pace: fc.constantFrom(0.5, 1, 3),
    workdays: maybe(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2 })),
    outages: fc.array(
      fc.nat(20).map((start) => during(start, start + 3)),
      { maxLength: 2 },
    ),
  }),
  { minLength: 3, maxLength: 6 },
);
const plans = fc.constantFrom('none', 'free', 'pinned');
const sites = fc.array(
  fc.record({
    workType: fc.constantFrom('harvesting', 'harvesting', 'management'),
    areaHa: fc.integer({ min: 1, max: 6 }),
    boundary: fc
      .tuple(fc.nat(30), fc.nat(30))
      .map(([north, east]) => square(62 + north / 100, 25 + east / 50)),
    dueDate: fc.nat(40).map(day),
    workableFrom: maybe(fc.nat(10).map(day)),
    workableUntil: maybe(fc.integer({ min: 10, max: 60 }).map(day)),
    before: fc.record({
      lead: plans,
      forward: plans,
      isStarted: fc.nat(5).map((roll) => roll === 1),
    }),
  }),
  { minLength: 2, maxLength: 6 },
);

function companyWith(fleet, blocks) {
  const company = desk();
  const resources = fleet.map(({ pace, status, ...fields }) =>
    company.resource({
      ...fields,
      module: fields.type === 'crew' ? 'management' : 'harvesting',
      dailyOutput: pace,
      outputUnit: 'ha',
    }),
  );
  for (const { before, ...fields } of blocks) {
    const block = company.block(fields);
    const parts =
      fields.workType === 'harvesting'
        ? { harvester: before.lead, forwarder: before.forward }
        : { crew: before.lead };
    for (const [type, plan] of Object.entries(parts)) {
      const resource = resources.find((each) => each.type === type);
      if (!resource || plan === 'none') continue;
      const [{ start, end }] = suggestedDates(company.records, resource, [block], { today });
      company.assign(block, resource, { start, end, pinned: plan === 'pinned' });
      if (before.isStarted) company.amend('block', block, { state: 'in_progress' });
    }
  }
  fleet.forEach(({ status }, index) => company.amend('resource', resources[index], { status }));
  return company;
}

test('any proposal applies whole, breaks no constraint and leaves started and pinned work alone', () =>
  fc.assert(
    fc.asyncProperty(fleets, sites, async (fleet, blocks) => {
      const { records, save } = companyWith(fleet, blocks);
      const asked = blocksToPropose(records, {}, today);
      const proposal = await propose(records);
      const { put, unplaced, baseline } = proposal;
      const left = unplaced.map(({ blockId }) => blockId);
      const staying = records
        .all('assignment')
        .filter((work) => staysPut(records, work) || left.includes(work.blockId));
      assert.equal(isProposalStale(records, proposal), false);
      if (baseline.isComplete) assert.ok(measureWork(proposal, put).lateDays <= baseline.lateDays);
      assert.deepEqual(
        [...new Set(put.map(({ blockId }) => blockId)), ...left].sort(),
        idsOf(asked).sort(),
      );

      save(planChange(proposal.seen, { put }));
      for (const work of staying) assert.deepEqual(records.get('assignment', work.id), work);
      for (const work of put) {
        const resource = records.get('resource', work.resourceId);
        assert.ok(isWorkday(resource, work.start) && isWorkday(resource, work.end));
        assert.deepEqual(
          flagsOf(records, work, today).filter(({ kind }) => kind !== 'late'),
          [],
        );
        const team = records.where('assignment', 'blockId', work.blockId);
        const [lead, ...others] = team.filter((each) => !isForwarding(records, each));
        const forwarding = team.find((each) => isForwarding(records, each));
        assert.ok(lead && others.length === 0);
        if (forwarding) assert.ok(forwarding.start >= lead.start && forwarding.end >= lead.end);
        else if (resource.module === 'harvesting')
          assert.ok(!fleet.some(({ type, status }) => type === 'forwarder' && status === 'active'));
      }
    }),
    { seed: 1, numRuns: 60 },
  ));

test('replanning moves the stranded work with its forwarding, and nothing else', async () => {
  const { records, resource, block, assign, amend } = desk();
  const [harvester, forwarder] = [resource(), resource({ type: 'forwarder' })];
  const [stranded, later] = [block(), block()];
  const cutting = assign(stranded, harvester, during(0, 1));
  const forwarding = assign(stranded, forwarder, during(1, 2));
  assign(later, harvester, during(21, 23));
  amend('resource', harvester, { outages: [during(0, 6)] });
  const { put } = await propose(records, harvester.id);
  assert.deepEqual(idsOf(put), [cutting.id, forwarding.id]);
  assert.deepEqual(put.map(daysOf), [
    [7, 8],
    [7, 8],
  ]);
});

test('a block that cannot be placed says why', async () => {
  const { records, resource, block } = desk();
  resource();
  const [thawing, tending] = [block({ workableUntil: day(1) }), block({ workType: 'management' })];
  assert.deepEqual((await propose(records)).unplaced, [
    { blockId: thawing.id, reason: 'no_room' },
    { blockId: tending.id, reason: 'no_resource' },
  ]);
});

test('a proposal goes stale when what it rests on changes, and not for other work', async () => {
  const meanwhile = [
    [true, ({ assign, block }, harvester) => assign(block(), harvester, during(1, 2))],
    [true, ({ amend }, harvester) => amend('resource', harvester, { outages: [during(0, 9)] })],
    [true, ({ amend }, _harvester, ridge) => amend('block', ridge, { shelvedReason: 'Wet' })],
    [
      false,
      ({ assign, block, resource }) =>
        assign(block({ workType: 'management' }), resource({ module: 'management' }), during(0, 2)),
    ],
  ];
  for (const [isStale, change] of meanwhile) {
    const company = desk();
    const [harvester, ridge] = [company.resource(), company.block()];
    const proposal = await propose(company.records);
    change(company, harvester, ridge);
    assert.equal(isProposalStale(company.records, proposal), isStale);
  }
});
