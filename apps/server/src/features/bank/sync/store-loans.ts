import { randomUUID } from 'node:crypto';

import { isUnnamedLender, LIMITS, matchKey, toThousandths } from '@mortgage-review/core';

import { addAlert } from '../../alerts/queries';
import type { BankLoan, LoanReading } from '../connector';
import { bankNameOf } from '../connections/banks';
import type { SkippedLoan } from '../connections/trouble';
import type { ConnectionRow, Db, LoanRow, UserRow } from '../../../base/database/tables';
import { isTyped, loanKey, TYPED_LOAN } from '../../loans/loan';
import { insertLoan, rateHistory, recordRate, removeLoan, updateLoan } from '../../loans/queries';
import type { StoredMortgage } from '../../score/change-mortgage';

/** In thousandths of a percentage point. */
const SMALLEST_RATE_CHANGE = 10;

export interface StoredLoans {
  skipped: SkippedLoan[];
  /** For the first time. */
  missing: LoanRow[];
  closed: LoanRow[];
}

type Link = Pick<ConnectionRow, 'id' | 'bankCode' | 'sample'>;

interface Sync {
  trx: Db;
  user: UserRow;
  link: Link;
  lender: string;
  now: number;
}

const keyAt = ({ link, lender }: Sync, loanNumber: string) =>
  loanKey({ sample: link.sample, lender, loanNumber });

const asBanks = ({ link, lender }: Sync, listed: BankLoan) =>
  ({
    ...listed,
    lender,
    bankCode: link.bankCode,
    connectionId: link.id,
    sample: link.sample,
    state: 'open',
    missingAtBank: 0,
  }) as const;

/** Marks the loans that are missing for the first time, and closes those missing again. */
async function noteMissing(sync: Sync, open: LoanRow[], { loans, unreadable }: LoanReading) {
  const listed = new Set(
    [...loans, ...unreadable].map(({ loanNumber }) => loanNumber && keyAt(sync, loanNumber)),
  );
  const noted: LoanRow[] = [];
  for (const loan of open) {
    const isListed = listed.has(loanKey(loan));
    // An entry with no number could be any of them.
    if (!isListed && listed.has(null)) noted.push(loan);
    else if (!isListed && loan.missingAtBank)
      noted.push(await updateLoan(sync.trx, loan, { state: 'closed' }, sync.now));
    else noted.push(await updateLoan(sync.trx, loan, { missingAtBank: isListed ? 0 : 1 }, sync.now));
  }
  return noted;
}

/** The typed loan becomes the bank's. The bank's rate is its baseline, so it brings no alert. */
async function adopt(sync: Sync, typed: LoanRow, listed: BankLoan): Promise<void> {
  const { trx, now } = sync;
  if (listed.rate !== typed.rate) await recordRate(trx, typed.id, listed.rate, now);
  const amortizationOverride = listed.monthlyAmortization === null ? typed.monthlyAmortization : null;
  await updateLoan(trx, typed, { ...asBanks(sync, listed), amortizationOverride, maybeDuplicate: 0 }, now);
}

async function follow(sync: Sync, loan: LoanRow, listed: BankLoan): Promise<void> {
  const { trx, user, lender, now } = sync;
  await updateLoan(trx, loan, asBanks(sync, listed), now);
  if (listed.rate === loan.rate) return;

  // Measured from the history, so that small steps add up.
  const [{ rate: from } = loan] = await rateHistory(trx, loan.id, 1);
  if (Math.abs(toThousandths(listed.rate) - toThousandths(from)) < SMALLEST_RATE_CHANGE) return;
  await recordRate(trx, loan.id, listed.rate, now);
  if (user.notifyRateChange)
    await addAlert(
      trx,
      user.id,
      { type: 'rate_change', loanId: loan.id, lender, from, to: listed.rate },
      now,
    );
}

async function askAboutDuplicates({ trx, lender, now }: Sync, typed: Iterable<LoanRow>): Promise<void> {
  for (const loan of typed)
    if (isUnnamedLender(loan.lender) || matchKey(loan.lender) === matchKey(lender))
      await updateLoan(trx, loan, { maybeDuplicate: 1 }, now);
}

/** Brings the user's loans at one bank in line with what it lists. */
export async function storeLoans(
  trx: Db,
  { user, loans: open }: StoredMortgage,
  link: Link,
  reading: LoanReading,
  now: number,
): Promise<StoredLoans> {
  const sync = { trx, user, link, lender: bankNameOf(link.bankCode), now };
  const stored = await trx
    .selectFrom('loans')
    .selectAll()
    .where('userId', '=', user.id)
    .where('bankCode', '=', link.bankCode)
    .execute();
  const noted = await noteMissing(
    sync,
    stored.filter(({ state }) => state === 'open'),
    reading,
  );
  const known = new Map([...stored, ...noted].map((loan) => [loanKey(loan), loan]));
  const typed = new Map(open.filter(isTyped).map((loan) => [loanKey(loan), loan]));

  const skipped: SkippedLoan[] = [...reading.unreadable];
  let room = LIMITS.openLoans - open.length + noted.filter(({ state }) => state === 'closed').length;
  let hasNewLoans = false;

  for (const listed of reading.loans) {
    const key = keyAt(sync, listed.loanNumber);
    const [loan, typedTwin] = [known.get(key), typed.get(key)];
    if (loan?.state === 'open') {
      await follow(sync, loan, listed);
      continue;
    }

    if (typedTwin) {
      // Typing a loan that was closed or deleted is the way to get it back.
      if (loan) await removeLoan(trx, loan.id);
      await adopt(sync, typedTwin, listed);
      typed.delete(key);
    } else if (loan?.state === 'deleted') {
      continue;
    } else if (room <= 0) {
      skipped.push({ loanNumber: listed.loanNumber, cause: 'over-limit' });
      continue;
    } else {
      room -= 1;
      if (loan) await follow(sync, loan, listed);
      else
        await insertLoan(trx, {
          ...TYPED_LOAN,
          ...asBanks(sync, listed),
          id: randomUUID(),
          userId: user.id,
          updatedAt: now,
        });
    }
    hasNewLoans = true;
  }

  if (hasNewLoans && !link.sample) await askAboutDuplicates(sync, typed.values());
  const isMarkedNow = (loan: LoanRow) =>
    loan.state === 'open' && loan.missingAtBank && !stored.includes(loan);
  return {
    skipped,
    missing: noted.filter(isMarkedNow),
    closed: noted.filter(({ state }) => state === 'closed'),
  };
}
