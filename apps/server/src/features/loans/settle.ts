import { statementOf } from '@mortgage-review/core';

import { type Db, flag, type LoanRow } from '../../base/database/tables';
import type { MarketDay } from '../rates/rate-table';
import { amortizationOf, partOf, partsOf } from './loan';
import { updateLoan } from './queries';

/**
 * Once a part is at 0, the others' figures rest on its payment. So before any balance or payment changes, each loan
 * is stored with today's balance and payment, and those at 0 close. One that is `restated` is about to get a new
 * balance, so it stays open and keeps its payment. Returns the loans that are still open.
 */
export async function settleLoans(
  trx: Db,
  loans: LoanRow[],
  restated: readonly string[],
  marketDay: MarketDay,
  now: number,
): Promise<LoanRow[]> {
  const parts = partsOf(loans, marketDay);
  if (parts.length === loans.length) return loans;

  const balanceDate = marketDay.today;
  const paidDown = loans.map((loan) => ({
    ...loan,
    balance: partOf(loan, parts)?.balance ?? (restated.includes(loan.id) ? loan.balance : 0),
    balanceDate,
    monthlyAmortization: amortizationOf(loan),
    amortizationOverride: null,
  }));
  const remaining = partsOf(paidDown, marketDay);

  const open: LoanRow[] = [];
  for (const loan of loans) {
    const part = partOf(loan, remaining);
    if (!part) {
      await updateLoan(trx, loan, { state: 'closed' }, now);
      continue;
    }
    const { balance, monthlyAmortization: payment } = statementOf(part, balanceDate);
    // It never becomes an override, or it would count twice once the bank has moved it to that loan.
    const column = loan.amortizationOverride === null ? 'monthlyAmortization' : 'amortizationOverride';
    const amortizationIncomplete = flag(part.paymentUnknown && payment !== null);
    open.push(
      await updateLoan(trx, loan, { balance, balanceDate, [column]: payment, amortizationIncomplete }, now),
    );
  }
  return open;
}
