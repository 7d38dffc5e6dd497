// Real files with independently computed answers. They are not part of the repository.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { areaHaOf, blockFields, centreOf, courseBetween, groupBy } from '@standmark/domain';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { boundariesIn, productionIn } from './support/inProcess';
import { zipOf } from './support/mapFiles';
import { assertNear, assertRefused, fileOf } from './support/upload';

const folder = process.env.SAMPLE_FILES_DIR;
const skip = !folder && 'SAMPLE_FILES_DIR is not set';

function eachSample(kind, check) {
  test(`the sample files in ${kind}/`, { skip }, async (t) => {
    const read = (name) => readFileSync(join(folder, kind, name));
    for (const [name, expected] of Object.entries(JSON.parse(read('expected.json')).files))
      await t.test(name, () => check(fileOf(name, read(name)), expected));
  });
}

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const asWindowsText = (bytes) =>
  Buffer.from(bytes)
    .toString()
    .replace(/^\uFEFF?/, '\uFEFF')
    .replace(/\r?\n/g, '\r\n');
const cutShort = ({ name, buffer }) => fileOf(name, buffer.subarray(0, buffer.length * 0.7));

async function savedAnotherWay({ name, buffer }) {
  if (name.endsWith('.gpkg')) return fileOf(name.toUpperCase(), buffer);
  if (!/zip$|kmz$/.test(name)) return fileOf(name.toUpperCase(), asWindowsText(buffer));
  const members = {};
  for (const entry of await new ZipReader(
    new Uint8ArrayReader(new Uint8Array(buffer)),
  ).getEntries()) {
    if (entry.directory) continue;
    const bytes = await entry.getData(new Uint8ArrayWriter());
    const isText = /prj$|cpg$|kml$/.test(entry.filename);
    members[`Maps/${entry.filename.toUpperCase()}`] = isText ? asWindowsText(bytes) : bytes;
  }
  return zipOf(name.toUpperCase(), members);
}

function centroidOf(parts) {
  const rings = parts.flatMap(({ boundary, holes }) =>
    [boundary, ...holes].map((ring, index) => ({
      ...centreOf({ boundary: ring }),
      weight: (index === 0 ? 1 : -1) * areaHaOf({ boundary: ring }),
    })),
  );
  const mean = (axis) =>
    sum(rings, (ring) => ring[axis] * ring.weight) / sum(rings, (ring) => ring.weight);
  return { lat: mean('lat'), lng: mean('lng') };
}

function checkLayer({ blocks }, { totals, features }, toleranceM) {
  const byFeature = groupBy(blocks, ({ feature }) => feature);
  const counts = [byFeature.size, blocks.length, sum(blocks, ({ holes }) => holes.length)];
  assert.deepEqual(counts, [totals.features, totals.parts, totals.holes]);
  for (const block of blocks) {
    assert.equal(block.problem, undefined);
    blockFields.parse({ ...block, name: 'Stand' });
  }
  for (const feature of features) {
    const parts = byFeature.get(feature.i);
    // The expected areas have six decimals.
    const tolerance = Math.max(1e-6, feature.areaHa * (feature.valid ? 0.001 : 0.01));
    assertNear(
      sum(parts, ({ areaHa }) => areaHa),
      feature.areaHa,
      tolerance,
      `area ${feature.i}`,
    );
    assertNear(
      courseBetween(centroidOf(parts), feature).distanceM,
      0,
      toleranceM,
      `place ${feature.i}`,
    );
    assert.equal(!parts[0].repaired, feature.valid);
    for (const [field, value] of Object.entries(feature.names))
      assert.equal(String(parts[0].attributes[field]), String(value), field);
  }
}

eachSample('boundaries', async (file, { layers, centroidToleranceM }) => {
  const epsg = layers[0].features[0].errorWithoutDatumShiftM && layers[0].epsg;
  if (epsg) assert.equal((await boundariesIn(file)).code, 'crs_required');
  const reply = await boundariesIn(file, epsg);
  assert.deepEqual(
    reply.layers?.map(({ name }) => name) ?? reply,
    layers.map(({ name }) => name),
  );
  layers.forEach((layer, index) => checkLayer(reply.layers[index], layer, centroidToleranceM));

  const again = await boundariesIn(await savedAnotherWay(file), epsg);
  assert.equal(again.status, 200, again.message);
  again.layers.forEach(({ blocks }, index) => assert.deepEqual(blocks, reply.layers[index].blocks));
  assertRefused(await boundariesIn(cutShort(file), epsg), 422, /cut short/);
});

eachSample('stanford', async (file, expected) => {
  const reply = await productionIn(file);
  const [site, ...others] = reply.objects;
  const { totals, objects, loads } = expected;
  assert.deepEqual(
    [reply.kind, site.name, site.stems, site.logs, site.loads, others],
    [expected.messageType, objects[0].name, totals.stems, totals.logs, loads, []],
  );
  assert.deepEqual([site.m3sob, site.m3sub], [totals.m3sob, totals.m3sub]);
  const rows = site.days.flatMap(({ split }) => split);
  for (const [field, groups] of [
    ['species', expected.bySpecies],
    ['product', expected.byProduct],
  ]) {
    for (const { name, m3sob } of groups)
      assertNear(
        sum(rows, (row) => (row[field] === name ? row.m3sob : 0)),
        m3sob,
        1e-6,
        name,
      );
  }
  const times = expected.harvestDateRange ?? expected.unloadingTimeRange ?? [null, null];
  assert.deepEqual(
    [site.days[0].date, site.days.at(-1).date],
    times.map((time) => time && time.slice(0, 10)),
  );
  assert.equal(site.positions.length, expected.coordinates?.stemsWithPosition ?? 0);

  assert.deepEqual(await productionIn(await savedAnotherWay(file)), reply);
  assertRefused(await productionIn(cutShort(file)), 422, /cut short/);
});
