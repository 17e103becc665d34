import { renderHook } from '@testing-library/react-native';

import { buildReminder } from '../../testing/notificationBuilders';
import { useQueuedProofs } from '../payments/queue';
import { useUpcomingRemindersQuery } from './queries';
import { useOutstandingReminders } from './useOutstandingReminders';

jest.mock('../payments/queue', () => ({ useQueuedProofs: jest.fn() }));
jest.mock('./queries', () => ({ useUpcomingRemindersQuery: jest.fn() }));

function getOutstandingReminders(contributionIds, proofStatus) {
  useUpcomingRemindersQuery.mockReturnValue({
    data: { items: [buildReminder(1, contributionIds)] },
  });
  useQueuedProofs.mockReturnValue([{ contributionId: 'contribution-1', status: proofStatus }]);
  return renderHook(useOutstandingReminders).result.current;
}

it('leaves out a reminder whose proof is queued', () => {
  expect(getOutstandingReminders(['contribution-1'], 'queued')).toHaveLength(0);
});

it('keeps a reminder whose proof the server refused', () => {
  expect(getOutstandingReminders(['contribution-1'], 'refused')).toHaveLength(1);
});

it('keeps a reminder while another of its slots has no proof', () => {
  expect(getOutstandingReminders(['contribution-1', 'contribution-2'], 'queued')).toHaveLength(1);
});
