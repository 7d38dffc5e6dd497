import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { densityChart } from '../chart';
import { estimateMean, shareInterval, tValue, welchTest } from '../estimate';
import { plotAverages, stemsPerHa } from '../figures';
import { compareSides, decisiveResult, measures, plotResults } from '../results';

const plot = (stemCount, { radiusM = 5.64, ...fields } = {}) => ({
  radiusM,
  stemCount,
  damagedStems: 0,
  stemsPerHa: stemsPerHa(stemCount, radiusM),
  side: 'contractor',
  ...fields,
});
const plotsOf = (counts, fields?) => counts.map((count) => plot(count, fields));
const near = (actual, expected, tolerance = 0.001) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not ${expected}`);
const band = { stemsPerHaMin: 900, stemsPerHaMax: 1300 };
const densityOf = (counts, targets = band) => plotResults(plotsOf(counts), targets).density;

describe('estimateMean', () => {
  it('gives the t interval, narrowed by the share of the area that was measured', () => {
    const { mean, sd, se, lower, upper } = estimateMean([8, 10, 12], { confidence: 0.9 });
    assert.deepEqual([mean, sd], [10, 2]);
    near(se, 1.1547);
    near(lower, 6.6283);
    near(upper, 13.3717);
    near(estimateMean([8, 10, 12], { populationPlots: 4 }).se, se / 2);
  });

  it('agrees with printed tables of t', () => {
    for (const [freedom, t] of [
      [1, 6.314],
      [4, 2.132],
      [30, 1.697],
      [1000, 1.646],
    ])
      near(tValue(0.9, freedom), t);
  });

  it('bounds nothing with one value, and names what is wrong with bad input', () => {
    assert.equal(estimateMean([5]).upper, Infinity);
    assert.throws(() => estimateMean([]), /at least one number/);
    assert.throws(() => estimateMean([1, NaN]), /finite/);
    assert.throws(() => estimateMean([1, 2], { confidence: 90 }), /between 0 and 1/);
    assert.throws(() => estimateMean([1, 2], { populationPlots: 1 }), /populationPlots/);
  });
});

describe('readings', () => {
  it('is within or outside only when the whole interval is', () => {
    assert.equal(densityOf([10, 11, 12, 11, 11]).reading, 'within');
    assert.equal(densityOf([6, 7, 7, 8, 7]).reading, 'outside');
    assert.equal(densityOf([15, 16, 17, 15, 16]).reading, 'outside');
    assert.equal(densityOf([8, 9, 10, 11, 10]).reading, 'close');
    assert.equal(densityOf([10, 11, 12], {}).reading, undefined);
  });

  it('is an early sign below 5 plots, counting only plots with a width for the strip road', () => {
    const plots = [...plotsOf([11, 11, 12, 10], { stripRoadWidthM: 4 }), plot(11)];
    const { density, stripRoad } = plotResults(plots, band);
    assert.deepEqual([density.isEarly, stripRoad.isEarly], [false, true]);
  });

  it('never takes equal counts, equal widths or one plot as certain', () => {
    assert.equal(densityOf([10, 10, 10]).reading, 'close');
    assert.equal(densityOf([11]).reading, 'close');
    assert.equal(densityOf([11]).morePlots, 4);
    const equalWidths = plotsOf([11, 11, 11], { stripRoadWidthM: 4.4 });
    assert.equal(plotResults(equalWidths, { stripRoadMaxM: 4.5 }).stripRoad.reading, 'close');
  });

  it('needs many sound stems before it calls damage within target', () => {
    const damageOf = (count) =>
      plotResults(plotsOf(Array(count).fill(12)), { damagePctMax: 5 }).damage;
    assert.deepEqual([damageOf(3).reading, damageOf(3).morePlots], ['close', 4]);
    assert.deepEqual([damageOf(6).reading, damageOf(7).reading], ['close', 'within']);
    near(shareInterval(0, 20, 1.96).upper, 0.1611);
  });

  it('is less sure of damage that sits in one plot than of the same damage spread out', () => {
    const upperWith = (damaged) =>
      plotResults(
        damaged.map((damagedStems) => plot(12, { damagedStems })),
        {},
      ).damage.interval.upper;
    assert.ok(upperWith([5, 0, 0, 0, 0]) > 1.5 * upperWith([1, 1, 1, 1, 1]));
  });

  it('says how many more plots would settle it, or that no practical number would', () => {
    // 60 above the limit with an sd of 114: t × sd / √n is 62.3 at 11 plots and 59.1 at 12.
    assert.equal(densityOf([8, 9, 10, 11, 10]).morePlots, 7);
    assert.equal(densityOf([8, 9, 10, 9, 9]).morePlots, undefined);
  });

  it('points out mixed radii and gaps', () => {
    const flagsOf = (plots) => {
      const { hasMixedRadii, suggestsGaps } = plotResults(plots, {});
      return [hasMixedRadii, suggestsGaps];
    };
    assert.deepEqual(flagsOf(plotsOf([12, 11, 13, 9, 14])), [false, false]);
    assert.deepEqual(flagsOf(plotsOf([12, 11, 13, 12, 2])), [false, true]);
    assert.deepEqual(flagsOf([plot(12), plot(11), plot(6, { radiusM: 3.99 })]), [true, false]);
  });

  it('leads with a miss, and then with whatever is unsettled', () => {
    const leading = (targets) =>
      decisiveResult(plotResults(plotsOf([10, 11, 12, 11, 11], { stripRoadWidthM: 5 }), targets))
        .measure;
    assert.equal(leading(band), 'density');
    assert.equal(leading({ ...band, damagePctMax: 5 }), 'damage');
    assert.equal(leading({ ...band, damagePctMax: 5, stripRoadMaxM: 4.5 }), 'stripRoad');
  });
});

describe('the two sides', () => {
  const testOf = (contractor, customer) =>
    compareSides([...plotsOf(contractor), ...plotsOf(customer, { side: 'customer' })]).test;

  it('uses Welch’s statistic and degrees of freedom', () => {
    const { t, freedom } = welchTest(
      { count: 4, mean: 20, sd: 4 },
      { count: 9, mean: 15, sd: 3 },
      0.95,
    );
    near(t, Math.sqrt(5));
    near(freedom, 25 / (16 / 3 + 1 / 8));
  });

  it('differ only by more than sampling explains', () => {
    assert.equal(testOf([12, 13, 12, 14, 13], [8, 9, 8, 9]).differs, true);
    assert.equal(testOf([12, 10, 11, 9, 12], [9, 10, 11]).differs, false);
    assert.equal(testOf([12, 12, 12], [11, 11, 11]).differs, false);
    assert.equal(testOf([12, 13, 12], [3]), undefined);
  });
});

it('for any plots, gives the assessment’s own figures, inside an interval and on the chart', () => {
  const anyPlot = fc
    .record({
      stems: fc.nat(500),
      damaged: fc.nat(500),
      radiusM: fc.constantFrom(1, 3.99, 5.64, 9, 20),
      stripRoadWidthM: fc.constantFrom(undefined, 0.1, 4.2, 30),
      side: fc.constantFrom('contractor', 'customer'),
    })
    .map(({ stems, damaged, ...rest }) =>
      plot(stems, { ...rest, damagedStems: Math.min(stems, damaged) }),
    );
  const property = fc.property(fc.array(anyPlot, { minLength: 2 }), (plots) => {
    const results = plotResults(plots, { ...band, damagePctMax: 5, stripRoadMaxM: 4.5 });
    const { avgStemsPerHa, damagePct, avgStripRoadM } = plotAverages(plots);
    assert.deepEqual(
      [results.density.value, results.damage?.value ?? 0, results.stripRoad?.value],
      [avgStemsPerHa, damagePct, avgStripRoadM],
    );
    for (const { value, interval } of measures.flatMap((measure) => results[measure] ?? [])) {
      const { lower, upper } = interval ?? { lower: 0, upper: Infinity };
      assert.ok(lower >= 0 && lower <= value && value <= upper && lower < upper);
    }
    assert.ok(!(results.damage?.interval.upper > 100));
    const { rows, ticks } = densityChart(compareSides(plots), results.density.target);
    assert.ok(rows.every(({ dots }) => dots.every(({ at }) => at > 0 && at < 1)));
    assert.ok(ticks.length >= 2 && ticks.length <= 5);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});
