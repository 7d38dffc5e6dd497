import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blockFields, courseBetween, fieldMessages, MEGABYTE } from '@standmark/domain';
import fc from 'fast-check';
import { blocksOf } from '../../server/src/imports/boundaries/blocks';
import { gdal } from '../../server/src/imports/boundaries/gdal';
import { boundariesIn, onDisk } from './support/inProcess';
import { hpr, stem } from './support/machineFiles';
import {
  box,
  britishPrj,
  geoJson,
  gpxTrack,
  kml,
  placemark,
  polygon,
  shapefile,
  utmPrj,
  zipOf,
} from './support/mapFiles';
import { assertNear, assertRefused, fileOf } from './support/upload';

/** On the zone's central meridian, 27° E, where 100 m of grid is 100.04 m of ground. */
const HECTARE = 1 / 0.9996 ** 2;
const [EAST, NORTH] = [500_000, 6_900_000];
const stands = [
  {
    name: 'Mäntykangas',
    rings: [box(EAST, NORTH, 200), box(EAST + 50, NORTH + 50, 100).reverse()],
  },
  { name: 'Two parts', rings: [box(EAST, NORTH + 300, 100), box(EAST, NORTH + 500, 5)] },
];
const standFiles = shapefile('stands', stands, utmPrj());
const field = box(25.74, 62.24, 0.003);
const blocksIn = async (name, content, epsg?) => {
  const { layers, message } = await boundariesIn(
    name.endsWith('zip') ? await zipOf(name, content) : fileOf(name, content),
    epsg,
  );
  return layers?.[0].blocks ?? assert.fail(message);
};

test('a Shapefile keeps its holes and its text, and each part becomes a block', async () => {
  const blocks = await blocksIn('stands.zip', standFiles);
  assert.deepEqual(
    blocks.map(({ feature, attributes, holes, sliver }) => [
      feature,
      attributes.NAME,
      holes.length,
      sliver,
    ]),
    [
      [0, 'Mäntykangas', 1, undefined],
      [1, 'Two parts', 0, undefined],
      [1, 'Two parts', 0, true],
    ],
  );
  assertNear(blocks[0].areaHa, 3 * HECTARE, 1e-5);
  assert.equal(blocks[0].boundary[0].lng, 27);

  const { 'stands.dbf': _table, ...withoutTable } = standFiles;
  assert.deepEqual((await blocksIn('a.zip', withoutTable))[0], { ...blocks[0], attributes: {} });

  const { 'stands.shx': _index, ...withoutIndex } = standFiles;
  const repacked = Object.entries(withoutIndex).flatMap(([name, bytes]) => [
    [`Maps 2.0\\${name.toUpperCase()}`, bytes],
    [`__MACOSX/._${name}`, 'resource fork'],
  ]);
  assert.deepEqual(await blocksIn('maps.zip', Object.fromEntries(repacked)), blocks);
});

test('an old datum is shifted when named, and asked for when unknown', async () => {
  // Greenwich's transit circle, which lies 102 m west of WGS 84's zero meridian.
  const shapes = [{ name: 'Park', rings: [box(538_882, 177_321, 100)] }];
  const named = await blocksIn('a.zip', shapefile('a', shapes, britishPrj('OSGB_1936')));
  assertNear(
    courseBetween(named[0].boundary[0], { lat: 51.47781, lng: -0.00147 }).distanceM,
    0,
    10,
  );

  const unknown = shapefile('a', shapes, britishPrj('unknown'));
  assertRefused(await boundariesIn(await zipOf('a.zip', unknown)), 422, /datum .* is unknown/);
  assert.deepEqual(await blocksIn('a.zip', unknown, 27700), named);
  assert.equal((await blocksIn('a.zip', shapefile('a', stands, utmPrj('unknown')))).length, 3);
});

