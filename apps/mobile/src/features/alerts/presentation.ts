import type { UserNotification } from '@mortgage-review/core';

import type { PushPath } from '@/shared/lib/push';

/** Names the alert's title in the texts. An estimate has its own, so that it never reads as a fact. */
export const titleKeyOf = ({ type, estimated }: UserNotification) =>
  estimated ? 'likely_rate_change' : type;

/** The route that an alert opens. An alert about a loan that is gone has none. */
export function targetOf({ type, loanId, estimated }: UserNotification): PushPath | null {
  if (type === 'sync_failed') return '/profile';
  if (!loanId) return null;
  if (type === 'consider_fixed') return `/rate-decision?loan=${loanId}`;
  return estimated ? '/check-in' : `/loans/${loanId}`;
}
