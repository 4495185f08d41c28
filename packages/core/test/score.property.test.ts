import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { CATEGORIES, daysBetween, partsToday, reviewMortgage, statementOf, subScoreOf } from '../src';
import { mortgages, restated, SEEDED } from './support/households';

const statedToday = mortgages.map((facts) =>
  restated(
    facts,
    partsToday(facts).map((part) => statementOf(part, facts.today)),
  ),
);

const totalOf = (input) => reviewMortgage(input).score.total;
const editLoan = (input, pick, edit) => ({
  ...input,
  loans: input.loans.map((loan, index) =>
    index === pick % input.loans.length ? { ...loan, ...edit(loan) } : loan,
  ),
});

test('each sub-score is a whole number from 0 to 25, and they add up', () => {
  fc.assert(
    fc.property(statedToday, (input) => {
      const { score } = reviewMortgage(input);
      const points = CATEGORIES.map((category) => subScoreOf(score, category));
      assert.ok(points.every((value) => Number.isInteger(value) && value >= 0 && value <= 25));
      assert.equal(points[0] + points[1] + points[2] + points[3], score.total);
    }),
    SEEDED,
  );
});

test('a lower rate never lowers the score', () => {
  fc.assert(
    fc.property(statedToday, fc.nat(), fc.integer({ min: 1, max: 1000 }), (input, pick, cut) => {
      const lower = ({ rate }) => ({ rate: Math.max(0, Math.round(rate * 1000) - cut) / 1000 });
      assert.ok(totalOf(editLoan(input, pick, lower)) >= totalOf(input));
    }),
    SEEDED,
  );
});

test('a higher payment never lowers the score', () => {
  fc.assert(
    fc.property(statedToday, fc.nat(), fc.integer({ min: 1, max: 5000 }), (input, pick, extra) => {
      const raise = ({ monthlyAmortization: paid }) => ({
        monthlyAmortization: paid === null ? null : paid + extra,
      });
      assert.ok(totalOf(editLoan(input, pick, raise)) >= totalOf(input));
    }),
    SEEDED,
  );
});

test("the order of the loans changes none of today's figures", () => {
  fc.assert(
    fc.property(statedToday, (input) => {
      const figures = (loans) => {
        // Steps and later payments take parts in list order, so the cards may differ.
        const { parts: _, together: __, advice: ___, ...today } = reviewMortgage({ ...input, loans });
        return today;
      };
      assert.deepEqual(figures(input.loans.toReversed()), figures(input.loans));
    }),
    SEEDED,
  );
});

/** The documented formulas, in exact fractions and with no code shared with the score. */
function pointsByHand({ today, household, loans, benchmark, market }) {
  const milli = (rate) => BigInt(Math.round(rate * 1000));
  const halfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);
  const points = (top, bottom) => (top >= bottom ? 25 : top <= 0n ? 0 : Number(halfUp(25n * top, bottom)));
  const sum = (valueOf) => loans.reduce((total, loan) => total + BigInt(loan.balance) * valueOf(loan), 0n);
  const daysLeft = (loan) => (loan.rateType === 'fixed' ? BigInt(daysBetween(today, loan.bindingEnd)) : -1n);
  const marketRate = (loan) => {
    const days = daysLeft(loan);
    const between = (from, to, low, high) =>
      halfUp(milli(market[low]) * (to - days) + milli(market[high]) * (days - from), to - from);
    if (days <= 90n) return milli(market.floating);
    if (days <= 365n) return between(90n, 365n, 'floating', '1y');
    if (days <= 1095n) return between(365n, 1095n, '1y', '3y');
    return days <= 1825n ? between(1095n, 1825n, '3y', '5y') : milli(market['5y']);
  };

  const debt = sum(() => 1n);
  const fixed = sum((loan) => (daysLeft(loan) >= 0n ? 1n : 0n));
  const floating = debt - fixed;
  const p25 = benchmark ? milli(benchmark.p25) * debt : sum(marketRate) - 250n * debt;
  const p75 = benchmark ? milli(benchmark.p75) * debt : sum(marketRate) + 250n * debt;
  const value = BigInt(household.propertyValue ?? 0);
  const doubledShare = {
    low: 4n * fixed,
    medium: debt + 4n * (fixed < floating ? fixed : floating),
    high: 4n * floating,
  };
  return {
    rateScore: points(p75 - sum((loan) => milli(loan.rate)), p75 - p25),
    durationScore: points(doubledShare[household.riskTolerance], 2n * debt),
    debtScore: value ? points(85n * value - 100n * debt, 35n * value) : 12,
  };
}

test('the points agree with the formulas worked in exact fractions', () => {
  fc.assert(
    fc.property(statedToday, (input) => {
      const { rateScore, durationScore, debtScore } = reviewMortgage(input).score;
      assert.deepEqual({ rateScore, durationScore, debtScore }, pointsByHand(input));
    }),
    SEEDED,
  );
});
