import type {
  Day,
  Household,
  Language,
  LoanFields,
  SnapshotCause,
  SwitchStatus,
  UserNotification,
} from '@mortgage-review/core';
import type { Flag, Instant, Keys, Json } from './columns';

export interface UserRow extends Household {
  id: string;
  email: string;
  createdAt: Instant;
  pushToken: string | null;
  notifyRateChange: Flag;
  notifyFixedAdvice: Flag;
  notifyByMail: Flag;
  /** The one last used, for mail. Null until a request names one. */
  language: Language | null;
  /** When an unread alert was last mailed. */
  mailedAt: Instant | null;
  /** The situation in which each advice rule was dismissed. */
  dismissals: Json;
  /** The last recorded score and what it rested on, which tell that it has moved and why. Null with no debt. */
  baseline: Json | null;
}

export interface LoanRow extends LoanFields {
  id: string;
  userId: string;
  position: number;
  /**
   * Only an open loan is counted and shown. A bank's loan outlives its closing or deletion, so that a later sync
   * knows it. A typed loan is set aside while a sample stands in for it.
   */
  state: 'open' | 'closed' | 'deleted' | 'set-aside';
  /** Null for a typed loan. */
  bankCode: string | null;
  connectionId: string | null;
  balanceDate: Day;
  rateDate: Day;
  amortizationOverride: number | null;
  /** A paid-off part has handed on its payment, and one of the two was unknown. */
  amortizationIncomplete: Flag;
  sample: Flag;
  missingAtBank: Flag;
  maybeDuplicate: Flag;
  updatedAt: Instant;
}

interface NotificationRow {
  id: string;
  userId: string;
  position: number;
  type: UserNotification['type'];
  loanId: string | null;
  /** An alert with a day is sent once for its type, loan and day. */
  day: Day | null;
  facts: Json;
  sentAt: Instant;
  read: Flag;
  /** Null once it is read or mailed. */
  mailDueAt: Instant | null;
}

export interface SnapshotRow {
  id: string;
  userId: string;
  position: number;
  computedAt: Instant;
  cause: SnapshotCause;
  rules: number;
  score: Json;
  figures: Json;
  /** Sample loans counted in it. */
  sample: Flag;
  /** In a sample snapshot: the score and figures of the user's own loans, which stay when the samples go. */
  ownPart: Json | null;
}

export interface SwitchRequestRow {
  id: string;
  userId: string;
  position: number;
  targetLender: string;
  offeredRate: number;
  rateDate: Day;
  /** Expiry is worked out on reading. */
  status: SwitchStatus;
  mailedToTeam: Flag;
  createdAt: Instant;
  touchedAt: Instant;
}

export interface MortgageTables {
  users: UserRow;
  loans: LoanRow;
  rate_history: { loanId: string; position: number; rate: number; observedAt: Instant };
  score_snapshots: SnapshotRow;
  notifications: NotificationRow;
  switch_requests: SwitchRequestRow;
  /** One row, replaced by each rebuild. */
  benchmarks: { id: 'latest'; build: string; builtAt: Instant; groups: Json };
  /** Kept for a group of exactly the fewest peers, since its own members have one other household too few. */
  benchmark_members: { userId: string; peerGroup: string };
}

export const MORTGAGE_KEYS = {
  users: ['id'],
  loans: ['id'],
  rate_history: ['loanId', 'position'],
  score_snapshots: ['userId', 'position'],
  notifications: ['userId', 'position'],
  switch_requests: ['userId', 'position'],
} satisfies Keys<Omit<MortgageTables, 'benchmarks' | 'benchmark_members'>>;
