import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { Client } from 'pg';
import { atOnce } from '../../server/src/processes/admission';
import { fileCaps } from '../../server/src/reports/makeFile';
import { MOST_OPEN_PAGES } from '../../server/src/reports/pdf/page';
import { BLOCKS_AT_ONCE } from '../../server/src/reports/walk';
import { call, get, outcome } from '../production/support/calls';
import { aLog, aPlot, setUpCompanies, setUpJob } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { readPdf, readWorkbook } from './files';

const DAYS = ['2026-03-01', '2026-03-02'];
const ALWAYS = 'start=2000-01-01&end=2199-12-31';
const blockNames = Array.from({ length: BLOCKS_AT_ONCE + 30 }, (_, at) => `Ridge ${at + 1}`);

describe('Large and many files', { timeout: 120_000 }, () => {
  let server, team, job, scratch;
  before(async () => {
    server = await startTestServer();
    team = await setUpCompanies(server.signIn);
    const blocks = blockNames.toReversed().map((name) => ({ name }));
    job = await setUpJob(team, 'received', { blocks });
    await team.planner.save(
      ...job.blockIds.flatMap((blockId) => [
        aPlot({ blockId }),
        ...DAYS.map((date) => aLog({ blockId, date, hours: 2 })),
      ]),
    );
    scratch = process.env.TMPDIR = await mkdtemp(join(tmpdir(), 'standmark-test-'));
  });
  after(() => Promise.all([server.stop(), rm(scratch, { recursive: true, force: true })]));

  const geoJson = (who = team.planner) => call(server, who, get('/reports/geojson'));

  async function download(path) {
    const headers = { authorization: `Bearer ${team.planner.token}` };
    const response = await fetch(`${server.url}/reports/${path}`, { headers });
    return Buffer.from(await response.arrayBuffer());
  }
  const workbook = (name) => download(`${name}?${ALWAYS}`).then(readWorkbook);

  /** Makes every file wait for its records. Gives the way to let them go on. */
  async function holdFiles() {
    const client = new Client(server.databaseUrl);
    await client.connect();
    await client.query('begin; lock table blocks');
    return () => client.end();
  }

  async function under(caps, work) {
    const usual = { ...fileCaps };
    Object.assign(fileCaps, caps);
    return work().finally(() => Object.assign(fileCaps, usual));
  }

  it('have every row once and in order, though their blocks are read a few at a time', async () => {
    const { features } = JSON.parse((await geoJson()).body);
    assert.deepEqual(
      features.map(({ properties }) => [properties.block, properties.kind]),
      blockNames.flatMap((name) => ['block', 'plot'].map((kind) => [name, kind])),
    );
    const { Plots } = await workbook('quality');
    assert.deepEqual(
      Plots.map((row) => row.Block),
      blockNames,
    );
    const logs = await workbook('work-logs');
    assert.deepEqual(
      logs['Work logs'].map((row) => [row.Date, row.Block]),
      DAYS.flatMap((day) => blockNames.map((name) => [new Date(day), name])),
    );
    assert.deepEqual(
      logs['By block'].map((row) => [row.Block, row.Hours]),
      [...blockNames.map((name) => [name, 4]), [undefined, 4 * blockNames.length]],
    );
  });

  it('number every page of a report that is too long to keep open', async () => {
    const { pages } = await readPdf(await download(`orders/${job.orderId}`));
    assert.ok(pages.length > 2 * MOST_OPEN_PAGES);
    assert.deepEqual(
      pages.map((page) => Number(/Order 1 (\d+)$/.exec(page.trim())?.[1])),
      pages.map((_, at) => at + 1),
    );
    assert.equal(
      pages
        .join()
        .match(/Ridge \d+/g)
        .at(-1),
      blockNames.at(-1),
    );
  });

  it('get 429 past a company’s share, while those in hand and another company’s are made', async () => {
    const other = await setUpCompanies(server.signIn);
    const release = await holdFiles();
    const asked = Array.from({ length: atOnce.filesPerCompany + 1 }, () => geoJson());
    assert.equal(outcome(await Promise.race(asked)), '429 too_many_requests');
    asked.push(geoJson(other.admin));
    await release();
    const made = (await Promise.all(asked)).filter(({ status }) => status === 200);
    assert.equal(made.length, atOnce.filesPerCompany + 1);
  });

  it('get 413 when they take too long', async () => {
    const release = await holdFiles();
    const refused = await under({ seconds: 1 }, geoJson).finally(release);
    assert.equal(outcome(refused), '413 too_large');
    assert.match(refused.body.message, /takes more than 1 s. Try a shorter period/);
  });

  it('get 413 when they take too much memory', async () => {
    const ask = () => call(server, team.planner, get(`/reports/quality?${ALWAYS}`));
    const refused = await under({ heapMb: 16, youngMb: 1 }, ask);
    assert.equal(outcome(refused), '413 too_large');
    assert.match(refused.body.message, /takes too much memory/);
  });

  it('are made again after those, and leave nothing on disk', async () => {
    assert.equal(outcome(await geoJson()), '200');
    const names = await readdir(scratch);
    assert.deepEqual(
      names.filter((name) => name.startsWith('standmark-report-')),
      [],
    );
  });
});
