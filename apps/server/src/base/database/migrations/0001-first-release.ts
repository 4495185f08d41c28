import { type Kysely, sql } from 'kysely';

const OWNER = '"userId" text not null references users (id) on delete cascade';

const STATEMENTS = [
  `create table users (
    id text primary key not null, email text not null unique, "createdAt" bigint not null,
    "riskTolerance" text not null, "propertyValue" integer, "monthlyIncome" integer, "pushToken" text,
    "notifyRateChange" integer not null, "notifyFixedAdvice" integer not null,
    dismissals text not null, "recordedPoints" text)`,

  `create table sessions ("tokenHash" text primary key not null, ${OWNER}, "expiresAt" bigint not null)`,
  `create index sessions_user on sessions ("userId")`,
  `create index sessions_expiry on sessions ("expiresAt")`,

  `create table sign_in_codes (
    "addressDigest" text primary key not null, "codeDigest" text not null, tries integer not null,
    "expiresAt" bigint not null)`,
  `create table sign_in_counters (key text primary key not null, count integer not null, "expiresAt" bigint not null)`,
  `create index sign_in_counters_expiry on sign_in_counters ("expiresAt")`,

  `create table signings (
    id text primary key not null, ${OWNER}, "bankCode" text not null, method text not null, sample integer not null,
    consent text not null, trouble text, status text not null, "askedAt" bigint not null,
    "expiresAt" bigint not null, "dueAt" bigint)`,
  `create index signings_user on signings ("userId")`,
  `create index signings_due on signings ("dueAt")`,

  `create table connections (
    id text primary key not null, ${OWNER}, "bankCode" text not null, method text not null, sample integer not null,
    consent text not null, trouble text, status text not null, syncs integer not null, failing integer not null,
    "lastSyncAt" bigint not null, "dueAt" bigint, unique ("userId", "bankCode"))`,
  `create index connections_due on connections ("dueAt")`,

  `create table revocations (
    id text primary key not null, "bankCode" text not null, sample integer not null, consent text not null,
    failures integer not null, "dueAt" bigint not null)`,
  `create index revocations_due on revocations ("dueAt")`,

  `create table loans (
    id text primary key not null, ${OWNER}, position integer not null, state text not null, "bankCode" text,
    "connectionId" text, lender text not null, "loanNumber" text not null, balance integer not null,
    rate double precision not null, "rateType" text not null, "bindingEnd" text, "monthlyAmortization" integer,
    "amortizationOverride" integer, "startDate" text, sample integer not null, "missingAtBank" integer not null,
    "maybeDuplicate" integer not null, "updatedAt" bigint not null, unique ("userId", position))`,

  `create table rate_history (
    "loanId" text not null references loans (id) on delete cascade, position integer not null,
    rate double precision not null, "observedAt" bigint not null, primary key ("loanId", position))`,

  `create table score_snapshots (
    id text not null, ${OWNER}, position integer not null, "computedAt" bigint not null, cause text not null,
    score text not null, figures text not null, sample integer not null, primary key ("userId", position))`,

  `create table notifications (
    id text not null, ${OWNER}, position integer not null, type text not null, "loanId" text, "bindingEnd" text,
    facts text not null, "sentAt" bigint not null, read integer not null, primary key ("userId", position))`,
  `create unique index notifications_binding on notifications ("userId", "loanId", "bindingEnd")`,

  `create table switch_requests (
    id text not null, ${OWNER}, position integer not null, "targetLender" text not null,
    "offeredRate" double precision not null, "rateDate" text not null, status text not null,
    "mailedToTeam" integer not null, "createdAt" bigint not null, "touchedAt" bigint not null,
    primary key ("userId", position))`,

  `create table feedback (id text primary key not null, ${OWNER}, text text not null, "createdAt" bigint not null)`,
  `create index feedback_user on feedback ("userId")`,

  `create table benchmarks (
    id text primary key not null, build text not null, "builtAt" bigint not null, "groups" text not null)`,
  `create table benchmark_members (${OWNER}, "peerGroup" text not null, primary key ("userId", "peerGroup"))`,

  `create table outbox (
    id text primary key not null, owner text not null, message text not null, failures integer not null,
    "dueAt" bigint not null, "expiresAt" bigint not null)`,
  `create index outbox_due on outbox ("dueAt")`,
  `create index outbox_owner on outbox (owner)`,

  `create table jobs (id text primary key not null, "dueAt" bigint not null)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
