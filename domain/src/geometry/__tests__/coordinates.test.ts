import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCoordinates, writeCoordinates } from '../coordinates';
import { anyPlace, check } from './shapes';

function read(text) {
  const { points, problem } = readCoordinates(text);
  return problem ?? writeCoordinates(points, 5);
}

test('a place reads the same however it is written', () => {
  for (const text of [
    '62.25, 25.75',
    '62.25,25.75',
    '62,25 25,75',
    '62,25, 25,75',
    '62,25,25,75',
    '62,25;25,75',
    '\uFEFF 62.25\t25.75 \r\n',
    '(62.25, 25.75),',
    '"62,25","25,75"',
    '62.25 / 25.75',
    '1. 62.25 25.75',
    '12) 62,25 25,75',
    '1. lat: 62.25 lon: 25.75',
    'N62.25 E25.75',
    '62,25° n, 25,75° e',
    '25.75E 62.25N',
    'lon=25.75 lat=62.25',
    'Latitude: 62.25 N, Longitude: 25.75 E',
    'lat;lon\n62,25;25,75',
    `62°15'00.0"N 25°45'00.0"E`,
    '62°15′0″ 25°45′0″',
    '62:15:00N 25:45:00E',
    'N 62 15.000 E 025 45.000',
    "N62º 15,000' E25º 45,000'",
  ]) {
    assert.equal(read(text), '62.25000, 25.75000', text);
  }
  for (const text of ['-0.5, -70.25', '−0,5 −70,25', 'S0.5 W70.25', `-0°30' -70°15'`]) {
    assert.equal(read(text), '-0.50000, -70.25000', text);
  }
});

test('what could be read wrongly is refused with its cause', () => {
  const refused = {
    ambiguous: ['62,25', '62,1,25'],
    not_degrees: ['6901234 434567', '6901234,434567', 'N 6901234.5 E 434567.1'],
    out_of_range: ['-123.1, 49.2', '62.2 190'],
    unreadable: [
      '62.25',
      '25.75,62.25,110',
      '62 15 25 45',
      'N62 N25',
      `62°75' 25°45'`,
      `62.5°15' 25.5°45'`,
      '62.25-25.75',
      'lon,lat\n25.75,62.25',
      'Jyväskylä',
      '6'.repeat(5000),
    ],
  };
  for (const [problem, texts] of Object.entries(refused)) {
    for (const text of texts) assert.equal(read(text), problem, text);
  }
  assert.deepEqual(readCoordinates('62.1 25.1\n\n62,25'), { problem: 'ambiguous', line: 3 });
});

test('written points read back, also with decimal commas', () => {
  check(
    fc.property(fc.array(anyPlace), (points) => {
      const text = writeCoordinates(points, 5);
      assert.equal(read(writeCoordinates(points)), text);
      assert.equal(read(text.replaceAll('.', ',')), text);
    }),
  );
});

test('any text gives places on the earth or a problem', () => {
  const piece = fc.constantFrom(...'0169.,;- °\'"NSEW\n', '62', '25.7', 'lat');
  check(
    fc.property(fc.array(piece), (pieces) => {
      const { points = [] } = readCoordinates(pieces.join(''));
      assert.ok(points.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180));
    }),
    3000,
  );
});
