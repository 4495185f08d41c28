import { type Kysely, sql } from 'kysely';

const LOAN = 'text not null references loans (id) on delete cascade';

const STATEMENTS = [
  `create table duplicate_questions (
    "userId" text not null references users (id) on delete cascade, "loanId" ${LOAN}, "fetchedId" ${LOAN},
    answer text, "firstSnapshot" integer not null, primary key ("loanId", "fetchedId"))`,
  `create index duplicate_questions_user on duplicate_questions ("userId")`,
  `create index duplicate_questions_fetched on duplicate_questions ("fetchedId")`,

  `create table released_loans ("loanId" ${LOAN} primary key, "bankAmortization" integer)`,

  // 0.1.0 asked about the loans typed before a fetched one at the same lender or at none. A cleared mark was a no.
  `insert into duplicate_questions ("userId", "loanId", "fetchedId", answer, "firstSnapshot")
    select typed."userId", typed.id, fetched.id, case when typed."maybeDuplicate" = 0 then 'separate' end,
      1 + coalesce((
        select max(position) from score_snapshots where "userId" = typed."userId" and "computedAt" < (
          select max("observedAt") from rate_history where "loanId" in (typed.id, fetched.id) and position = 1)), 0)
    from loans typed join loans fetched on fetched."userId" = typed."userId"
    where typed."bankCode" is null and typed.state = 'open' and fetched."bankCode" is not null and fetched.sample = 0
      and (typed."maybeDuplicate" = 1 or typed.position < fetched.position)
      and lower(typed.lender) in (lower(fetched.lender), 'other lender', 'annan långivare')`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
