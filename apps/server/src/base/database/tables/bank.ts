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

/** Whether a typed loan is the same as a fetched one. */
export interface DuplicateQuestionRow {
  userId: string;
  loanId: string;
  fetchedId: string;
  /** `same` is stored only for a sample, which stands in for the typed loan. A real loan is merged with it. */
  answer: 'same' | 'separate' | null;
  /** The position of the first snapshot that counts both. */
  firstSnapshot: number;
}

/** A bank's loan that has been kept as a typed one since a disconnection. */
interface ReleasedLoanRow {
  loanId: string;
  /** The bank's figure, unless the user had overridden it. Any other figure on the loan is the user's. */
  bankAmortization: number | null;
}

export interface BankTables {
  signings: SigningRow;
  connections: ConnectionRow;
  revocations: RevocationRow;
  duplicate_questions: DuplicateQuestionRow;
  released_loans: ReleasedLoanRow;
}

export const BANK_KEYS = {
  signings: ['id'],
  connections: ['id'],
  revocations: ['id'],
  duplicate_questions: ['loanId', 'fetchedId'],
  released_loans: ['loanId'],
} satisfies Keys<BankTables>;
