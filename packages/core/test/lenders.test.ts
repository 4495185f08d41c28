import assert from 'node:assert/strict';
import { test } from 'node:test';

import { knownLenderName, LENDERS } from '../src';

test('a lender is known under the names that statements use', () => {
  const spellings = {
    'Swedbank Hypotek AB (publ)': 'Swedbank',
    'swedbank ab': 'Swedbank',
    'SBAB Bank': 'SBAB',
    'Stadshypotek AB': 'Handelsbanken',
    'Nordea Bank Abp, filial Sverige': 'Nordea',
    'Danske Hypotek': 'Danske Bank',
    'lansforsakringar bank': 'Länsförsäkringar',
    'ICA-banken': 'ICA Banken',
    'Landshypotek Bank': 'Landshypotek',
    Bank: null,
    Sparbanken: null,
    'Mormors lån': null,
  };
  for (const [text, name] of Object.entries(spellings)) assert.equal(knownLenderName(text), name, text);
});

test('no listed lender passes for another', () => {
  for (const { name } of LENDERS) assert.equal(knownLenderName(`${name} AB`), name);
});
