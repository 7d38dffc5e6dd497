import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { limits, pageBytes } from '@standmark/domain';
import { aLog, aResource, idOf, setUpCompanies, setUpJob } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, outcome, until, update } from './support/calls';

describe('Calls that the server answers together', { timeout: 120_000 }, () => {
  let server, team, people;
  before(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    team = await setUpCompanies(server.signIn);
    people = [team.admin, team.planner, team.field, team.buyer, team.inspector];
  });
  after(() => server.stop());

  const pageOf = async ({ api }, request = {}, seen) => (await api.pull(request, seen)).body;
  const codeOf = (pulling) =>
    pulling.then(
      () => 'ok',
      ({ body }) => body.code,
    );

  it('each get the page that they would get alone', async () => {
    const everyone = [...people, (await setUpCompanies(server.signIn)).admin];
    await setUpJob(team, 'draft');
    await setUpJob(team, 'received');
    await setUpJob(team, 'done');
    const alone = [];
    for (const person of everyone) alone.push(await pageOf(person));
    assert.deepEqual(
      alone.map(({ records }) => records.order?.length),
      [2, 2, 1, 3, 3, undefined],
    );
    assert.deepEqual(await Promise.all(everyone.map((person) => pageOf(person))), alone);
  });

  it('share a read of the latest changes, whatever their positions and page sizes', async () => {
    const { blockId } = await setUpJob(team, 'in_progress');
    const pulls = [];
    for (const person of [...people, ...people]) {
      pulls.push([person, (await pageOf(person)).cursor]);
      await team.admin.save(aLog({ blockId }), aResource());
    }
    for (const maxBytes of [pageBytes.usual, pageBytes.least]) {
      const ask = ([person, since]) => pageOf(person, { since, maxBytes });
      const alone = [];
      for (const pull of pulls) alone.push(await ask(pull));
      assert.equal(alone[0].more, maxBytes === pageBytes.least);
      assert.deepEqual(await Promise.all(pulls.map(ask)), alone);
    }
  });

  it('gain nothing from another’s cursor or commit', async () => {
    const { blockId } = await setUpJob(team, 'in_progress');
    const { body, tags } = await team.planner.api.pull({});
    const request = { since: body.cursor };
    const { companyId } = team.planner;
    const unknown = { [companyId]: { ...tags[companyId], tag: 'abc' } };
    await team.field.save(aLog({ blockId }));
    const [own, borrowed, restored] = await Promise.all([
      pageOf(team.planner, request, tags),
      pageOf(team.inspector, request, tags),
      codeOf(pageOf(team.planner, request, unknown)),
    ]);
    assert.deepEqual([own.reset, own.records.workLog[0].hours], [false, 8]);
    assert.deepEqual([borrowed.reset, borrowed.records.workLog[0].hours], [true, undefined]);
    assert.equal(restored, 'restored');
  });

  it('refuse only those who lost their access while they waited', async () => {
    const leaver = await server.signIn(team.planner);
    const waiting = [];
    for (const person of [team.planner, leaver, team.field]) {
      const { cursor } = await pageOf(person);
      waiting.push(codeOf(pageOf(person, { since: cursor, wait: 50 })));
    }
    await leaver.api.signOut();
    await team.admin.save(update('user', { id: team.field.id, status: 'deactivated' }));
    assert.deepEqual(await Promise.all(waiting), ['ok', 'signed_out', 'deactivated']);
  });

  // A device that is not woken waits for longer than the test may take.
  it(
    'bring each change of a burst, once, to every waiting device',
    { timeout: 50_000 },
    async () => {
      const burst = Array.from({ length: 12 }, (_, index) => aResource({ name: `Crew ${index}` }));
      const following = [team.admin, team.planner, team.field].map(async (person) => {
        const got = [];
        let since;
        await until(async () => {
          const page = await pageOf(person, { since, wait: 55 });
          since = page.cursor;
          got.push(...(page.records.resource ?? []).map(({ id }) => id));
          return got.length > burst.length;
        });
        return got;
      });
      for (const change of burst) await team.admin.save(change);
      for (const got of await Promise.all(following))
        assert.deepEqual(got, [team.resourceId, ...burst.map(idOf)]);
    },
  );

  it('may come as a packed backlog, of no more than the usual size unpacked', async () => {
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    const send = (raw) =>
      call(server, team.admin, { method: 'POST', url: '/changes/batch', raw, headers });
    const backlog = JSON.stringify({
      changes: [{ id: randomUUID(), ...aResource({ name: 'Packed' }) }],
    });
    assert.equal((await send(gzipSync(backlog))).body.results[0].body.name, 'Packed');
    assert.equal(
      outcome(await send(gzipSync(backlog.padEnd(limits.bodyBytes + 1)))),
      '413 too_large',
    );
    assert.equal(outcome(await send(gzipSync(backlog).subarray(0, 40))), '400 bad_request');
  });
});