test('a file that cannot be placed for certain asks for its coordinate system', async () => {
  const bare = await zipOf('a.zip', shapefile('a', stands));
  const inMetres = (more) => fileOf('a.json', geoJson({ A: polygon(box(EAST, NORTH, 100)) }, more));
  const greek = [{ name: 'A', rings: [box(400_000, 4_300_000, 100)] }];
  for (const [file, cause, epsg] of [
    [bare, /\.prj/],
    [bare, /not a known/, 99999],
    [bare, /do not fit/, 4326],
    [await zipOf('a.zip', shapefile('a', greek)), /do not fit/, 3067],
    [await zipOf('a.zip', shapefile('a', stands, 'Unknown')), /\.prj/],
    [await zipOf('a.zip', shapefile('a', greek, utmPrj('unknown', 24))), /datum/],
    [inMetres({}), /do not fit/],
    [inMetres({ crs: { type: 'link', properties: { href: 'other.prj' } } }), /does not say/],
  ]) {
    const reply = await boundariesIn(file, epsg);
    assertRefused(reply, 422, cause);
    assert.equal(reply.code, 'crs_required');
  }

  const mixed = await zipOf('a.zip', { ...standFiles, ...shapefile('bare', stands) });
  assert.match((await boundariesIn(mixed)).layers[1].crsProblem, /\.prj/);
  const { layers } = await boundariesIn(mixed, 25834);
  assert.deepEqual(
    layers.map(({ blocks }) => blocks[0].boundary[0].lng),
    [27, 21],
  );
});

test('GeoJSON with a legacy crs and a GeoPackage give the same block', async () => {
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::3067' } };
  const text = geoJson({ Ö1: polygon(box(EAST, NORTH, 100)) }, { crs });
  const blocks = await blocksIn('a.geojson', `\uFEFF${text}`);
  assertNear(blocks[0].areaHa, HECTARE, 1e-5);
  assert.deepEqual([blocks[0].attributes, blocks[0].boundary[0].lng], [{ name: 'Ö1' }, 27]);
  assert.deepEqual(await blocksIn('a.geojson', text.replace(/\d{6,}/g, '"$&"')), blocks);

  const { open, ogr2ogr, getFileBytes } = await gdal();
  const geoPackage = await onDisk(fileOf('a', text), async ({ path }) =>
    getFileBytes(
      await ogr2ogr((await open(path)).datasets[0], ['-f', 'GPKG', '-nln', 'an "odd" name']),
    ),
  );
  assert.deepEqual(await blocksIn('a.gpkg', geoPackage), blocks);
  // As QGIS leaves a file that it has open: in write-ahead mode.
  assert.deepEqual(await blocksIn('a.gpkg', Buffer.from(geoPackage).fill(2, 18, 20)), blocks);
  assertRefused(await boundariesIn(fileOf('a.gpkg', geoPackage.slice(0, -100))), 422, /cut short/);
});

test('KML folders are layers with their data, and a KMZ is read without following links', async () => {
  const folder = (name) => `<Folder><name>${name}</name>${placemark(`${name} 1`, field)}</Folder>`;
  const text = kml(folder('East') + folder('West'));
  const plain = await boundariesIn(fileOf('a.kml', text));
  assert.deepEqual(
    plain.layers.map(({ name, blocks }) => [name, blocks[0].attributes]),
    [
      ['East', { stand: 'East 1' }],
      ['West', { stand: 'West 1' }],
    ],
  );
  for (const spelling of [
    text.replaceAll(',', ', '),
    text.replace(/<(\/?)(\w)/g, '<$1kml:$2').replace('xmlns', 'xmlns:kml'),
  ])
    assert.deepEqual(await boundariesIn(fileOf('a.kml', spelling)), plain);
  await onDisk(fileOf('outside', kml(folder('Outside'))), async ({ path }) => {
    const link = kml(`<NetworkLink><Link><href>${path}</href></Link></NetworkLink>`);
    assert.deepEqual(
      await boundariesIn(await zipOf('a.kmz', { 'doc.kml': link, 'in/b.kml': text })),
      plain,
    );
  });
});

test('a walk is joined across pauses, repaired where it overshoots, and marked if unfinished', async () => {
  const overshoot = [
    [25.7399, 62.2401],
    [25.7399, 62.24],
  ];
  const [whole] = await blocksIn('a.gpx', gpxTrack(field));
  const [walk, ...others] = await blocksIn(
    'a.gpx',
    gpxTrack(field.slice(0, 2), [...field.slice(2, 4), ...overshoot]),
  );
  assert.deepEqual(
    [whole.repaired, walk.repaired, walk.problem, others],
    [undefined, true, undefined, []],
  );
  assertNear(walk.areaHa, whole.areaHa, 0.1);
  assert.equal((await blocksIn('a.gpx', gpxTrack(field.slice(0, 4))))[0].closingGapM, 156);

  const longWalk = Array.from({ length: 12_000 }, (_, step) => [
    25 + Math.cos(step / 1910) / 100,
    62 + Math.sin(step / 1910) / 200,
  ]);
  assert.equal((await blocksIn('a.gpx', gpxTrack(longWalk)))[0].problem, undefined);
});

