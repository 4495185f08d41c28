import type { StatedLoan } from '../facts';
import { isUnnamedLender } from '../lenders';
import type { Language } from '../types';

type Named = Pick<StatedLoan, 'id' | 'lender' | 'name' | 'loanNumber'>;

/** Stored when the user gives no number. Being random, it repeats no other loan's. */
export const generatedLoanNumber = (id: string): string => id.slice(0, 6).toUpperCase();

/** The number that the user or the bank gave, if any. */
export const givenLoanNumber = ({ id, loanNumber }: Pick<Named, 'id' | 'loanNumber'>): string | null =>
  loanNumber && loanNumber !== generatedLoanNumber(id) ? loanNumber : null;

const PART = { en: 'Part', sv: 'Del' };

/** Counted from 1 among the same lender's `loans`. One that is not among them comes last. */
export function placeAtLender(loan: Named, loans: readonly Named[]): number {
  const atLender = loans.filter(({ lender }) => lender === loan.lender);
  return atLender.findIndex(({ id }) => id === loan.id) + 1 || atLender.length + 1;
}

/** `Part 2` */
export const numberedPart = (place: number, language: Language): string => `${PART[language]} ${place}`;

/** Its name, else its number, else `Part 2` by its place among the same lender's `loans`. */
export const partName = (loan: Named, loans: readonly Named[], language: Language): string =>
  loan.name ?? givenLoanNumber(loan) ?? numberedPart(placeAtLender(loan, loans), language);

/** `Swedbank, part 2`, or the name alone when the lender is not named. */
export function partTitle(loan: Named, loans: readonly Named[], language: Language): string {
  if (isUnnamedLender(loan.lender)) return partName(loan, loans, language);
  const name =
    loan.name ?? givenLoanNumber(loan) ?? numberedPart(placeAtLender(loan, loans), language).toLowerCase();
  return `${loan.lender}, ${name}`;
}
