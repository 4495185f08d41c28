import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import * as core from '../src';
import { SEEDED } from './support/households';

const plain = (text) => text.replaceAll('\u00a0', ' ');

describe('reading text', () => {
  const amounts = {
    '2\u202f000\u2009000 KR': 2_000_000,
    '\u200e450  000,50 kr': 450_001,
    '2.000.000,49': 2_000_000,
    '\u22123 000 Kr/Mån': -3000,
    '3000 kr/ma\u030an': 3000,
    '2 Mkr': 2_000_000,
    '1.125 mkr': 1_125_000,
    '1 234,567': null,
    '2,000,50': null,
    '0,500': null,
    '2 000 000 €': null,
    [`1${'0'.repeat(400)}`]: null,
  };
  for (const [text, expected] of Object.entries(amounts)) {
    test(text.slice(0, 30), () => assert.equal(core.parseAmount(text), expected));
  }

  test('whatever is written reads back the same', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -5e8, max: 5e8 }),
        fc.nat(15_000),
        fc.constantFrom('sv', 'en'),
        (amount, milli, language) => {
          assert.equal(core.parseAmount(core.formatKronor(amount)), amount);
          assert.equal(core.parseRate(core.formatRate(milli / 1000, language)), milli / 1000);
        },
      ),
      SEEDED,
    );
  });

  test('any text gives a sound value or null', () => {
    const nearMisses = fc.string({ unit: fc.constantFrom(...'0123456789 ,.-−/%:krm\u00a0'), maxLength: 14 });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearMisses), (text) => {
        assert.ok(Number.isInteger(core.parseAmount(text) ?? 0));
        assert.ok(Number.isFinite(core.parseRate(text) ?? 0));
        const day = core.parseDate(text);
        if (day) assert.equal(new Date(day).toISOString().slice(0, 10), day);
      }),
      SEEDED,
    );
  });
});

describe('writing figures', () => {
  test('in Swedish and English', () => {
    assert.equal(core.formatKronor(2_000_000), '2\u00a0000\u00a0000\u00a0kr');
    assert.deepEqual([core.formatRate(3.79, 'sv'), core.formatRate(3.125, 'en')].map(plain), [
      '3,79 %',
      '3.125 %',
    ]);
    assert.equal(plain(core.formatDay('2027-03-07', 'sv')), '7 mars 2027');
    assert.equal(plain(core.formatMonth('2026-09-01', 'en')), 'September 2026');
  });

  test('a true half rounds up', () => assert.equal(plain(core.formatMeanRate(1.005, 'en')), '1.01 %'));

  test('a share never passes for a threshold that it is not at', () => {
    const shares = [50, 50.00005, 69.99, 62.5].map((ltv) => plain(core.formatLtv(ltv, 'en')));
    assert.deepEqual(shares, ['50 %', 'just over 50 %', 'just under 70 %', '62.5 %']);
  });
});

describe('days', () => {
  for (const zone of ['Europe/Stockholm', 'America/Chicago', 'Pacific/Kiritimati']) {
    test(`are the same on a device in ${zone}`, () => {
      process.env.TZ = zone;
      assert.equal(core.daysBetween('2027-09-01', '2027-11-30'), 90);
      assert.equal(core.daysAfter('2027-09-01', 90), '2027-11-30');
      assert.equal(core.monthsAfter('2027-01-31', 1), '2027-02-28');
      assert.equal(core.parseDate('2027-03-07'), '2027-03-07');
      assert.equal(core.stockholmDay(Date.parse('2027-03-06T23:30:00Z')), '2027-03-07');
    });
  }
});
