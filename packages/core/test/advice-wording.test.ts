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
    /stiger från 3,14 % till cirka 3,89 %.*\n.*1 679 kr mer i månaden/,
  );
});

test('a card that rests on an estimated rate says so', () => {
  for (const rule of ['rate.negotiate', 'debt.next-step'])
    assert.match(textOf(householdCase('the same, untouched in July'), rule), /estimated rate/);
});

test('fixing more says what it buys and where Rate Decision stands, and owns up to lost points', () => {
  const text = textOf(householdCase('peers all pay the same, user too'), 'duration.fix-more');
  assert.match(text, /\(−13 points\)\n.*a month for each percentage point.*about even today/);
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
