import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wholeLoanSchema } from '@mortgage-review/core/schemas';
import fc from 'fast-check';

import { loanNumberKey } from '@mortgage-review/core';
import { readLoans } from '../src/features/bank/connector/read-loans';

const TODAY = '2027-01-06';

const sek = (amount) => ({ currency: 'SEK', amount });
const booked = (amount, balanceType = 'closingBooked', more = {}) => ({
  balanceType,
  balanceAmount: sek(amount),
  ...more,
});
const period = (percentage, type?, from?, to?) => ({
  type,
  rate: [{ percentage }],
  fromDateTime: from && `${from}T00:00:00+01:00`,
  toDateTime: to && `${to}T23:59:59+01:00`,
});

const ACCOUNT = {
  resourceId: 'r-1',
  other: { identification: '1234-567890' },
  currency: 'SEK',
  status: 'enabled',
  collateralsInvolved: true,
  balances: [booked('-2000000.00')],
  interest: [period('4.00', 'FIXD', '2024-03-07', '2027-03-07')],
  relatedDates: { contractStartDate: '2021-03-07' },
  monthlyAmortization: sek('3000.00'),
};

const LOAN = {
  loanNumber: '1234-567890',
  balance: 2_000_000,
  rate: 4,
  rateType: 'fixed',
  bindingEnd: '2027-03-07',
  monthlyAmortization: 3000,
  startDate: '2021-03-07',
};

const FLOATING = { rateType: 'floating', bindingEnd: null };
const read = (change) => readLoans([JSON.parse(JSON.stringify({ ...ACCOUNT, ...change }))], TODAY);
const interest = (...entries) => ({ interest: entries });
const balances = (...entries) => ({ balances: entries });

// prettier-ignore
const READABLE = [
  ['a whole account', {}, {}],
  ['bban before iban', { other: undefined, bban: '007', iban: 'SE45' }, { loanNumber: '007' }],
  ['iban last', { other: { identification: ' ' }, iban: 'SE45' }, { loanNumber: 'SE45' }],
  ['a positive balance, rounded', balances(booked('1000000.50')), { balance: 1_000_001 }],
  ['a negative balance, rounded the same', balances(booked('-1000000.50')), { balance: 1_000_001 }],
  ['the interim balance first', balances(booked('9000'), booked('1', 'expected'), booked('8000', 'interimBooked')), { balance: 8000 }],
  ['the newest of two balances', balances(booked('9000', 'closingBooked', { referenceDate: '2026-11-30' }), booked('8000', 'closingBooked', { referenceDate: '2026-12-31' })), { balance: 8000 }],
  ['JSON numbers', { ...balances(booked(-5000)), ...interest(period(3.125, 'INDE')) }, { balance: 5000, rate: 3.125, ...FLOATING }],
  ['a rate that ends in its point', interest(period('4.')), FLOATING],
  ['a rate with many decimals', interest(period('3.8765000001')), { rate: 3.877, ...FLOATING }],
  ['a zero rate', interest(period('-0.00')), { rate: 0, ...FLOATING }],
  ['arrears passed over', interest({ ...period('12'), reason: 'arrears' }, ...ACCOUNT.interest), {}],
  ["today's period among past and future ones", interest(period('5', 'INDE', '2027-03-08'), ...ACCOUNT.interest, period('1', 'INDE', '2026-01-01', '2026-02-01')), {}],
  ['the new period on the day of a change', interest(period('5', 'INDE', '2026-10-06', TODAY), period('3', 'INDE', TODAY)), { rate: 3, ...FLOATING }],
  ['the latest period that has begun', interest(period('2', 'INDE', '2026-06-01', '2026-09-01'), period('1', 'INDE', '2026-03-01', '2026-06-01')), { rate: 2, ...FLOATING }],
  ["tomorrow's midnight written in UTC", interest(...ACCOUNT.interest, { ...period('5', 'INDE'), fromDateTime: '2027-01-06T23:00:00Z' }), {}],
  ['an indexed rate with a long period', interest(period('4', 'INDE', '2024-03-07', '2027-03-07')), FLOATING],
  ['100 days as floating', interest(period('4', 'FIXD', '2027-01-01', '2027-04-11')), FLOATING],
  ['101 days as fixed', interest(period('4', 'FIXD', '2027-01-01', '2027-04-12')), { bindingEnd: '2027-04-12' }],
  ['a long period with no type', interest(period('4', undefined, '2024-03-07', '2027-03-07')), {}],
  ['a short period with no type', interest(period('4', undefined, '2027-01-01', '2027-04-01')), FLOATING],
  ['an end with no start', interest(period('4', 'FIXD', undefined, '2027-03-07')), {}],
  ['the end date as written', interest({ ...period('4', 'FIXD'), toDateTime: '2027-03-07T23:59:59.999Z' }), {}],
  ['one tier from zero', interest({ ...ACCOUNT.interest[0], rate: [{ percentage: '4', fromAmount: sek('0') }] }), {}],
  ['no amortization as unknown', { monthlyAmortization: undefined }, { monthlyAmortization: null }],
  ['an amortization of zero', { monthlyAmortization: sek('0') }, { monthlyAmortization: 0 }],
  ['an amortization above the balance', balances(booked('-900')), { balance: 900, monthlyAmortization: 900 }],
  ['a blocked account with few fields', { status: 'blocked', collateralsInvolved: undefined, relatedDates: {} }, { startDate: null }],
];

