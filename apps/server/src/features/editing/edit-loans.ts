import {
  type CheckIn,
  generatedLoanNumber,
  LIMITS,
  type LoanChange,
  UNNAMED_LENDER,
} from '@mortgage-review/core';
import { loanFieldsSchema, newLoanSchema, problem, withRelatedRules } from '@mortgage-review/core/schemas';

import type { Db, LoanRow } from '../../base/database/tables';
import { found, invalidInput } from '../../base/http/refusals';
import { amortizationOf, isTyped, NEW_LOAN, partOf, partsOf } from '../loans/loan';
import { insertLoan, recordTypedRate, removeLoan, updateLoan } from '../loans/queries';
import { settleLoans } from '../loans/settle';
import type { LockedHousehold } from '../score/change-mortgage';
import { fieldsSetByBank, layOver, type LoanToday } from './lay-over';
import { findRepeatedNumber, withOneSpelling } from './lenders-and-numbers';
import { loanRefusal } from './refusals';

interface Issue {
  path: readonly PropertyKey[];
  message: string;
}

/** A refused field's key in the answer, from its loan's place in the request. */
type FieldKey = (index: number, field: string) => string;

type Changes = CheckIn['loans'];
type Outcome = { loan: LoanRow; issues?: undefined } | { issues: readonly Issue[] };

function changedLoan(current: LoanToday, change: LoanChange): Outcome {
  const { loan: stored, part } = current;
  // A loan that came from a bank may have none, but a known amount cannot be made unknown.
  if (change.monthlyAmortization === null && isTyped(stored) && stored.monthlyAmortization !== null)
    return { issues: [{ path: ['monthlyAmortization'], message: problem('amortization.required') }] };

  const loan = layOver(current, change);
  // A last payment may exceed the balance that is left alone, or that is today's.
  const balance = loan.balance === stored.balance && !change.balance ? stored.balance : (part?.balance ?? 0);
  const schema = withRelatedRules(loanFieldsSchema, { balance, monthlyAmortization: amortizationOf(stored) });
  const { error } = schema.safeParse({
    ...loan,
    monthlyAmortization: change.monthlyAmortization ?? amortizationOf(loan),
  });
  return error ? { issues: error.issues } : { loan };
}

function newLoan({ user, marketDay, now }: LockedHousehold, id: string, change: LoanChange): Outcome {
  const defaults = { id, lender: UNNAMED_LENDER, loanNumber: generatedLoanNumber(id) };
  const { data: fields, error } = newLoanSchema.safeParse({ ...defaults, ...change });
  if (error) return { issues: error.issues };
  const dates = { balanceDate: marketDay.today, rateDate: marketDay.today, updatedAt: now };
  const loan = { ...NEW_LOAN, ...fields, ...dates, userId: user.id, position: 0 };
  return { loan: layOver({ loan, part: undefined, marketDay }, change) };
}

async function store(trx: Db, loan: LoanRow, stored: LoanRow | undefined, now: number): Promise<void> {
  // Not found when the id is another user's, or a closed loan's.
  if (!stored) return void found(await insertLoan(trx, loan));
  if (loan.rate !== stored.rate) await recordTypedRate(trx, loan.id, loan.rate, now);
  await updateLoan(trx, stored, loan, now);
}

/** A bank's loan is remembered, or the next sync would bring it back. */
const remove = (trx: Db, loan: LoanRow, now: number) =>
  isTyped(loan) ? removeLoan(trx, loan.id) : updateLoan(trx, loan, { state: 'deleted' }, now);

/** The open loans, once a change of money has had them settled. */
async function settledFor(
  trx: Db,
  { loans, marketDay, now }: LockedHousehold,
  changes: Changes,
  removes: boolean,
) {
  const movesMoney = changes.some((change) => 'balance' in change || 'monthlyAmortization' in change);
  if (!movesMoney && !removes) return loans;
  const typedIds = loans.filter(isTyped).map(({ id }) => id);
  const restated = typedIds.filter((id) => changes.some((change) => change.id === id && change.balance));
  return settleLoans(trx, loans, restated, marketDay, now);
}

/** Changes, adds and removes loans. A refusal also tells of `otherIssues`, and the caller's transaction undoes the rest. */
export async function editLoans(
  trx: Db,
  household: LockedHousehold,
  { loans: changes, remove: removedIds = [] }: Pick<CheckIn, 'loans' | 'remove'>,
  keyOf: FieldKey = (_index, field) => field,
  otherIssues: readonly Issue[] = [],
): Promise<void> {
  const { loans: before, marketDay, now } = household;
  const removed = before.filter(({ id }) => removedIds.includes(id));
  const open = await settledFor(trx, household, changes, removed.length > 0);
  const stored = new Map([...before, ...open].map((loan) => [loan.id, loan]));

  const parts = partsOf(before, marketDay);
  const issues: Issue[] = [];
  const loans: LoanRow[] = [];
  for (const [index, { id, ...change }] of changes.entries()) {
    const loan = stored.get(id);
    const current = loan && { loan, part: partOf(loan, parts), marketDay };
    const banks = current ? fieldsSetByBank(current, change) : [];
    if (banks.length > 0) throw loanRefusal('set_by_bank', ...banks.map((field) => keyOf(index, field)));

    const outcome = current ? changedLoan(current, change) : newLoan(household, id, change);
    if (!outcome.issues) loans.push(outcome.loan);
    for (const { path, message } of outcome.issues ?? [])
      issues.push({ path: [keyOf(index, String(path[0]))], message });
  }
  if (issues.length + otherIssues.length > 0) throw invalidInput([...issues, ...otherIssues]);

  const touched = new Set([...removedIds, ...changes.map(({ id }) => id)]);
  const untouched = open.filter(({ id }) => !touched.has(id));
  const edited = withOneSpelling({ edited: loans, untouched, before });
  if (untouched.length + edited.length > Math.max(LIMITS.openLoans, before.length))
    throw loanRefusal('loan_limit');
  const repeatedAt = findRepeatedNumber({ edited, untouched, before });
  if (repeatedAt >= 0) throw loanRefusal('repeated_loan_number', keyOf(repeatedAt, 'loanNumber'));

  for (const loan of removed) await remove(trx, loan, now);
  for (const loan of edited) await store(trx, loan, stored.get(loan.id), now);
}
