import { randomUUID } from 'node:crypto';

import { LIMITS, toThousandths } from '@mortgage-review/core';

import type { ConnectionRow, Db, LoanRow } from '../../../base/database/tables';
import { aboutLoan } from '../../alerts/alert';
import { addAlert } from '../../alerts/queries';
import { isTyped, loanKey, NEW_LOAN } from '../../loans/loan';
import { insertLoan, rateHistory, recordRate, removeLoan, updateLoan } from '../../loans/queries';
import { settleLoans } from '../../loans/settle';
import type { LockedHousehold } from '../../score/change-mortgage';
import { bankNameOf } from '../connections/banks';
import type { SkippedLoan } from '../connections/trouble';
import type { BankLoan, LoanReading } from '../connector';
import { claimFetched, handOver } from '../duplicates/hand-over';

/** In thousandths of a percentage point. */
const SMALLEST_RATE_CHANGE = 10;

export interface StoredLoans {
  skipped: SkippedLoan[];
  /** For the first time. */
  missing: LoanRow[];
  closed: LoanRow[];
}

type Link = Pick<ConnectionRow, 'id' | 'bankCode' | 'sample'>;

interface Sync extends LockedHousehold {
  trx: Db;
  link: Link;
  lender: string;
}

const keyAt = ({ link, lender }: Sync, loanNumber: string) =>
  loanKey({ sample: link.sample, lender, loanNumber });

/** The bank states its loans afresh each time, also when no figure has changed. */
const asBanks = ({ link, lender, marketDay: { today } }: Sync, listed: BankLoan, known?: LoanRow) =>
  ({
    ...listed,
    startDate: listed.startDate ?? known?.startDate ?? null,
    balanceDate: today,
    rateDate: today,
    amortizationIncomplete: known?.amortizationOverride == null ? 0 : known.amortizationIncomplete,
    lender,
    bankCode: link.bankCode,
    connectionId: link.id,
    sample: link.sample,
    state: 'open',
    missingAtBank: 0,
  }) as const;

/** Marks the loans that are missing for the first time, and closes those missing again. */
async function noteAbsences(sync: Sync, { loans, unreadable }: LoanReading) {
  const { trx, user, link, now } = sync;
  const listed = new Set(
    [...loans, ...unreadable].map(({ loanNumber }) => loanNumber && keyAt(sync, loanNumber)),
  );
  const absences: Omit<StoredLoans, 'skipped'> = { missing: [], closed: [] };
  for (const loan of sync.loans.filter(({ bankCode }) => bankCode === link.bankCode)) {
    if (listed.has(loanKey(loan))) await updateLoan(trx, loan, { missingAtBank: 0 }, now);
    // An entry with no number could be any of them.
    else if (listed.has(null)) continue;
    else if (!loan.missingAtBank)
      absences.missing.push(await updateLoan(trx, loan, { missingAtBank: 1 }, now));
    else absences.closed.push(await updateLoan(trx, loan, { state: 'closed' }, now));
  }
  for (const loan of absences.closed)
    await addAlert(
      trx,
      user.id,
      { type: 'loan_closed', ...aboutLoan(loan, sync.loans), balance: loan.balance },
      now,
    );
  return absences;
}

/** The typed loan becomes the bank's. The bank's rate is its baseline, so it brings no alert. */
async function adopt(sync: Sync, typed: LoanRow, listed: BankLoan): Promise<void> {
  const { trx, now } = sync;
  if (listed.rate !== typed.rate) await recordRate(trx, typed.id, listed.rate, now);
  const { amortizationOverride, wasFetched } = await handOver(trx, typed, listed.monthlyAmortization);
  const loan = await updateLoan(trx, typed, { ...asBanks(sync, listed, typed), amortizationOverride }, now);
  // A loan that only returns to its bank answers no question about the typed ones.
  if (!wasFetched) await claimFetched(trx, loan, sync.loans);
}

async function follow(sync: Sync, loan: LoanRow, listed: BankLoan): Promise<void> {
  const { trx, user, loans, now } = sync;
  await updateLoan(trx, loan, asBanks(sync, listed, loan), now);
  if (listed.rate === loan.rate) return;

  // Measured from the history, so that small steps add up.
  const [{ rate: from } = loan] = await rateHistory(trx, loan.id, 1);
  if (Math.abs(toThousandths(listed.rate) - toThousandths(from)) < SMALLEST_RATE_CHANGE) return;
  await recordRate(trx, loan.id, listed.rate, now);
  if (user.notifyRateChange)
    await addAlert(
      trx,
      user.id,
      { type: 'rate_change', ...aboutLoan(loan, loans), from, to: listed.rate },
      now,
    );
}

/** Samples are left out of this, so that they leave no trace in the user's own loans. */
async function settled(sync: Sync, reading: LoanReading): Promise<Sync> {
  const { trx, link, loans, marketDay, now } = sync;
  if (link.sample) return sync;
  const listed = new Set(reading.loans.map(({ loanNumber }) => keyAt(sync, loanNumber)));
  const restated = loans.filter((loan) => listed.has(loanKey(loan))).map(({ id }) => id);
  return { ...sync, loans: await settleLoans(trx, loans, restated, marketDay, now) };
}

/** Brings the user's loans at one bank in line with what it lists. */
export async function storeLoans(
  trx: Db,
  household: LockedHousehold,
  link: Link,
  reading: LoanReading,
): Promise<StoredLoans> {
  const sync = await settled({ ...household, trx, link, lender: bankNameOf(link.bankCode) }, reading);
  const { user, loans: open, now } = sync;
  const absences = await noteAbsences(sync, reading);
  const stored = await trx
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', user.id)
    .where('bankCode', '=', link.bankCode)
    .execute();
  const known = new Map(stored.map((loan) => [loanKey(loan), loan]));
  const typed = new Map(open.filter(isTyped).map((loan) => [loanKey(loan), loan]));

  const skipped: SkippedLoan[] = [...reading.unreadable];
  let room = LIMITS.openLoans - open.length + absences.closed.length;

  for (const listed of reading.loans) {
    const key = keyAt(sync, listed.loanNumber);
    const [loan, typedTwin] = [known.get(key), typed.get(key)];
    if (loan?.state === 'open') {
      await follow(sync, loan, listed);
    } else if (typedTwin) {
      // Typing a loan that was closed or deleted is a way to get it back.
      if (loan) await removeLoan(trx, loan.id);
      await adopt(sync, typedTwin, listed);
    } else if (loan?.state === 'deleted') {
      continue;
    } else if (room <= 0) {
      skipped.push({ loanNumber: listed.loanNumber, cause: 'over-limit' });
    } else {
      room -= 1;
      if (loan) await follow(sync, loan, listed);
      else
        await insertLoan(trx, {
          ...NEW_LOAN,
          ...asBanks(sync, listed),
          id: randomUUID(),
          userId: user.id,
          updatedAt: now,
        });
    }
  }
  return { skipped, ...absences };
}