test('a shape that cannot be a block says why, and the others are read', async () => {
  const blocks = await blocksIn(
    'a.geojson',
    geoJson({
      bowTie: polygon([0, 2, 1, 3, 0].map((corner) => field[corner])),
      county: polygon(box(25, 62, 1)),
      flat: polygon(field.slice(0, 2)),
      road: { type: 'LineString', coordinates: field.slice(0, 3) },
      none: null,
      mistyped: polygon(box(25, 620, 0.01)),
      good: polygon(field),
    }),
  );
  assert.deepEqual(
    blocks.map(({ problem }) => problem),
    [
      fieldMessages.edges_cross,
      fieldMessages.area_range,
      fieldMessages.too_few_points,
      'This is a line whose ends do not meet',
      'This is a point or an empty shape, not an area',
      'The shape has coordinates that are not positions on Earth',
      undefined,
    ],
  );
});

test('whatever the geometry, a block without a problem can be saved', () => {
  const corner = fc.tuple(fc.nat(12), fc.nat(12)).map(([x, y]) => [25 + x / 1000, 62 + y / 2000]);
  const geometry = fc.record({
    type: fc.constantFrom('Polygon', 'MultiLineString', 'MultiPolygon'),
    coordinates: fc.oneof(fc.array(fc.array(corner), { maxLength: 2 }), fc.jsonValue()),
  });
  fc.assert(
    fc.property(geometry, fc.boolean(), (shape, isWalked) =>
      blocksOf([{ geometry: shape }], isWalked).every(
        (block) =>
          Boolean(block.problem) !== blockFields.safeParse({ ...block, name: 'A' }).success,
      ),
    ),
    { seed: 8, numRuns: 500 },
  );
});

test('a broken, wrong or oversized file is refused with its cause', async () => {
  const withCut = (name) =>
    zipOf('a.zip', { ...standFiles, [name]: standFiles[name].subarray(0, -20) });
  const { buffer: zip } = await zipOf('a.zip', standFiles);
  const claiming = (bytes) => {
    const file = fileOf('a.zip', zip);
    file.buffer.writeUInt32LE(bytes, zip.indexOf('PK\x01\x02') + 24);
    return file;
  };
  const deep = `{"type":"Polygon","coordinates":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  for (const [file, cause, status = 422] of [
    [fileOf('a.zip', zip.subarray(0, -30)), /zip file is cut short/],
    [await withCut('stands.shp'), /cut short/],
    [await withCut('stands.dbf'), /cut short/],
    [fileOf('a.kml', kml(placemark('A', field)).slice(0, -10)), /cut short/],
    [fileOf('a.json', geoJson({ A: polygon(field) }).slice(0, -2)), /cut short/],
    [fileOf('a.json', Buffer.from(geoJson({ Ö: polygon(field) }), 'latin1')), /UTF-8/],
    [fileOf('a.json', '{"rows":[]}'), /not GeoJSON/],
    [fileOf('a.json', deep), /no polygons/],
    [fileOf('a.json', geoJson({ A: { type: 'Point', coordinates: [25, 62] } })), /no polygons/],
    [fileOf('a.geojson', '<OGRVRTDataSource/>'), /not supported/],
    [fileOf('a.shp', standFiles['stands.shp']), /Zip the \.shp/],
    [hpr('A', stem(1)), /machine file/],
    [await zipOf('a.zip', { 'notes.txt': 'Hello' }), /holds no Shapefile/],
    [await zipOf('a.zip', standFiles, { password: 'secret' }), /password/],
    [claiming(251 * MEGABYTE), /250 MB unpacked/, 413],
    [claiming(100), /damaged/],
    [fileOf('a.kml', kml('<Folder>'.repeat(100))), /nesting/, 413],
  ])
    assertRefused(await boundariesIn(file), status, cause);
});
