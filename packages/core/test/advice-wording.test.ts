import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  ADVICE_RULES,
  adviceText,
  decideRate,
  LANGUAGES,
  describeTogether,
  lettersToLenders,
  reviewMortgage,
  TERMS,
} from '../src';
import { factsWith, householdCase, readCases } from './support/cases';
import { holdsForAll } from './support/households';

const { rates } = readCases('rate-decision')[0].input;
const marketDates = Object.fromEntries(TERMS.map((term) => [term, '2026-09-01']));

function contextOf(input) {
  const decision = decideRate({ today: input.today, riskTolerance: input.household.riskTolerance, rates });
  return { facts: input, review: reviewMortgage(input), marketDates, decision };
}

function textOf(input, rule, language = 'en') {
  const context = contextOf(input);
  const card = context.review.advice.find((each) => each.rule === rule);
  return adviceText(card, context, language).replaceAll('\u00a0', ' ');
}

const BROKEN = /undefined|null|NaN|Infinity|false|[{}$]| {2}| [.,]|\.\./;
const OFF_LIMITS = /recommend|rekommender|independent|oberoende|LTV|pay less|break/i;

/** Returns the rules that it read. */
function readEveryCard(input) {
  const context = contextOf(input);
  const writers = [
    ...context.review.advice.map((card) => (language) => adviceText(card, context, language)),
    (language) => Object.values(describeTogether(context, language) ?? {}).join('\n'),
    (language) =>
      lettersToLenders(context, language)
        .map(({ text }) => text)
        .join('\n'),
  ];
  for (const write of writers) {
    const texts = LANGUAGES.map(write);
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

test('no household gets a broken text', () => holdsForAll(readEveryCard, 500));

test('the rate card names the lender, the part, both rates, the month and the saving', () => {
  assert.match(
    textOf(householdCase('three parts, one dear'), 'rate.negotiate', 'sv'),
    /Be SEB om lägre ränta \(\+10 poäng\)\n.*3,15 % på 1 200 000 kr \(SEB, del 1\).*2,72 % i september 2026\.\n.*5 160 kr mindre om året/,
  );
});

test('an ending gives its date, the increase and the score after it, and no points for acting', () => {
  const facts = householdCase('a binding and a discount end in March');
  assert.match(
    textOf(facts, 'duration.binding-ends'),
    /^A binding ends on 1 March 2027\n.*about 3\.14 %.*score is then 57\.\nIf you do nothing: 1 896 kr more a month/,
  );
  assert.match(
    textOf(facts, 'rate.discount-ends', 'sv'),
    /stiger från 3,14 % till cirka 3,89 %\. Ytterligare 1 300 000 kr följer med.*\n.*1 679 kr mer i månaden/,
  );
});

test('a card that rests on an estimated rate says so', () => {
  for (const rule of ['rate.negotiate', 'debt.next-step'])
    assert.match(textOf(householdCase('the same, untouched in July'), rule), /estimated rate/);
});

test('fixing more says what it buys and where Rate Decision stands, and owns up to lost points', () => {
  const text = textOf(householdCase('peers all pay the same, user too'), 'duration.fix-more');
  assert.match(text, /\(−13 points\)\n.*a month per percentage point.*about even/);
  assert.match(text, /Points: interest rate −25, duration \+12/);
});

test('a fine floating rate names the fixed part that holds the score down', () => {
  const input = householdCase('three parts, one dear');
  const loans = [{ ...input.loans[1], rate: 4.5 }, input.loans[2]];
  assert.match(textOf({ ...input, loans }, 'rate.fine'), /0 points, because your fixed parts cost 4\.50 %/);
});

test('the next step gives its month, and never one that is centuries away', () => {
  assert.match(textOf(householdCase('three parts, one dear'), 'debt.next-step'), /in December 2040/);
  assert.match(
    textOf(householdCase('largest loan, one krona a month'), 'debt.next-step'),
    /more than 100 years/,
  );
});

test("each lender's letter is about the debt there and no other", () => {
  const facts = factsWith({ lender: 'SBAB', balance: 1_500_000 }, { lender: 'Nordea' });
  const letters = lettersToLenders(contextOf(facts), 'en');
  assert.deepEqual(
    letters.map(({ lender, text }) => [
      lender,
      /of (.*) kr with you/.exec(text.replaceAll('\u00a0', ' '))[1],
    ]),
    [
      ['SBAB', '1 500 000'],
      ['Nordea', '1 000 000'],
    ],
  );
});

test("an ending names the next one that is near, and why its balance is not today's", () => {
  assert.match(
    textOf(householdCase('two bindings end three weeks apart'), 'duration.binding-ends'),
    /Another ends on 30 March 2027.*from 1 500 000 kr to 1 494 000 kr by then/s,
  );
});

test('a rate beats the average only where the rate page calls it below it', () => {
  assert.match(textOf(factsWith({ rate: 2.68 }), 'rate.fine'), /^Your floating rate is close to the average/);
  assert.match(textOf(factsWith({ rate: 2.67 }), 'rate.fine'), /^Your floating rate beats the average/);
});

test('a binding below the average is not said to score low', () => {
  assert.doesNotMatch(textOf(householdCase('no peers, 730 days left'), 'rate.locked'), /score low/);
  assert.match(textOf(householdCase('the next step would break a binding'), 'rate.locked'), /score low/);
});

test("the target is told apart from the bank's requirement when that is known", () => {
  assert.match(
    textOf(householdCase('price has fallen, pays what the bank asks'), 'amortization.below-target'),
    /score's target of 2 % a year\. The bank's own requirement is 2 333 kr\./,
  );
});
