import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { estimateMean } from '@standmark/domain';
import { tValue } from '../../domain/src/quality/estimate';

const folder = process.env.SAMPLE_FILES_DIR;
const skip = !folder && 'SAMPLE_FILES_DIR is not set';

function figuresOf({ values, confidence, populationPlots, allowedErrorPct }) {
  const estimate = estimateMean(values, { confidence, populationPlots });
  const halfWidth = estimate.upper - estimate.mean;
  const cvPct = (100 * estimate.sd) / estimate.mean;
  // The source solves for the sample size, and then once more with that size's t.
  const sizeWith = (plots) =>
    1 / ((allowedErrorPct / (tValue(confidence, plots - 1) * cvPct)) ** 2 + 1 / populationPlots);
  return {
    ...estimate,
    halfWidth,
    cvPct,
    variance: estimate.sd ** 2,
    t: halfWidth / estimate.se,
    errorPct: (100 * halfWidth) / estimate.mean,
    requiredPlots: Math.ceil(sizeWith(sizeWith(values.length))),
  };
}

it('reproduces published sampling examples to their last digit', { skip }, async () => {
  const { examples } = JSON.parse(await readFile(join(folder, 'sampling-examples.json'), 'utf8'));
  assert.ok(examples.length > 0);
  for (const example of examples) {
    const figures = figuresOf(example);
    for (const [name, published] of Object.entries(example.published)) {
      const isClose = Math.abs(figures[name] - Number(published)) <= (example.tolerance ?? 0.00005);
      assert.ok(isClose, `${example.id}: ${name} is ${figures[name]}, not ${published}`);
    }
  }
});
