import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { applyChange } from '@standmark/domain';
import { found, hire } from '../../dev/demo/member';
import { findPerson } from '../../server/src/db/accounts';
import { createPool } from '../../server/src/db/connection';
import { transact } from '../../server/src/sync/transaction';
import {
  anAssessment,
  anOrder,
  aResource,
  idOf,
  newPerson,
  setUpCompanies,
} from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, change, holdCompany, outcome, post, untilWaiting, update } from './support/calls';
import { setUpAssessableJob, setUpStrangers } from './support/world';

describe('Calls that race', { timeout: 120_000 }, () => {
  let server, team;
  before(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    team = await setUpCompanies(server.signIn);
  });
  after(() => server.stop());

  /** Every call is past its sign-in check before the first may write. They then go in order. */
  async function race(entries, companyIds = [team.admin.companyId]) {
    const locks = await Promise.all(companyIds.map((id) => holdCompany(server.databaseUrl, id)));
    const replies = [];
    for (const [who, request] of entries)
      await locks[0].untilWaiting(replies.push(call(server, who, request)));
    await Promise.all(locks.map(({ release }) => release()));
    return (await Promise.all(replies)).map(outcome);
  }

  const newcomer = () => newPerson(server.signIn);
  const edit = ({ id }, fields) => change(update('user', { id, ...fields }));
  const redeeming = async (admin, role = 'field') =>
    post('/invites/redeem', await admin.api.createInvite({ role }));

  it('give an invite to one person', async () => {
    const redeem = await redeeming(team.admin);
    assert.deepEqual(
      await race([
        [await newcomer(), redeem],
        [await newcomer(), redeem],
      ]),
      ['200', '404 invite_not_valid'],
    );
  });

  it('give a block one assessment', async () => {
    const { blockId } = await setUpAssessableJob(team);
    const entries = [team.planner, team.field].map((who) => [
      who,
      change(anAssessment({ blockId })),
    ]);
    assert.deepEqual(await race(entries), ['200', '409 conflict']);
  });

  it('leave one of two admins who both step down', async () => {
    const admins = [team.admin, await hire(team.admin, await newcomer(), 'admin')];
    assert.deepEqual(await race(admins.map((who) => [who, edit(who, { role: 'planner' })])), [
      '200',
      '422 last_admin',
    ]);
  });

  it('leave one of two admins who deactivate each other, and no code to come back with', async () => {
    const other = await hire(team.admin, await newcomer(), 'admin');
    const wayBack = await redeeming(other, 'admin');
    const status = 'deactivated';
    const entries = [
      [team.admin, edit(other, { status })],
      [other, edit(team.admin, { status })],
      [other, post('/invites', { role: 'admin' })],
    ];
    assert.deepEqual(await race(entries), ['200', '401 deactivated', '401 deactivated']);
    assert.equal(
      outcome(await call(server, await server.signIn(other), wayBack)),
      '404 invite_not_valid',
    );
  });

  it('judge a write by the role that its author has once it may write', async () => {
    const entries = [
      [team.admin, edit(team.planner, { role: 'field' })],
      [team.planner, change(aResource())],
    ];
    assert.deepEqual(await race(entries), ['200', '403 forbidden']);
  });

  it('bring a new link to a customer’s sync that was already waiting', async () => {
    const { api, companyId } = await found(await newcomer(), 'customer', { name: 'New Timber' });
    const { linkCode } = await api.replaceLinkCode(companyId);
    const waiting = api.pull({ since: (await api.pull({})).body.cursor, wait: 30 });
    await race([[team.admin, post('/customer-links', { linkCode })]]);
    assert.equal((await waiting).body.records.customerLink[0].contractorId, team.admin.companyId);
  });

  it('keep a commit out of a page that it overtakes, and tell the reader to go on', async (t) => {
    const { planner, admin } = team;
    const { cursor } = (await planner.api.pull({})).body;
    const [kept, renamed] = [aResource({ name: 'Kept' }), aResource()];
    await admin.save(renamed, kept);
    const overtaking = [
      update('resource', { id: idOf(renamed), name: 'Renamed' }),
      update('user', { id: planner.id, role: 'field' }),
      anOrder({ customerId: team.buyer.companyId }),
    ];

    const pool = createPool(server.databaseUrl, () => {});
    t.after(() => pool.$client.end());
    let pulling;
    const runtime = { db: pool, clock: () => new Date(), live: { announce() {} } };
    await transact(runtime, async ({ db, open }) => {
      // The pull reads the planner's access, and then waits for the feed.
      await db.$client.query('lock table feed');
      pulling = planner.api.pull({ since: cursor });
      await untilWaiting(db.$client, 1);
      const writer = await open(admin.companyId);
      const situation = writer.situation((await findPerson(db, admin.id)).actor);
      for (const edit of overtaking)
        writer.apply(
          (await writer.read((records) => applyChange(records, situation, edit))).writes,
        );
    });

    const first = (await pulling).body;
    assert.deepEqual([Object.keys(first.records), first.more], [['resource'], true]);
    assert.deepEqual(
      first.records.resource.map(({ name }) => name),
      ['Kept'],
    );
    const { records, more } = (await planner.api.pull({ since: first.cursor })).body;
    assert.deepEqual(
      [records.resource.at(-1).name, records.order, more],
      ['Renamed', undefined, false],
    );
  });

  it('let two seasonal workers swap companies', async () => {
    const teams = [team, await setUpCompanies(server.signIn)];
    const [first, second] = await Promise.all(
      teams.map((own) => setUpStrangers({ own, signIn: server.signIn })),
    );
    const entries = [
      [first.deactivated, await redeeming(teams[1].admin)],
      [second.deactivated, await redeeming(teams[0].admin)],
    ];
    assert.deepEqual(
      await race(
        entries,
        teams.map(({ admin }) => admin.companyId),
      ),
      ['200', '200'],
    );
  });
});
