import { found } from '../../../base/http/refusals';
import type { Services } from '../../../base/services';
import { editLoan } from '../../editing/edit';
import { isFetched, isTyped } from '../../loans/loan';
import { removeLoan, updateLoan } from '../../loans/queries';
import { bankRefusal } from '../refusals';

/** The answer to whether the typed loan `id` is one of the fetched ones. If so, only the fetched one stays. */
export const answerDuplicate = (
  services: Services,
  userId: string,
  id: string,
  sameAsId: string | null,
): Promise<unknown> =>
  editLoan<unknown>(services, userId, id, async (trx, typed, loans) => {
    if (sameAsId === null) return updateLoan(trx, typed, { maybeDuplicate: 0 }, services.now());
    const fetched = found(loans.find((loan) => loan.id === sameAsId));
    if (!isTyped(typed) || !isFetched(fetched)) throw bankRefusal('not_mergeable');
    if (fetched.monthlyAmortization === null && fetched.amortizationOverride === null)
      await updateLoan(trx, fetched, { amortizationOverride: typed.monthlyAmortization }, services.now());
    return removeLoan(trx, id);
  });
