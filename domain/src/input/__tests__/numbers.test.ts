import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as fc from 'fast-check';
import { readNumber, writeNumber } from '../numbers';

it('reads numbers as people type them', () => {
  const typed = {
    '5,64': 5.64,
    '5.64': 5.64,
    ' 12 ': 12,
    '1 200': 1200,
    '1\u00a0200,5': 1200.5,
    '1,200.5': 1200.5,
    '1.200,5': 1200.5,
    '1,200,000': 1_200_000,
    ',5': 0.5,
    '0,125': 0.125,
    '−3': -3,
  };
  for (const [text, value] of Object.entries(typed))
    assert.deepEqual(readNumber(text), { value }, text);
});

it('names the cause when it cannot', () => {
  const typed = {
    '': 'required',
    ' ': 'required',
    '1,2,3': 'many_separators',
    '1,200': 'ambiguous_number',
    '1.200': 'ambiguous_number',
    '1 2': 'not_a_number',
    '1e3': 'not_a_number',
    '12 m': 'not_a_number',
  };
  for (const [text, problem] of Object.entries(typed))
    assert.deepEqual(readNumber(text), { problem }, text);
});

it('takes three decimals where thousands would be out of range', () => {
  assert.deepEqual(readNumber('-62,243', 90), { value: -62.243 });
});

it('reads back whatever it writes', () => {
  const decimals = fc
    .tuple(fc.integer({ min: -1e7, max: 1e7 }), fc.nat(8))
    .map(([digits, places]) => digits / 10 ** places);
  fc.assert(
    fc.property(decimals, fc.constantFrom('.', ','), (value, separator) =>
      assert.deepEqual(readNumber(writeNumber(value, separator)), { value }),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
