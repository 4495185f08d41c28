import { householdOf, readUser, withUserLocked } from '../users/queries';
import { alertEndingBindings } from '../alerts/binding-alerts';
import { type Db, flag, type LoanRow, type UserRow } from '../../base/database/tables';
import { isFetched, termsOf } from '../loans/loan';
import { openLoans, updateLoan } from '../loans/queries';
import type { Services } from '../../base/services';
import { assess, pointsOf } from './assess';
import { recordSnapshot } from './snapshots';

export interface StoredMortgage {
  user: UserRow;
  /** The open ones. */
  loans: LoanRow[];
}

const factsOf = ({ user, loans }: StoredMortgage) =>
  JSON.stringify([householdOf(user), loans.map((loan) => [termsOf(loan), loan.loanNumber, loan.startDate])]);

/** With no fetched loan left, there is none that a typed loan could be a copy of. */
async function dropIdleQuestions(trx: Db, loans: LoanRow[], now: number): Promise<void> {
  if (loans.some(isFetched)) return;
  for (const loan of loans) await updateLoan(trx, loan, { maybeDuplicate: 0 }, now);
}

/** The one way to change loans or the household. History and alerts are stored in the same transaction. */
export const changeMortgage = <Result>(
  services: Services,
  userId: string,
  cause: 'edit' | 'bank',
  change: (trx: Db, mortgage: StoredMortgage) => Promise<Result>,
): Promise<Result> =>
  withUserLocked(services.db, userId, async (trx, user) => {
    const now = services.now();
    const marketDay = services.rates.at(now);
    const peerRates = (await services.benchmarks.latest(trx)).ratesFor(userId);
    const assessed = (mortgage: StoredMortgage) =>
      assess(mortgage.user, mortgage.loans.map(termsOf), marketDay, peerRates);

    const record = (mortgage: StoredMortgage, why?: typeof cause) => {
      const sample = flag(mortgage.loans.some((loan) => loan.sample));
      return recordSnapshot(trx, userId, assessed(mortgage), { computedAt: now, sample, cause: why });
    };

    const before = { user, loans: await openLoans(services, trx, userId) };

    // Points that have moved by themselves get their own snapshot, so that the change is not blamed for them.
    if (pointsOf(assessed(before)) !== user.recordedPoints) await record(before);

    const result = await change(trx, before);

    const after = { user: await readUser(trx, userId), loans: await openLoans(services, trx, userId) };
    if (factsOf(after) !== factsOf(before)) await record(after, cause);
    await dropIdleQuestions(trx, after.loans, now);
    await alertEndingBindings(trx, after.user, after.loans, marketDay.today, now);
    return result;
  });

/** Records what time and new benchmarks have done to a household. */
export const catchUp = (services: Services, userId: string): Promise<void> =>
  changeMortgage(services, userId, 'edit', async () => {});
