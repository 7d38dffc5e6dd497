import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, it } from 'node:test';
import { changes, entities, recordSchemas } from '@standmark/domain';
import { refusedWith } from '../contract/backends';
import * as build from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, post, update } from './support/calls';
import { roles, setUpAssessableJob, setUpWorld } from './support/world';

let server, world, own, job;
before(async () => {
  server = await startTestServer();
  world = await setUpWorld(server.signIn);
  ({ own, job } = world);
});
after(() => server.stop());

const on = (side, ...names) => names.map((role) => `${side} ${role}`);
const crew = on('own', 'admin', 'planner', 'field');
const customer = on('own', 'buyer', 'inspector');
const both = [...crew, ...customer];

it('syncs each kind of record to those that it is for, and to nobody else', async () => {
  const draft = await build.setUpJob(own, 'draft');
  const received = await build.setUpJob(own, 'received');
  const invite = (member) => member.api.createInvite({ role: 'admin' }).then(({ id }) => id);
  const known = await own.admin.records();
  const rows = [
    ['company', own.admin.companyId, [...both, 'planter', ...on('linked', 'buyer', 'inspector')]],
    [
      'company',
      own.buyer.companyId,
      [...both, 'planter', ...on('linked', 'admin', 'planner', 'field')],
    ],
    ['user', own.planner.id, [...crew, 'planter']],
    ['user', own.inspector.id, customer],
    ['invite', await invite(own.admin), ['own admin']],
    ['invite', await invite(own.buyer), ['own buyer']],
    [
      'customerLink',
      known.where('customerLink', 'customerId', own.buyer.companyId)[0].id,
      [...both, 'planter'],
    ],
    ['resource', own.resourceId, [...crew, 'planter']],
    ['order', draft.orderId, customer],
    ['block', draft.blockId, customer],
    ['order', received.orderId, [...customer, 'own admin', 'own planner']],
    ['block', received.blockId, [...customer, 'own admin', 'own planner']],
    ['order', job.orderId, both],
    ['block', job.blockId, both],
    ['assignment', job.assignmentIds[0], both],
    ['workLog', job.logId, both],
    ['qualityPlot', job.plotId, both],
    ['assessment', job.assessmentId, both],
    ['note', job.noteId, both],
    ['note', job.crewNoteId, crew],
    ['note', job.buyerNoteId, customer],
    ['photo', job.photoId, both],
    ['photo', job.crewPhotoId, crew],
    ['photo', job.buyerPhotoId, customer],
    ['event', known.where('event', 'blockId', job.blockId)[0].id, both],
  ];
  const devices = [['planter', await world.planter.records()]];
  for (const side of ['own', 'linked', 'unrelated'])
    for (const role of roles) devices.push([`${side} ${role}`, await world[side][role].records()]);

  assert.deepEqual(new Set(rows.map(([entity]) => entity)), new Set(entities));
  for (const [entity, id, readers] of rows) {
    const holders = devices
      .filter(([, records]) => records.get(entity, id))
      .map(([label]) => label);
    assert.deepEqual([entity, new Set(holders)], [entity, new Set(readers)]);
  }
});

it('keeps hours from customers and link codes from contractors, also in a conflict', async () => {
  const log = (await own.buyer.records()).get('workLog', job.logId);
  const copy = (await own.admin.records()).get('company', own.buyer.companyId);
  assert.deepEqual([log.quantity, log.hours, copy.linkCode], [96, undefined, undefined]);
  const [right, wrong] = await own.buyer.push(
    ...[8, 7].map((hours) => changes.create('workLog', { ...log, hours })),
  );
  assert.deepEqual([right.status, right.body], [wrong.status, wrong.body]);
  assert.equal(right.body.record?.hours, undefined);
});

