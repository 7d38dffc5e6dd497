import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { limits, mediaTypes } from '@standmark/domain';
import { anAssessment, aNote, aPlot, setUpCompanies, setUpJob } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { blockName, names, photoWidths, setUpAssessedJob } from './assessedJob';
import { readPdf, readWorkbook } from './files';

const MARCH = 'start=2026-03-01&end=2026-03-31';
let server, team, job, rival, rivalJob;

before(async () => {
  server = await startTestServer();
  ({ team, job, rival, rivalJob } = await setUpAssessedJob(server.signIn));
});
after(() => server.stop());

const ask = ({ token }, path) =>
  fetch(`${server.url}/reports/${path}`, { headers: { authorization: `Bearer ${token}` } });

async function download(person, path, format) {
  const response = await ask(person, path);
  assert.equal(response.headers.get('content-type'), mediaTypes[format]);
  return Buffer.from(await response.arrayBuffer());
}
const pdfFor = async (person, path) => readPdf(await download(person, path, 'pdf'));
const workbookFor = async (person, path) => readWorkbook(await download(person, path, 'xlsx'));
const featuresFor = async (person) =>
  JSON.parse(await download(person, 'geojson', 'geojson')).features;

function assertSays(text, ...phrases) {
  for (const phrase of phrases) assert.ok(text.includes(phrase), `“${phrase}” is not in: ${text}`);
}

describe('the PDF report', () => {
  it('has both companies, the verdict and its results, in any of the three alphabets', async () => {
    const { text } = await pdfFor(team.inspector, `blocks/${job.blockId}?timeZone=Europe/Helsinki`);
    assertSays(
      text,
      names.contractor,
      names.customer,
      blockName,
      '167 m³ cut · 90 m³ at roadside',
      `Accepted with remarks Кора повреждена Assessed by ${team.planner.name}`,
      'Density 900–1300 stems/ha 1100 stems/ha 1005–1195 stems/ha Within target',
      'Damage at most 5 % 1.8 %',
      'No clear difference',
      '1 Contractor 2026-04-01 00:30 5.64 10 1000 1 14',
      'after the assessment, not counted',
    );
  });

  it('pins shared notes on the map, and leaves out even the caller’s own internal ones', async () => {
    for (const person of [team.planner, team.inspector]) {
      const { text, pictureWidths } = await pdfFor(person, `orders/${job.orderId}`);
      assertSays(text, '1 2 3 4 5 6 A Contractor’s plot', 'A · Hazard Power line');
      assert.doesNotMatch(text, /Secret|Not in this report/);
      assert.deepEqual(pictureWidths, [photoWidths.plot, photoWidths.hazard]);
    }
  });

  it('sums an order up before each of its blocks', async () => {
    const { pages } = await pdfFor(team.buyer, `orders/${job.orderId}`);
    assertSays(
      pages[0],
      'Order 1',
      '2 blocks',
      `${blockName} Accepted with remarks`,
      'Ridge 2 Assigned',
    );
    assertSays(
      pages.at(-1),
      'Ridge 2',
      'No plots in this block',
      `${pages.length} / ${pages.length}`,
    );
  });

  it('runs the longest texts over pages, and tells of what it cannot show', async () => {
    const long = await setUpCompanies(server.signIn, {
      contractor: 'W'.repeat(200),
      customer: 'C',
    });
    const { blockId } = await setUpJob(long, 'done', {
      blocks: [{ name: 'Long name '.repeat(20) }],
    });
    const essay = (end) => `${'Word after word.\n'.repeat(limits.textLength / 20)}${end}`;
    await long.field.save(
      ...Array.from({ length: 40 }, () => aPlot({ blockId })),
      aPlot({ blockId, lat: 2.24, notes: essay('PlotEnd'), photoIds: [randomUUID()] }),
      aNote({ blockId, text: essay('NoteEnd') }),
      anAssessment({ blockId, comment: essay('CommentEnd') }),
    );
    const { text } = await pdfFor(long.field, `blocks/${blockId}`);
    assertSays(text, 'PlotEnd', 'NoteEnd', 'CommentEnd');
    assertSays(text, 'Too far from the block to show', 'Not in this report: 1 photo');
    assert.equal(text.match(/5\.64 12 1200/g).length, 41);
  });

  it('is not found by those who cannot see its block or order', async () => {
    const outsiders = [
      [rival, job],
      [team.inspector, rivalJob],
      [team.field, rivalJob],
    ];
    for (const [person, { blockId, orderId }] of outsiders) {
      assert.equal((await ask(person, `blocks/${blockId}`)).status, 404);
      assert.equal((await ask(person, `orders/${orderId}`)).status, 404);
    }
  });
});

