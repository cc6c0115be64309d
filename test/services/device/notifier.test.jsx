import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNotifier } from '@/services/device/notifier';

// The mock omits the push functions, so a call to one of them fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const createResponse = (path) => ({ notification: { request: { content: { data: { path } } } } });

beforeEach(() => jest.clearAllMocks());

test('requests no badge permission', async () => {
  await createNotifier().requestPermission();

  expect(Notifications.requestPermissionsAsync.mock.lastCall[0].ios.allowBadge).toBe(false);
});

test('reports no permission when status is denied although granted is true', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });

  expect(await createNotifier().hasPermission()).toBe(false);
});

test('schedules an alert with its id as the identifier and its path as data', async () => {
  await createNotifier().schedule({
    id: 'vote/1/2',
    title: 'Title',
    body: 'Body',
    path: '/division/commons/2',
  });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'vote/1/2',
    content: { title: 'Title', body: 'Body', data: { path: '/division/commons/2' } },
  });
});

test('registers the defined task with an interval of three hours', async () => {
  await createNotifier().registerBackgroundCheck(jest.fn());

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 180 });
});

test.each([
  [true, 'Success'],
  [false, 'Failed'],
])('converts a check result of %s to %s', async (hasSucceeded, resultName) => {
  createNotifier().defineBackgroundCheck(async () => hasSucceeded);

  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult[resultName]);
});

test('passes on the path of the alert that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse('/member/1'));
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/member/1']]);
});

test('clears a handled response', () => {
  createNotifier().subscribeToTaps(jest.fn());
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(createResponse('/member/1'));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('creates the channel before the permission prompt', async () => {
    await createNotifier().requestPermission();

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  test('reports no permission when the channel is blocked', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createNotifier().hasPermission()).toBe(false);
  });
}
