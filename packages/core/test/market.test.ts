import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { decideRate, lenderAverages, partsToday, switchOffers } from '../src';
import { factsWith, readCases } from './support/cases';

const row = (lender, rate, date, term = 'floating') => ({ lender, term, rate, date });

describe('decideRate', () => {
  const { input } = readCases('rate-decision')[0];

  test('is null when a term has no rate', () => {
    assert.equal(decideRate({ ...input, rates: input.rates.filter(({ term }) => term !== '3y') }), null);
  });

  test('ignores lenders, future rows, older months and the order of the rows', () => {
    const noise = [
      row('SBAB', 9, '2026-10-01'),
      row('market', 9, '2026-12-01'),
      row('market', 9, '2026-02-01'),
    ];
    assert.deepEqual(
      decideRate({ ...input, rates: [...input.rates, ...noise].reverse() }),
      decideRate(input),
    );
  });

  test('shows its figures, and says why it is unsure', () => {
    const { drift, premium, margins, doubts } = decideRate({ ...input, today: '2027-01-06' });
    assert.deepEqual([drift, premium, margins['1y'], doubts], [0.07, 0.5, 0.25, ['old-rates']]);
  });
});

describe('offers', () => {
  const rates = [
    row('market', 2, '2026-09-01'),
    row('SBAB', 2.9, '2026-08-01'),
    row('SBAB', 2.7, '2026-10-01'),
    row('SBAB', 1, '2026-10-01', '1y'),
    row('Nordea', 2.8, '2026-08-01'),
    row('SEB', 1, '2025-12-01'),
    row('Skandia', 1, '2027-02-01'),
  ];
  const offersFor = (...loans) =>
    switchOffers(partsToday(factsWith(...loans)), lenderAverages(rates, '2027-01-06')).map((offer) => [
      offer.lender,
      offer.savingPerYear,
    ]);

  test("use each lender's latest floating average of the last twelve months, largest saving first", () => {
    assert.deepEqual(offersFor({ lender: 'Swedbank', balance: 1_000_000, rate: 3 }), [
      ['SBAB', 3000],
      ['Nordea', 2000],
    ]);
  });

  test('cover every loan at other lenders, cheap ones too', () => {
    const loans = [
      { lender: 'sbab', balance: 1_000_000, rate: 4 },
      { lender: 'Swedbank', balance: 1_000_000, rate: 2 },
    ];
    assert.deepEqual(offersFor(...loans), [['Nordea', 4000]]);
  });

  test('are none at a zero rate', () =>
    assert.deepEqual(offersFor({ lender: 'SEB', balance: 600_000, rate: 0 }), []));
});
