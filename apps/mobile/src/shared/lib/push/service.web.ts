import { createHandlers } from './handlers';
import { forgetInstallToken, installToken } from './install-token';
import type { PushService } from './types';

const MS_BETWEEN_CHECKS = 15 * 60_000;

const received = createHandlers();
const opened = createHandlers();
const onScreen = new Set<Notification>();

// Safari on an iPhone has no Notification in an ordinary tab.
const hasNotifications = () => 'Notification' in window;
const isGranted = () => hasNotifications() && Notification.permission === 'granted';

/** The browser's service: a tab in sight tells the app, and one in the background notifies the system. */
export const push: PushService = {
  async register() {
    const granted = hasNotifications() && (await Notification.requestPermission()) === 'granted';
    return granted ? installToken() : null;
  },

  async permission() {
    if (!hasNotifications()) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async show(message) {
    received.emit(message);
    if (!document.hidden || !isGranted()) return;
    const notification = new Notification(message.title, { body: message.body, tag: message.id });
    onScreen.add(notification);
    notification.onclose = () => onScreen.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      opened.emit(message);
    };
  },

  onReceive: received.add,
  onOpen: opened.add,

  inBackground(work) {
    setInterval(() => {
      // A failed check needs no handling: the next one fetches the same rows.
      if (document.hidden && isGranted()) work().catch(() => {});
    }, MS_BETWEEN_CHECKS);
  },

  async unregister() {
    onScreen.forEach((notification) => notification.close());
    await forgetInstallToken();
  },
};
