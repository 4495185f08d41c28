import { type Kysely, sql } from 'kysely';

const STATEMENTS = [
  `create table server_key (id text primary key not null, fingerprint text not null)`,

  // The old rows hold only a digest, which cannot be sent again. They had ten minutes left at most.
  `drop table sign_in_codes`,
  `create table sign_in_codes (
    "addressDigest" text primary key not null, seed text not null, "askerDigest" text not null,
    "askersTries" integer not null, "othersTries" integer not null, "sentDigits" integer not null,
    "expiresAt" bigint not null)`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
