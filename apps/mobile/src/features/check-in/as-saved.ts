import { type CheckIn, type Loan, type LoanChange, partsToday, statementOf } from '@mortgage-review/core';

import type { Facts } from '@/shared/ui/forms/WithFacts';

const TYPED = {
  connectionId: null,
  source: 'manual',
  startDate: null,
  amortizationOverridden: false,
  sample: false,
  missingAtBank: false,
  maybeDuplicate: false,
} satisfies Partial<Loan>;

/** The loans once a request is stored. The server answers with none, so these stand in until its own arrive. */
export function loansAsSaved(facts: Facts, { loans: sent, remove = [] }: CheckIn): Loan[] {
  const { today, market } = facts;
  const parts = partsToday(facts);
  const hasPaidOff = parts.length < facts.loans.length;

  function laidOver(loan: Partial<Loan>, change: LoanChange): Loan {
    const rateDates = change.rate === undefined ? {} : { rateDate: today, marketThen: market.floating };
    // A new part is always sent whole.
    return { ...loan, ...change, ...rateDates } as Loan;
  }

  const stored = facts.loans.flatMap((loan) => {
    const part = parts.find((candidate) => candidate.loan.id === loan.id);
    if (!part || remove.includes(loan.id)) return [];
    const change: LoanChange = sent.find(({ id }) => id === loan.id) ?? {};
    if (!hasPaidOff && !('balance' in change || 'monthlyAmortization' in change))
      return laidOver(loan, change);
    const { balance, monthlyAmortization } = statementOf(part, today);
    return laidOver({ ...loan, balance, monthlyAmortization, balanceDate: today }, change);
  });
  const added = sent.filter(({ id }) => !facts.loans.some((loan) => loan.id === id));
  return [...stored, ...added.map((part) => laidOver({ ...TYPED, balanceDate: today }, part))];
}
