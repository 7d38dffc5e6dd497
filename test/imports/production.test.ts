import assert from 'node:assert/strict';
import { test } from 'node:test';
import { productionIn } from './support/inProcess';
import { fpr, hpr, load, stem } from './support/machineFiles';
import { kml, zipOf } from './support/mapFiles';
import { assertRefused, fileOf } from './support/upload';

const edited = ({ name, buffer }, edit) => fileOf(name, edit(buffer.toString()));

const report = hpr(
  'H-1',
  stem(100, { time: '2026-03-02T22:00:00+02:00' }),
  stem(200, { time: '2026-03-02T23:10:00+02:00', species: 2, bunched: true, logs: [[2, 0.1]] }),
  stem(300, { time: '2026-03-02T23:20:00+02:00', logs: [], lat: 0, lng: 0 }),
  stem('9007199254740993', { time: '2026-03-03T00:30:00+02:00' }),
  stem('9007199254740992', { time: '1601-01-01T00:00:00Z' }),
  stem(100),
  stem(400, { site: 2, time: null, lat: -23.8, lng: -47.8 }),
);

test('stems are summed over bark, once each, by site and by the machine’s own day', async () => {
  const reply = await productionIn(report);
  const [north, south] = reply.objects;
  assert.deepEqual(
    [reply.kind, north.name, north.stems, north.m3sob],
    ['hpr', 'North site', 5, 2.35],
  );
  assert.deepEqual(
    north.days.map(({ date, m3sob, hours, itemKeys }) => [date, m3sob, hours, itemKeys]),
    [
      ['2026-03-02', 0.85, 1.5, '100+100x3'],
      ['2026-03-03', 0.75, undefined, '9007199254740993'],
      [null, 0.75, undefined, '9007199254740992'],
    ],
  );
  assert.deepEqual(north.days[0].split.map(Object.values), [
    ['Spruce', 'Sawlog', 0.5],
    ['Spruce', 'Pulp', 0.25],
    ['Björk', 'Pulp', 0.1],
  ]);
  assert.equal(north.positions.length, 4);
  assert.deepEqual(
    [south.suggestedDate, south.positions],
    ['2026-02-27', [{ lat: -23.8, lng: -47.8 }]],
  );
  assert.doesNotMatch(JSON.stringify(reply), /Private/);
});

test('a report reads the same however it is saved, and whatever a maker adds', async () => {
  const expected = await productionIn(report);
  for (const edit of [
    (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    (text) => `\n${text.replaceAll('\n', '\r')}`,
    (text) => text.replace(/<(\/?)(\w)/g, '<$1sf:$2'),
    (text) => text.replace('Spruce', '\n <![CDATA[Spruce]]> '),
    (text) => text.replaceAll('</Stem>', `<Extension>${stem(7)}</Extension></Stem>`),
  ])
    assert.deepEqual(await productionIn(edited(report, edit)), expected);
});

test('a load counts once, and its parts go to their own sites and products', async () => {
  const time = '2026-03-04T09:00:00+02:00';
  const { kind, objects } = await productionIn(
    fpr('F-1', load(1, time, [1, 1, 10], [1, 2, 4.5]), load(2, time, [1, 1, 6], [2, 2, 7])),
  );
  assert.equal(kind, 'fpr');
  assert.deepEqual(
    objects.map(({ name, loads, m3sob }) => [name, loads, m3sob]),
    [
      ['North site', 2, 20.5],
      ['South site', 1, 7],
    ],
  );
  assert.deepEqual(objects[0].split.map(Object.values), [
    ['Spruce', 'Sawlog', 16],
    ['Spruce', 'Pulp', 4.5],
  ]);
  assert.notEqual(objects[1].days[0].itemKeys, '2');
});

test('a broken or wrong file is refused with its cause', async () => {
  for (const [file, cause] of [
    [edited(report, (text) => text.slice(0, text.lastIndexOf('<Stem>'))), /cut short/],
    [edited(report, (text) => text.replace('>0.5<', '>0,5<')), /“0,5”.* not a volume/],
    [edited(report, (text) => text.replaceAll('m3sob', 'other')), /no volumes over bark/],
    [edited(report, (text) => Buffer.from(text, 'latin1')), /UTF-8/],
    [hpr('', stem(1)), /no MachineKey/],
    [hpr('H-1', stem(null)), /StemKey/],
    [hpr('H-1'), /no stems/],
    [fileOf('a.hpr', kml('')), /map file/],
    [fileOf('a.pri', '1 2 \nPRI~'), /not a StanForD 2010/],
    [await zipOf('a.zip', { 'a.hpr': report.buffer }), /Unpack the zip/],
  ])
    assertRefused(await productionIn(file), 422, cause);
});
