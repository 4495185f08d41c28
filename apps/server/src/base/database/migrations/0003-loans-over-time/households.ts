// A migration must do the same in every later release, so nothing here comes from core.
import { type Kysely, sql } from 'kysely';

import { lenderSpeller } from './lenders';

const BATCH = 500;

interface OldUser {
  id: string;
  dismissals: string;
  /** The four sub-scores, with spaces between. */
  baseline: string | null;
}

interface OldLoan {
  id: string;
  userId: string;
  state: string;
  bankCode: string | null;
  lender: string;
  balance: number;
  monthlyAmortization: number | null;
  amortizationOverride: number | null;
  updatedAt: number;
  ratedAt: number | null;
  syncedAt: number | null;
}

const stockholm = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Stockholm', dateStyle: 'short' });

function convertLoans(loans: OldLoan[]) {
  const spell = lenderSpeller(loans.filter((loan) => loan.bankCode !== null).map((loan) => loan.lender));
  return loans.map(({ id, bankCode, lender, updatedAt, ratedAt, syncedAt }) => ({
    id,
    lender: bankCode === null ? spell(lender) : lender,
    balanceDate: stockholm.format(syncedAt ?? updatedAt),
    rateDate: stockholm.format(syncedAt ?? ratedAt ?? updatedAt),
  }));
}

function convertBaseline(points: string | null): string | null {
  if (points === null) return null;
  const [rateScore = 0, durationScore = 0, debtScore = 0, amortScore = 0] = points.split(' ').map(Number);
  const total = rateScore + durationScore + debtScore + amortScore;
  return JSON.stringify({ rules: 1, score: { total, rateScore, durationScore, debtScore, amortScore } });
}

const paymentOf = ({ state, amortizationOverride: own, monthlyAmortization, balance }: OldLoan) =>
  state !== 'open' ? 0 : own === null ? (monthlyAmortization ?? 0) : Math.min(own, balance);

/** A hidden card is known by its situation, which the new rules spell differently for some. */
function convertDismissals(stored: string, loans: OldLoan[]): string {
  const hidden: Record<string, string> = JSON.parse(stored);
  const payment = loans.reduce((sum, loan) => sum + paymentOf(loan), 0);

  // Without the bank's basis, the card about the target takes this one's place.
  const { 'amortization.below-minimum': belowMinimum, ...kept } = hidden;
  if (belowMinimum) kept['amortization.below-target'] ??= belowMinimum.replace('warn', 'info');
  for (const rule of ['amortization.below-target', 'amortization.none', 'amortization.faster'])
    if (kept[rule]) kept[rule] = kept[rule].replace(/:$/, `/${payment}:`);

  // The card was about every binding that ends soon, and is now about the first to end.
  const bindings = kept['duration.binding-ends']?.replace('warn::', '').split(',');
  const [firstEnd = ''] = bindings?.map((terms) => terms.slice(terms.indexOf('@'))).sort() ?? [];
  if (bindings)
    kept['duration.binding-ends'] = `warn::${bindings.filter((terms) => terms.endsWith(firstEnd))}`;
  return JSON.stringify(kept);
}

async function updateRows(db: Kysely<unknown>, table: string, rows: Record<string, string | null>[]) {
  const columns = Object.keys(rows[0] ?? {});
  const copies = columns.slice(1).map((column) => sql`${sql.ref(column)} = converted.${sql.ref(column)}`);
  for (let first = 0; first < rows.length; first += BATCH) {
    const values = rows.slice(first, first + BATCH).map((row) => sql`(${sql.join(Object.values(row))})`);
    await sql`with converted (${sql.join(columns.map(sql.ref))}) as (values ${sql.join(values)})
      update ${sql.table(table)} set ${sql.join(copies)}
      from converted where converted.id = ${sql.table(table)}.id`.execute(db);
  }
}

const readLoans = (db: Kysely<unknown>, afterUser: string, lastUser: string) =>
  sql<OldLoan>`select loans.*,
      (select "observedAt" from rate_history where "loanId" = loans.id order by position desc limit 1) as "ratedAt",
      (select "lastSyncAt" from connections where id = loans."connectionId") as "syncedAt"
    from loans where "userId" > ${afterUser} and "userId" <= ${lastUser} order by position`.execute(db);

export async function convertHouseholds(db: Kysely<unknown>): Promise<void> {
  for (let after = ''; ;) {
    const { rows: users } = await sql<OldUser>`select id, dismissals, baseline from users
      where id > ${after} order by id limit ${BATCH}`.execute(db);
    const last = users.at(-1)?.id;
    if (!last) return;

    const loansOf = new Map(users.map(({ id }): [string, OldLoan[]] => [id, []]));
    for (const loan of (await readLoans(db, after, last)).rows) loansOf.get(loan.userId)?.push(loan);
    await updateRows(db, 'loans', [...loansOf.values()].flatMap(convertLoans));
    const converted = users.map(({ id, dismissals, baseline }) => ({
      id,
      dismissals: convertDismissals(dismissals, loansOf.get(id) ?? []),
      baseline: convertBaseline(baseline),
    }));
    await updateRows(db, 'users', converted);
    after = last;
  }
}