describe('the workbooks', () => {
  const amounts = (cut, roadside) => ({
    'Cut m³': cut,
    'At roadside m³': roadside,
    'Treated ha': 0,
    Seedlings: 0,
  });

  it('total a period’s work, ends included, and keep cut and roadside apart', async () => {
    const book = await workbookFor(team.admin, `work-logs?${MARCH}`);
    assert.deepEqual(
      book['Work logs'].map((row) => row.Date.toISOString()),
      ['01', '10', '15', '31'].map((day) => `2026-03-${day}T00:00:00.000Z`),
    );
    assert.deepEqual(book['By customer'], [
      { Customer: 'Rival Timber', Hours: 2, ...amounts(25, 0) },
      { Customer: names.customer, Hours: 5.3, ...amounts(160, 90) },
      { Customer: 'Total', Hours: 7.3, ...amounts(185, 90) },
    ]);
    assert.deepEqual(book['By resource'][0], {
      Resource: 'Harvester 1',
      Hours: 0.3,
      ...amounts(160, 0),
    });
    assert.deepEqual(book['By person'][1], {
      Person: team.planner.name,
      Hours: 7,
      ...amounts(25, 90),
    });
  });

  it('give a customer neither hours nor another customer’s work', async () => {
    const book = await workbookFor(team.inspector, `work-logs?${MARCH}`);
    assert.deepEqual(book['By contractor'][0], {
      Contractor: names.contractor,
      ...amounts(160, 90),
    });
    const plots = await workbookFor(team.inspector, `quality?${MARCH}`);
    assert.doesNotMatch(JSON.stringify([book, plots]), /Hours|Rival/);
  });

  it('keep text that starts with "=" as text', async () => {
    const [plot] = (await workbookFor(team.planner, `quality?${MARCH}`)).Plots;
    assert.deepEqual([plot.Block, plot.Notes], [blockName, '=HYPERLINK("x")']);
  });

  it('count plots and assessments to the day that they had in the caller’s time zone', async () => {
    const inHelsinki = (period) =>
      workbookFor(team.buyer, `quality?${period}&timeZone=Europe/Helsinki`);
    assert.deepEqual((await inHelsinki(MARCH)).Plots, []);
    const { Plots, Assessments } = await inHelsinki('start=2026-04-01&end=2099-12-31');
    assert.deepEqual(Plots[0].Measured, new Date('2026-04-01T00:30Z'));
    assert.deepEqual(Plots.map((plot) => plot['After assessment']).join(), 'No,No,No,No,No,Yes');
    assert.deepEqual(
      Assessments.map((row) => [row.Verdict, row.Plots, row['Stems/ha'], row['Min stems/ha']]),
      [['Accepted with remarks', 5, 1100, 900]],
    );
  });

  it('name the field of a bad period or time zone', async () => {
    const queries = {
      start: 'end=2026-03-31',
      end: 'start=2026-03-02&end=2026-03-01',
      timeZone: `${MARCH}&timeZone=Forest`,
    };
    for (const [field, query] of Object.entries(queries)) {
      const response = await ask(team.admin, `work-logs?${query}`);
      assert.deepEqual(
        [response.status, Object.keys((await response.json()).fields)],
        [422, [field]],
      );
    }
  });
});

describe('the GeoJSON', () => {
  it('has closed rings, longitude first, with boundary and hole wound opposite ways', async () => {
    const [block, plot] = await featuresFor(team.buyer);
    assert.deepEqual(
      block.geometry.coordinates.map((ring) =>
        ring.map((at) => at.map((value) => value.toFixed(4))).join(' '),
      ),
      [
        '25.7400,62.2400 25.7430,62.2400 25.7430,62.2413 25.7400,62.2413 25.7400,62.2400',
        '25.7406,62.2411 25.7409,62.2409 25.7404,62.2409 25.7406,62.2411',
      ],
    );
    assert.equal(block.properties.verdict, 'accepted_remarks');
    assert.deepEqual([plot.geometry.type, plot.properties.stemsPerHa], ['Point', 1000]);
  });

  it('holds exactly the blocks and plots that each role’s devices get', async () => {
    const idsOf = (items) => items.map(({ id }) => id).sort();
    await setUpJob(team, 'draft');
    for (const person of [team.planner, team.field, team.inspector, rival]) {
      const records = await person.records();
      const synced = [...records.all('block'), ...records.all('qualityPlot')];
      assert.deepEqual(idsOf(await featuresFor(person)), idsOf(synced));
    }
  });
});
