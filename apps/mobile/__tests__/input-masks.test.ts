import { parseAmount, parseDate } from '@mortgage-review/core';
import fc from 'fast-check';

import { groupThousands, hyphenateDay } from '@/shared/ui/forms/masks';

import cases from '../../../packages/core/test/cases/typed-input.json';

const keyByKey = (arrange, text) => [...text].reduce((shown, key) => arrange(shown + key, shown), '');

describe.each([
  ['amount', groupThousands, parseAmount, cases.parseAmount],
  ['date', hyphenateDay, parseDate, cases.parseDate],
])('the %s mask', (_, arrange, parse, inputs) => {
  test('keeps the meaning of pasted text', () => {
    for (const { text, expected } of inputs)
      expect([text, parse(arrange(text, ''))]).toEqual([text, expected]);
  });

  test('keeps the meaning of readable text that is typed key by key', () => {
    for (const { text, expected } of inputs.filter((input) => input.expected !== null)) {
      expect([text, parse(keyByKey(arrange, text))]).toEqual([text, expected]);
    }
  });

  test('never adds, drops or moves anything but spaces and hyphens', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789 ,.-/k'), maxLength: 20 });
    const bare = (text) => text.replace(/(?!^)[\s-]/g, '');
    fc.assert(
      fc.property(
        texts,
        (text) => bare(keyByKey(arrange, text)) === bare(text) && bare(arrange(text, '')) === bare(text),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
