import {
  fromThousandths,
  LIMITS,
  type Loan,
  type LoanChange,
  type NewLoan,
  toThousandths,
} from '@mortgage-review/core';
import { problem, wholeLoanSchema } from '@mortgage-review/core/schemas';

import type { Db, LoanRow } from '../../base/database/tables';
import { found, invalidInput } from '../../base/http/refusals';
import { changeMortgage } from '../score/change-mortgage';
import type { Services } from '../../base/services';
import { isTyped, loanKey, presentLoan, TYPED_LOAN } from '../loans/loan';
import { insertLoan, recordRate, removeLoan, updateLoan } from '../loans/queries';
import { loanRefusal } from './refusals';

/** Checks the fields against each other, and gives them as they are stored. */
function checked(fields: LoanChange) {
  const { data: loan, error } = wholeLoanSchema.safeParse(fields);
  if (error) throw invalidInput(error.issues);
  return {
    ...loan,
    rate: fromThousandths(toThousandths(loan.rate)),
    bindingEnd: loan.rateType === 'fixed' ? (loan.bindingEnd ?? null) : null,
    startDate: loan.startDate ?? null,
  };
}

function refuseRepeatedNumber(key: string, loans: LoanRow[]): void {
  if (loans.some((other) => loanKey(other) === key)) throw loanRefusal('repeated_loan_number', 'loanNumber');
}

export const editLoan = <Result>(
  services: Services,
  userId: string,
  id: string,
  edit: (trx: Db, loan: LoanRow, loans: LoanRow[]) => Promise<Result>,
) =>
  changeMortgage(services, userId, 'edit', (trx, { loans }) =>
    edit(trx, found(loans.find((loan) => loan.id === id)), loans),
  );

export const addLoan = (services: Services, userId: string, { id, ...fields }: NewLoan): Promise<Loan> =>
  changeMortgage(services, userId, 'edit', async (trx, { loans }) => {
    const repeated = loans.find((loan) => loan.id === id);
    if (repeated) return presentLoan(repeated);
    if (loans.length >= LIMITS.openLoans) throw loanRefusal('loan_limit');
    const loan = { ...TYPED_LOAN, ...checked(fields), id, userId, updatedAt: services.now() };
    refuseRepeatedNumber(loanKey(loan), loans);
    return presentLoan(found(await insertLoan(trx, loan)));
  });

async function changeTypedLoan(trx: Db, loan: LoanRow, loans: LoanRow[], change: LoanChange, now: number) {
  // A loan that came from a bank may have none, but a known amount cannot be made unknown.
  if (change.monthlyAmortization === null && loan.monthlyAmortization !== null)
    throw invalidInput([{ path: ['monthlyAmortization'], message: problem('amortization.required') }]);
  const fields = checked({ ...loan, ...change });
  const key = loanKey({ ...loan, ...fields });
  if (key !== loanKey(loan)) refuseRepeatedNumber(key, loans);
  if (fields.rate !== loan.rate) await recordRate(trx, loan.id, fields.rate, now);
  return updateLoan(trx, loan, fields, now);
}

function overrideAmortization(trx: Db, loan: LoanRow, change: LoanChange, now: number) {
  const { monthlyAmortization, ...others } = change;
  const touched = Object.entries(others).filter(
    ([field, value]) => loan[field as keyof typeof others] !== value,
  );
  if (touched.length > 0) throw loanRefusal('set_by_bank', ...touched.map(([field]) => field));
  if (monthlyAmortization === undefined) return loan;
  checked({ ...loan, monthlyAmortization });
  return updateLoan(trx, loan, { amortizationOverride: monthlyAmortization }, now);
}

export const changeLoan = (
  services: Services,
  userId: string,
  id: string,
  change: LoanChange,
): Promise<Loan> =>
  editLoan(services, userId, id, async (trx, loan, loans) =>
    presentLoan(
      isTyped(loan)
        ? await changeTypedLoan(trx, loan, loans, change, services.now())
        : await overrideAmortization(trx, loan, change, services.now()),
    ),
  );

export const deleteLoan = (services: Services, userId: string, id: string): Promise<unknown> =>
  editLoan<unknown>(services, userId, id, (trx, loan) =>
    // A bank's loan is remembered, or the next sync would bring it back.
    isTyped(loan) ? removeLoan(trx, id) : updateLoan(trx, loan, { state: 'deleted' }, services.now()),
  );
