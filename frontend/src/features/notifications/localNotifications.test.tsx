import { act, waitFor } from '@testing-library/react-native';

import { buildUser, createFakeServices, failConnection } from '../../testing';
import { buildNotification, buildReminder } from '../../testing/notificationBuilders';
import { renderNotificationsController } from '../../testing/renderNotificationsController';
import { createLocalNotification } from './notificationText';

function renderWithReminders(items, options = {}) {
  return renderNotificationsController({ routes: { 'GET /reminders': { items } }, ...options });
}

function createServicesWithSchedule() {
  const services = createFakeServices();
  services.localNotifications.scheduled.set(
    'reminder-1',
    createLocalNotification(buildReminder(1), 'en'),
  );
  return services;
}

function expectScheduledIds({ localNotifications }, ids) {
  return waitFor(() => expect([...localNotifications.scheduled.keys()]).toEqual(ids));
}

it('schedules the nearest 60 reminders that are still ahead', async () => {
  const upcoming = Array.from({ length: 62 }, (_, index) => buildReminder(index + 1));
  const { services } = await renderWithReminders([buildReminder(-1), ...upcoming]);

  await expectScheduledIds(
    services,
    upcoming.slice(0, 60).map(({ id }) => id),
  );
});

it('withdraws a reminder that the server no longer lists', async () => {
  const { services, server, emitEvent } = await renderWithReminders([
    buildReminder(1),
    buildReminder(2),
  ]);
  await expectScheduledIds(services, ['reminder-1', 'reminder-2']);

  server.setRoutes({ 'GET /reminders': { items: [buildReminder(2)] } });
  await emitEvent({ type: 'committee_changed', committeeId: 'committee-1' });

  await expectScheduledIds(services, ['reminder-2']);
});

it('keeps the schedule when the reminders cannot be loaded', async () => {
  const services = createServicesWithSchedule();
  await renderNotificationsController({ services, routes: { 'GET /reminders': failConnection } });

  await expectScheduledIds(services, ['reminder-1']);
});

it('withdraws all reminders when notifications are off in the profile', async () => {
  const services = createServicesWithSchedule();
  await renderWithReminders([buildReminder(1)], {
    services,
    user: buildUser({ notificationsEnabled: false }),
  });

  await expectScheduledIds(services, []);
});

it('withdraws all reminders when the permission is denied', async () => {
  const services = createServicesWithSchedule();
  services.localNotifications.getPermission.mockResolvedValue('denied');
  await renderWithReminders([buildReminder(1)], { services });

  await expectScheduledIds(services, []);
});

it('clears the schedule when the session ends', async () => {
  const { services } = await renderWithReminders([buildReminder(1)]);
  await expectScheduledIds(services, ['reminder-1']);
  const [, expireSession] = services.eventStream.connect.mock.lastCall;

  await act(async () => expireSession());

  await expectScheduledIds(services, []);
});

it("shows a push in the app's language", async () => {
  const { services } = await renderNotificationsController({ locale: 'ur' });

  services.pushGateway.emit(buildNotification({ kind: 'committee_started' }));

  await waitFor(() =>
    expect(services.localNotifications.shown).toMatchObject([{ title: 'کمیٹی شروع ہو گئی' }]),
  );
});

it('shows no push when notifications are off in the profile', async () => {
  const { services } = await renderNotificationsController({
    user: buildUser({ notificationsEnabled: false }),
  });

  await act(async () => services.pushGateway.emit(buildNotification()));

  expect(services.localNotifications.shown).toEqual([]);
});

it('opens the screen of a tapped notification and marks it as read', async () => {
  const { services, server, getCurrentRoute } = await renderNotificationsController();

  await act(async () => services.localNotifications.emitOpen(buildReminder(1)));

  expect(getCurrentRoute()).toMatchObject({ name: 'Round', params: { roundId: 'round-1' } });
  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      { body: { ids: ['reminder-1'] } },
    ]),
  );
});
