import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as core from '../src/index';
import { readCases } from './support/cases';

/** The part of `actual` that `expected` has fields for: a result may carry more than a case shows. */
function shapedLike(expected, actual) {
  if (Array.isArray(expected)) return actual.map((item, index) => shapedLike(expected[index], item));
  if (expected === null || typeof expected !== 'object') return actual;
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, shapedLike(expected[key], actual[key])]),
  );
}

describe('reviewMortgage', () => {
  for (const { name, input, expected } of readCases('score')) {
    test(name, () => {
      const review = core.reviewMortgage(input);
      const rounded = review && { ...review, weightedRate: Number(review.weightedRate.toFixed(6)) };
      assert.deepEqual(shapedLike(expected, rounded), expected);
    });
  }
});

describe('forecastMortgage', () => {
  for (const { name, input, expected } of readCases('forecast')) {
    test(name, () => {
      const forecast = core.forecastMortgage(input);
      const isShown = ({ date }) => expected.someMonths.some((month) => month.date === date);
      const shown = forecast && {
        ...forecast,
        monthCount: forecast.months.length,
        someMonths: forecast.months.filter(isShown),
      };
      assert.deepEqual(shapedLike(expected, shown), expected);
    });
  }
});

describe('decideRate', () => {
  for (const { name, input, expected } of readCases('rate-decision')) {
    test(name, () => assert.deepEqual(shapedLike(expected, core.decideRate(input)), expected));
  }
});

for (const [parser, cases] of Object.entries(readCases('typed-input'))) {
  describe(parser, () => {
    for (const { text, expected } of cases) {
      test(JSON.stringify(text), () => assert.equal(core[parser](text), expected));
    }
  });
}
