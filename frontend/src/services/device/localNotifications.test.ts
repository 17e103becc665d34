import * as Notifications from 'expo-notifications';

import { buildNotification } from '../../testing/notificationBuilders';
import { createLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH = { title: 'Title', body: 'Body', data: buildNotification() };
const REMINDER = { ...PUSH, scheduledAt: '2030-01-10T04:00:00Z' };

const localNotifications = createLocalNotifications();

async function scheduleRequest(notification) {
  await localNotifications.schedule(notification);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() =>
  Object.values(Notifications)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

it('schedules a reminder under its id, on the channel that it creates', async () => {
  await localNotifications.setChannelName('Reminders');
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;

  expect(await scheduleRequest(REMINDER)).toMatchObject({
    identifier: 'notification-1',
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'date', date: new Date(REMINDER.scheduledAt), channelId },
  });
});

it('gives a push no date', async () => {
  expect((await scheduleRequest(PUSH)).trigger).toEqual({ channelId: 'default' });
});

it('lists a pending notification as it was scheduled', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    await scheduleRequest(REMINDER),
  ]);

  expect(await localNotifications.listScheduled()).toEqual([REMINDER]);
});

it.each([
  [{ granted: true, canAskAgain: true, status: 'granted' }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await localNotifications.getPermission()).toBe(expectedStatus);
});

it('reports and consumes the tap that launched the app', async () => {
  const listener = jest.fn();
  const request = await scheduleRequest(REMINDER);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

  localNotifications.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(REMINDER.data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', async () => {
  const listener = jest.fn();
  localNotifications.onOpen(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse({ notification: { request: await scheduleRequest(PUSH) } });

  expect(listener).toHaveBeenCalledWith(PUSH.data);
});

it('clears both pending and delivered notifications', async () => {
  await localNotifications.clear();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
