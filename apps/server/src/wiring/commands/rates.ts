import { readRatesFile } from '../../features/rates/rates-file';

const quoted = (text: string) => (/[",]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);

/** Prints the file as a clean one. */
export function printRates(file: string): void {
  const lines = readRatesFile(file).map(({ lender, term, rate, date }) =>
    [quoted(lender), term, rate.toFixed(3).replace(/0$/, ''), date].join(),
  );
  console.log(['lender,term,rate,date', ...lines].join('\n'));
}
