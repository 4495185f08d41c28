import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { push } = jest.requireActual('@/shared/lib/push/service');

// As NotificationPermissionsModule.kt and EXPermissionsService.m answer.
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
const ANDROID_13_MAY_ASK = { status: 'denied', granted: false, canAskAgain: true };
const ANDROID_13_TURNED_OFF = { status: 'denied', granted: true, canAskAgain: true };
const IOS_UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };

function systemAnswers(answer) {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  Notifications.requestPermissionsAsync.mockResolvedValue(answer);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [IOS_UNASKED, 'undetermined'],
  [ANDROID_13_MAY_ASK, 'undetermined'],
  [ANDROID_13_TURNED_OFF, 'denied'],
  [REFUSED, 'denied'],
  [GRANTED, 'granted'],
])('on a fresh install, %j is %s', async (answer, permission) => {
  systemAnswers(answer);
  expect(await push.permission()).toBe(permission);
});

test.each([ANDROID_13_MAY_ASK, ANDROID_13_TURNED_OFF])(
  'once asked, %j stays a refusal, also for the next user',
  async (answer) => {
    systemAnswers(answer);
    expect(await push.register()).toBeNull();
    await push.unregister();
    expect(await push.permission()).toBe('denied');
  },
);

test('a refusal gives no token and starts no background task', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue(REFUSED);
  expect(await push.register()).toBeNull();
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('the token lasts until unregistering, which also clears the tray and stops the task', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  const token = await push.register();
  expect(await push.register()).toBe(token);

  await push.unregister();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(
    BackgroundTask.registerTaskAsync.mock.calls[0][0],
  );
  expect(await push.register()).not.toBe(token);
});

test('the tap that launched the app gives back the message that was shown, and is used up', async () => {
  const message = { id: 'a', title: 'Title', body: 'Body', path: '/rate-decision' };
  await push.show(message);
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  const opened = jest.fn();
  push.onOpen(opened);
  expect(opened.mock.calls).toEqual([[message]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('the background task tells the system how it went', async () => {
  push.inBackground(jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('offline')));
  const [, task] = TaskManager.defineTask.mock.calls[0];
  expect([await task(), await task()]).toEqual([1, 2]);
});
