import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  applyPlan,
  balanceOf,
  figuresOf,
  interestSaved,
  isFixed,
  partsToday,
  reviewMortgage,
  statementsAfter,
  sumOf,
} from '../src';
import { holdsForAll, restated } from './support/households';

test('saving what a card or the steps together fill in gives exactly the points and the saving that they showed', () => {
  const followed = new Set();
  holdsForAll((facts) => {
    const review = reviewMortgage(facts);
    const promises = [...review.advice, { rule: 'together', ...review.together }].filter(({ plan }) => plan);
    for (const { rule, plan, points, savingPerYear } of promises) {
      const planned = applyPlan(review.parts, plan, facts);
      // No form takes a payment above the whole debt.
      if (sumOf(planned, ({ payment }) => payment) > balanceOf(planned)) continue;
      const statements = statementsAfter(review.parts, plan, facts).parts.map(({ statement }, at) => ({
        ...statement,
        amortizationIncomplete: planned[at].paymentUnknown,
      }));
      assert.ok(
        statements.every(({ balance, monthlyAmortization }) => balance >= Math.max(1, monthlyAmortization)),
      );
      const saved = reviewMortgage(restated(facts, statements));
      assert.equal(saved.score.total, review.score.total + points, rule);
      assert.equal(interestSaved(review.parts, saved.parts), savingPerYear ?? 0, rule);
      followed.add(rule);
    }
  }, 2000);
  assert.deepEqual([...followed].sort(), [
    'amortization.below-minimum',
    'amortization.below-target',
    'amortization.faster',
    'amortization.none',
    'debt.next-step',
    'duration.fix-more',
    'rate.negotiate',
    'together',
  ]);
});

test('a step made twice does no more than it says', () =>
  holdsForAll((facts) => {
    const parts = partsToday(facts);
    const after = (...plans) =>
      figuresOf(
        plans.reduce((sofar, plan) => applyPlan(sofar, plan, facts), parts),
        facts,
      );
    const twice = (plan) => after(plan, plan);
    const [debt, fixed] = [balanceOf(parts), balanceOf(parts.filter(isFixed))];
    const amount = Math.ceil(debt * 0.3);

    assert.deepEqual(twice({ match: true }), after({ match: true }));
    for (const step of ['fix', 'float', 'pay', 'amortize'])
      assert.deepEqual(twice({ [step]: amount }), after({ [step]: 2 * amount }), step);
    assert.equal(twice({ fix: amount }).fixedDebt, Math.min(debt, fixed + 2 * amount));
    assert.equal(twice({ float: amount }).fixedDebt, Math.max(0, fixed - 2 * amount));
    assert.equal(twice({ pay: amount }).totalDebt, Math.max(0, debt - 2 * amount));
    assert.deepEqual(parts, partsToday(facts), 'a step leaves its input as it was');
  }, 400));
