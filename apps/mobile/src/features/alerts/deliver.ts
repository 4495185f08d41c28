import { PAGE_SIZE, type UserNotification } from '@mortgage-review/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { currentLanguage } from '@/shared/lib/i18n';
import { push } from '@/shared/lib/push';

import { targetOf, titleKeyOf } from './presentation';
import { en } from './texts/en';
import { sv } from './texts/sv';

const KEY = 'delivered-alerts';

/** A long backlog, as on a new phone, waits in the list instead of flooding the lock screen. */
const MOST_AT_ONCE = 5;

let queue: Promise<unknown> = Promise.resolve();

/** One job at a time: two deliveries must not both find a row new, nor one outlast the session's clean-up. */
function inTurn(job: () => Promise<void>): Promise<void> {
  const done = queue.then(job);
  queue = done.catch(() => undefined);
  return done;
}

/** Shows each unread alert that this device has not shown yet. `fetchAlerts` runs when its turn comes. */
export const deliverAlerts = (fetchAlerts: () => Promise<UserNotification[]>): Promise<void> =>
  inTurn(async () => {
    const alerts = await fetchAlerts();
    const delivered = (await AsyncStorage.getItem(KEY))?.split(' ') ?? [];
    const fresh = alerts.filter(({ id, read }) => !read && !delivered.includes(id));
    if (fresh.length === 0) return;

    // The server's own text holds rates and the bank's words, so it stays off the lock screen.
    const texts = { en, sv }[currentLanguage()];
    for (const alert of fresh.slice(0, MOST_AT_ONCE).reverse()) {
      const path = targetOf(alert) ?? '/alerts';
      await push.show({ id: alert.id, title: texts.type[titleKeyOf(alert)], body: texts.pushBody, path });
    }

    // Last, so that what could not be shown is tried again. A repeat replaces the notification with its id.
    const ids = [...fresh.map(({ id }) => id), ...delivered].slice(0, 2 * PAGE_SIZE);
    await AsyncStorage.setItem(KEY, ids.join(' '));
  });

export const forgetAlerts = (): Promise<void> =>
  inTurn(async () => void (await Promise.all([push.unregister(), AsyncStorage.removeItem(KEY)])));
