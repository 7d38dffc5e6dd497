import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { entities, limits, photoSizes } from '@standmark/domain';
import { query } from '../../dev/server/database';
import { refusedWith } from '../contract/backends';
import { aLog, aResource, idOf, newPerson, setUpCompanies } from '../support/builders';
import { createScratchStore } from '../support/scratchStore';
import { createDeployment } from './support/deployment';
import { setUpFinishedJob } from './support/world';

const WRITERS = 8;
const CHANGES_EACH = 15;

/** Runs the shell block under a heading of docs/backup.md. */
async function followDocs(heading, settings) {
  const page = await readFile('docs/backup.md', 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(page.split(`## ${heading}\n`)[1]);
  await promisify(execFile)('sh', ['-eu', '-c', commands], {
    env: { ...process.env, ...settings },
  });
}

async function everythingSeenBy(member) {
  const records = await member.records();
  const byId = (entity) => new Map(records.all(entity).map((record) => [record.id, record]));
  const files = new Map();
  for (const { id } of records.all('photo'))
    for (const size of photoSizes) files.set(id + size, await member.api.downloadPhoto(id, size));
  return { ...Object.fromEntries(entities.map((entity) => [entity, byId(entity)])), files };
}

describe('Two servers that start together on an empty database', { timeout: 300_000 }, () => {
  let deployment, first, second, team, job;
  before(async () => {
    deployment = await createDeployment();
    [first, second] = await Promise.all([deployment.start(), deployment.start()]);
    team = await setUpCompanies(first.signIn);
    job = await setUpFinishedJob(team);
  });
  after(() => deployment.remove());

  it('apply each migration once', async () => {
    const journal = JSON.parse(await readFile('server/migrations/meta/_journal.json', 'utf8'));
    const applied = await query(
      deployment.settings.DATABASE_URL,
      'select from drizzle.__drizzle_migrations',
    );
    assert.equal(applied.rowCount, journal.entries.length);
  });

  it('share live updates, photos and the end of a session', async () => {
    const listener = second.as(team.planner);
    const { cursor } = (await listener.api.pull({})).body;
    const waiting = listener.api.pull({ since: cursor, wait: 50 });
    assert.ok((await listener.api.downloadPhoto(job.photoId, 'full')).length > 0);
    await team.admin.save(aResource({ name: 'Forwarder 2' }));
    assert.equal((await waiting).body.records.resource[0].name, 'Forwarder 2');

    const visitor = await newPerson(first.signIn);
    await second.as(visitor).api.signOut();
    await refusedWith(visitor.api.me(), 401, 'signed_out');
  });

  it('share the count of wrong codes, however many are tried at once', async () => {
    const guesser = await newPerson(first.signIn);
    const guesses = Array.from({ length: 30 }, (_, index) =>
      [first, second][index % 2]
        .as(guesser)
        .api.redeemInvite('WRONG234')
        .catch(({ status }) => status),
    );
    const allowed = limits.wrongCodesPerPerson;
    assert.deepEqual((await Promise.all(guesses)).sort(), [
      ...Array(allowed).fill(404),
      ...Array(30 - allowed).fill(429),
    ]);
  });

  it('lose no acknowledged change, and repeat none, when one is killed under load', async () => {
    const acknowledged = [];
    let resent = 0;
    async function write() {
      const log = aLog({ blockId: job.blockId, quantity: 0 });
      for (let step = 0; step < CHANGES_EACH; step++) {
        // Each edit holds only on top of the one before, so a lost one would be a conflict.
        const edit = {
          entity: 'workLog',
          op: 'update',
          payload: { id: idOf(log), quantity: step },
          base: { quantity: step - 1 },
        };
        const batch = [
          step === 0 ? log : edit,
          aLog({ blockId: job.blockId, quantity: CHANGES_EACH - 1 }),
        ].map((change) => ({ id: randomUUID(), ...change }));
        await second
          .as(team.field)
          .save(...batch)
          .catch((error) => {
            assert.equal(error.status, undefined, error.message);
            resent++;
            return team.field.save(...batch);
          });
        if (acknowledged.push(...batch.map(idOf)) === WRITERS * CHANGES_EACH)
          second.child.kill('SIGKILL');
      }
    }
    const earlier = (await team.admin.records()).all('workLog').length;
    await Promise.all(Array.from({ length: WRITERS }, write));

    const records = await team.admin.records();
    assert.ok(resent >= WRITERS);
    assert.equal(records.all('workLog').length, earlier + new Set(acknowledged).size);
    for (const id of acknowledged)
      assert.equal(records.get('workLog', id).quantity, CHANGES_EACH - 1);
  });

  it('are backed up and restored by the documented commands, with every record and photo', async () => {
    const target = await createScratchStore();
    const restoredTo = { DATABASE_URL: target.databaseUrl, PHOTO_DIR: target.photoDir };
    const backup = { BACKUP_DIR: join(deployment.folder, 'backup') };
    const readers = [team.admin, team.field, team.buyer];
    const seen = await Promise.all(readers.map(everythingSeenBy));
    for (const [kind, items] of Object.entries(seen[0])) assert.ok(items.size > 0, kind);

    try {
      await followDocs('Back up', { ...deployment.settings, ...backup });
      const { tags } = await team.admin.api.push([{ id: randomUUID(), ...aResource() }]);
      await rm(deployment.settings.PHOTO_DIR, { recursive: true });
      await followDocs('Restore', { ...restoredTo, ...backup });

      const restored = await deployment.start(restoredTo);
      assert.deepEqual(await Promise.all(readers.map(restored.as).map(everythingSeenBy)), seen);
      await refusedWith(restored.as(team.admin).api.pull({}, tags), 412, 'restored');
      await restored.as(team.admin).save(aResource());
    } finally {
      await target.remove();
    }
  });
});
