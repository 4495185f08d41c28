import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  ADVICE_RULES,
  adviceText,
  decideRate,
  LANGUAGES,
  negotiationMessage,
  reviewMortgage,
  TERMS,
} from '../src';
import { householdCase, readCases } from './support/cases';
import { reviewInputs, SEEDED } from './support/households';

const { rates } = readCases('rate-decision')[0].input;
const marketDates = Object.fromEntries(TERMS.map((term) => [term, '2026-09-01']));

function contextOf(input) {
  const decision = decideRate({ today: input.today, riskTolerance: input.household.riskTolerance, rates });
  return { input, review: reviewMortgage(input), marketDates, decision };
}

function textOf(input, rule, language = 'en', write = adviceText) {
  const context = contextOf(input);
  const card = context.review.advice.find((each) => each.rule === rule);
  return write(card, context, language).replaceAll('\u00a0', ' ');
}

const BROKEN = /undefined|null|NaN|Infinity|false|[{}$]| {2}| [.,]|\.\./;
const OFF_LIMITS = /recommend|rekommender|independent|oberoende|LTV|pay less|break/i;

/** Returns the rules that it read. */
function readEveryCard(input) {
  const context = contextOf(input);
  for (const card of context.review.advice) {
    const texts = LANGUAGES.map((language) => adviceText(card, context, language));
    for (const text of texts) {
      assert.doesNotMatch(text, BROKEN);
      assert.doesNotMatch(text, OFF_LIMITS);
    }
    const [swedish, english] = texts.map((text) =>
      text
        .replace(/(\d)[.,](\d)/g, '$1$2')
        .match(/\d+/g)
        ?.sort(),
    );
    assert.deepEqual(swedish, english, 'both languages give the same figures');
  }
  return context.review.advice.map(({ rule }) => rule);
}

test('every rule is worded in both languages', () => {
  const households = readCases('score').filter(({ expected }) => expected);
  const rulesRead = new Set(households.flatMap(({ input }) => readEveryCard(input)));
  assert.deepEqual([...rulesRead].sort(), ADVICE_RULES.toSorted());
});

test('no household gets a broken text', () => {
  fc.assert(
    fc.property(reviewInputs, (input) => void readEveryCard(input)),
    SEEDED,
  );
});

test('the rate card names the lender, both rates, the month and the saving', () => {
  const input = householdCase('three parts, one dear');
  const atSbab = { ...input, loans: input.loans.map((loan) => ({ ...loan, lender: 'SBAB' })) };
  assert.equal(
    textOf(atSbab, 'rate.negotiate', 'sv'),
    'Be SBAB om lägre ränta (+10 poäng)\n' +
      'Du betalar 3,15 % på 1 200 000 kr. Snitträntan för rörliga bolån var 2,72 % i september 2026.\n' +
      'Om banken matchar sparar du 5 160 kr om året.',
  );
  assert.match(
    textOf(input, 'rate.negotiate', 'en', negotiationMessage),
    /3\.15 % on 1 200 000 kr.*2\.72 % in September 2026/,
  );
});

test('an ending binding gives its date, the new monthly cost and the cost as plainly as a gain', () => {
  const text = textOf(householdCase('cheap binding ends in 60 days'), 'duration.binding-ends');
  assert.match(text, /7 March 2027 \(−36 points\)\n.*from 8 942 kr to 10 362 kr.*\n.*costs 17 040 kr a year/);
});

test('fixing more says where Rate Decision stands, and owns up to lost points', () => {
  const text = textOf(householdCase('peers all pay the same, user too'), 'duration.fix-more');
  assert.match(
    text,
    /lower your score \(−13 points\)\n.*about even today\. Points: interest rate −25, duration \+12/,
  );
});

test('a fine floating rate names the fixed part that holds the score down', () => {
  const input = householdCase('three parts, one dear');
  const loans = [{ ...input.loans[1], rate: 4.5 }, input.loans[2]];
  assert.match(
    textOf({ ...input, loans }, 'rate.fine'),
    /still 0 of 25, because your other loan parts cost 4\.50 %/,
  );
});

test('the next step gives its year, and never one that is centuries away', () => {
  assert.match(textOf(householdCase('three parts, one dear'), 'debt.next-step'), /down to 50 % by 2041/);
  assert.match(
    textOf(householdCase('largest loan, one krona a month'), 'debt.next-step'),
    /more than 100 years/,
  );
});
