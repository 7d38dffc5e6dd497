import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  changes,
  copySource,
  draftChanges,
  needsRework,
  partyField,
  reworkDraftOf,
  reworkSource,
  workTypesWith,
} from '@standmark/domain';
import { found, link } from '../../../../dev/demo/member';
import {
  aNote,
  anOrder,
  idOf,
  inDays,
  newPerson,
  setUpJob,
} from '../../../../test/support/builders';
import { setUpRejectedJob, targets } from '../../../../test/support/rejectedJob';
import { office, viewpointOf } from './office';

/** Saves the editor's first step, as filled in from its source and then edited. */
async function saveDetails(person, { orderId, copyOf, reworkOf }, edits = {}) {
  const writer = await viewpointOf(person);
  const { records, actor } = writer;
  const source = reworkOf
    ? reworkSource(records, reworkOf)
    : copySource(records, orderId ?? copyOf);
  const { order } = source;
  const values = {
    partyId: order[partyField(actor)],
    workType: order.workType,
    dueDate: order.dueDate,
    notes: order.notes,
    targets: { stripRoadMaxM: null, ...order.targets },
    ...edits,
  };
  const seen = records.get('order', orderId);
  const draft = draftChanges(writer, values, { freshId: randomUUID(), seen, source });
  await person.save(...draft.requests);
  return { ...draft, records: await person.records() };
}

async function secondContractor(team, modules?) {
  const fields = { name: 'Second Harvesting', ...(modules && { modules }) };
  const admin = await found(await newPerson(team.signIn), 'contractor', fields);
  await link(admin, team.buyer);
  return admin.companyId;
}

const notesIn = (records, orderId) =>
  records
    .where('block', 'orderId', orderId)
    .flatMap(({ id }) => records.where('note', 'blockId', id))
    .map(({ text }) => text)
    .sort();

test('only work that both companies have switched on can be ordered', async () => {
  const team = await office();
  const planter = await secondContractor(team, ['improvement']);
  const { records, actor } = await viewpointOf(team.inspector);
  assert.deepEqual(workTypesWith(actor, records.get('company', planter)), ['improvement']);
});

test('editing a draft sends only what changed, and nothing when nothing did', async () => {
  const team = await office();
  const { orderId } = await setUpJob(team, 'draft', { order: { targets } });
  assert.deepEqual((await saveDetails(team.inspector, { orderId })).requests, []);
  const { requests } = await saveDetails(team.inspector, { orderId }, { notes: 'Gate code 41' });
  assert.deepEqual(
    requests.map(({ payload }) => payload),
    [{ id: orderId, notes: 'Gate code 41' }],
  );
});

test('switching the contractor moves a draft, its blocks and its notes to new ids', async () => {
  const team = await office();
  const partyId = await secondContractor(team);
  const first = await setUpJob(team, 'draft', { blocks: [{}, {}] });
  await team.inspector.save(aNote({ blockId: first.blockId, text: 'Ask for the key' }));
  const { records, orderId } = await saveDetails(team.inspector, first, { partyId });
  assert.deepEqual(
    records.all('order').map(({ id, contractorId }) => [id, contractorId]),
    [[orderId, partyId]],
  );
  assert.notEqual(orderId, first.orderId);
  assert.equal(records.all('block').filter(({ id }) => !first.blockIds.includes(id)).length, 2);
  assert.deepEqual(notesIn(records, orderId), ['Ask for the key']);
});

test('a draft with photos stays when it is copied to another contractor', async () => {
  const team = await office();
  const partyId = await secondContractor(team);
  const first = await setUpJob(team, 'draft');
  await team.inspector.save(aNote({ blockId: first.blockId, photoIds: [randomUUID()] }));
  const { records } = await saveDetails(team.inspector, first, { partyId });
  assert.equal(records.all('order').length, 2);
});

test('a copy starts afresh, with the own side’s pins and no quantity in the wrong unit', async () => {
  const team = await office();
  const blocks = [{ expectedQuantity: 300, instructions: 'Leave the aspens' }];
  const { orderId: copyOf, blockId } = await setUpJob(team, 'in_progress', { blocks });
  await team.inspector.save(
    aNote({ blockId, kind: 'hazard', text: 'Old well' }),
    aNote({ blockId, text: 'Looks good so far' }),
  );
  await team.planner.save(
    aNote({ blockId, kind: 'landing', text: 'Our landing' }),
    changes.shelveBlock(blockId, 'Soft ground'),
  );
  const copy = await saveDetails(team.inspector, { copyOf }, { workType: 'improvement' });
  const [{ id, orderId, boundary, areaHa, ...rest }] = copy.records.where(
    'block',
    'orderId',
    copy.orderId,
  );
  assert.deepEqual(rest, { name: 'Ridge 1', state: 'open', instructions: 'Leave the aspens' });
  assert.deepEqual(boundary, copy.records.get('block', blockId).boundary);
  assert.deepEqual(notesIn(copy.records, orderId), ['Old well']);
});

test('details typed for a draft that a colleague has sent become a new draft', async () => {
  const team = await office();
  const { orderId } = await setUpJob(team, 'received');
  const saved = await saveDetails(team.buyer, { orderId }, { notes: 'One more thing' });
  const { status, notes } = saved.records.get('order', saved.orderId);
  assert.deepEqual([status, notes], ['draft', 'One more thing']);
  assert.equal(saved.records.get('order', orderId).notes, '');
});

for (const role of ['inspector', 'planner']) {
  test(`rework ordered by the ${role} copies block, pins and targets, linked both ways`, async () => {
    const team = await office();
    const { blockId } = await setUpRejectedJob(team);
    await team.admin.save(aNote({ blockId, kind: 'access', text: 'Our shortcut', internal: true }));
    const draft = await saveDetails(team[role], { reworkOf: blockId }, { dueDate: inDays(9) });
    const { orderId } = draft;
    assert.equal(reworkDraftOf(draft.records, blockId).id, orderId);
    assert.ok(needsRework(draft.records, draft.records.get('block', blockId)));

    await team[role].save(changes.sendOrder(orderId));
    const records = await team.buyer.records();
    const order = records.get('order', orderId);
    assert.deepEqual(
      [order.reworkOf, order.targets, order.notes],
      [blockId, targets, 'Too dense in the north half'],
    );
    assert.equal(records.get('block', blockId).reworkOrderId, orderId);
    assert.deepEqual(notesIn(records, orderId), ['Power line along the east edge']);
    assert.equal(notesIn(await team.planner.records(), orderId).length, 2);
  });
}

test('a copy of a rework order that was turned down is rework too', async () => {
  const team = await office();
  const { blockId } = await setUpRejectedJob(team);
  const { orderId: copyOf } = await saveDetails(team.inspector, { reworkOf: blockId });
  await team.inspector.save(changes.sendOrder(copyOf));
  await team.planner.save(changes.rejectOrder(copyOf, 'Not before May'));
  const { records, orderId } = await saveDetails(team.inspector, { copyOf });
  assert.equal(records.get('order', orderId).reworkOf, blockId);
});

test('the customer of a phoned-in draft cannot be changed in place', async () => {
  const team = await office();
  const order = anOrder({ customerId: team.buyer.companyId });
  const payload = { id: idOf(order), customerId: randomUUID() };
  const [, { body }] = await team.planner.push(order, { entity: 'order', op: 'update', payload });
  assert.equal(body.code, 'party_fixed');
});
