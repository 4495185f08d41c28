import type { Day, RateType, SignMethod } from '@mortgage-review/core';
import type { BankFailure } from '../../../base/support/bank-failure';

export type { BankFailure };

/** All that the server asks of a bank. Every call that fails rejects with a `BankError`. */
export interface BankConnector {
  startSigning(request: SigningRequest): Promise<StartedSigning>;
  /** Ask at most every two seconds. */
  signingStatus(statusLink: string): Promise<SigningProgress>;
  /** A consent can stay `pending` for a moment after its signing. */
  consentStatus(consentId: string): Promise<'valid' | 'pending' | 'ended'>;
  /** Pass `userIp` only when the user asked. Without it a bank allows four reads a day. */
  listLoans(consentId: string, request: { today: Day; userIp?: string }): Promise<LoanReading>;
  /** Succeeds too when the consent is gone already. */
  revoke(consentId: string): Promise<void>;
}

export interface SigningRequest {
  method: SignMethod;
  today: Day;
  userIp: string;
  /** Where a bank's login page sends the user afterwards. */
  returnUrl: string;
  /** The consent that this one renews. Only the demo bank is told, since it has no other way to know a customer. */
  renews?: string;
}

export interface StartedSigning {
  consentId: string;
  /** As secret as the consent's id, which it usually holds. Without one, only the consent's status tells. */
  statusLink: string | null;
  entry: { autostartToken: string } | { loginPage: string };
}

export type SigningProgress = 'pending' | 'signed' | 'cancelled' | 'failed' | 'expired' | 'not-started';

export interface BankLoan {
  loanNumber: string;
  balance: number;
  rate: number;
  rateType: RateType;
  bindingEnd: Day | null;
  monthlyAmortization: number | null;
  startDate: Day | null;
}

export type UnreadableCause =
  'no-number' | 'no-balance' | 'no-rate' | 'tiered-rate' | 'no-binding-end' | 'out-of-range' | 'listed-twice';

export interface UnreadableLoan {
  /** With null it could be any of the user's loans. */
  loanNumber: string | null;
  cause: UnreadableCause;
}

export interface LoanReading {
  loans: BankLoan[];
  unreadable: UnreadableLoan[];
}

export class BankError extends Error {
  readonly failure: BankFailure;

  constructor(kind: BankFailure['kind'], bankText: string | null = null) {
    super(`The bank call failed: ${kind}`);
    this.failure = { kind, bankText };
  }
}
