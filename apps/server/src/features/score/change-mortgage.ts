import {
  HOUSEHOLD_FIELD_NAMES,
  HOUSEHOLD_FIELDS,
  LOAN_FIELD_NAMES,
  LOAN_FIELDS,
  type MortgageFacts,
  type PeerRates,
  type SnapshotCause,
} from '@mortgage-review/core';

import { type Db, flag, type LoanRow, type UserRow } from '../../base/database/tables';
import type { Services } from '../../base/services';
import { dueAlerts } from '../alerts/due-alerts';
import { addAlert } from '../alerts/queries';
import { updateQuestions } from '../loans/duplicate-questions';
import { countsInScore, openLoans, ownLoans } from '../loans/queries';
import type { MarketDay } from '../rates/rate-table';
import { readUser, updateUser, withUserLocked } from '../users/queries';
import { baselineFor, causeSince, isBehind } from './baseline';
import { dismissalsThatHold } from './dismissals';
import { type FactsAndReview, reviewHousehold } from './review';
import { addSnapshot, entryOf, isSameEntry } from './snapshots';

/** What a change starts from. */
export interface LockedHousehold {
  user: UserRow;
  /** The open ones, in list order. */
  loans: LoanRow[];
  marketDay: MarketDay;
  now: number;
}

const SCORED_LOAN_FIELDS = LOAN_FIELD_NAMES.filter((field) => LOAN_FIELDS[field].scored);
const SCORED_HOUSEHOLD_FIELDS = HOUSEHOLD_FIELD_NAMES.filter((field) => HOUSEHOLD_FIELDS[field].scored);

const scoredFacts = ({ household, loans }: MortgageFacts) =>
  JSON.stringify([
    SCORED_HOUSEHOLD_FIELDS.map((field) => household[field]),
    loans.map((loan) => [
      SCORED_LOAN_FIELDS.map((field) => loan[field]),
      [loan.balanceDate, loan.rateDate, loan.amortizationIncomplete],
    ]),
  ]);

/** Makes the review the user's baseline. With a `cause` it also goes into the history. */
async function record(
  trx: Db,
  { user, loans, marketDay, now, ...reviewed }: LockedHousehold & FactsAndReview,
  peerRates: PeerRates | null,
  cause: SnapshotCause | null,
): Promise<void> {
  const dismissals = dismissalsThatHold(user.dismissals, reviewed.review);
  await updateUser(trx, user.id, { baseline: baselineFor(reviewed), dismissals });

  const entry = entryOf(reviewed);
  if (!cause || !entry) return;
  const sample = flag(loans.some((loan) => loan.sample));
  const own =
    sample && entryOf(reviewHousehold({ user, loans: await ownLoans(trx, user.id) }, marketDay, peerRates));
  const ownPart = own ? JSON.stringify(own) : null;
  await addSnapshot(trx, { ...entry, userId: user.id, computedAt: now, cause, sample, ownPart });
}

/** The one way to change loans or the household. History and alerts are stored in the same transaction. */
export const changeMortgage = <Result>(
  services: Services,
  userId: string,
  cause: 'edit' | 'bank',
  change: (trx: Db, household: LockedHousehold) => Promise<Result>,
): Promise<Result> =>
  withUserLocked(services.db, userId, async (trx, lockedUser) => {
    const now = services.now();
    const marketDay = services.rates.at(now);
    const peerRates = (await services.benchmarks.latest(trx)).ratesFor(userId);
    async function read(user: UserRow) {
      const household = { user, loans: await openLoans(services, trx, userId), marketDay, now };
      return { ...household, ...reviewHousehold(household, marketDay, peerRates) };
    }

    // Points that have moved by themselves get their own snapshot, so that the change is not blamed for them.
    const before = await read(lockedUser);
    if (isBehind(before.user, before))
      await record(trx, before, peerRates, causeSince(before.user.baseline, before));

    const result = await change(trx, before);
    await updateQuestions(trx, userId, countsInScore(services.settings));

    const after = await read(await readUser(trx, userId));
    if (scoredFacts(after.facts) !== scoredFacts(before.facts) || isBehind(after.user, after))
      await record(trx, after, peerRates, isSameEntry(entryOf(before), entryOf(after)) ? null : cause);

    const watched = { ...after, parts: after.review?.parts ?? [] };
    for (const { alert } of await dueAlerts(trx, [watched], marketDay.today))
      await addAlert(trx, userId, alert, now);
    return result;
  });

/** Records what time, new benchmarks and new rules have done to a household. */
export const catchUp = (services: Services, userId: string): Promise<void> =>
  changeMortgage(services, userId, 'edit', async () => {});
