import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { daysAfter, formatDay, parseAmount, parseDate, parseRate } from '../src';
import * as schemas from '../src/schemas';

const readings = (parse, cases) =>
  describe(parse.name, () => {
    for (const [text, expected] of Object.entries(cases))
      test(text, () => assert.equal(parse(text), expected));
  });

readings(parseAmount, {
  'kr 3 000': 3000,
  'SEK −1 000': -1000,
  '-SEK1,000.00': -1000,
  '1.400.000,–': 1_400_000,
  '3 000:-/mån': 3000,
  '3 000/månad': 3000,
  '3 000 kronor i månaden': 3000,
  'SEK 3,000 a month': 3000,
  '2,5 milj. kr': 2_500_000,
  '1 miljon kronor': 1_000_000,
  'SEK 2.35 million': 2_350_000,
  '1 250 tkr': 1_250_000,
  '1,250 tkr': 1250,
  '1.250,5 TKR': 1_250_500,
  ',5 mkr': 500_000,
  '36 000 kr/år': null,
  '2 000 000 m': null,
  '1 000 2 000': null,
  '--5': null,
  mkr: null,
});

readings(parseRate, { '3.125000': 3.125, '4 Procent': 4, '3,1250 %': 3.125, '3,1251': null, '%': null });

readings(parseDate, {
  'March 7, 2027': '2027-03-07',
  'Oct. 1st 2027': '2027-10-01',
  'the 2nd of August 2027': '2027-08-02',
  'den 7:e MAJ 2027': '2027-05-07',
  '07-okt-2027': '2027-10-07',
  '7sept2027': '2027-09-07',
  '2027 mars 7': '2027-03-07',
  '2027 03 07': '2027-03-07',
  '13.01.2028': '2028-01-13',
  '12.01.2028': null,
  '31 juni 2028': null,
  '7 ju 2027': null,
  '7 marsipan 2027': null,
  '7 mars 27': null,
  'mars 2027': null,
  '2028-063': null,
  '2027-03-007': null,
});

test('a day that the app writes reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(20_000), fc.constantFrom('sv', 'en'), (days, language) => {
      const day = daysAfter('2000-01-01', days);
      assert.equal(parseDate(formatDay(day, language)), day);
    }),
    { seed: 1 },
  );
});

const outcome = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  return error ? error.issues[0].message : data;
};

describe('a form refuses a slip that the API accepts', () => {
  const today = '2027-01-06';
  for (const [field, text, expected] of [
    [schemas.typedAmount(schemas.balanceField), '−2 000 000,00 kr', 'amount.negative'],
    [schemas.typedPropertyValue, '3,50', 'propertyValue.low'],
    [schemas.typedPropertyValue, '3,5 mkr', 3_500_000],
    [schemas.typedPropertyValue, '900 miljoner', 'propertyValue.range'],
    [schemas.typedPropertyValue, '', null],
    [schemas.typedMonthlyIncome, '45', 'monthlyIncome.low'],
    [schemas.typedMonthlyIncome, '45 tkr', 45_000],
    [schemas.typedEndDay(today), '2082-06-30', 'date.far'],
    [schemas.typedEndDay(today), '2037-01-06', '2037-01-06'],
    [schemas.typedPastDay(today), '2027-01-07', 'date.future'],
    [schemas.typedPastDay(today), today, today],
    [schemas.propertyValueField, 4, 4],
    [schemas.monthlyIncomeField, 45, 45],
    [schemas.dayField, '2082-06-30', '2082-06-30'],
  ]) {
    test(`${text} gives ${expected}`, () => assert.equal(outcome(field, text), expected));
  }
});

test('a sign-in code has 6 to 12 digits', () => {
  const codes = ['01234', '012 345', '0123-4567-8901', '0123456789012'];
  assert.deepEqual(
    codes.map((code) => outcome(schemas.signInCodeField, code)),
    ['code.invalid', '012345', '012345678901', 'code.invalid'],
  );
});

test('a discount is above 0 and at most 5, with three decimals', () => {
  assert.deepEqual(
    [0, 0.001, 5, 5.001, 0.1234].map((discount) => outcome(schemas.discountField, discount)),
    ['discount.range', 0.001, 5, 'discount.range', 'discount.range'],
  );
});
