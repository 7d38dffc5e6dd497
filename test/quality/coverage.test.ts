import assert from 'node:assert/strict';
import { it } from 'node:test';
import { measures } from '@standmark/domain';
import { coverage } from './stands';

it('from 5 plots on even stands, each 90 % interval holds the truth at least 87 % of the time', () => {
  const percent = coverage('even', 5, 1000);
  for (const measure of measures)
    assert.ok(percent[measure] >= 87, `${measure}: ${percent[measure]}`);
  assert.ok(percent.density <= 95, 'the interval is needlessly wide');
  assert.ok(percent.gaps <= 1, 'even stands are said to have gaps');
});

it('points gaps out in most patchy stands', () => {
  assert.ok(coverage('patchy', 10, 100).gaps >= 60);
});
