import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { name } from '../../model/values';
import { nameBlocks, nameFieldsOf } from '../blockNames';
import { formatKeys, hasKey, parseKeys, shareKey } from '../keyRuns';

const seeded = { seed: 8, numRuns: 500 };
const blocksWith = (rows) => rows.map((attributes) => ({ attributes }));

test('key lists agree with plain sets', () => {
  const key = fc.bigInt(0n, 40n).map((small) => 2n ** 60n + small);
  const keys = fc.array(key, { minLength: 1 });
  const runsOf = (list) => parseKeys(formatKeys(list));
  fc.assert(
    fc.property(keys, keys, key, (some, others, one) => {
      assert.equal(hasKey(runsOf(some), one), some.includes(one));
      assert.equal(
        shareKey(runsOf(some), runsOf(others)),
        some.some((each) => others.includes(each)),
      );
    }),
    seeded,
  );
});

test('evenly stepped keys take a few characters, and a malformed list is refused', () => {
  const keys = Array.from({ length: 100_000 }, (_, index) => BigInt(500 + 100 * index));
  assert.equal(formatKeys(keys), '500+100x100000');
  for (const list of ['', '5,3', '1+2x3,4', '1+0x2', '-1', '1+1x9999999'])
    assert.equal(parseKeys(list), undefined, list);
});

test('missing, repeated and taken names are numbered', () => {
  const blocks = blocksWith(['Bog', null, 'Hill', 'bog', ' ', 'Ridge', 0].map((n) => ({ n })));
  assert.deepEqual(
    nameBlocks(blocks, 'n', ['Ridge', 'Block 1'], 'Block').join(),
    'Bog (1),Block 2,Hill,bog (2),Block 3,Ridge (1),0',
  );
});

test('names are always distinct and can be saved', () => {
  const value = fc.constantFrom(
    'A',
    'a',
    'A (1)',
    'Block 1',
    '',
    '\0',
    '\uD800',
    null,
    7,
    'x'.repeat(300),
  );
  fc.assert(
    fc.property(fc.array(value), fc.subarray(['A', 'A (2)', 'Block 2']), (values, taken) => {
      const names = nameBlocks(blocksWith(values.map((n) => ({ n }))), 'n', taken, 'Block');
      const saved = [...taken, ...names].map((each) => name.parse(each).toLowerCase());
      assert.equal(new Set(saved).size, saved.length);
    }),
    seeded,
  );
});

test('a field of distinct codes is offered first, and an empty one not at all', () => {
  const rows = ['a', 'b', 'c'].map((code, index) => ({
    area: index + 0.5,
    farm: 'A',
    code,
    note: null,
  }));
  assert.deepEqual(nameFieldsOf(blocksWith(rows)).map(Object.values), [
    ['code', true],
    ['farm', false],
    ['area', false],
  ]);
});
