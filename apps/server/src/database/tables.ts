import type {
  Day,
  RateType,
  RiskTolerance,
  SignMethod,
  SnapshotCause,
  SwitchRequest,
  UserNotification,
} from '@mortgage-review/core';
import type { Kysely } from 'kysely';

// Only what SQLite and PostgreSQL store alike: text, and numbers.
export type Flag = 0 | 1;
type Instant = number;
type Json = string;
/** Encrypted with the server's key. */
type Sealed = string;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  email: string;
  createdAt: Instant;
  riskTolerance: RiskTolerance;
  propertyValue: number | null;
  monthlyIncome: number | null;
  pushToken: string | null;
  notifyRateChange: Flag;
  notifyFixedAdvice: Flag;
  /** The situation in which each advice rule was dismissed. */
  dismissals: Json;
  /** The sub-scores of the latest snapshot, so that reading a score can tell that it has moved. */
  recordedPoints: string | null;
}

export interface LoanRow {
  id: string;
  userId: string;
  position: number;
  /** A bank's loan outlives its closing or deletion, so that a later sync knows it. */
  state: 'open' | 'closed' | 'deleted';
  /** Null for a typed loan. */
  bankCode: string | null;
  connectionId: string | null;
  lender: string;
  loanNumber: string;
  balance: number;
  rate: number;
  rateType: RateType;
  bindingEnd: Day | null;
  monthlyAmortization: number | null;
  amortizationOverride: number | null;
  startDate: Day | null;
  sample: Flag;
  missingAtBank: Flag;
  maybeDuplicate: Flag;
  updatedAt: Instant;
}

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

export interface MailRow {
  id: string;
  /** A user's id or an address's digest, so that deleting the account finds it. */
  owner: string;
  message: Sealed;
  failures: number;
  dueAt: Instant;
  expiresAt: Instant;
}

interface NotificationRow {
  id: string;
  userId: string;
  position: number;
  type: UserNotification['type'];
  loanId: string | null;
  bindingEnd: Day | null;
  facts: Json;
  sentAt: Instant;
  read: Flag;
}

export interface SwitchRequestRow {
  id: string;
  userId: string;
  position: number;
  targetLender: string;
  offeredRate: number;
  rateDate: Day;
  status: Exclude<SwitchRequest['status'], 'expired'>;
  mailedToTeam: Flag;
  createdAt: Instant;
  touchedAt: Instant;
}

export interface Tables {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  sign_in_codes: { addressDigest: string; codeDigest: string; tries: number; expiresAt: Instant };
  sign_in_counters: { key: string; count: number; expiresAt: Instant };
  signings: SigningRow;
  connections: ConnectionRow;
  revocations: RevocationRow;
  loans: LoanRow;
  rate_history: { loanId: string; position: number; rate: number; observedAt: Instant };
  score_snapshots: {
    id: string;
    userId: string;
    position: number;
    computedAt: Instant;
    cause: SnapshotCause;
    score: Json;
    figures: Json;
    /** Sample loans counted in it, so it goes when they do. */
    sample: Flag;
  };
  notifications: NotificationRow;
  switch_requests: SwitchRequestRow;
  feedback: { id: string; userId: string; text: string; createdAt: Instant };
  /** One row, replaced by each rebuild. */
  benchmarks: { id: 'latest'; build: string; builtAt: Instant; groups: Json };
  /** The members of a group with exactly the fewest peers: it is large enough for everyone but them. */
  benchmark_members: { userId: string; peerGroup: string };
  outbox: MailRow;
  jobs: { id: 'daily' | 'erase'; dueAt: Instant };
}

export type Db = Kysely<Tables>;
