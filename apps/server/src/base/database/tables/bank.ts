import type { SignMethod } from '@mortgage-review/core';
import type { Flag, Instant, Keys, Json, Sealed } from './columns';

interface BankLink {
  id: string;
  userId: string;
  bankCode: string;
  method: SignMethod;
  sample: Flag;
  consent: Sealed;
  /** What went wrong, as facts that are worded on reading. */
  trouble: Json | null;
}

/** An attempt to connect. One that completes becomes the connection with the same id. */
export interface SigningRow extends BankLink {
  status: 'pending' | 'failed' | 'expired';
  askedAt: Instant;
  expiresAt: Instant;
  dueAt: Instant | null;
}

export interface ConnectionRow extends BankLink {
  status: 'active' | 'expired';
  /** Counts stored syncs. A sync that finds it changed has overlapped another. */
  syncs: number;
  failing: Flag;
  lastSyncAt: Instant;
  dueAt: Instant | null;
}

export interface RevocationRow {
  id: string;
  bankCode: string;
  sample: Flag;
  consent: Sealed;
  failures: number;
  dueAt: Instant;
}

export interface BankTables {
  signings: SigningRow;
  connections: ConnectionRow;
  revocations: RevocationRow;
}

export const BANK_KEYS = {
  signings: ['id'],
  connections: ['id'],
  revocations: ['id'],
} satisfies Keys<BankTables>;
