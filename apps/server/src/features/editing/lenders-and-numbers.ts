import {
  givenLoanNumber,
  isUnnamedLender,
  knownLenderName,
  matchKey,
  UNNAMED_LENDER,
} from '@mortgage-review/core';

import type { LoanRow } from '../../base/database/tables';
import { loanKey } from '../loans/loan';

interface LoansInEdit {
  /** Those in the request, as they are to be stored. */
  edited: LoanRow[];
  /** The others that stay open. */
  untouched: LoanRow[];
  before: LoanRow[];
}

/** Lenders are compared as exact text, so each has one spelling: the known one, else the one that the user has. */
function spellingOf(lender: string, spelled: readonly LoanRow[]): string {
  if (isUnnamedLender(lender)) return UNNAMED_LENDER;
  const used = spelled.find((loan) => matchKey(loan.lender) === matchKey(lender));
  return knownLenderName(lender) ?? used?.lender ?? lender;
}

export function withOneSpelling({ edited, untouched, before }: LoansInEdit): LoanRow[] {
  const keepsLender = (loan: LoanRow) =>
    before.some(({ id, lender }) => id === loan.id && lender === loan.lender);
  const spelled = [...untouched, ...edited.filter(keepsLender)];
  return edited.map((loan) => {
    if (keepsLender(loan)) return loan;
    const respelled = { ...loan, lender: spellingOf(loan.lender, spelled) };
    spelled.push(respelled);
    return respelled;
  });
}

/** The place of the first edited loan that takes another's number at its lender, or -1. */
export function findRepeatedNumber({ edited, untouched, before }: LoansInEdit): number {
  const keepsKey = (loan: LoanRow) =>
    before.some((stored) => stored.id === loan.id && loanKey(stored) === loanKey(loan));
  const renumbered = edited.filter((loan) => givenLoanNumber(loan) && !keepsKey(loan));
  if (renumbered.length === 0) return -1;
  const taken = new Set([...untouched, ...edited.filter((loan) => !renumbered.includes(loan))].map(loanKey));
  for (const loan of renumbered) {
    if (taken.has(loanKey(loan))) return edited.indexOf(loan);
    taken.add(loanKey(loan));
  }
  return -1;
}
