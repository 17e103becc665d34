import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCommittee,
  buildUser,
  createErrorResponse,
  createFakeServices,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildReminder } from '../../testing/notificationBuilders';
import { RemindersScreen } from './RemindersScreen';

const RULE = {
  id: 'rule-1',
  committeeId: 'committee-1',
  scope: 'committee',
  offsetDays: -2,
  timeOfDay: '18:00',
  enabled: true,
};

function renderReminders({ committee, routes, ...options } = {}) {
  let rules = [RULE];
  const saveRule = (rule) => {
    rules = [...rules.filter(({ id }) => id !== rule.id), rule];
    return rule;
  };
  return renderScreen('Reminders', RemindersScreen, {
    ...options,
    params: { committeeId: 'committee-1' },
    routes: {
      'GET /committees/{id}': buildCommittee(committee),
      'GET /reminders': { items: [buildReminder(1)] },
      'GET /reminder-rules': () => ({ items: rules }),
      'POST /reminder-rules': ({ body }) => saveRule(body),
      'PATCH /reminder-rules/rule-1': ({ body }) => saveRule({ ...RULE, ...body }),
      'DELETE /reminder-rules/rule-1': () => rules.shift(),
      ...routes,
    },
  });
}

it("shows the user's next reminder", async () => {
  renderReminders();

  expect(await screen.findByText('Rs 10,000 for round 1')).toBeOnTheScreen();
});

it('shows no next reminder once the time of the cached one has passed', async () => {
  renderReminders({ routes: { 'GET /reminders': { items: [buildReminder(-1)] } } });

  expect(await screen.findByText('Each round')).toBeOnTheScreen();
});

it('lets an admin add a committee-wide reminder', async () => {
  const { server } = renderReminders();

  await pressButton('Add reminder');
  await pressControl('radio', 'After');
  await pressButton(/^Time/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 1, 7, 30));
  await pressButton('Save');

  expect(await screen.findByText('1 day after')).toBeOnTheScreen();
  expect(server.getRequests('POST /reminder-rules')[0].body).toMatchObject({
    scope: 'committee',
    offsetDays: 1,
    timeOfDay: '07:30',
  });
});

it("makes a member's reminder personal", async () => {
  const { server } = renderReminders({ committee: { role: 'member' } });

  await pressButton('Add reminder');
  await pressButton('Save');

  await screen.findByText('1 day before');
  expect(server.getRequests('POST /reminder-rules')[0].body.scope).toBe('personal');
});

it('shows a member the committee-wide reminders without controls', async () => {
  renderReminders({ committee: { role: 'member' } });

  await screen.findByText('2 days before');
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', { name: /2 days before/ })).toBeNull();
});

it('switches a reminder off', async () => {
  const { server } = renderReminders();

  await pressControl('switch', /2 days before/);

  await waitFor(() =>
    expect(server.getRequests('PATCH /reminder-rules/rule-1')).toMatchObject([
      { body: { enabled: false } },
    ]),
  );
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

it('moves a reminder to the due date', async () => {
  renderReminders();

  await pressButton(/^Edit 2 days before/);
  await pressControl('radio', 'On the day');
  await pressButton('Save');

  expect(await screen.findByText('On the due date')).toBeOnTheScreen();
});

it('deletes a reminder', async () => {
  renderReminders();

  await pressButton(/^Edit 2 days before/);
  await pressButton('Delete reminder');

  expect(await screen.findByText('No reminders for the whole committee.')).toBeOnTheScreen();
});

it('refuses a second reminder on the same day at the same time', async () => {
  renderReminders();

  await pressButton('Add reminder');
  await pressButton('Increase Days');

  expect(screen.getByText(/already a reminder/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps the sheet open with the cause when saving fails', async () => {
  renderReminders({
    routes: { 'POST /reminder-rules': createErrorResponse(422, 'limit_exceeded') },
  });

  await pressButton('Add reminder');
  await pressButton('Save');

  expect(
    await screen.findByText('You have reached the limit. Remove one to add another.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('offers no changes in a closed committee', async () => {
  renderReminders({ committee: { status: 'cancelled' } });

  await screen.findByText('No more reminders');
  expect(screen.queryByRole('button', { name: 'Add reminder' })).toBeNull();
});

it('links to Settings when notifications are denied', async () => {
  const services = createFakeServices();
  services.localNotifications.getPermission.mockResolvedValue('denied');
  renderReminders({ services });

  await pressButton('Settings');

  expect(services.systemSettings.openSettings).toHaveBeenCalled();
});

it('turns notifications back on in the profile', async () => {
  const { server } = renderReminders({
    user: buildUser({ notificationsEnabled: false }),
    routes: { 'PATCH /me': buildUser() },
  });

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText(/off in your profile/)).not.toBeOnTheScreen());
  expect(server.getRequests('PATCH /me')[0].body).toEqual({ notificationsEnabled: true });
});
