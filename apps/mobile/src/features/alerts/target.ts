import type { UserNotification } from '@mortgage-review/core';

import type { PushPath } from '@/shared/lib/push';

/** The route that an alert opens. An alert about a loan that is gone has none. */
export function targetOf({ type, loanId }: UserNotification): PushPath | null {
  if (type === 'consider_fixed') return '/rate-decision';
  if (type === 'sync_failed') return '/profile';
  return loanId ? `/loans/${loanId}` : null;
}
