import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { daysAfter, kindOf, lookAhead, reduceLoans, reviewMortgage, standingOf, withChange } from '../src';
import { reviewInputs, SEEDED } from './support/households';

const editCardLoans = ({ loans }, card, fields) =>
  loans.map((loan) => (card.loanIds.includes(loan.id) ? { ...loan, ...fields } : loan));

const floatingAtAverage = ({ market }) => ({ rateType: 'floating', bindingEnd: null, rate: market.floating });

function fixForAYear({ today, loans, market }, { amount }) {
  let left = amount;
  return loans.flatMap((loan) => {
    const balance = kindOf(loan, today) === 'fixed' ? 0 : Math.min(left, loan.balance);
    left -= balance;
    const rate = loan.rate + market['1y'] - market.floating;
    const fixed = {
      id: `${loan.id}-fixed`,
      balance,
      rate,
      rateType: 'fixed',
      bindingEnd: daysAfter(today, 365),
    };
    return [
      { ...loan, balance: loan.balance - balance },
      { ...fixed, monthlyAmortization: 0 },
    ];
  });
}

const payMore = ({ loans: [first, ...rest] }, { amount }) => [
  { ...first, monthlyAmortization: first.monthlyAmortization + amount },
  ...rest,
];

/** What a user would store after following the card. */
const FOLLOW = {
  'duration.binding-ends': (input, card) => editCardLoans(input, card, floatingAtAverage(input)),
  'rate.negotiate': (input, card) => editCardLoans(input, card, floatingAtAverage(input)),
  'duration.fix-more': fixForAYear,
  'amortization.below-minimum': payMore,
  'amortization.below-target': payMore,
  'amortization.none': payMore,
  'amortization.faster': payMore,
};

/** Shares of a payment are seldom whole kronor, so each way of rounding them is a way to follow the card. */
function waysToPayOff(loans, amount, debt) {
  const ways = loans.reduce(
    (sofar, loan) => {
      const exact = (loan.balance * amount) / debt;
      const shares = [...new Set([Math.floor(exact), Math.ceil(exact)])];
      return sofar.flatMap((way) =>
        shares.map((share) => [...way, { ...loan, balance: loan.balance - share }]),
      );
    },
    [[]],
  );
  return ways.filter((way) => way.reduce((sum, { balance }) => sum + balance, 0) === debt - amount);
}

const totalWith = (input, loans) =>
  reviewMortgage({
    ...input,
    loans: loans.filter((loan) => loan.balance > 0 || loan.monthlyAmortization !== 0),
  }).score.total;

test("making a card's change to the loans gives the total that it showed, and so does trying it", () => {
  const rulesSeen = new Set();
  fc.assert(
    fc.property(reviewInputs, (input) => {
      const review = reviewMortgage(input);
      for (const card of review.advice.filter(({ points }) => points !== null)) {
        const promised = review.score.total + card.points;
        assert.equal(standingOf(withChange(reduceLoans(input), card.change)).score.total, promised);

        if (card.rule !== 'debt.next-step')
          assert.equal(totalWith(input, FOLLOW[card.rule](input, card)), promised);
        else if (review.totalDebt - card.amount >= 10_000) {
          const totals = waysToPayOff(input.loans, card.amount, review.totalDebt).map((way) =>
            totalWith(input, way),
          );
          assert.ok(totals.includes(promised), `${totals} lacks ${promised}`);
        }
        rulesSeen.add(card.rule);
      }
    }),
    SEEDED,
  );
  assert.deepEqual([...rulesSeen].sort(), [...Object.keys(FOLLOW), 'debt.next-step'].sort());
});

test('the look ahead gives what the loans score once those bindings float', () => {
  fc.assert(
    fc.property(reviewInputs, (input) => {
      for (const { day, after } of lookAhead(reduceLoans(input))) {
        const loans = input.loans.map((loan) =>
          kindOf(loan, input.today) === 'fixed' && loan.bindingEnd <= day
            ? { ...loan, ...floatingAtAverage(input) }
            : loan,
        );
        const stored = reviewMortgage({ ...input, loans });
        assert.deepEqual([after.score, after.monthlyCost], [stored.score, stored.monthlyCost]);
      }
    }),
    SEEDED,
  );
});
