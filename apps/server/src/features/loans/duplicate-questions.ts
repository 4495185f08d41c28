import {
  givenLoanNumber,
  isUnnamedLender,
  knownLenderName,
  loanNumberKey,
  matchKey,
} from '@mortgage-review/core';
import type { Expression, SqlBool } from 'kysely';

import { nextPosition } from '../../base/database/lists';
import { type Db, type DuplicateQuestionRow, flag, type LoanRow } from '../../base/database/tables';
import { isTyped } from './loan';

/** Wide enough for figures that were typed from memory. */
const NEAR = { shareOfBalance: 0.05, rate: 0.3 };

const lenderKey = ({ lender }: LoanRow) => matchKey(knownLenderName(lender) ?? lender);

export const shareNumber = (typed: LoanRow, fetched: LoanRow): boolean =>
  givenLoanNumber(typed) !== null && loanNumberKey(typed.loanNumber) === loanNumberKey(fetched.loanNumber);

const lookAlike = (typed: LoanRow, fetched: LoanRow) =>
  Math.abs(typed.balance - fetched.balance) <= NEAR.shareOfBalance * fetched.balance &&
  Math.abs(typed.rate - fetched.rate) <= NEAR.rate;

/** Every loan is asked about beside a sample, so that the two are never added up unasked. */
const couldBe = (typed: LoanRow, fetched: LoanRow) =>
  fetched.sample === 1 ||
  isUnnamedLender(typed.lender) ||
  lenderKey(typed) === lenderKey(fetched) ||
  shareNumber(typed, fetched) ||
  lookAlike(typed, fetched);

export const questionsOf = (db: Db, userId: string) =>
  db.selectFrom('duplicate_questions').selectAll().where('userId', '=', userId).execute();

/** Keeps the first snapshot of a question that was asked before. */
export async function storeAnswer(
  trx: Db,
  { id: loanId, userId }: LoanRow,
  fetchedIds: string[],
  answer: DuplicateQuestionRow['answer'],
): Promise<void> {
  if (fetchedIds.length === 0) return;
  const firstSnapshot = nextPosition('score_snapshots', userId);
  await trx
    .insertInto('duplicate_questions')
    .values(fetchedIds.map((fetchedId) => ({ userId, loanId, fetchedId, answer, firstSnapshot })))
    .onConflict((conflict) => conflict.columns(['loanId', 'fetchedId']).doUpdateSet({ answer }))
    .execute();
}

/** Gives a function that lists the fetched loans among `open` that a typed one is still asked about. */
export function candidateFinder(open: LoanRow[], questions: DuplicateQuestionRow[]) {
  const answers = new Map(questions.map(({ loanId, fetchedId, answer }) => [loanId + fetchedId, answer]));
  return (typed: LoanRow) => {
    const fetched = isTyped(typed) ? open.filter((loan) => !isTyped(loan)) : [];
    // Disconnecting one bank and connecting another can turn a pair around.
    const answerFor = ({ id }: LoanRow) => answers.get(id + typed.id) ?? answers.get(typed.id + id);
    const asked = fetched.filter((loan) => answerFor(loan) === null);
    const unasked = fetched.filter((loan) => answerFor(loan) === undefined && couldBe(typed, loan));
    return { unasked, all: [...asked, ...unasked] };
  };
}

/** Asks about each typed loan that may be counted twice, and brings back those whose stand-in has gone. */
export async function updateQuestions(trx: Db, userId: string, counts: Expression<SqlBool>): Promise<void> {
  const loans = await trx
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', userId)
    .where((where) => where.or([where.parens(counts), where('state', '=', 'set-aside')]))
    .execute();
  if (loans.every((loan) => isTyped(loan) && loan.state === 'open' && !loan.maybeDuplicate)) return;

  const questions = await questionsOf(trx, userId);
  const candidatesOf = candidateFinder(loans, questions);
  const hasStandIn = ({ id }: LoanRow) =>
    questions.some(
      ({ loanId, fetchedId, answer }) =>
        loanId === id && answer === 'same' && loans.some((loan) => loan.id === fetchedId),
    );

  for (const loan of loans) {
    if (loan.state === 'set-aside' && hasStandIn(loan)) continue;
    const { unasked, all } = candidatesOf(loan);
    await storeAnswer(
      trx,
      loan,
      unasked.map(({ id }) => id),
      null,
    );
    const maybeDuplicate = flag(all.length > 0);
    if (loan.state !== 'open' || loan.maybeDuplicate !== maybeDuplicate)
      await trx
        .updateTable('loans')
        .set({ state: 'open', maybeDuplicate })
        .where('id', '=', loan.id)
        .execute();
  }
}

/** Call this after removing snapshots, since their positions will be used again. */
export async function followHistory(trx: Db, userId: string): Promise<void> {
  const next = nextPosition('score_snapshots', userId);
  await trx
    .updateTable('duplicate_questions')
    .set({ firstSnapshot: next })
    .where('userId', '=', userId)
    .where('firstSnapshot', '>', next)
    .execute();
}
