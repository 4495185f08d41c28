import type { UserNotification } from '@mortgage-review/core';

import { apiUrl } from '@/shared/lib/api';
import { restoreLanguage } from '@/shared/lib/i18n';
import { push } from '@/shared/lib/push';
import { readToken } from '@/shared/lib/session';

import { ALERTS_PATH } from './api';
import { deliverAlerts } from './deliver';

const TIMEOUT_MS = 15_000;

async function fetchAlerts(): Promise<UserNotification[]> {
  const token = await readToken();
  if (!token) return [];
  await restoreLanguage();
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const answer = await fetch(apiUrl() + ALERTS_PATH, {
      headers: { Authorization: `Bearer ${token}` },
      signal: request.signal,
    });
    if (!answer.ok) throw new Error(`The server answered ${answer.status}`);
    const alerts: UserNotification[] = await answer.json();
    return (await readToken()) === token ? alerts : [];
  } finally {
    clearTimeout(timer);
  }
}

/** The system may start the app for this alone, with no screen and no store. */
export const checkAlertsInBackground = (): void => push.inBackground(() => deliverAlerts(fetchAlerts));
