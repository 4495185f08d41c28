import {
  type CheckIn,
  generatedLoanNumber,
  givenLoanNumber,
  isUnnamedLender,
  knownLenderName,
  LIMITS,
  type LoanChange,
  matchKey,
  UNNAMED_LENDER,
} from '@mortgage-review/core';
import { loanFieldsSchema, newLoanSchema, problem, withRelatedRules } from '@mortgage-review/core/schemas';

import type { Db, LoanRow } from '../../base/database/tables';
import { found, invalidInput } from '../../base/http/refusals';
import { amortizationOf, isTyped, loanKey, NEW_LOAN, partOf, partsOf } from '../loans/loan';
import { insertLoan, recordTypedRate, removeLoan, updateLoan } from '../loans/queries';
import { settleLoans } from '../loans/settle';
import type { LockedHousehold } from '../score/change-mortgage';
import { fieldsSetByBank, layOver, type LoanToday } from './lay-over';
import { loanRefusal } from './refusals';

export interface Issue {
  path: readonly PropertyKey[];
  message: string;
}

/** A refused field's key in the answer, from its loan's place in the request. */
type FieldKey = (index: number, field: string) => string;

type Outcome = { loan: LoanRow; issues?: undefined } | { issues: readonly Issue[] };

function changedLoan(standing: LoanToday, change: LoanChange): Outcome {
  const { loan: stored, part } = standing;
  // A loan that came from a bank may have none, but a known amount cannot be made unknown.
  if (change.monthlyAmortization === null && isTyped(stored) && stored.monthlyAmortization !== null)
    return { issues: [{ path: ['monthlyAmortization'], message: problem('amortization.required') }] };

  const loan = layOver(standing, change);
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

/** Lenders are compared as exact text, so each has one spelling: the known one, else the one that the user has. */
function spellingOf(lender: string, spelled: readonly LoanRow[]): string {
  if (isUnnamedLender(lender)) return UNNAMED_LENDER;
  const used = spelled.find((loan) => matchKey(loan.lender) === matchKey(lender));
  return knownLenderName(lender) ?? used?.lender ?? lender;
}

function withOneSpelling(edited: LoanRow[], untouched: LoanRow[], open: LoanRow[]): LoanRow[] {
  const keepsLender = (loan: LoanRow) =>
    open.some(({ id, lender }) => id === loan.id && lender === loan.lender);
  const spelled = [...untouched, ...edited.filter(keepsLender)];
  return edited.map((loan) => {
    if (keepsLender(loan)) return loan;
    const respelled = { ...loan, lender: spellingOf(loan.lender, spelled) };
    spelled.push(respelled);
    return respelled;
  });
}

function refuseRepeatedNumbers(
  edited: LoanRow[],
  untouched: LoanRow[],
  open: LoanRow[],
  keyOf: FieldKey,
): void {
  const keepsKey = (loan: LoanRow) =>
    open.some((stored) => stored.id === loan.id && loanKey(stored) === loanKey(loan));
  const renumbered = edited.filter((loan) => givenLoanNumber(loan) && !keepsKey(loan));
  if (renumbered.length === 0) return;
  const taken = new Set([...untouched, ...edited.filter((loan) => !renumbered.includes(loan))].map(loanKey));
  for (const loan of renumbered) {
    if (taken.has(loanKey(loan)))
      throw loanRefusal('repeated_loan_number', keyOf(edited.indexOf(loan), 'loanNumber'));
    taken.add(loanKey(loan));
  }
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
  const movesMoney = changes.some((change) => 'balance' in change || 'monthlyAmortization' in change);
  const restated = before.filter(
    (loan) => isTyped(loan) && changes.some(({ id, balance }) => id === loan.id && balance),
  );
  const open =
    movesMoney || removed.length > 0
      ? await settleLoans(
          trx,
          before,
          restated.map(({ id }) => id),
          marketDay,
          now,
        )
      : before;

  const parts = partsOf(before, marketDay);
  const issues: Issue[] = [];
  const loans: LoanRow[] = [];
  changes.forEach(({ id, ...change }, index) => {
    const loan = [...open, ...before].find((candidate) => candidate.id === id);
    const standing = loan && { loan, part: partOf(loan, parts), marketDay };
    const banks = standing ? fieldsSetByBank(standing, change) : [];
    if (banks.length > 0) throw loanRefusal('set_by_bank', ...banks.map((field) => keyOf(index, field)));

    const outcome = standing ? changedLoan(standing, change) : newLoan(household, id, change);
    if (!outcome.issues) loans.push(outcome.loan);
    else
      issues.push(
        ...outcome.issues.map(({ path, message }) => ({ path: [keyOf(index, String(path[0]))], message })),
      );
  });
  if (issues.length + otherIssues.length > 0) throw invalidInput([...issues, ...otherIssues]);

  const untouched = open.filter(
    ({ id }) => !removedIds.includes(id) && !loans.some((loan) => loan.id === id),
  );
  const edited = withOneSpelling(loans, untouched, before);
  if (untouched.length + edited.length > Math.max(LIMITS.openLoans, before.length))
    throw loanRefusal('loan_limit');
  refuseRepeatedNumbers(edited, untouched, before, keyOf);

  for (const loan of removed) await remove(trx, loan, now);
  for (const loan of edited)
    await store(
      trx,
      loan,
      [...open, ...before].find(({ id }) => id === loan.id),
      now,
    );
}
