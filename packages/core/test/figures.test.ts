import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import * as core from '../src';
import { factsWith, householdCase } from './support/cases';

const threeParts = householdCase('three parts, one dear');
const cardOf = (facts, rule) => core.reviewMortgage(facts).advice.find((card) => card.rule === rule);
const withFirstLoan = (facts, fields) => ({
  ...facts,
  loans: facts.loans.with(0, { ...facts.loans[0], ...fields }),
});

function tried(facts, ...plans) {
  const parts = plans.reduce((sofar, plan) => core.applyPlan(sofar, plan, facts), core.partsToday(facts));
  return core.figuresOf(parts, facts);
}

describe('trying a plan', () => {
  test('an empty plan is today', () => {
    const { advice: _, together: __, parts: ___, ...today } = core.reviewMortgage(threeParts);
    assert.deepEqual(tried(threeParts, {}), today);
  });

  test('a floating rate and a payment move score, cost and year', () => {
    const after = tried(threeParts, { floatingRate: 2.6, amortize: 1500 });
    assert.deepEqual([after.score.total, after.monthlyCost, after.debtFreeYear], [89, 9729, 2074]);
  });

  test('debt that stops being fixed floats at the average', () => {
    const after = tried(threeParts, { float: 900_000 });
    assert.deepEqual([after.fixedDebt, after.monthlyInterest], [0, 6090]);
  });

  test('fixing protects against a higher floating rate', () => {
    const facts = factsWith({ balance: 2_500_000, rate: 3.14, monthlyAmortization: 2050 });
    const allFixed = core.planForFixedShare(core.partsToday(facts), 100);
    assert.equal(tried(facts, { ...allFixed, floatingRate: 5 }).monthlyCost, 9258);
  });

  test('matching the market twice gives what matching it once does', () => {
    assert.deepEqual(tried(threeParts, { match: true }, { match: true }), tried(threeParts, { match: true }));
  });

  test('a payment takes the dearest floating part, then the other, and a fixed one last', () => {
    const balancesAfter = (pay) =>
      core
        .applyPlan(core.partsToday(threeParts), { pay }, threeParts)
        .map(({ balance, payment }) => [balance, payment]);
    assert.deepEqual(balancesAfter(1_300_000), [
      [900_000, 3000],
      [300_000, 0],
    ]);
    assert.deepEqual(balancesAfter(1_700_000), [[800_000, 3000]]);
  });

  test('paying off everything costs nothing and ends this year', () => {
    const after = tried(threeParts, { pay: 9_000_000 });
    assert.deepEqual(
      [after.totalDebt, after.monthlyCost, after.debtFreeYear, after.score.debtScore],
      [0, 0, 2027, 25],
    );
  });
});

test('rising rates cost only on what floats, and the stress rate on everything', () => {
  const parts = core.partsToday(threeParts);
  const costAt = (rise) => core.monthlyCostOfParts(core.withRatesRisen(parts, rise));
  assert.deepEqual([0, 1, 2, 3].map(costAt), [8813, 10_146, 11_479, 12_813]);
  assert.equal(core.forecastMortgage(threeParts).costAtStressRate, 12_500 + 3000);
});

test('the number of borrowers matters only above 100 000 kr of interest a year', () => {
  const matters = (balance) => core.reviewMortgage(factsWith({ balance, rate: 4 })).borrowersMatter;
  assert.deepEqual([2_500_000, 2_600_000].map(matters), [false, true]);
});

test('a part is called by its name, its number or its place, and never by a generated code', () => {
  const id = '3fa85f64-5717-4562-b3fc-2c963f66afa6';
  const { loans } = factsWith(
    { name: 'Sommarhuset', loanNumber: '1' },
    { lender: 'Nordea', loanNumber: '3001 12' },
    { id, loanNumber: core.generatedLoanNumber(id) },
  );
  assert.deepEqual(
    loans.map((loan) => core.partName(loan, loans, 'en')),
    ['Sommarhuset', '3001 12', 'Part 2'],
  );
  assert.equal(core.partTitle(loans[2], loans, 'sv'), 'SEB, del 2');
});

describe("a card's situation", () => {
  const situation = (fields) => cardOf(withFirstLoan(threeParts, fields), 'rate.negotiate').situation;

  test('outlasts a monthly payment', () => assert.equal(situation({ balance: 1_197_000 }), situation({})));
  test('ends with a new rate', () => assert.notEqual(situation({ rate: 3.2 }), situation({})));

  test('outlasts a move in the market that only moves an estimate', () => {
    const aged = (floating) => ({
      ...threeParts,
      today: '2027-06-01',
      market: { ...threeParts.market, floating },
    });
    assert.equal(
      cardOf(aged(2.9), 'rate.negotiate').situation,
      cardOf(aged(3.1), 'rate.negotiate').situation,
    );
  });

  test('ends when the payment is lowered', () => {
    const paying = (monthlyAmortization) =>
      cardOf(withFirstLoan(threeParts, { monthlyAmortization }), 'amortization.below-target').situation;
    assert.notEqual(paying(1500), paying(0));
  });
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
