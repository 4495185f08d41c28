import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { forgetInstallToken, installToken } from './install-token';
import type { PushMessage, PushService } from './types';

const TASK = 'check-alerts';
const MINUTES_BETWEEN_CHECKS = 60;
const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const toMessage = ({ request: { identifier, content } }: Notifications.Notification): PushMessage => ({
  id: identifier,
  title: content.title ?? '',
  body: content.body ?? '',
  path: String(content.data?.path ?? '/'),
});

/** The phone's service: local notifications, fed by a background task when the system allows one. */
export const push: PushService = {
  async register() {
    // Android 13 asks for permission only once the app has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Mortgage Review',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_CHECKS });
    return installToken();
  },

  permission: async () => (await Notifications.getPermissionsAsync()).status,

  async show({ id, title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: CHANNEL },
    });
  },

  onReceive(handler) {
    const listener = Notifications.addNotificationReceivedListener((shown) => handler(toMessage(shown)));
    return () => listener.remove();
  },

  onOpen(handler) {
    const open = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      handler(toMessage(notification));
    };
    const launchingTap = Notifications.getLastNotificationResponse();
    if (launchingTap) open(launchingTap);
    const listener = Notifications.addNotificationResponseReceivedListener(open);
    return () => listener.remove();
  },

  inBackground(work) {
    TaskManager.defineTask(TASK, () =>
      work().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      BackgroundTask.unregisterTaskAsync(TASK),
      forgetInstallToken(),
    ]);
  },
};
