import assert from 'node:assert/strict';
import { test } from 'node:test';

import { baselineOf, causeOfMove, reviewMortgage } from '../src';
import { factsWith, householdCase } from './support/cases';

const scoreOf = (facts) => reviewMortgage(facts).score;

function causeBetween(then, now, baseline = {}) {
  assert.notDeepEqual(scoreOf(now), scoreOf(then), 'the points have moved');
  return causeOfMove(now, { ...baselineOf(then, scoreOf(then)), ...baseline });
}

const march = householdCase('a binding and a discount end in March');
const on = (facts, today) => ({ ...facts, today });

test('the turn of a month is told as payments', () => {
  const paying = factsWith({ balance: 2_800_000, monthlyAmortization: 60_000 });
  assert.equal(causeBetween(on(paying, '2027-01-31'), on(paying, '2027-02-01')), 'payments');
  assert.equal(causeBetween(paying, on(paying, '2029-05-17')), 'payments');
});

test("a binding's end is told the next day, and months later", () => {
  assert.equal(causeBetween(on(march, '2027-03-01'), on(march, '2027-03-02')), 'binding');
  assert.equal(causeBetween(march, on(march, '2027-07-06')), 'binding');
});

test("a discount's end is told, also at the turn of a month", () => {
  const facts = factsWith({ rate: 2.6, monthlyAmortization: 2000, discount: 0.5, discountEnd: '2027-01-31' });
  assert.equal(causeBetween(facts, on(facts, '2027-02-01')), 'discount');
});

test('a new benchmark is not blamed on an ending that moved nothing', () => {
  const facts = factsWith(
    { rate: 2.72, rateType: 'fixed', bindingEnd: '2027-02-10', balance: 10_000 },
    { rate: 2.72 },
  );
  const later = { ...on(facts, '2027-03-20'), benchmark: { p25: 2.2, p50: 2.5, p75: 2.8 } };
  assert.equal(causeBetween(facts, later), 'benchmark');
});

test('new rules are named when time alone does not explain the move', () => {
  assert.equal(causeBetween(march, on(march, '2027-07-06'), { rules: 1 }), 'rules');
  assert.equal(causeBetween(on(march, '2027-03-01'), on(march, '2027-03-02'), { rules: 1 }), 'binding');
});