for (const [name, change, expected] of READABLE)
  test(`reads ${name}`, () =>
    assert.deepEqual(read(change), { loans: [{ ...LOAN, ...expected }], unreadable: [] }));

test('what is no open Swedish mortgage is not listed, even if it cannot be read', () => {
  for (const change of [
    { status: 'deleted' },
    { collateralsInvolved: false },
    { currency: 'EUR' },
    balances(booked('0.00')),
  ])
    for (const damage of [{}, { interest: undefined, other: undefined }])
      assert.deepEqual(read({ ...change, ...damage }), { loans: [], unreadable: [] });
});

// prettier-ignore
const UNREADABLE = {
  'no-balance': [balances(), balances(booked('5', 'expected')), balances(booked('')), balances(booked('1,5')), balances(booked(null)), balances(booked('x', 'interimBooked'), booked('5'))],
  'no-rate': [{ interest: null }, interest(), interest(period('')), interest(period('4', 'INDE', '2027-01-07')), interest(period('4', 'FIXD', '2024-01-01', '2027-02-30'))],
  'tiered-rate': [interest({ rate: [{ percentage: '3' }, { percentage: '4' }] }), interest({ rate: [{ percentage: '3', toAmount: sek('100') }] }), interest(period('3'), period('4'))],
  'no-binding-end': [interest(period('4', 'FIXD', '2024-03-07'))],
  'out-of-range': [interest(period('15.01')), interest(period('-0.5')), balances(booked('50000001')), { monthlyAmortization: sek('-1') }, { monthlyAmortization: 'x' }],
};

for (const [cause, changes] of Object.entries(UNREADABLE))
  test(`names a loan with ${cause}`, () => {
    for (const change of changes)
      assert.deepEqual(read(change), { loans: [], unreadable: [{ loanNumber: LOAN.loanNumber, cause }] });
  });

test('the resource id is never taken as the number, and a long number is not cut to fit', () => {
  assert.deepEqual(read({ other: undefined }).unreadable, [{ loanNumber: null, cause: 'no-number' }]);
  assert.equal(read({ other: { identification: '1'.repeat(31) } }).unreadable[0].cause, 'out-of-range');
});

test('a number listed twice is unreadable, and the other loans are read', () => {
  const numbered = (identification, more = {}) => ({ ...ACCOUNT, other: { identification }, ...more });
  const { loans, unreadable } = readLoans(
    [numbered('ab-1'), numbered('AB 1'), numbered('01'), numbered('1'), numbered('1', { status: 'deleted' })],
    TODAY,
  );
  assert.deepEqual(unreadable, [{ loanNumber: 'ab-1', cause: 'listed-twice' }]);
  assert.deepEqual(
    loans.map(({ loanNumber }) => loanNumber),
    ['01', '1'],
  );
});

const pathsIn = (value) =>
  typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

function damaged(edits) {
  const account = structuredClone(ACCOUNT);
  for (const [path, value] of edits) {
    const parent = path.slice(0, -1).reduce((inner, key) => inner?.[key], account);
    if (parent && typeof parent === 'object') parent[path.at(-1)] = structuredClone(value);
  }
  return account;
}

test('whatever a bank sends, each loan that is read is sound and named once', () => {
  const badText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^-?\d{0,22}[.,e]?\d{0,22}$/),
    fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d(T\d\d:\d\d:\d\d(Z|[-+]\d\d:\d\d)?)?$/),
    fc.constantFrom('', '\0', '\ud800', 'NaN', 'Infinity', '9999-12-31T23:59:59Z', '0000-01-01T00:00:00Z'),
  );
  const edit = fc.tuple(
    fc.constantFrom(...pathsIn(ACCOUNT)),
    fc.oneof(badText, fc.jsonValue({ maxDepth: 2 })),
  );
  const entry = fc.oneof(
    { weight: 5, arbitrary: fc.array(edit, { maxLength: 3 }).map(damaged) },
    fc.jsonValue({ maxDepth: 2 }),
  );

  fc.assert(
    fc.property(fc.array(entry, { maxLength: 3 }), (accounts) => {
      const { loans, unreadable } = readLoans(accounts, TODAY);
      for (const loan of loans) {
        const whole = { ...loan, lender: 'SBAB' };
        assert.deepEqual(wholeLoanSchema.parse(whole), whole);
      }
      const numbers = [...loans, ...unreadable].flatMap(({ loanNumber }) => loanNumber ?? []);
      assert.equal(new Set(numbers.map(loanNumberKey)).size, numbers.length);
      for (const number of numbers) assert.match(number, /^[^\p{Cc}\p{Cs}]{1,31}$/u);
    }),
    { seed: 4, numRuns: 3000 },
  );
});
