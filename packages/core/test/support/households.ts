import fc from 'fast-check';

import { daysAfter, partsToday } from '../../src';

export const SEEDED = { seed: 20270106, numRuns: 1000 };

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

const age = fc.oneof(fc.constantFrom(0, 0, 92, 93), fc.integer({ min: 0, max: 900 }));

const loanDraft = fc.record({
  lender: fc.constantFrom('SEB', 'SEB', 'Nordea'),
  // Small parts get paid off, and hand on their payments.
  balance: fc.oneof({ weight: 5, arbitrary: kronor(50_000_000) }, fc.integer({ min: 1, max: 60_000 })),
  rate,
  bindingLeft: fc.option(daysLeft, { freq: 2 }),
  discountLeft: fc.option(daysLeft, { freq: 2 }),
  payment: fc.option(fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 9000 })), { freq: 12 }),
  balanceAge: age,
  rateAge: age,
  marketThen: fc.option(rate),
});

function loanOn(today, { bindingLeft, discountLeft, payment, balanceAge, rateAge, ...stated }, index) {
  const hasDiscount = bindingLeft === null && discountLeft !== null;
  return {
    id: `loan-${index}`,
    loanNumber: '',
    name: null,
    ...stated,
    rateType: bindingLeft === null ? 'floating' : 'fixed',
    bindingEnd: bindingLeft === null ? null : daysAfter(today, bindingLeft),
    discount: hasDiscount ? 0.75 : null,
    discountEnd: hasDiscount ? daysAfter(today, discountLeft) : null,
    monthlyAmortization: payment === null ? null : Math.min(payment, stated.balance),
    balanceDate: daysAfter(today, -balanceAge),
    rateDate: daysAfter(today, -rateAge),
  };
}

const anyValue = kronor(250_000_000).map((value) => value * 2);

/** Households on any day of three years, whose loans were stated up to 900 days before, and who still have debt. */
export const mortgages = fc
  .record({
    today: fc.integer({ min: 0, max: 1100 }).map((days) => daysAfter('2027-01-01', days)),
    household: fc.record({
      propertyValue: fc.option(anyValue),
      monthlyIncome: fc.option(fc.integer({ min: 1, max: 120 }).map((thousands) => thousands * 1000)),
      riskTolerance: fc.constantFrom('low', 'medium', 'high'),
      borrowers: fc.constantFrom(null, 1, 2),
    }),
    basis: fc.option(
      fc.record({
        basisValue: anyValue,
        basisDebt: kronor(50_000_000),
        basisDate: fc.constantFrom(null, '2020-02-29', '2023-06-01'),
      }),
      { freq: 2 },
    ),
    drafts: fc.array(loanDraft, { minLength: 1, maxLength: 5 }),
    benchmark: fc.option(
      fc.tuple(rate, rate, rate).map((rates) => {
        const [p25, p50, p75] = rates.sort((a, b) => a - b);
        return { p25, p50, p75 };
      }),
      { freq: 2 },
    ),
    market: fc.record({ floating: rate, '1y': rate, '3y': rate, '5y': rate }),
  })
  .map(({ drafts, basis, household, ...facts }) => ({
    ...facts,
    household: { ...household, ...(basis ?? { basisValue: null, basisDebt: null, basisDate: null }) },
    loans: drafts.map((draft, index) => loanOn(facts.today, draft, index)),
  }))
  .filter((facts) => partsToday(facts).length > 0);

export const holdsForAll = (check, numRuns = SEEDED.numRuns) =>
  fc.assert(
    fc.property(mortgages, (facts) => void check(facts)),
    { ...SEEDED, numRuns },
  );

/** The facts once these statements have been saved today. */
export const restated = (facts, statements) => ({
  ...facts,
  loans: statements.map((statement, index) => ({
    id: `saved-${index}`,
    ...statement,
    balanceDate: facts.today,
    rateDate: facts.today,
    marketThen: facts.market.floating,
  })),
});
