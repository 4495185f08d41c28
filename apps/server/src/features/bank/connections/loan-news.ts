import type { Language } from '@mortgage-review/core';

import type { LoanRow } from '../../../base/database/tables';
import type { StoredLoans } from '../sync/store-loans';
import { shortList } from './short-list';

const en = {
  missing: (bank: string, loans: string) =>
    `Missing at ${bank}: ${loans}. A loan that is missing next time too is closed.`,
  closed: (bank: string, loans: string) =>
    `Loans that ${bank} no longer lists are closed and not counted: ${loans}.`,
  none: (bank: string) => `${bank} is connected, but lists no mortgage for you.`,
  deleted: (bank: string) =>
    `You have deleted the loans from ${bank}. To get them back, disconnect the bank in Profile and connect it again.`,
};

const sv: typeof en = {
  missing: (bank, loans) => `Saknas hos ${bank}: ${loans}. Ett lån som saknas även nästa gång avslutas.`,
  closed: (bank, loans) =>
    `Lån som inte längre finns hos ${bank} har avslutats och räknas inte med: ${loans}.`,
  none: (bank) => `${bank} är ansluten men visar inget bolån för dig.`,
  deleted: (bank) =>
    `Du har tagit bort lånen från ${bank}. Koppla från banken i Profil och anslut den igen om du vill ha tillbaka dem.`,
};

const listed = (loans: Pick<LoanRow, 'loanNumber'>[], language: Language) =>
  shortList(
    loans.map(({ loanNumber }) => loanNumber),
    language,
  );

/** A sentence for the loans that a sync closed, and one for those that it missed for the first time. */
export const describeAbsences = (stored: StoredLoans, bankName: string, language: Language): string[] =>
  (['closed', 'missing'] as const)
    .filter((absence) => stored[absence].length > 0)
    .map((absence) => ({ en, sv })[language][absence](bankName, listed(stored[absence], language)));

/** Why none of a connection's `loans` is open. Null when one is. */
export function describeEmptiness(
  loans: Pick<LoanRow, 'loanNumber' | 'state'>[],
  bankName: string,
  language: Language,
): string | null {
  const say = { en, sv }[language];
  if (loans.some(({ state }) => state === 'open')) return null;
  if (loans.some(({ state }) => state === 'deleted')) return say.deleted(bankName);
  const closed = loans.length > 0 ? ` ${say.closed(bankName, listed(loans, language))}` : '';
  return say.none(bankName) + closed;
}
