import type { Day } from '@mortgage-review/core';

import type { Db, LoanRow } from '../../../base/database/tables';
import { OWN_FIELDS } from '../../loans/loan';
import { removeLoan, updateLoan } from '../../loans/queries';
import type { LockedHousehold } from '../../score/change-mortgage';
import { handOver } from './hand-over';

/** The typed rates from before the bank's first go in front of the bank's. */
async function joinRateHistories(trx: Db, typed: LoanRow, fetched: LoanRow): Promise<void> {
  if (typed.position > fetched.position) return;
  const historyOf = ({ id }: LoanRow) =>
    trx.selectFrom('rate_history').selectAll().where('loanId', '=', id).limit(1);
  const banksFirst = await historyOf(fetched).orderBy('position').executeTakeFirstOrThrow();
  const typedLast = await historyOf(typed)
    .where('observedAt', '<=', banksFirst.observedAt)
    .orderBy('position', 'desc')
    .executeTakeFirst();
  if (!typedLast) return;

  if (typedLast.rate === banksFirst.rate)
    await trx
      .deleteFrom('rate_history')
      .where('loanId', '=', fetched.id)
      .where('position', '=', banksFirst.position)
      .execute();
  await trx
    .updateTable('rate_history')
    .set((row) => ({
      loanId: fetched.id,
      position: row('position', '+', banksFirst.position - typedLast.position - 1),
    }))
    .where('loanId', '=', typed.id)
    .where('position', '<=', typedLast.position)
    .execute();
}

/** Where both loans were alerted to one ending, one alert stays: the typed loan's, unless its day was wrong. */
async function joinAlerts(trx: Db, typed: LoanRow, fetched: LoanRow, today: Day): Promise<void> {
  const alerts = await trx
    .selectFrom('notifications')
    .select(['id', 'loanId', 'type', 'day'])
    .where('userId', '=', typed.userId)
    .where('loanId', 'in', [typed.id, fetched.id])
    .where('day', 'is not', null)
    .execute();
  const banks = alerts.filter(({ loanId }) => loanId === fetched.id);
  const doubled = alerts
    .filter(({ loanId }) => loanId === typed.id)
    .flatMap((own) => {
      const ofType = banks.filter(({ type }) => type === own.type);
      const isAhead = ({ day }: typeof own) => day !== null && day >= today;
      return ofType.find(({ day }) => day === own.day) ?? (isAhead(own) && ofType.some(isAhead) ? own : []);
    });

  for (const { id } of doubled)
    await trx.deleteFrom('notifications').where('userId', '=', typed.userId).where('id', '=', id).execute();
  await trx
    .updateTable('notifications')
    .set({ loanId: fetched.id })
    .where('userId', '=', typed.userId)
    .where('loanId', '=', typed.id)
    .execute();
}

/** Only the fetched loan stays, with the typed one's past and all that the user set on either. */
export async function merge(
  trx: Db,
  typed: LoanRow,
  fetched: LoanRow,
  { marketDay, now }: LockedHousehold,
): Promise<void> {
  const { amortizationOverride } = await handOver(trx, typed, fetched.monthlyAmortization);
  const own = Object.fromEntries(OWN_FIELDS.map((field) => [field, fetched[field] ?? typed[field]]));
  await updateLoan(
    trx,
    fetched,
    {
      ...own,
      amortizationOverride: fetched.amortizationOverride ?? amortizationOverride,
      startDate: fetched.startDate ?? typed.startDate,
    },
    now,
  );
  await joinRateHistories(trx, typed, fetched);
  await joinAlerts(trx, typed, fetched, marketDay.today);
  await removeLoan(trx, typed.id);
}
