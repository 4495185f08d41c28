import {
  discountUntil,
  fromThousandths,
  LOAN_FIELD_NAMES,
  LOAN_FIELDS,
  type LoanChange,
  type LoanFields,
  type Part,
  statementOf,
  toThousandths,
} from '@mortgage-review/core';

import type { LoanRow } from '../../base/database/tables';
import { amortizationOf, isTyped, OWN_FIELDS, partsOf } from '../loans/loan';
import type { MarketDay } from '../rates/rate-table';

/** A stored loan, and how it stands today. A loan that is paid off has no part. */
export interface LoanToday {
  loan: LoanRow;
  part: Part | undefined;
  marketDay: MarketDay;
}

const BANKS_FIELDS = LOAN_FIELD_NAMES.filter((field) => LOAN_FIELDS[field].owner === 'bank');

/** The fields that a change would take from the bank. Its figures may be repeated, as stated or as they are today. */
export function fieldsSetByBank(
  { loan, part, marketDay }: LoanToday,
  change: LoanChange,
): (keyof LoanFields)[] {
  if (isTyped(loan)) return [];
  const today = { ...loan, ...(part && statementOf(part, marketDay.today)) };
  return BANKS_FIELDS.filter((field) => ![undefined, loan[field], today[field]].includes(change[field]));
}

function withPayment(changed: LoanRow, { loan, part, marketDay }: LoanToday, change: LoanChange): LoanRow {
  const { monthlyAmortization: payment } = change;
  const isSame = payment === amortizationOf(loan);
  // Beside a balance, the same amount is only confirmed: it stays the bank's, or stays marked as incomplete.
  if (payment === undefined || (isSame && change.balance !== undefined)) return changed;

  const column = isTyped(loan) ? 'monthlyAmortization' : 'amortizationOverride';
  const paying: LoanRow = { ...changed, [column]: payment, amortizationIncomplete: 0 };
  if (amortizationOf(paying) === amortizationOf(loan) || (isTyped(loan) && change.balance)) return paying;
  // It applies from today, so the payments so far are made at the old amount.
  return { ...paying, balance: part?.balance ?? 0, balanceDate: marketDay.today };
}

/** New terms with no new rate leave today's rate as it is, where the stated one would now be read otherwise. */
function withTodaysRate(changed: LoanRow, { loan, part: before, marketDay }: LoanToday): LoanRow {
  const { today } = marketDay;
  const [after] = partsOf([{ ...changed, balanceDate: today }], marketDay);
  if (!before || !after) return changed;
  // The terms that the rate was stated under have ended, so the estimate follows from them.
  if (changed.rateType === loan.rateType && after.estimate?.endsWith('-ended')) return changed;

  const isRenewed = before.estimate === 'discount-ended' && discountUntil(after, today);
  const rate = Math.max(0, before.rate - (isRenewed ? toThousandths(changed.discount ?? 0) : 0));
  return rate === after.rate ? changed : { ...changed, rate: fromThousandths(rate), rateDate: today };
}

function typedLoanAfter(current: LoanToday, change: LoanChange): LoanRow {
  const { loan, marketDay } = current;
  const { monthlyAmortization: _payment, ...fields } = change;
  const changed = { ...loan, ...fields };
  if (changed.rateType !== 'fixed') changed.bindingEnd = null;
  if (change.balance !== undefined) changed.balanceDate = marketDay.today;
  if (change.rate === undefined) return withTodaysRate(changed, current);
  return { ...changed, rate: fromThousandths(toThousandths(change.rate)), rateDate: marketDay.today };
}

function banksLoanAfter({ loan, part }: LoanToday, change: LoanChange): LoanRow {
  const own = Object.fromEntries(
    OWN_FIELDS.filter((field) => field in change).map((field) => [field, change[field]]),
  );
  // Until the bank states the new rate, a confirmed estimate still rests on the discount that has ended.
  const isConfirmed = part?.estimate === 'discount-ended' && change.rate !== undefined && !change.discount;
  return { ...loan, ...own, ...(isConfirmed && { discount: loan.discount, discountEnd: loan.discountEnd }) };
}

/** The loan as it is to be stored after a change. Its fields are not yet checked against each other. */
export function layOver(current: LoanToday, given: LoanChange): LoanRow {
  const change = given.discount === null ? { discountEnd: null, ...given } : given;
  const after = isTyped(current.loan) ? typedLoanAfter : banksLoanAfter;
  return withPayment(after(current, change), current, change);
}
