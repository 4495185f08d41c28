import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { forgetInstallToken, installToken } from './install-token';
import type { PushMessage, PushPath, PushService } from './types';

const TASK = 'check-alerts';
const MINUTES_BETWEEN_CHECKS = 60;
const CHANNEL = 'alerts';
const HAS_ASKED = 'asked-for-notifications';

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
  path: (content.data?.path ?? '/') as PushPath,
});

/** The phone's service: local notifications, fed by a background task when the system allows one. */
export const push: PushService = {
  async register() {
    // Android 13 asks for permission only once the app has a channel.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Mortgage Review',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { status } = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(HAS_ASKED, 'yes');
    if (status !== 'granted') return null;
    await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_CHECKS });
    return installToken();
  },

  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later give the same answer before the first question as after one refusal.
    const mayBeUnasked = status === 'denied' && !granted && canAskAgain;
    return mayBeUnasked && !(await AsyncStorage.getItem(HAS_ASKED)) ? 'undetermined' : status;
  },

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
