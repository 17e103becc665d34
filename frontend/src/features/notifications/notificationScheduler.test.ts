import { createFakeServices } from '../../testing/createFakeServices';
import { buildReminder } from '../../testing/notificationBuilders';
import { createNotificationScheduler } from './notificationScheduler';
import { createLocalNotification } from './notificationText';

const REMINDER = createLocalNotification(buildReminder(1), 'en');
const PUSH = { ...REMINDER, scheduledAt: undefined };
const { signal } = new AbortController();

let device;
let scheduler;

beforeEach(async () => {
  device = createFakeServices().localNotifications;
  scheduler = createNotificationScheduler(device);
  await scheduler.reconcileReminders([REMINDER], signal);
});

const deliverScheduledReminder = () => device.scheduled.clear();

it('leaves an unchanged reminder alone', async () => {
  await scheduler.reconcileReminders([REMINDER], signal);

  expect(device.schedule).toHaveBeenCalledTimes(1);
});

it('replaces a reminder whose text has changed', async () => {
  await scheduler.reconcileReminders([{ ...REMINDER, title: 'Rs 4,000 due' }], signal);

  expect(await device.listScheduled()).toMatchObject([{ title: 'Rs 4,000 due' }]);
});

it('schedules nothing once its signal has aborted', async () => {
  const controller = new AbortController();
  await device.clear();

  const reconciled = scheduler.reconcileReminders([REMINDER], controller.signal);
  controller.abort();
  await reconciled;

  expect(await device.listScheduled()).toEqual([]);
});

it('drops the push of a reminder that the device has shown, also after a restart', async () => {
  deliverScheduledReminder();
  const restartedScheduler = createNotificationScheduler(device);

  await restartedScheduler.reconcileReminders([], signal);
  await restartedScheduler.showPush(PUSH);

  expect(device.shown).toEqual([]);
});

it('shows a push that arrives first, instead of the scheduled reminder', async () => {
  await scheduler.showPush(PUSH);
  await scheduler.reconcileReminders([REMINDER], signal);

  expect(device.shown).toEqual([PUSH]);
  expect(await device.listScheduled()).toEqual([]);
});

it('shows the push of a reminder that was withdrawn before it was shown', async () => {
  await scheduler.reconcileReminders([], signal);
  await scheduler.showPush(PUSH);

  expect(device.shown).toEqual([PUSH]);
});

it('shows a repeated push once', async () => {
  await Promise.all([scheduler.showPush(PUSH), scheduler.showPush(PUSH)]);

  expect(device.shown).toEqual([PUSH]);
});

it('goes on after the device has refused a notification', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await device.clear();
  device.schedule.mockRejectedValueOnce(new Error('refused'));

  await scheduler.reconcileReminders([REMINDER], signal);
  await scheduler.reconcileReminders([REMINDER], signal);

  expect(await device.listScheduled()).toEqual([REMINDER]);
});
