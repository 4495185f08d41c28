import type { Db, LoanRow } from '../../../base/database/tables';
import { found } from '../../../base/http/refusals';
import type { Services } from '../../../base/services';
import { editLoan } from '../../editing/edit';
import { candidateFinder, followHistory, questionsOf, storeAnswer } from '../../loans/duplicate-questions';
import { isTyped } from '../../loans/loan';
import { updateLoan } from '../../loans/queries';
import type { LockedHousehold } from '../../score/change-mortgage';
import { removeSnapshotsFrom } from '../../score/snapshots';
import { bankRefusal } from '../refusals';
import { claimFetched } from './hand-over';
import { merge } from './merge';

/** A sample is never merged with a real loan. It stands in for it until the samples go. */
async function setAside(trx: Db, typed: LoanRow, sample: LoanRow): Promise<void> {
  await storeAnswer(trx, typed, [sample.id], 'same');
  await updateLoan(trx, typed, { state: 'set-aside' }, typed.updatedAt);
}

async function confirmSame(trx: Db, typed: LoanRow, fetched: LoanRow, household: LockedHousehold) {
  const { user, loans } = household;
  const question = (await questionsOf(trx, user.id)).find(
    ({ loanId, fetchedId }) => loanId === typed.id && fetchedId === fetched.id,
  );
  if (!isTyped(typed) || isTyped(fetched) || question?.answer) throw bankRefusal('not_mergeable');
  await claimFetched(trx, fetched, loans);
  if (fetched.sample) return setAside(trx, typed, fetched);

  await merge(trx, typed, fetched, household);
  if (!question) return;
  // Since then the history has shown a debt that never existed.
  await removeSnapshotsFrom(trx, user.id, question.firstSnapshot);
  await followHistory(trx, user.id);
}

/** The answer to whether the typed loan `id` is one of the fetched ones: that loan's id, or null for no. */
export const answerDuplicate = (
  services: Services,
  userId: string,
  id: string,
  sameAsId: string | null,
): Promise<void> =>
  editLoan(services, userId, id, async (trx, typed, household) => {
    const { loans } = household;
    if (sameAsId !== null)
      return confirmSame(trx, typed, found(loans.find((loan) => loan.id === sameAsId)), household);
    const asked = candidateFinder(loans, await questionsOf(trx, userId))(typed).all;
    return storeAnswer(
      trx,
      typed,
      asked.map((loan) => loan.id),
      'separate',
    );
  });
