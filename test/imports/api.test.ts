import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import {
  boundaryPreview,
  changeForDay,
  changes,
  MEGABYTE,
  productionPreview,
  typedLogsOf,
} from '@standmark/domain';
import { atOnce, createAdmission } from '../../server/src/processes/admission';
import { readerCaps, runReader } from '../../server/src/imports/runReader';
import { aLog, setUpCompanies, setUpJob } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { onDisk, productionIn } from './support/inProcess';
import { hpr, stem } from './support/machineFiles';
import { box, shapefile, zipOf } from './support/mapFiles';
import { assertRefused, fileOf, upload } from './support/upload';

let server;
let team;
before(async () => {
  server = await startTestServer();
  team = await setUpCompanies(server.signIn);
});
after(() => server.stop());

const post = (...call) => upload(server.url, ...call);
const DATE = '2026-03-02';

function importOf({ kind, objects: [{ machineKey, days }] }, blockId, replacing = []) {
  const confirmed = { day: days[0], date: DATE, hours: 6, replacing };
  return changeForDay({ kind, machineKey, blockId }, confirmed, randomUUID());
}

test('the boundary call takes a file and an EPSG code, and refuses bad requests', async () => {
  const zip = await zipOf(
    'a.zip',
    shapefile('stands', [{ name: 'A', rings: [box(5e5, 69e5, 100)] }]),
  );
  const reply = await post(team.inspector, 'boundaries', zip, { epsg: ' epsg:3067' });
  const [{ name, blocks }] = boundaryPreview.parse(reply).layers;
  assert.deepEqual(
    [name, Object.keys(blocks[0])],
    ['stands', ['feature', 'attributes', 'boundary', 'holes', 'areaHa']],
  );

  assertRefused(await post(team.inspector, 'boundaries', zip, { epsg: 'a.prj' }), 422, /EPSG code/);
  assertRefused(await post(team.planner, 'boundaries', fileOf('a.zip', '')), 422, /empty/);
  assertRefused(await post(team.field, 'boundaries', zip), 403, /role/);
  assertRefused(await post(team.buyer, 'production', zip), 403, /role/);
  for (const bytes of [50 * MEGABYTE + 1, 52 * MEGABYTE])
    assertRefused(
      await post(team.buyer, 'boundaries', fileOf('a.zip', Buffer.alloc(bytes))),
      413,
      /50 MB/,
    );
});

test('a form that is cut off, lacks the file or is no form is refused', async () => {
  const part = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.hpr"\r\n\r\n<';
  for (const [type, body, status] of [
    ['multipart/form-data; boundary=x', part, 400],
    ['multipart/form-data; boundary=x', '--x--\r\n', 422],
    ['application/json', '{}', 400],
  ]) {
    const headers = { authorization: `Bearer ${team.field.token}`, 'content-type': type };
    const response = await fetch(`${server.url}/imports/production`, {
      method: 'POST',
      headers,
      body,
    });
    assert.equal(response.status, status, body);
  }
});

test('stems count once across files, devices and blocks, until their log is deleted', async () => {
  const { blockId: hidden } = await setUpJob(team, 'received');
  const { blockId } = await setUpJob(team, 'in_progress');
  const morning = await productionIn(hpr('H-1', stem(100), stem(200)));
  const evening = hpr('h-1', stem(100), stem(200), stem(300));
  const [first] = await team.planner.save(importOf(morning, hidden));
  assert.equal((await team.field.records()).get('workLog', first.id), undefined);
  await assert.rejects(
    team.field.save(importOf(await productionIn(evening), blockId)),
    /already logged/,
  );

  const preview = productionPreview.parse(await post(team.field, 'production', evening));
  const [{ m3sob, alreadyLogged, days }] = preview.objects;
  assert.deepEqual([m3sob, alreadyLogged, days[0].m3sob], [2.25, { count: 2, m3sob: 1.5 }, 0.75]);
  const race = await Promise.all(
    [team.field, team.admin].map((person) => person.push(importOf(preview, blockId))),
  );
  assert.deepEqual(race.map(([{ status }]) => status).sort(), [200, 422]);

  const [corrected] = await team.planner.save(changes.update('workLog', first, { hours: 7 }));
  assert.deepEqual(corrected, { ...first, hours: 7 });
  const [freed] = await team.planner.push(changes.update('workLog', first, { itemKeys: '1' }));
  assert.equal(freed.status, 409);
  await team.planner.save(changes.remove('workLog', first.id));
  await team.field.save(importOf(morning, blockId));
  const seen = (await team.inspector.records()).where('workLog', 'blockId', blockId);
  assert.deepEqual(seen.map(({ quantity, split }) => [quantity, split.length]).sort(), [
    [0.75, 2],
    [1.5, 2],
  ]);
});

test('an import replaces all of a day’s typed quantities, or none', async () => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const typed = [{}, {}, { stage: 'roadside' }].map((more) =>
    aLog({ blockId, date: DATE, ...more }),
  );
  await team.field.save(...typed);
  const preview = await productionIn(hpr('H-2', stem(1)));
  const shifts = async () =>
    typedLogsOf(await team.admin.records(), { kind: 'hpr', blockId }, DATE);

  const stale = await shifts();
  await team.field.save(changes.update('workLog', stale[0], { quantity: 90 }));
  await assert.rejects(team.admin.save(importOf(preview, blockId, stale)), /someone else/);
  await assert.rejects(team.planner.save(importOf(preview, blockId, await shifts())), /author/);
  assert.equal((await shifts()).length, 2);

  await team.admin.save(importOf(preview, blockId, await shifts()));
  const logs = (await team.admin.records()).where('workLog', 'blockId', blockId);
  assert.deepEqual(logs.map(({ hours, quantity }) => [hours, quantity]).sort(), [
    [6, 0.75],
    [8, 0],
    [8, 96],
  ]);
});

test('a reader past its time or memory is ended with the cause', async () => {
  const greedy = fileOf('a.json', `{"features":[${'{},'.repeat(3_000_000)}{}]}`);
  const under = (caps) =>
    onDisk(greedy, (job) =>
      runReader('boundaries', job, {
        signal: new AbortController().signal,
        caps: { ...readerCaps.boundaries, ...caps },
      }),
    );
  await assert.rejects(under({ seconds: 0.01 }), /takes more than 0.01 s/);
  await assert.rejects(under({ heapMb: 48 }), /too much memory/);
});

test('one company’s files leave room for another’s', async () => {
  const { admit } = createAdmission();
  const ask = (companyId) => admit(companyId, async () => 'read').catch(({ status }) => status);
  const answers = await Promise.all([...Array(atOnce.filesPerCompany + 1).fill('A'), 'B'].map(ask));
  assert.deepEqual(answers.slice(-3), ['read', 429, 'read']);
  assert.equal(await ask('A'), 'read');
});
