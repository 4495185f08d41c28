import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  balanceOf,
  calendarMonthsApart,
  daysAfter,
  daysBetween,
  forecastMortgage,
  monthStartAfter,
  partsToday,
  reviewMortgage,
  statementOf,
  sumOf,
  timelineOf,
} from '../src';
import { holdsForAll, restated } from './support/households';

/** The documented rule, one month at a time. */
function balancesByHand({ today, loans }) {
  const balances = loans.map(({ balance }) => balance);
  const first = loans.map(({ balanceDate }) => balanceDate).sort()[0];
  for (let month = 1; month <= calendarMonthsApart(first, today); month += 1) {
    const paying = [...loans.keys()].filter((at) => loans[at].balanceDate < monthStartAfter(first, month));
    for (const at of paying) {
      let left = loans[at].monthlyAmortization ?? 0;
      for (const from of [at, ...paying]) {
        const taken = Math.min(left, balances[from]);
        balances[from] -= taken;
        left -= taken;
      }
    }
  }
  return balances;
}

/** The documented table, in thousandths. */
function rateByHand(loan, balances, facts) {
  const { today, loans, market } = facts;
  const milli = (rate) => Math.round(rate * 1000);
  const hasItsBinding = (some) => some.rateType === 'fixed' && some.bindingEnd >= some.rateDate;
  if (hasItsBinding(loan)) {
    if (loan.bindingEnd >= today) return milli(loan.rate);
    const others = [...loans.keys()].filter(
      (at) => loans[at].lender === loan.lender && !hasItsBinding(loans[at]),
    );
    const debt = sumOf(others, (at) => balances[at]);
    const interest = sumOf(others, (at) => balances[at] * rateByHand(loans[at], balances, facts));
    return debt > 0 ? Math.round(interest / debt) : milli(market.floating);
  }
  const isAged = daysBetween(loan.rateDate, today) > 92 && loan.marketThen !== null;
  const lostDiscount = loan.discount && loan.discountEnd < today && loan.discountEnd >= loan.rateDate;
  const drift = isAged ? milli(market.floating) - milli(loan.marketThen) : 0;
  return Math.min(15_000, Math.max(0, milli(loan.rate) + drift + (lostDiscount ? milli(loan.discount) : 0)));
}

test('balances and rates agree with the rules followed by hand', () =>
  holdsForAll((facts) => {
    const balances = balancesByHand(facts);
    const byHand = facts.loans.map((loan, at) => [loan.id, balances[at], rateByHand(loan, balances, facts)]);
    assert.deepEqual(
      partsToday(facts).map(({ loan, balance, rate }) => [loan.id, balance, rate]),
      byHand.filter(([, balance]) => balance > 0),
    );
  }));

test('no payment is lost or counted twice, whichever parts are paid off', () =>
  holdsForAll((facts) => {
    const payment = sumOf(facts.loans, (loan) => loan.monthlyAmortization ?? 0);
    const timeline = timelineOf(facts);
    const debt = balanceOf(timeline(facts.today));
    for (const months of [0, 1, 7, 60]) {
      const parts = timeline(monthStartAfter(facts.today, months));
      assert.equal(balanceOf(parts), Math.max(0, debt - months * payment));
      if (parts.length > 0)
        assert.equal(
          sumOf(parts, (part) => part.payment),
          payment,
        );
    }
  }));

test('the forecast for a month equals the review when that month comes', () =>
  holdsForAll((facts) => {
    const { months } = forecastMortgage(facts);
    for (const month of months.filter((_, at) => at % 7 === 0)) {
      const { totalDebt, monthlyCost, score } = reviewMortgage({ ...facts, today: month.date });
      assert.deepEqual(month, { date: month.date, totalDebt, monthlyCost, score: score.total });
    }
    if (months.length <= 60)
      assert.equal(reviewMortgage({ ...facts, today: monthStartAfter(facts.today, months.length) }), null);
  }, 300));

test('an ending within a month brings the score and the cost that it foretold', () => {
  let endings = 0;
  holdsForAll((facts) => {
    for (const event of forecastMortgage(facts).events) {
      const nextDay = daysAfter(event.date, 1);
      if (event.kind.startsWith('ltv') || nextDay.endsWith('-01')) continue;
      const [before, after] = [event.date, nextDay].map((today) => reviewMortgage({ ...facts, today }));
      assert.deepEqual(
        [event.score, event.points, event.costPerMonth],
        [after.score.total, after.score.total - before.score.total, after.monthlyCost - before.monthlyCost],
      );
      endings += 1;
    }
  }, 300);
  assert.ok(endings > 100);
});

test('confirming the estimates changes no figure, and clears the mark', () =>
  holdsForAll((facts) => {
    const before = reviewMortgage(facts);
    const statements = before.parts.map((part) => ({
      ...statementOf(part, facts.today),
      amortizationIncomplete: part.paymentUnknown,
    }));
    const figuresIn = ({ parts: _, advice: __, ...figures }) => ({
      ...figures,
      together: figures.together?.points,
    });
    assert.deepEqual(figuresIn(reviewMortgage(restated(facts, statements))), {
      ...figuresIn(before),
      estimated: before.estimated.filter((category) => category !== 'rate'),
    });
  }));
