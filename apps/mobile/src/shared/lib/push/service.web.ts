import { createHandlers } from './handlers';
import { forgetInstallToken, installToken } from './install-token';
import type { PushMessage, PushService } from './types';

const MS_BETWEEN_CHECKS = 15 * 60_000;

const received = createHandlers();

// Safari on an iPhone has no Notification until the app is on the home screen.
const hasNotifications = () => 'Notification' in window && 'serviceWorker' in navigator;
const isGranted = () => hasNotifications() && Notification.permission === 'granted';

// A phone's browser lets only a service worker notify.
const notifier = async () => (isGranted() ? navigator.serviceWorker.getRegistration() : undefined);

/** The browser's service: a tab in sight tells the app, and one in the background notifies the system. */
export const push: PushService = {
  async register() {
    const granted = hasNotifications() && (await Notification.requestPermission()) === 'granted';
    return granted ? installToken() : null;
  },

  async permission() {
    if (!hasNotifications()) return 'unavailable';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async show(message) {
    if (document.hidden && isGranted()) {
      const worker = await notifier();
      if (!worker) throw new Error('The service worker is not registered yet');
      await worker.showNotification(message.title, {
        body: message.body,
        icon: '/icon-192.png',
        tag: message.id,
        data: message,
      });
    }
    received.emit(message);
  },

  onReceive: received.add,

  onOpen(handler) {
    if (!hasNotifications()) return () => {};
    // public/service-worker.js sends back the message that was tapped.
    const open = ({ data }: MessageEvent<PushMessage>) => handler(data);
    navigator.serviceWorker.addEventListener('message', open);
    return () => navigator.serviceWorker.removeEventListener('message', open);
  },

  inBackground(work) {
    setInterval(() => {
      // A failed check needs no handling: the next one fetches the same rows.
      if (document.hidden && isGranted()) work().catch(() => {});
    }, MS_BETWEEN_CHECKS);
  },

  async unregister() {
    await forgetInstallToken();
    const shown = await (await notifier())?.getNotifications();
    shown?.forEach((notification) => notification.close());
  },
};
