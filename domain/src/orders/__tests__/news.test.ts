import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  afterOpening,
  afterSeeingAll,
  changes,
  firstLook,
  newsFor,
  RecordSet,
} from '@standmark/domain';
import { aNote, inDays, setUpJob } from '../../../../test/support/builders';
import { office, viewpointOf } from './office';

async function linesFor(person, look = firstLook(inDays(0))) {
  const { records, actor } = await viewpointOf(person);
  return newsFor(records, actor, look);
}

const gistFor = async (person, look?) =>
  (await linesFor(person, look)).map(({ kind, count }) => `${kind} ${count}`);

async function lookNow(person) {
  const { records, actor } = await viewpointOf(person);
  return afterSeeingAll(records, actor, firstLook(inDays(0)));
}

test('each role hears what others did, with bulk work on one line', async () => {
  const team = await office();
  await setUpJob(team, 'planned', { blocks: [{}, {}, {}] });
  assert.deepEqual(await gistFor(team.planner), ['order_sent 1']);
  assert.deepEqual(await gistFor(team.inspector), ['order_accepted 1', 'assigned 3']);
  assert.deepEqual(await gistFor(team.field), ['order_accepted 1', 'assigned 3']);
});

test('someone who looks for the first time gets one week of news', async () => {
  const team = await office();
  await setUpJob(team, 'received');
  assert.deepEqual(await gistFor(team.planner, firstLook(inDays(5))), ['order_sent 1']);
  assert.deepEqual(await gistFor(team.planner, firstLook(inDays(10))), []);
});

test('a note made weeks ago without a signal is news when it arrives', async () => {
  const team = await office();
  const { blockId } = await setUpJob(team, 'planned');
  const look = await lookNow(team.inspector);
  assert.deepEqual(await gistFor(team.inspector, look), []);
  await team.field.save({ ...aNote({ blockId }), madeAt: `${inDays(-20)}T08:00:00Z` });
  await team.field.save(aNote({ blockId, internal: true }));
  assert.deepEqual(await gistFor(team.inspector, look), ['note 1']);
});

test('a hazard heads the news, and opening a line clears only that line', async () => {
  const team = await office();
  const { blockId } = await setUpJob(team, 'planned');
  const look = await lookNow(team.field);
  await team.inspector.save(aNote({ blockId, kind: 'hazard' }));
  await team.inspector.save(aNote({ blockId }), aNote({ blockId }));
  await team.planner.save(changes.shelveBlock(blockId, 'Soft ground'));
  assert.deepEqual(await gistFor(team.field, look), ['note 1', 'block_shelved 1', 'note 2']);

  const [, , plainNotes] = await linesFor(team.field, look);
  const later = afterOpening(look, plainNotes);
  assert.deepEqual(await gistFor(team.field, later), ['note 1', 'block_shelved 1']);
  await team.inspector.save(aNote({ blockId }));
  assert.deepEqual(await gistFor(team.field, later), ['note 1', 'note 1', 'block_shelved 1']);
});

test('every event is news exactly once, however unevenly contractors are synced', () => {
  const actor = { id: 'reader', kind: 'customer', role: 'admin' };
  const step = fc.constantFrom('ahead', 'behind', 'openOne', 'seeAll');
  const property = fc.property(fc.array(step, { maxLength: 40 }), (steps) => {
    const records = new RecordSet();
    const clocks = { ahead: Date.parse('2027-03-02'), behind: Date.parse('2027-03-01') };
    for (const id of Object.keys(clocks)) records.set('order', id, { id, contractorId: id });
    let look = firstLook('2027-03-02');
    let told = 0;
    for (const [index, action] of [...steps, 'seeAll'].entries()) {
      const lines = newsFor(records, actor, look);
      if (action === 'seeAll') {
        told += lines.reduce((sum, { count }) => sum + count, 0);
        look = afterSeeingAll(records, actor, look);
      } else if (action === 'openOne' && lines[0]) {
        told += lines[0].count;
        look = afterOpening(look, lines[0]);
      } else if (action in clocks) {
        const at = new Date(++clocks[action]).toISOString();
        const event = { id: `${index}`, orderId: action, kind: 'moved', userId: 'other' };
        records.set('event', event.id, { ...event, createdAt: at, receivedAt: at });
      }
    }
    assert.equal(told, records.all('event').length);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
