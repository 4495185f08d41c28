import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { i18n } from '@/shared/lib/i18n/instance';

const SOURCE = join(__dirname, '../src');

for (const file of readdirSync(SOURCE, { recursive: true })) {
  if (/texts([\\/]index)?\.ts$/.test(file)) require(join(SOURCE, file));
}

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flatten(text, `${path}${key}.`),
  );

const textsIn = (language) => flatten(i18n.getDataByLanguage(language));

const placeholdersIn = (language) =>
  Object.fromEntries(
    textsIn(language).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test('Swedish and English have the same texts, with the same placeholders', () => {
  expect(Object.keys(placeholdersIn('en'))).toEqual(
    expect.arrayContaining(['common.save', 'loans.list.add']),
  );
  expect(placeholdersIn('sv')).toEqual(placeholdersIn('en'));
});

test('no text is empty, or speaks as a licensed adviser would', () => {
  const isBarred = ([, text]) => /^\s*$|we recommend|vi rekommenderar|independent|oberoende/i.test(text);
  expect([...textsIn('en'), ...textsIn('sv')].filter(isBarred)).toEqual([]);
});
