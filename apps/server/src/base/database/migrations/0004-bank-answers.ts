import { type Kysely, sql } from 'kysely';

const LOAN = 'text not null references loans (id) on delete cascade';

const STATEMENTS = [
  `create table duplicate_questions (
    "userId" text not null references users (id) on delete cascade, "loanId" ${LOAN}, "fetchedId" ${LOAN},
    answer text, "firstSnapshot" integer not null, primary key ("loanId", "fetchedId"))`,
  `create index duplicate_questions_user on duplicate_questions ("userId")`,
  `create index duplicate_questions_fetched on duplicate_questions ("fetchedId")`,

  `create table released_loans ("loanId" ${LOAN} primary key, "bankAmortization" integer)`,

  // 0.1.0 kept only a mark. A no cleared it, so it shows as an unmarked loan that was typed first and changed since.
  `insert into duplicate_questions ("userId", "loanId", "fetchedId", answer, "firstSnapshot")
    select typed."userId", typed.id, fetched.id,
      case when typed."maybeDuplicate" = 0 and typed.position < fetched.position
        and typed."updatedAt" > banks."observedAt" and typed."loanNumber" <> fetched."loanNumber" then 'separate' end,
      1 + coalesce((
        select max(position) from score_snapshots where "userId" = typed."userId"
          and ("computedAt" < own."observedAt" or "computedAt" < banks."observedAt")), 0)
    from loans typed
      join loans fetched on fetched."userId" = typed."userId"
      join rate_history own on own."loanId" = typed.id and own.position = 1
      join rate_history banks on banks."loanId" = fetched.id and banks.position = 1
    where typed."bankCode" is null and typed.state = 'open'
      and fetched."bankCode" is not null and fetched.state = 'open' and fetched.sample = 0
      and typed.lender in (fetched.lender, 'Other lender')`,
  `update loans set "maybeDuplicate" = 1 where id in (select "loanId" from duplicate_questions where answer is null)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
