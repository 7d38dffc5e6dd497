// A device repeats a change that gets 500, and holds the rest of its queue back meanwhile.
import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { changes } from '@standmark/domain';
import { query } from '../../dev/server/database';
import * as build from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, change, outcome } from './support/calls';

const logged = [];
let server, team, blockId;
before(async () => {
  const logger = { level: 'error', stream: { write: (line) => logged.push(line) } };
  server = await startTestServer({ logger });
  team = await build.setUpCompanies(server.signIn);
  ({ blockId } = await build.setUpJob(team, 'in_progress'));
});
after(() => server.stop());

const sql = (text, values) => query(server.databaseUrl, text, values);
const note = (fields) => build.aNote({ blockId, ...fields });

/** Sends it among good changes, which must all be stored, and gives its own answer. */
async function answerInBatch(bad) {
  const good = [note(), note(), note(), note()];
  const results = await team.admin.push(...good.toSpliced(3, 0, bad));
  const records = await team.admin.records();
  assert.ok(good.every((each) => records.get('note', build.idOf(each))));
  assert.deepEqual(
    results.toSpliced(3, 1).map(({ body }) => body.id),
    good.map(build.idOf),
  );
  return results[3];
}

it('names the field of a value that PostgreSQL would refuse', async () => {
  const { resourceId } = team;
  for (const [field, bad] of [
    ['text', note({ text: 'a\0b' })],
    ['text', note({ text: 'a\ud800' })],
    ['madeAt', { ...note(), madeAt: '0000-01-01T00:00:00Z' }],
    ['date', build.aLog({ blockId, date: '2100-02-29' })],
    ['hours', build.aLog({ blockId, hours: 0 })],
    ['sequence', build.anAssignment({ blockId, resourceId, sequence: 2 ** 31 })],
    ['stemCount', build.aPlot({ blockId, stemCount: 1.5 })],
  ]) {
    const { status, body } = await answerInBatch(bad);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
  assert.deepEqual(logged, []);
});

it('refuses alone a change that breaks a constraint, and takes it once that is mended', async () => {
  await sql(`alter table notes add constraint picky check (text <> 'Secret spot')`);
  const bad = change(note({ text: 'Secret spot' }));
  assert.equal(outcome(await answerInBatch(bad.body)), '422 unsupported_change');
  assert.equal(outcome(await call(server, team.admin, bad)), '422 unsupported_change');
  assert.equal(JSON.parse(logged.at(-1)).err.code, '23514');
  assert.doesNotMatch(logged.join(), /Secret/);

  await sql('alter table notes drop constraint picky');
  assert.equal((await call(server, team.admin, bad)).body.text, 'Secret spot');
});

it('refuses alone a change on which a rule fails', async () => {
  const [{ id }] = await team.admin.save(note());
  await sql(`update feed set json = json::jsonb || '{"photoIds":7}' where id = $1`, [id]);
  assert.equal(outcome(await answerInBatch(changes.remove('note', id))), '422 unsupported_change');
  assert.equal(JSON.parse(logged.at(-1)).err.type, 'TypeError');
});

it('stores nothing, and asks for a repeat, when the fault is not the change’s', async () => {
  const request = change(note());
  await sql(`
    create function fail() returns trigger language plpgsql as $$ begin raise 'Broken'; end $$;
    create trigger fail before insert on receipts execute function fail()`);
  assert.equal(outcome(await call(server, team.admin, request)), '500 server_error');
  assert.equal(
    (await sql('select from notes where id = $1', [request.body.payload.id])).rowCount,
    0,
  );
});
