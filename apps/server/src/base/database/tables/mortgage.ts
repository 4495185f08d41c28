import type {
  Day,
  RateType,
  RiskTolerance,
  SnapshotCause,
  SwitchRequest,
  UserNotification,
} from '@mortgage-review/core';
import type { Flag, Instant, Keys, Json } from './columns';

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

export interface MortgageTables {
  users: UserRow;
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
