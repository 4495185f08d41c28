import fc from 'fast-check';

import { daysAfter } from '../../src';

export const TODAY = '2027-01-06';
export const SEEDED = { seed: 20270106, numRuns: 1500 };

// Round figures land on thresholds and half points, which is where rounding goes wrong.
const kronor = (max) =>
  fc.oneof(
    fc.integer({ min: 1, max: 40 }).map((steps) => steps * 50_000),
    fc.integer({ min: 1, max: 4_000_000 }),
    fc.integer({ min: 1, max }),
  );

const rate = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 220, max: 380 }).map((hundredths) => hundredths / 100) },
  { weight: 1, arbitrary: fc.integer({ min: 0, max: 15_000 }).map((thousandths) => thousandths / 1000) },
);

const daysLeft = fc.oneof(
  fc.constantFrom(-1, 0, 90, 91, 365, 1095, 1825),
  fc.integer({ min: -100, max: 2500 }),
);

const loan = fc
  .record({
    balance: kronor(50_000_000),
    rate,
    daysLeft: fc.option(daysLeft, { freq: 2 }),
    payment: fc.option(fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 9000 })), { freq: 12 }),
  })
  .map(({ balance, rate, daysLeft, payment }) => ({
    balance,
    rate,
    rateType: daysLeft === null ? 'floating' : 'fixed',
    bindingEnd: daysLeft === null ? null : daysAfter(TODAY, daysLeft),
    monthlyAmortization: payment === null ? null : Math.min(payment, balance),
  }));

export const reviewInputs = fc.record({
  today: fc.constant(TODAY),
  household: fc.record({
    propertyValue: fc.option(kronor(250_000_000).map((value) => value * 2)),
    monthlyIncome: fc.option(fc.integer({ min: 1, max: 120 }).map((thousands) => thousands * 1000)),
    riskTolerance: fc.constantFrom('low', 'medium', 'high'),
  }),
  loans: fc
    .array(loan, { minLength: 1, maxLength: 5 })
    .map((loans) => loans.map((terms, index) => ({ id: `loan-${index}`, ...terms }))),
  benchmark: fc.option(
    fc.tuple(rate, rate, rate).map((rates) => {
      const [p25, p50, p75] = rates.sort((a, b) => a - b);
      return { p25, p50, p75 };
    }),
    { freq: 2 },
  ),
  market: fc.record({ floating: rate, '1y': rate, '3y': rate, '5y': rate }),
});
