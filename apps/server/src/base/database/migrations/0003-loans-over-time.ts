import { type Kysely, sql } from 'kysely';

import { convertHouseholds } from './0003-loans-over-time/households';

const added = (table: string, ...columns: string[]) =>
  columns.map((column) => `alter table ${table} add column ${column}`);

const STATEMENTS = [
  ...added('users', 'borrowers integer', '"basisValue" integer', '"basisDebt" integer', '"basisDate" text'),
  ...added('users', '"notifyByMail" integer not null default 1', 'language text', '"mailedAt" bigint'),
  `alter table users rename column "recordedPoints" to baseline`,

  ...added('loans', 'name text', 'discount double precision', '"discountEnd" text'),
  ...added('loans', `"balanceDate" text not null default ''`, `"rateDate" text not null default ''`),
  ...added('loans', '"amortizationIncomplete" integer not null default 0'),

  ...added('score_snapshots', 'rules integer not null default 1', '"ownPart" text'),

  `drop index notifications_binding`,
  `alter table notifications rename column "bindingEnd" to day`,
  `create unique index notifications_day on notifications ("userId", day, "loanId", type)`,
  // Left null, so that no alert from before the upgrade is mailed.
  ...added('notifications', '"mailDueAt" bigint'),
  `create index notifications_mail on notifications ("mailDueAt") where "mailDueAt" is not null`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await convertHouseholds(db);
}
