// The API as it is called by a client that knows only the documented calls and field names.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, it } from 'node:test';
import { changes } from '@standmark/domain';
import {
  aBlock,
  aLog,
  anAssignment,
  anOrder,
  aNote,
  aPlot,
  aResource,
  idOf,
  setUpCompanies,
  setUpJob,
} from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, change, outcome, photoUpload, picture, post, update } from './support/calls';

let server;
let team;
before(async () => {
  server = await startTestServer();
  team = await setUpCompanies(server.signIn);
});
after(() => server.stop());

async function done(who, request) {
  const { status, body } = await call(server, who, request);
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}
const recordOf = async (who, entity, id) => (await who.records()).get(entity, id);

it('takes an empty body, whatever type it claims', async () => {
  const empty = (url, type) => ({ method: 'POST', url, headers: { 'content-type': type } });
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const { orderId } = await setUpJob(team, 'draft');
    const sent = await done(team.inspector, empty(`/orders/${orderId}/send`, type));
    assert.equal(sent.status, 'received');
    const { body } = await call(server, team.planner, empty(`/orders/${orderId}/reject`, type));
    assert.deepEqual(body.fields, { reason: 'Fill this in' });
  }
});

it('reads null in a new record as left out', async () => {
  const order = anOrder({
    contractorId: team.admin.companyId,
    customerId: null,
    notes: null,
    targets: null,
  });
  const { notes, targets } = await done(team.inspector, change(order));
  assert.deepEqual([notes, targets], ['', {}]);
  const block = await done(team.inspector, change(aBlock({ orderId: idOf(order), areaHa: null })));
  assert.equal(block.areaHa.toFixed(1), '2.3');

  const { blockId } = await setUpJob(team, 'done');
  await team.field.save(
    ...[1, 2, 3].map(() => aPlot({ blockId, radiusM: null, notes: null, photoIds: null })),
  );
  const assessment = await done(
    team.planner,
    post('/assessments', {
      id: randomUUID(),
      blockId,
      verdict: 'accepted',
      comment: null,
      plotIds: null,
    }),
  );
  assert.deepEqual([assessment.avgStemsPerHa, assessment.comment], [1200, '']);

  const { body } = await call(server, team.field, change(aLog({ blockId, hours: null })));
  assert.deepEqual(body.fields, { hours: 'Fill this in' });
});

it('takes a whole record as an update, and judges only what differs in it', async () => {
  const { orderId, blockId } = await setUpJob(team, 'assigned');
  const whole = async (who, entity, id, edits) =>
    call(server, who, change(update(entity, { ...(await recordOf(who, entity, id)), ...edits })));

  assert.equal(
    (await whole(team.planner, 'order', orderId, { status: 'planned' })).body.status,
    'planned',
  );
  const start = { state: 'in_progress', shelvedReason: null };
  assert.equal(
    outcome(await whole(team.field, 'block', blockId, { ...start, areaHa: 9 })),
    '403 forbidden',
  );
  assert.equal((await whole(team.field, 'block', blockId, start)).body.state, 'in_progress');
  assert.equal(
    outcome(await whole(team.inspector, 'order', orderId, { notes: 'More' })),
    '422 order_not_draft',
  );

  const { id } = await team.field.api.me();
  assert.equal(
    (await whole(team.field, 'user', id, { name: 'Operator 2' })).body.name,
    'Operator 2',
  );
  assert.equal(outcome(await whole(team.field, 'user', id, { role: 'admin' })), '403 forbidden');
});

it('answers a step from a state that someone else has changed with the server’s block', async () => {
  const { blockId: id, assignmentIds } = await setUpJob(team, 'planned');
  const start = () => change({ ...changes.startBlock(id), base: { state: 'assigned' } });
  await team.planner.save(changes.remove('assignment', assignmentIds[0]));
  const lost = await call(server, team.admin, start());
  assert.deepEqual([outcome(lost), lost.body.record.state], ['409 conflict', 'open']);

  await team.planner.save(anAssignment({ blockId: id, resourceId: team.resourceId }));
  await done(team.field, start());
  assert.equal((await done(team.admin, start())).state, 'in_progress');

  assert.equal(
    (await done(team.field, change(update('block', { id, state: 'open' })))).state,
    'in_progress',
  );

  const shelve = (reason) =>
    change({ ...changes.shelveBlock(id, reason), base: { shelvedReason: null } });
  await done(team.planner, shelve('Too wet'));
  const second = await call(server, team.admin, shelve('Nesting'));
  assert.deepEqual(
    [outcome(second), second.body.record.shelvedReason],
    ['409 conflict', 'Too wet'],
  );
});

it('counts a forwarder’s wood as at roadside when the log names no stage', async () => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const forwarder = aResource({ type: 'forwarder' });
  await team.admin.save(forwarder);
  const logs = await team.field.save(
    ...[undefined, team.resourceId, idOf(forwarder)].map((resourceId) =>
      aLog({ blockId, resourceId }),
    ),
  );
  assert.deepEqual(
    logs.map(({ stage }) => stage),
    ['cut', 'cut', 'roadside'],
  );
});

it('dates a note anew when it becomes a hazard, but not for a corrected word', async () => {
  const { blockId } = await setUpJob(team, 'planned');
  const [note] = await team.field.save(aNote({ blockId }));
  const [reworded] = await team.field.save(changes.update('note', note, { text: 'Power line' }));
  const [hazard] = await team.field.save(changes.update('note', note, { kind: 'hazard' }));
  assert.equal(reworded.receivedAt, note.receivedAt);
  assert.ok(hazard.receivedAt > note.receivedAt);
});

it('keeps a photo’s time and place, whether they come before or after its plot', async () => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const file = await picture().jpeg().toBuffer();
  for (const who of [team.field, team.inspector]) {
    for (const isPhotoFirst of [true, false]) {
      const id = randomUUID();
      const details = { takenAt: '2027-01-05T08:00:00.000Z', lat: 62.24, lng: 25.74 };
      const photo = {
        entity: 'photo',
        op: 'create',
        payload: { id, localUri: 'file:///1.jpg', remoteKey: null, ...details },
      };
      const plot = aPlot({ blockId, photoIds: [id] });
      await who.save(...(isPhotoFirst ? [photo, plot] : [plot, photo]));
      await done(who, photoUpload(id, file));
      const { takenAt, lat, lng, remoteKey } = await recordOf(team.planner, 'photo', id);
      assert.deepEqual({ takenAt, lat, lng }, details);
      assert.ok(remoteKey);
    }
  }
});
