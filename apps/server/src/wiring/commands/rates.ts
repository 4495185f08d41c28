import { stockholmDay } from '@mortgage-review/core';

import { readRatesFiles } from '../../features/rates/rates-file';

const quoted = (text: string) => (/[",]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);

/** Prints the files as one clean one. */
export function printRates(...files: string[]): void {
  const lines = readRatesFiles(files, stockholmDay(Date.now())).map(({ lender, term, rate, date }) =>
    [quoted(lender), term, rate.toFixed(3).replace(/0$/, ''), date].join(),
  );
  console.log(['lender,term,rate,date', ...lines].join('\n'));
}
