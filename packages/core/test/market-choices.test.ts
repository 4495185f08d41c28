import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import {
  breakEvenRate,
  decideOnTrend,
  decideRate,
  forecastMortgage,
  highestFeeThatPays,
  latestMarket,
  paidOffIn,
  partsToday,
  reviewMortgage,
  splitOfSwitch,
  stakeOf,
  switchOffers,
  tellingMonth,
  termCost,
  turnsOf,
  whyNoOffer,
} from '../src';
import { factsWith, householdCase, readCases } from './support/cases';
import { mortgages, SEEDED } from './support/households';

const TODAY = '2027-01-06';
const partsOf = (...loans) => partsToday(factsWith(...loans));
const fixed = (bindingEnd, more = {}) => ({ rateType: 'fixed', bindingEnd, ...more });

describe('a decision made again', () => {
  test('equals the one that the server would make that day, at that tolerance', () => {
    for (const { input } of readCases('rate-decision')) {
      const rates = input.rates.filter(({ date }) => date <= input.today);
      const first = decideRate(input);
      if (!first) continue;
      for (const riskTolerance of ['low', 'medium', 'high'] as const) {
        const later = { today: '2031-05-01', riskTolerance };
        assert.deepEqual(
          decideOnTrend(first, { ...later, ...latestMarket(rates, input.today) }),
          decideRate({ ...later, rates }),
        );
      }
    }
  });

  test("follows a bank's own rates", () => {
    const { input } = readCases('rate-decision')[0];
    const { market, marketDates } = latestMarket(input.rates, input.today);
    const offered = { ...market, floating: 2.6, '3y': 2.7 };
    const decision = decideOnTrend(decideRate(input), { ...input, market: offered, marketDates });
    assert.deepEqual(
      [decision.term, breakEvenRate(2.6, decision), decision.margins['3y']],
      ['3y', 3.17, 0.47],
    );
  });
});

describe('the money at stake', () => {
  const parts = partsOf(
    {},
    fixed('2027-04-06', { balance: 500_000 }),
    fixed('2027-04-07', { balance: 200_000 }),
  );

  test('is what floats or will within 90 days', () => assert.equal(stakeOf(parts, TODAY).amount, 1_500_000));

  test('is the loan that was asked about, if it is open', () => {
    assert.equal(stakeOf(parts, TODAY, 'loan-2').amount, 500_000);
    assert.equal(stakeOf(parts, TODAY, 'gone').amount, 1_500_000);
  });

  test('is what is free first when nothing is near', () => {
    const stake = stakeOf(partsOf(fixed('2030-01-01'), fixed('2028-01-01', { balance: 300_000 })), TODAY);
    assert.deepEqual([stake.amount, stake.isFarOff], [300_000, true]);
  });

  test('names the shortest term that would outlast the other bindings, counted from when it can start', () => {
    const outlasts = (...loans) => stakeOf(partsOf(...loans), TODAY).outlasts?.from;
    assert.equal(outlasts({}), undefined);
    assert.equal(outlasts({}, fixed('2028-01-05')), '1y');
    assert.equal(outlasts({}, fixed('2028-01-06')), '3y');
    assert.equal(outlasts(fixed('2027-03-01'), fixed('2028-02-01')), '1y');
    assert.equal(outlasts({}, fixed('2028-01-06'), fixed('2032-01-06')), undefined);
  });

  test('is priced for each term', () =>
    assert.deepEqual(termCost(2_700_000, factsWith().market, '3y'), { perMonth: 7560, overFloating: 1440 }));
});

describe('a switch', () => {
  const average = { lender: 'Swedbank', term: 'floating', rate: 2.68, date: '2026-10-01' } as const;

  test('splits into savings that add up to the offer', () =>
    fc.assert(
      fc.property(mortgages, (facts) => {
        const parts = partsToday(facts);
        for (const offer of switchOffers(parts, [average, { ...average, lender: 'Nordea' }])) {
          const { debt, floating, fixed: bound } = splitOfSwitch(parts, offer);
          assert.equal(floating.saving + bound.saving, offer.savingPerYear);
          assert.equal(floating.debt + bound.debt, debt);
        }
      }),
      { ...SEEDED, numRuns: 200 },
    ));

  test("pays early only below the gap to the market's rate for the days left", () => {
    const feeAt = (rate) => highestFeeThatPays(partsOf(fixed('2028-01-06', { rate }))[0]);
    assert.deepEqual([4.04, 3.04, 1.3].map(feeAt), [10_000, 0, 0]);
  });

  test('that is not offered has its true reason', () => {
    const reason = (averages, ...loans) => whyNoOffer(partsOf(...loans), averages).kind;
    assert.equal(reason([], { rate: 9 }), 'no-rates');
    assert.equal(reason([average], { lender: 'Swedbank', rate: 9 }), 'no-rates');
    assert.equal(reason([average], { rate: 2.5 }), 'none-cheaper');
    assert.equal(reason([average], { rate: 4.2 }, fixed('2029-01-01', { rate: 1.1 })), 'cheap-binding');
  });
});

describe('the outlook', () => {
  const forecastOf = (name) => forecastMortgage(householdCase(name));

  test('tells of the dearest month, else of a drop, else of the last month', () => {
    const told = (name) => tellingMonth(forecastOf(name)).date;
    assert.equal(told('a binding and a discount end in March'), '2027-04-01');
    assert.equal(told('the next step would break a binding'), '2028-12-01');
    assert.equal(told('one loan, nothing else known'), '2032-01-01');
  });

  test('names the month of the last payment only when it lies within five years', () => {
    assert.equal(
      paidOffIn(forecastMortgage(factsWith({ balance: 60_000, monthlyAmortization: 1000 }))),
      '2032-01-01',
    );
    assert.equal(
      paidOffIn(forecastMortgage(factsWith({ balance: 60_001, monthlyAmortization: 1000 }))),
      null,
    );
  });

  test('draws, just before each ending, the cost that the review gives on that day', () =>
    fc.assert(
      fc.property(mortgages, (facts) => {
        const turns = turnsOf(forecastMortgage(facts));
        for (const { date, monthlyCost } of turns.filter((turn, at) => turns[at + 1]?.date === turn.date)) {
          // A rate that ages within the month moves with no event, and is drawn from the next month.
          const { parts, monthlyCost: reviewed } = reviewMortgage({ ...facts, today: date });
          if (!parts.some(({ estimate }) => estimate)) assert.equal(monthlyCost, reviewed);
        }
      }),
      { ...SEEDED, numRuns: 200 },
    ));
});
