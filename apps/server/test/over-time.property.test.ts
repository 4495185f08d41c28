import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { calendarMonthsApart, daysAfter, partsToday, statementOf, sumOf } from '@mortgage-review/core';
import fc from 'fast-check';

import { fieldsOf, fixedUntil, startOverTime } from './support/calendar';

const START = '2027-01-06';
const days = (max) => fc.integer({ min: 0, max });
const laterDay = days(900).map((count) => daysAfter(START, count));

const anyPart = fc
  .tuple(
    fc.record({
      lender: fc.constantFrom('SEB', 'Nordea'),
      balance: fc.oneof(fc.integer({ min: 5000, max: 40_000 }), fc.integer({ min: 5000, max: 2_000_000 })),
      rate: fc.integer({ min: 0, max: 9000 }).map((thousandths) => thousandths / 1000),
      monthlyAmortization: fc.integer({ min: 0, max: 5000 }),
      rateType: fc.constant('floating'),
    }),
    fc.oneof(
      fc.constant({}),
      laterDay.map(fixedUntil),
      laterDay.map((discountEnd) => ({ discount: 0.35, discountEnd })),
    ),
  )
  .map(([part, terms]) => ({ ...part, ...terms }));

/** Runs `check` for seeded households. A large last part keeps each in debt throughout. */
async function forHouseholds(t, steps, check) {
  const { api, goTo, setMarket } = await startOverTime(t);
  const anchor = { balance: 9_000_000, rate: 3, rateType: 'floating', monthlyAmortization: 1000 };
  const property = fc.asyncProperty(
    fc.array(anyPart, { minLength: 1, maxLength: 4 }),
    steps,
    async (parts, drawn) => {
      await goTo(START);
      const user = await api.signIn(`${randomUUID()}@example.com`);
      const loans = [...parts, anchor].map((part) => ({ ...part, id: randomUUID() }));
      await user.post('/check-in', { loans, household: { propertyValue: 15_000_000 } });
      await check({ user, loans, goTo, setMarket }, drawn);
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 40 });
}

const anyEdit = fc.record({
  wait: days(200),
  kind: fc.constantFrom('same balance', 'extra payment', 'higher amortization', 'rate', 'add', 'remove'),
  pick: fc.nat(),
});

test('payments are never lost or counted twice, whatever is edited when', (t) =>
  forHouseholds(
    t,
    fc.array(anyEdit, { minLength: 1, maxLength: 6 }),
    async ({ user, loans, goTo }, edits) => {
      // Kept by hand, from totals alone.
      let today = START;
      let debt = sumOf(loans, ({ balance }) => balance);
      let payment = sumOf(loans, ({ monthlyAmortization }) => monthlyAmortization);
      const anchorId = loans.at(-1).id;

      for (const { wait, kind, pick } of edits) {
        const day = daysAfter(today, wait);
        debt -= payment * calendarMonthsApart(today, day);
        await goTo((today = day));
        const overview = await user.get('/overview');
        const loan = overview.loans[pick % overview.loans.length];
        const { balance, payment: paid } = partsToday(overview).find((part) => part.loan.id === loan.id) ?? {
          balance: 0,
          payment: 0,
        };
        const path = `/loans/${loan.id}`;

        if (kind === 'rate') await user.put(path, { rate: 3.3 });
        else if (kind === 'same balance' && balance > 0) await user.put(path, { balance });
        else if (kind === 'extra payment' && balance > paid + 100) {
          await user.put(path, { balance: balance - 100 });
          debt -= 100;
        } else if (kind === 'higher amortization' && balance > paid + 100) {
          await user.put(path, { monthlyAmortization: paid + 100 });
          payment += 100;
        } else if (kind === 'add') {
          await user.addLoan({ balance: 500_000, monthlyAmortization: 700 });
          [debt, payment] = [debt + 500_000, payment + 700];
        } else if (kind === 'remove' && loan.id !== anchorId) {
          await user.delete(path);
          [debt, payment] = [debt - balance, payment - paid];
        }
        assert.deepEqual(fieldsOf(await user.get('/overview'), 'totalDebt', 'monthlyAmortization'), [
          debt,
          payment,
        ]);
      }
    },
  ));

const FIGURES = [
  'score',
  'totalDebt',
  'fixedDebt',
  'weightedRate',
  'monthlyCost',
  'benchmark',
  'debtFreeYear',
];

test('confirming the estimates changes no figure, and takes the marks away', (t) =>
  forHouseholds(t, laterDay, async ({ user, goTo, setMarket }, today) => {
    await goTo(today);
    setMarket({ [today]: { floating: 3.4 } });
    const before = await user.get('/overview');
    const loans = partsToday(before).map((part) => ({ id: part.loan.id, ...statementOf(part, today) }));
    await user.post('/check-in', { loans });

    const after = await user.get('/overview');
    assert.deepEqual(fieldsOf(after, ...FIGURES), fieldsOf(before, ...FIGURES));
    assert.equal(after.estimated.includes('rate'), false);
    for (const loan of after.loans)
      assert.deepEqual(fieldsOf(loan, 'balance', 'rate', 'balanceDate', 'rateDate'), [
        loan.balanceToday,
        loan.rateToday,
        today,
        today,
      ]);
  }));
