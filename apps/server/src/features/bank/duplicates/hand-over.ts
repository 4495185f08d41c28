import type { Db, LoanRow } from '../../../base/database/tables';
import { shareNumber, storeAnswer } from '../../loans/duplicate-questions';
import { amortizationOf, isTyped, TYPED_LOAN } from '../../loans/loan';
import { updateLoan } from '../../loans/queries';

/** A bank's loan becomes a typed one. */
export async function release(trx: Db, loan: LoanRow, now: number): Promise<void> {
  const bankAmortization = loan.amortizationOverride === null ? loan.monthlyAmortization : null;
  await trx.insertInto('released_loans').values({ loanId: loan.id, bankAmortization }).execute();
  await updateLoan(trx, loan, { ...TYPED_LOAN, monthlyAmortization: amortizationOf(loan) }, now);
}

/**
 * For a typed loan that a bank takes over. Its amortization stays as an override if the user had set it in place of
 * a bank's figure, or if this bank gives none.
 */
export async function handOver(trx: Db, typed: LoanRow, banksAmortization: number | null) {
  const released = await trx
    .deleteFrom('released_loans')
    .where('loanId', '=', typed.id)
    .returningAll()
    .executeTakeFirst();
  const wasOverridden = released !== undefined && released.bankAmortization !== typed.monthlyAmortization;
  return {
    wasFetched: released !== undefined,
    amortizationOverride: wasOverridden || banksAmortization === null ? typed.monthlyAmortization : null,
  };
}

/** One of the typed loans has turned out to be `fetched`, so the others among `loans` are not. */
export async function claimFetched(trx: Db, fetched: LoanRow, loans: LoanRow[]): Promise<void> {
  for (const loan of loans)
    if (isTyped(loan) && loan.id !== fetched.id && !shareNumber(loan, fetched))
      await storeAnswer(trx, loan, [fetched.id], 'separate');
}
