import assert from 'node:assert/strict';
import { connect, createServer } from 'node:net';
import { after, before, describe, it } from 'node:test';
import { Client } from 'pg';
import { query } from '../../dev/server/database';
import { aResource, idOf, setUpCompanies } from '../support/builders';
import { createScratchStore } from '../support/scratchStore';
import { startTestServer } from '../support/testServer';
import { call, change, get, holdCompany, outcome, post, until } from './support/calls';
import { listenOnLoopback } from './support/google';

/** Stands between the server and PostgreSQL, and drops connections as a restart does. */
async function createLink(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const state = { isDown: false, dropsAtBegin: false };
  const relay = createServer({ noDelay: true }, (near) => {
    if (state.isDown) return near.resetAndDestroy();
    const far = connect({ ...target, noDelay: true });
    const drop = () => [near, far].forEach((socket) => socket.destroy());
    for (const socket of [near, far]) sockets.add(socket.on('error', drop).on('close', drop));
    near.on('data', (bytes) => state.dropsAtBegin && bytes.includes('begin') && drop());
    near.pipe(far).pipe(near);
  });
  const url = new URL(`postgres://127.0.0.1:${await listenOnLoopback(relay)}/${database}`);
  return {
    state,
    databaseUrl: Object.assign(url, { username: user, password: password ?? '' }).href,
    dropAll: () => sockets.forEach((socket) => socket.destroy()),
    close: () => relay.close(),
  };
}

describe('When PostgreSQL goes away', { timeout: 120_000 }, () => {
  const log = [];
  let store, link, server, team;
  before(async () => {
    store = await createScratchStore();
    link = await createLink(store.databaseUrl);
    const logger = { level: 'info', stream: { write: (line) => log.push(line) } };
    server = await startTestServer({ databaseUrl: link.databaseUrl, logger });
    team = await setUpCompanies(server.signIn);
  });
  after(async () => {
    await server.stop();
    link.close();
    await store.remove();
  });

  const ask = async (request) => outcome(await call(server, team.admin, request));

  it('answers 503, and carries on with writes and live updates once it is back', async () => {
    const { cursor } = (await team.planner.api.pull({})).body;
    const resource = aResource();
    const write = change(resource);
    const lock = await holdCompany(store.databaseUrl, team.admin.companyId);
    const interrupted = ask(write);
    await lock.untilWaiting(1);
    link.state.isDown = true;
    await query(
      store.databaseUrl,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    assert.equal(await interrupted, '503 unavailable');
    link.dropAll();
    await lock.release();
    for (const request of [get('/health'), get('/sync'), write])
      assert.equal(await ask(request), '503 unavailable');
    const logged = log.length;
    await until(() =>
      log.slice(logged).some((line) => line.includes('Database connection trouble')),
    );

    link.state.isDown = false;
    const waiting = team.planner.api.pull({ since: cursor, wait: 50 });
    assert.deepEqual([await ask(get('/health')), await ask(write)], ['200', '200']);
    assert.equal((await waiting).body.records.resource[0].id, idOf(resource));
  });

  it('does not run out of connections when they die at BEGIN', async () => {
    link.state.dropsAtBegin = true;
    for (let tries = 0; tries < 25; tries++)
      assert.equal(await ask(change(aResource())), '503 unavailable');
    link.state.dropsAtBegin = false;
    assert.equal(await ask(change(aResource())), '200');
  });

  it('logs a failed query without its parameters', async () => {
    await query(store.databaseUrl, 'alter table invites rename to mislaid');
    assert.equal(await ask(post('/invites/redeem', { code: 'SECRET23' })), '500 server_error');
    const { err } = log
      .map((line) => JSON.parse(line))
      .findLast(({ msg }) => msg === 'A call failed');
    assert.equal(err.code, '42P01');
    assert.match(err.query, /from "invites"/);
    assert.doesNotMatch(log.join(), /SECRET23|params/);
  });
});
