import { readFileSync } from 'node:fs';

export const readCases = (name) =>
  JSON.parse(readFileSync(new URL(`../cases/${name}.json`, import.meta.url), 'utf8'));

export const householdCase = (name) => readCases('score').find((entry) => entry.name === name).input;

/** A household whose loans were stated on its day, 6 January 2027. Each is 1 000 000 kr floating at 3 %, but for what is given. */
export function factsWith(...loans) {
  const facts = householdCase('three steps together, at two lenders');
  const plain = { ...facts.loans[0], balance: 1_000_000, rate: 3, monthlyAmortization: 0 };
  return { ...facts, loans: loans.map((loan, index) => ({ ...plain, id: `loan-${index + 1}`, ...loan })) };
}
