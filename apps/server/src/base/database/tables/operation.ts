import type { Instant, Keys, Sealed } from './columns';

export interface MailRow {
  id: string;
  /** A user's id or an address's digest, so that deleting the account finds it. */
  owner: string;
  message: Sealed;
  failures: number;
  dueAt: Instant;
  expiresAt: Instant;
}

export interface SignInCodeRow {
  addressDigest: string;
  seed: string;
  /** Of the address and the network that first asked for the code. */
  askerDigest: string;
  askersTries: number;
  othersTries: number;
  sentDigits: number;
  expiresAt: Instant;
}

export interface OperationTables {
  /** One row, which tells the key that the data is sealed with from any other. */
  server_key: { id: 'current'; fingerprint: string };
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  sign_in_codes: SignInCodeRow;
  sign_in_counters: { key: string; count: number; expiresAt: Instant };
  feedback: { id: string; userId: string; text: string; createdAt: Instant };
  outbox: MailRow;
  jobs: { id: 'daily' | 'erase'; dueAt: Instant };
}

export const OPERATION_KEYS = {
  server_key: ['id'],
  sessions: ['tokenHash'],
  sign_in_codes: ['addressDigest'],
  sign_in_counters: ['key'],
  feedback: ['id'],
  outbox: ['id'],
} satisfies Keys<Omit<OperationTables, 'jobs'>>;
