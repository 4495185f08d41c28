import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  explainAmortization,
  explainDebt,
  explainDuration,
  explainRate,
  formatSum,
  reviewMortgage,
} from '../src';
import { factsWith, householdCase } from './support/cases';
import { holdsForAll } from './support/households';

const explained = (explain, facts) => explain(reviewMortgage(facts), facts);
const withHousehold = (facts, fields) => ({ ...facts, household: { ...facts.household, ...fields } });

/** Works out a sum as it is printed, in exact fractions. An inequality that holds gives `bound`. */
function pointsOnPaper(sum, bound) {
  const text = formatSum(sum, 'en').replaceAll('\u00a0', '');
  const figures = text.match(/−?\d+(\.\d+)?/g).map((figure) => {
    const [whole, fraction = ''] = figure.replace('−', '-').split('.');
    return BigInt(whole + fraction.padEnd(12, '0'));
  });
  const halfUp = (top, bottom) => Number((2n * top + bottom) / (2n * bottom));
  const [a, b, c, d, e] = figures;
  if (text.includes('≤')) return a <= b && b <= (c ?? b) && 25;
  if (text.includes('≥')) return a >= b && bound;
  if (text.startsWith('25 × (')) return halfUp(25n * (b - c), d - e);
  return text.startsWith('25 ×') ? halfUp(25n * b, c) : halfUp(25n * d - (b - c), d);
}

test('every printed sum gives its points', () =>
  holdsForAll((facts) => {
    const review = reviewMortgage(facts);
    const { rateScore, durationScore, debtScore, amortScore } = review.score;
    assert.equal(pointsOnPaper(explainRate(review, facts).sum, 0), rateScore);
    assert.equal(pointsOnPaper(explainDuration(review, facts).sum), durationScore);
    const debt = explainDebt(review, facts).againstValue?.sum;
    if (debt) assert.equal(pointsOnPaper(debt, 0), debtScore);
    const amortization = explainAmortization(review, facts).sum;
    if (amortization) assert.equal(pointsOnPaper(amortization, 25), amortScore);
  }, 2000));

test('a sum near a half point gets the decimals that it needs', () => {
  const facts = factsWith(
    { balance: 490_000, rate: 2.81 },
    { balance: 810_000, rate: 3.17 },
    { balance: 1_010_000, rate: 2.59 },
  );
  assert.equal(formatSum(explained(explainRate, facts).sum, 'sv'), '25 × (2,97 − 2,84004) / (2,97 − 2,47)');
});

test('a cheap binding does not hide a dear floating part', () => {
  const { parts, gainNowPerYear, lockedPerYear } = explained(
    explainRate,
    householdCase('a binding and a discount end in March'),
  );
  assert.deepEqual([parts.map(({ verdict }) => verdict), gainNowPerYear], [['dear', 'cheap', 'dear'], 5880]);
  assert.equal(lockedPerYear, parts[2].overMarketPerYear);
});

test('falling prices raise the loan-to-value', () => {
  const { ifPricesFall } = explained(explainDebt, householdCase('three parts, one dear')).againstValue;
  assert.deepEqual(ifPricesFall.at(-1), { percent: 20, ltv: 78.125, points: 5 });
});

test('with no value or income, the highest target has the income point, and the income is what matters', () => {
  const facts = withHousehold(factsWith({ balance: 3_000_000, monthlyAmortization: 5000 }), {
    propertyValue: null,
    monthlyIncome: null,
  });
  const { highestTarget, missing, basis } = explained(explainAmortization, facts);
  assert.deepEqual([highestTarget, missing, basis], [7500, ['monthlyIncome'], null]);
});

test("the bank's basis gives the requirement, when it may fall, and what a new valuation would give", () => {
  const { basis } = explained(
    explainAmortization,
    householdCase('price has risen, four years since the valuation'),
  );
  assert.deepEqual(basis, {
    requirement: 5667,
    percent: 2,
    debt: 3_400_000,
    ltv: 76.25,
    nextTier: { ltv: 70, amount: 250_000, month: '2030-10-01', requirement: 2833 },
    revaluation: { allowedFrom: '2027-06-01', isAllowed: false, estimate: 2542 },
  });
});
