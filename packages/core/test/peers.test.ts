import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { partsToday, peerFigures, PeerSample, percentileIn, pickBenchmark } from '../src';
import { factsWith } from './support/cases';

const SEEDED = { seed: 1, numRuns: 300 };

function groupOf(rates) {
  const sample = new PeerSample();
  for (const weightedRate of rates) sample.add({ weightedRate, ltv: null, amortPct: null });
  return sample.summarize();
}

// In thousandths. The coarse ones bring ties, and rates on a bin's edge.
const aRate = fc.oneof(
  fc.integer({ min: 0, max: 15_000 }),
  fc.integer({ min: 40, max: 70 }).map((step) => step * 50),
);
const someRates = fc.array(aRate, { minLength: 30, maxLength: 200, size: 'max' });
const asPercent = (thousandths) => thousandths / 1000;

test('quartiles are interpolated, and rounded half up to 0.05', () => {
  fc.assert(
    fc.property(someRates, (rates) => {
      const sorted = rates.toSorted((a, b) => a - b);
      const [p25, p50, p75] = [1, 2, 3].map((quarter) => {
        const at = ((sorted.length - 1) * quarter) / 4;
        const [below, above] = [sorted[Math.floor(at)], sorted[Math.ceil(at)]];
        return asPercent(50 * Math.round((below + (above - below) * (at % 1)) / 50));
      });
      assert.deepEqual(groupOf(rates.map(asPercent)).quartiles, { p25, p50, p75 });
    }),
    SEEDED,
  );
});

test('the percentile equals a count through the whole group, ties counting half', () => {
  fc.assert(
    fc.property(someRates, aRate, (rates, outsider) => {
      const group = groupOf(rates.map(asPercent));
      for (const own of [outsider, ...rates]) {
        const halves = rates.filter((rate) => rate < own).length + rates.filter((rate) => rate <= own).length;
        assert.equal(percentileIn(group, asPercent(own)), 5 * Math.round((halves * 10) / rates.length));
      }
    }),
    SEEDED,
  );
});

test('bins are open at the ends, meet on tenths, and truly hold five or more each', () => {
  fc.assert(
    fc.property(someRates, (thousandths) => {
      const rates = thousandths.map(asPercent);
      const { histogram } = groupOf(rates);
      assert.deepEqual(
        [...histogram.map(({ from }) => from), null],
        [null, ...histogram.map(({ to }) => to)],
      );
      for (const { from, to, count } of histogram) {
        assert.ok(count >= 5 && (to === null || to === Number(to.toFixed(1))));
        assert.equal(count, rates.filter((rate) => rate >= (from ?? 0) && rate < (to ?? Infinity)).length);
      }
    }),
    SEEDED,
  );
});

function figuresFor(loans, value, today = '2027-01-06') {
  return peerFigures(partsToday({ ...factsWith(...loans), today }), value, today);
}

test('medians are rounded coarsely, and an unknown amortization is left out of that median only', () => {
  const loan = (balance, rate, monthlyAmortization) => ({ balance, rate, monthlyAmortization });
  const sample = new PeerSample();
  sample.add(figuresFor([loan(1_000_000, 3, 2000), loan(1_000_000, 5, 0)], 4_000_000));
  sample.add(figuresFor([loan(1_000_000, 3, 9000), loan(2_000_000, 3, null)], 4_700_000));
  const { quartiles, medianLtv, medianAmortPct } = sample.summarize();
  assert.deepEqual([quartiles.p50, medianLtv, medianAmortPct], [3.5, 55, 1.25]);
});

test('a tiny debt, an unlikely rate and an estimate older than twelve months are left out', () => {
  const counts = (loan, today) => figuresFor([loan], null, today) !== null;
  assert.deepEqual(
    [99_999, 100_000].map((balance) => counts({ balance })),
    [false, true],
  );
  assert.deepEqual(
    [0.499, 0.5, 10, 10.001].map((rate) => counts({ rate })),
    [false, true, true, false],
  );
  assert.deepEqual(
    ['2028-01-06', '2028-01-07'].map((today) => counts({}, today)),
    [true, false],
  );
  assert.ok(counts({ rateType: 'fixed', bindingEnd: '2030-01-01' }, '2029-01-01'));
});

test("the benchmark is the first group that is spread enough and near the market, with a band's lower bound in it", () => {
  const { market } = factsWith();
  const around = (p50, spread) => ({ p25: p50 - spread / 2, p50, p75: p50 + spread / 2 });
  const basisAt = (value, band, everyone = around(2.8, 0.4)) =>
    pickBenchmark({ bands: [null, band], everyone }, value, market)?.basis ?? 'market';
  assert.deepEqual(
    [1_999_999, 2_000_000, 3_000_000, null].map((value) => basisAt(value, around(3.72, 0.1))),
    ['everyone', 'peers', 'everyone', 'everyone'],
  );
  assert.equal(basisAt(2_000_000, around(2.7, 0.05)), 'everyone');
  assert.equal(basisAt(2_000_000, around(3.75, 0.4), around(1.7, 0.4)), 'market');
  assert.equal(basisAt(2_000_000, null, null), 'market');
});
