import { screen } from '@testing-library/react-native';

import { Text } from '../../components';
import { renderWithProviders } from '../../testing';
import { buildReminder } from '../../testing/notificationBuilders';
import { storeQueuedProof } from '../../testing/queuedProofs';
import { useQueuedProofs } from '../payments/queue';
import { useOutstandingReminders } from './useOutstandingReminders';

function ReminderCount() {
  const reminders = useOutstandingReminders();
  const isQueueLoaded = useQueuedProofs().length > 0;
  return isQueueLoaded && reminders && <Text testID="reminder-count">{reminders.length}</Text>;
}

async function findReminderCount(contributionIds, status) {
  await storeQueuedProof({ contributionId: 'contribution-1', status });
  renderWithProviders(<ReminderCount />, {
    isOnline: false,
    routes: { 'GET /reminders': { items: [buildReminder(1, contributionIds)] } },
  });
  return screen.findByTestId('reminder-count');
}

it('leaves out a reminder whose proof is queued', async () => {
  expect(await findReminderCount(['contribution-1'], 'queued')).toHaveTextContent('0');
});

it('keeps a reminder whose proof the server refused', async () => {
  expect(await findReminderCount(['contribution-1'], 'refused')).toHaveTextContent('1');
});

it('keeps a reminder while another of its slots has no proof', async () => {
  const contributionIds = ['contribution-1', 'contribution-2'];

  expect(await findReminderCount(contributionIds, 'queued')).toHaveTextContent('1');
});
