import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as core from '../src';
import { householdCase } from './support/cases';

const threeParts = householdCase('three parts, one dear');
const tryChange = (input, change) => core.standingOf(core.withChange(core.reduceLoans(input), change));
const cardOf = (input, rule) => core.reviewMortgage(input).advice.find((card) => card.rule === rule);
const withFirstLoan = (input, fields) => ({
  ...input,
  loans: input.loans.with(0, { ...input.loans[0], ...fields }),
});

describe('looking ahead', () => {
  test('a cheap binding that ends takes 93 to 57 and adds 1 420 kr a month', () => {
    const input = householdCase('cheap binding ends in 60 days');
    const [{ day, balance, after }, ...later] = core.lookAhead(core.reduceLoans(input));
    assert.deepEqual([day, balance, after.score.total, later], ['2027-03-07', 1_200_000, 57, []]);
    assert.equal(after.monthlyCost - core.reviewMortgage(input).monthlyCost, 1420);
  });

  test('reaches twelve months and no further', () => {
    const endingOn = (bindingEnd) =>
      core.lookAhead(core.reduceLoans(withFirstLoan(threeParts, { rateType: 'fixed', bindingEnd })));
    assert.equal(endingOn('2028-01-06').length, 1);
    assert.equal(endingOn('2028-01-07').length, 0);
  });
});

describe('trying a change', () => {
  test('an empty change is today', () => {
    const { advice: _, ...today } = core.reviewMortgage(threeParts);
    assert.deepEqual(tryChange(threeParts, {}), today);
  });

  test('a floating rate and a payment move score, cost and year', () => {
    const after = tryChange(threeParts, { floatingRate: 2.6, amortization: 4500 });
    assert.deepEqual([after.score.total, after.monthlyCost, after.debtFreeYear], [89, 9729, 2074]);
  });

  test('debt that stops being fixed floats at the average', () => {
    const after = tryChange(threeParts, { floatMore: 900_000 });
    assert.deepEqual([after.fixedDebt, after.monthlyInterest], [0, 6090]);
  });

  test('paying off everything costs nothing and ends this year', () => {
    const after = tryChange(threeParts, { oneOffPayment: 9_000_000 });
    assert.deepEqual(
      [after.totalDebt, after.monthlyCost, after.debtFreeYear, after.score.debtScore],
      [0, 0, 2027, 25],
    );
  });

  test('rising rates cost only on what is not fixed', () => {
    const review = core.reviewMortgage(threeParts);
    assert.deepEqual(
      [1, 2, 3].map((rise) => core.ifRatesRise(review, rise).extra),
      [1333, 2667, 4000],
    );
  });

  test('falling prices raise the loan-to-value', () => {
    assert.deepEqual(core.ifPricesFall(2_500_000, 4_000_000, 20), { ltv: 78.125, points: 5 });
  });
});

describe("a card's situation", () => {
  const situation = (fields) => cardOf(withFirstLoan(threeParts, fields), 'rate.negotiate').situation;

  test('outlasts a monthly payment', () => assert.equal(situation({ balance: 1_197_000 }), situation({})));
  test('ends with a new rate', () => assert.notEqual(situation({ rate: 3.2 }), situation({})));
});

describe('repayment', () => {
  test('9 000 kr at 3 000 a month from 31 January takes three months, and the curve ends at 0', () => {
    assert.equal(core.monthsToRepay(9000, 3000), 3);
    assert.deepEqual(core.repaymentCurve(9000, 3000, 1).at(-1), { years: 0.25, debt: 0 });
    assert.equal(core.yearRepaid(9000, 3000, '2027-01-31'), 2028);
  });

  test('exactly 100 years is shown as a year, and more is not', () => {
    assert.equal(core.isTooDistant(core.yearRepaid(1200, 1, '2027-01-06'), '2027-01-06'), false);
    assert.equal(core.isTooDistant(core.yearRepaid(1201, 1, '2027-01-06'), '2027-01-06'), true);
  });
});

test('the word follows the total', () => {
  assert.deepEqual([100, 85, 84, 70, 69, 50, 49].map(core.gradeOf), [
    ...['excellent', 'excellent', 'good', 'good', 'fair', 'fair', 'needsAttention'],
  ]);
});

test('a band includes its lower bound, and the first group with enough others is the benchmark', () => {
  const [band, everyone] = [2, 3].map((rate) => ({ p25: rate, p50: rate, p75: rate }));
  const peerRates = { date: '2027-01-06', bands: [null, band, null, null, null, null], everyone };
  const basisAt = (value) => core.pickBenchmark(peerRates, value).basis;
  assert.deepEqual([1_999_999, 2_000_000, 3_000_000, null].map(basisAt), [
    'everyone',
    'peers',
    'everyone',
    'everyone',
  ]);
  assert.equal(core.pickBenchmark({ ...peerRates, everyone: null }, 1), null);
});
