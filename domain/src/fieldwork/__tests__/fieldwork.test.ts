import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  blockProgress,
  hazardsOf,
  lastRadiusM,
  logDefaults,
  neighboursOf,
  nextStepOf,
  RecordSet,
  refinesFix,
  stragglersOf,
} from '../..';

function site(workType = 'harvesting', blockFields = {}) {
  const records = new RecordSet();
  let minute = 0;
  function add(entity, fields) {
    const createdAt = new Date(Date.UTC(2027, 2, 1, 8, minute++)).toISOString();
    const record = { id: randomUUID(), blockId: 'block', createdAt, ...fields };
    records.set(entity, record.id, record);
    return record;
  }
  const order = add('order', { workType, status: 'in_progress' });
  const block = add('block', { id: 'block', orderId: order.id, areaHa: 4, ...blockFields });
  const own = (id, type, fields = {}) =>
    add('resource', { id, type, status: 'active', module: workType, ...fields });
  function assign(id, type) {
    own(id, type);
    add('assignment', { resourceId: id, resourceName: id });
  }
  const log = (quantity, stage, fields = {}) =>
    add('workLog', { userId: 'me', unit: 'm3', quantity, stage, ...fields });
  return { records, order, block, add, own, assign, log };
}

describe('progress', () => {
  it('counts each cubic metre in its own stage, and in no total', () => {
    const logs = fc.array(fc.tuple(fc.nat(500), fc.constantFrom('cut', 'roadside')));
    fc.assert(
      fc.property(logs, (entries) => {
        const { records, block, log } = site('harvesting', {
          expectedQuantity: 200,
          expectedUnit: 'm3',
        });
        const totals = { cut: 0, roadside: 0 };
        for (const [quantity, stage] of entries) totals[stage] += log(quantity, stage).quantity;
        assert.deepEqual(
          blockProgress(records, block).map(({ stage, logged, share }) => [stage, logged, share]),
          Object.entries(totals).map(([stage, total]) => [stage, total, total / 200]),
        );
      }),
      { seed: 1 },
    );
  });

  it('leads with the expected unit, and sets hectares against the area', () => {
    const { records, block, log } = site('management', {
      expectedQuantity: 8000,
      expectedUnit: 'seedlings',
    });
    log(1, undefined, { unit: 'ha' });
    assert.deepEqual(
      blockProgress(records, block).map(({ unit, share }) => `${share} ${unit}`),
      ['0 seedlings', '0.25 ha'],
    );
  });
});

describe('a new log', () => {
  it('takes the only assigned resource, then the last one that the user can still use', () => {
    const { records, block, order, assign, own, log } = site();
    const defaults = () => logDefaults(records, 'me', block, order);
    assign('H1', 'harvester');
    assert.deepEqual(defaults(), { unit: 'm3', resourceId: 'H1', stage: 'cut' });
    assign('F1', 'forwarder');
    assert.deepEqual(defaults(), { unit: 'm3', resourceId: undefined, stage: 'cut' });
    own('H2', 'harvester', { status: 'inactive' });
    log(5, 'roadside', { resourceId: 'F1', blockId: 'another' });
    log(5, 'cut', { resourceId: 'H2' });
    log(5, 'cut', { resourceId: 'H1', userId: 'colleague' });
    assert.deepEqual(defaults(), { unit: 'm3', resourceId: 'F1', stage: 'roadside' });
  });

  it('is in hectares for management and in seedlings for improvement', () => {
    const unitOf = ({ records, block, order }) => logDefaults(records, 'me', block, order).unit;
    assert.deepEqual([site('management'), site('improvement')].map(unitOf), ['ha', 'seedlings']);
  });
});

describe('before a block is marked done', () => {
  it('a forwarder is named until it has caught up', () => {
    const { records, block, assign, log } = site();
    assign('H1', 'harvester');
    assign('F1', 'forwarder');
    log(100, 'cut');
    assert.deepEqual(stragglersOf(records, block), [{ id: 'F1', name: 'F1' }]);
    log(60, 'roadside', { resourceId: 'F1' });
    assert.deepEqual(stragglersOf(records, block), [{ id: 'F1', name: 'F1', behindM3: 40 }]);
    log(39.8, 'roadside');
    assert.deepEqual(stragglersOf(records, block), []);
  });

  it('a log without a resource does not speak for one of two crews', () => {
    const { records, block, assign, log } = site('management');
    assign('A', 'crew');
    log(1, undefined, { unit: 'ha' });
    assert.deepEqual(stragglersOf(records, block), []);
    assign('B', 'crew');
    log(1, undefined, { unit: 'ha', resourceId: 'A' });
    assert.deepEqual(stragglersOf(records, block), [{ id: 'B', name: 'B' }]);
  });
});

it('offers each role the step that the block is waiting for', () => {
  const { records, block, order, add } = site();
  add('assessment', { verdict: 'rejected' });
  const actors = [
    { kind: 'contractor', role: 'planner' },
    { kind: 'contractor', role: 'field' },
    { kind: 'customer', role: 'admin' },
  ];
  const steps = (fields, status = 'planned') =>
    actors
      .map(
        (actor) => nextStepOf(records, actor, { ...block, ...fields }, { ...order, status }) ?? '-',
      )
      .join(' ');
  assert.equal(steps({ state: 'open' }), 'assign - -');
  assert.equal(steps({ state: 'open' }, 'rejected'), '- - -');
  assert.equal(steps({ state: 'assigned' }), 'start start -');
  assert.equal(steps({ state: 'assigned', shelvedReason: 'Wet' }), 'unshelve - -');
  assert.equal(steps({ state: 'in_progress', shelvedReason: 'Wet' }), 'unshelve log -');
  assert.equal(steps({ state: 'in_progress' }), 'finish finish -');
  assert.equal(steps({ state: 'assessed' }), 'rework log rework');
  assert.equal(steps({ state: 'assessed', reworkOrderId: 'next' }), 'log log -');
});

it('lists hazards before protected spots, and no other notes', () => {
  const { records, add } = site();
  const kinds = { line: 'hazard', nest: 'protected', pile: 'landing', cliff: 'hazard' };
  for (const [text, kind] of Object.entries(kinds)) add('note', { text, kind });
  assert.deepEqual(
    hazardsOf(records, 'block').map(({ text }) => text),
    ['cliff', 'line', 'nest'],
  );
});

it('starts a plot with the radius last used in the block', () => {
  const { records, add } = site();
  assert.equal(lastRadiusM(records, 'block'), 5.64);
  for (const radiusM of [7.98, 3.99]) add('qualityPlot', { radiusM });
  assert.equal(lastRadiusM(records, 'block'), 3.99);
});

it('lets only a more exact fix of the same spot move a plot', () => {
  const held = { lat: 62.24, lng: 25.74, accuracyM: 20 };
  const north = (metres, accuracyM) => ({ ...held, lat: held.lat + metres / 111_400, accuracyM });
  assert.deepEqual(
    [north(15, 4), north(1, 20), north(60, 4)].map((fix) => refinesFix(held, fix)),
    [true, false, false],
  );
});

it('finds the blocks within 2 km, the nearest first', () => {
  const at = (lat) => ({ boundary: [{ lat, lng: 25.74 }] });
  const { records, block, add } = site('harvesting', at(62.24));
  for (const lat of [62.25, 62.3, 62.238]) add('block', { id: String(lat), ...at(lat) });
  assert.deepEqual(
    neighboursOf(records, block).map(({ id }) => id),
    ['62.238', '62.25'],
  );
});