it('gives nothing for another company’s cursor, and tells only its readers of a removal', async () => {
  const { cursor } = (await own.admin.api.pull({ maxBytes: 1000 })).body;
  const { orderId } = await build.setUpJob(own, 'draft');
  const readers = [own.buyer, own.admin, world.linked.buyer, world.linked.admin];
  const pages = await Promise.all(readers.map(({ api }) => api.pull({})));
  await own.inspector.save(changes.remove('order', orderId));
  for (const [index, { api }] of readers.entries()) {
    const { removed } = (await api.pull({ since: pages[index].body.cursor })).body;
    assert.deepEqual(removed.order, index === 0 ? [orderId] : undefined);
  }

  const [scope] = pages[3].body.cursor.split('~');
  const { body } = await world.linked.admin.api.pull({ since: cursor.replace(/^[^~]*/, scope) });
  assert.deepEqual([body.reset, body.records.order], [true, undefined]);
});

it('takes no owner, state or computed figure from a payload', async () => {
  const outsider = world.unrelated.admin;
  const owners = [
    'companyId',
    'byCompanyId',
    'userId',
    'byUserId',
    'spaceId',
    'managedBy',
    'reworkOrderId',
    'ownerId',
  ];
  const texts = [
    'userName',
    'byUserName',
    'resourceName',
    'recordedBy',
    'remoteKey',
    'authSubject',
    'linkCode',
  ];
  const figures = ['stemsPerHa', 'avgStemsPerHa', 'damagePct', 'plotCount', 'number', 'revision'];
  const forged = Object.fromEntries([
    ...[...owners, ...texts].map((field) => [field, outsider.companyId]),
    ...figures.map((field) => [field, 77]),
  ]);
  const { blockId } = await setUpAssessableJob(own);
  const order = build.anOrder({
    contractorId: own.admin.companyId,
    customerId: world.linked.buyer.companyId,
    status: 'completed',
  });
  const created = [
    [own.planner, build.aResource()],
    [own.inspector, order],
    [own.inspector, build.aBlock({ orderId: build.idOf(order), state: 'assessed' })],
    [
      own.planner,
      build.anAssignment({
        ...(await build.setUpJob(own, 'received')),
        resourceId: own.resourceId,
      }),
    ],
    ...[build.aLog, build.aPlot, build.aNote].map((builder) => [own.field, builder({ blockId })]),
  ];
  const tries = [
    ...created.flatMap(([who, made]) => [
      [who, made],
      [who, update(made.entity, { id: build.idOf(made) })],
    ]),
    [own.field, build.anAssessment({ blockId })],
    [own.field, changes.create('photo', { id: randomUUID() })],
    [own.field, update('user', { id: own.field.id, name: 'Renamed' })],
    [own.buyer, update('company', { id: own.buyer.companyId, kind: 'contractor' })],
  ];
  const stored = {};
  for (const [who, { entity, op, payload }] of tries) {
    const [reply] = await who.save({ entity, op, payload: { ...forged, ...payload } });
    stored[entity] = recordSchemas[entity].parse(reply);
    for (const [field, value] of Object.entries(forged))
      assert.notEqual(reply[field], value, `${op} ${entity}.${field}`);
  }
  assert.deepEqual(
    [stored.order.customerId, stored.order.status, stored.block.state, stored.company.kind],
    [own.buyer.companyId, 'draft', 'open', 'customer'],
  );
});

it('lets nobody jump to a state or take a role', async () => {
  const { orderId, blockId } = await build.setUpJob(own, 'planned');
  for (const status of ['draft', 'in_progress', 'completed'])
    await refusedWith(
      own.admin.save(update('order', { id: orderId, status })),
      422,
      'state_not_settable',
    );
  await refusedWith(
    own.admin.save(update('block', { id: blockId, state: 'assessed' })),
    422,
    'state_not_settable',
  );
  await refusedWith(own.admin.save(changes.finishBlock(blockId)), 422, 'block_not_started');
  await refusedWith(
    own.planner.save(update('user', { id: own.planner.id, role: 'admin' })),
    403,
    'forbidden',
  );
  await refusedWith(
    own.buyer.save(update('user', { id: own.inspector.id, role: 'planner' })),
    422,
    'role_not_available',
  );

  const { code } = await own.admin.api.createInvite({
    role: 'field',
    companyId: world.unrelated.admin.companyId,
  });
  const { body } = await call(
    server,
    await build.newPerson(server.signIn),
    post('/invites/redeem', { code, role: 'admin' }),
  );
  assert.deepEqual([body.role, body.companyId], ['field', own.admin.companyId]);
});
