import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { changes, DAY_MS } from '@standmark/domain';
import { query } from '../../dev/server/database';
import { createPool } from '../../server/src/db/connection';
import { sweepPhotoFiles } from '../../server/src/services/photoFiles';
import { aNote, idOf, setUpCompanies, setUpJob } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { picture, until } from './support/calls';

const WHOLE = ['full.jpg', 'thumbnail.jpg'];

describe('A photo’s files', { timeout: 60_000 }, () => {
  const start = Date.now();
  let daysPassed = 0;
  const clock = () => new Date(start + daysPassed * DAY_MS);
  let server, db, team, blockId;
  before(async () => {
    server = await startTestServer({ clock });
    db = createPool(server.databaseUrl, () => {});
    team = await setUpCompanies(server.signIn);
    ({ blockId } = await setUpJob(team, 'in_progress'));
  });
  after(() => db.$client.end().then(server.stop));

  function sweepAfter(days) {
    daysPassed += days;
    return sweepPhotoFiles({ db, photoDir: server.photoDir, clock });
  }

  async function filesOf(remoteKey) {
    const [folder, stem] = remoteKey.split('/');
    const names = await readdir(join(server.photoDir, folder));
    return names.flatMap((name) => (name.startsWith(stem) ? name.slice(37) : [])).sort();
  }

  async function upload({ api }, id) {
    const { body } = await api.uploadPhoto(id, new Blob([await picture().jpeg().toBuffer()]));
    return body.remoteKey;
  }

  async function addPhoto() {
    const author = await server.signIn(team.field);
    const id = randomUUID();
    const note = aNote({ blockId, photoIds: [id] });
    await author.save(note);
    const remove = () => author.save(changes.remove('note', idOf(note)));
    return { id, remoteKey: await upload(author, id), remove };
  }

  it('stay for 30 days after it is deleted, and then a running server removes them', async () => {
    const [kept, deleted] = [await addPhoto(), await addPhoto()];
    await deleted.remove();
    await sweepAfter(0);
    await sweepAfter(30);
    assert.deepEqual((await filesOf(deleted.remoteKey)).slice(0, 2), WHOLE);
    daysPassed++;
    await server.restart();
    await until(async () => (await filesOf(deleted.remoteKey)).length === 0);
    assert.deepEqual(await filesOf(kept.remoteKey), WHOLE);
  });

  it('stay for good once a restored database points to them again', async () => {
    const { id, remoteKey } = await addPhoto();
    const pointAt = (key) =>
      query(server.databaseUrl, 'update photos set remote_key = $2 where id = $1', [id, key]);
    await pointAt(null);
    await sweepAfter(0);
    assert.notDeepEqual(await filesOf(remoteKey), WHOLE);
    await pointAt(remoteKey);
    await sweepAfter(40);
    assert.deepEqual(await filesOf(remoteKey), WHOLE);
  });

  it('stay when a customer uploaded them before the note that lists the photo', async () => {
    const buyer = await server.signIn(team.buyer);
    const id = randomUUID();
    await buyer.save(changes.create('photo', { id }));
    const remoteKey = await upload(buyer, id);
    await buyer.save(aNote({ blockId, photoIds: [id] }));
    await sweepAfter(0);
    await sweepAfter(40);
    assert.deepEqual(await filesOf(remoteKey), WHOLE);
  });

  it('go when their upload was cut short, but not when they are another database’s', async () => {
    const [halfWritten, foreign] = [team.admin.companyId, randomUUID()].map(
      (spaceId) => `${spaceId}/${randomUUID()}`,
    );
    for (const name of [`${halfWritten}.full.jpg.1234`, `${foreign}.full.jpg`]) {
      await mkdir(join(server.photoDir, name, '..'), { recursive: true });
      await writeFile(join(server.photoDir, name), 'picture');
    }
    await sweepAfter(0);
    await sweepAfter(40);
    assert.deepEqual([await filesOf(halfWritten), await filesOf(foreign)], [[], ['full.jpg']]);
  });
});
