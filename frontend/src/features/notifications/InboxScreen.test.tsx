import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCommitteeSummary,
  buildUser,
  createErrorResponse,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../testing';
import { buildNotification } from '../../testing/notificationBuilders';
import { InboxScreen } from './InboxScreen';

const ROUND = { committeeId: 'committee-1', roundId: 'round-1' };
const OLDER_NOTIFICATION = buildNotification({ id: 'notification-0', kind: 'committee_started' });
const FIRST_PAGE = { items: [buildNotification()], unreadCount: 2, nextCursor: 'page-2' };
const SERVER_ERROR = createErrorResponse(500, 'internal_error');

const buildPage = (...items) => ({ items, unreadCount: items.length });
const getUnreadRows = () => screen.queryAllByRole('button', { name: /^Unread/ });

function renderInbox(response, unreadCountAfterRead = 0) {
  const routes = {
    'GET /notifications': response,
    'GET /committees': {
      items: [buildCommitteeSummary({ ownPayoutRounds: [2] })],
      pendingRequests: [],
    },
    'POST /notifications/read': { unreadCount: unreadCountAfterRead },
  };
  return renderWithProviders(<InboxScreen />, { routes });
}

async function scrollToEnd() {
  fireEvent(await screen.findByTestId('notification-list'), 'endReached');
}

it('explains an empty inbox', async () => {
  renderInbox(buildPage());

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

it('skips a kind that only a newer app knows', async () => {
  renderInbox(buildPage(buildNotification({ kind: 'future_kind' }), OLDER_NOTIFICATION));

  await screen.findByText('The committee has started');
  expect(getUnreadRows()).toHaveLength(1);
});

it("words the user's own payout differently from another member's", async () => {
  const payouts = [2, 1].map((roundNumber) =>
    buildNotification({
      id: `payout-${roundNumber}`,
      kind: 'payout_recorded',
      payload: { roundNumber },
    }),
  );
  renderInbox(buildPage(...payouts));

  expect(await screen.findByText('Your pot has been paid out')).toBeOnTheScreen();
  expect(screen.getByText('Bilal Ahmed has the pot')).toBeOnTheScreen();
});

it.each([
  [buildUser().displayName, 'Your payment for round 1.'],
  ['Nasreen Bibi', "Nasreen Bibi's payment for round 1."],
])('describes a payment of %s as "%s"', async (memberName, expected) => {
  renderInbox(buildPage(buildNotification({ payload: { memberName } })));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('offers Retry after a failed load', async () => {
  const { server } = renderInbox(SERVER_ERROR);
  await screen.findByRole('button', { name: 'Retry' });
  server.setRoutes({ 'GET /notifications': buildPage(buildNotification()) });

  await pressButton('Retry');

  expect(await screen.findByText('Sana Malik confirmed Rs 10,000')).toBeOnTheScreen();
});

it.each([
  ['payment_overdue', 'Round', ROUND],
  ['payment_submitted', 'ReviewProof', { ...ROUND, contributionId: 'contribution-2' }],
  ['payment_rejected', 'Contribution', { ...ROUND, membershipId: 'membership-2' }],
  ['join_requested', 'Committee', { committeeId: 'committee-1', screen: 'Members' }],
  ['committee_started', 'Committee', { committeeId: 'committee-1', screen: 'Rounds' }],
  ['member_removed', 'Tabs', { screen: 'Inbox' }],
])('opens a %s notification on %s', async (kind, name, params) => {
  const { getCurrentRoute } = renderInbox(buildPage(buildNotification({ kind })));

  await pressButton(/Family Committee/);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

it('marks only the opened notification as read', async () => {
  renderInbox(buildPage(buildNotification({ kind: 'member_removed' }), OLDER_NOTIFICATION), 1);

  await pressButton(/removed you/);

  await waitFor(() => expect(getUnreadRows()).toHaveLength(1));
  expect(getUnreadRows()[0]).toHaveAccessibleName(/The committee has started/);
});

it('reports a notification that was opened offline on reconnection', async () => {
  const { server } = renderInbox(buildPage(buildNotification({ kind: 'member_removed' })));
  await screen.findByText(/removed you/);
  setOnline(false);
  await pressButton(/removed you/);
  expect(server.getRequests('POST /notifications/read')).toEqual([]);

  setOnline(true);

  await waitFor(() => expect(server.getRequests('POST /notifications/read')).toHaveLength(1));
});

it('marks all notifications as read', async () => {
  const { server } = renderInbox(buildPage(buildNotification(), OLDER_NOTIFICATION));

  await pressButton('Mark all read');

  await waitFor(() => expect(getUnreadRows()).toHaveLength(0));
  expect(server.getRequests('POST /notifications/read')[0].body).toEqual({});
});

it('loads the next page at the end of the list', async () => {
  renderInbox(({ query }) =>
    query.cursor === 'page-2' ? buildPage(OLDER_NOTIFICATION) : FIRST_PAGE,
  );

  await scrollToEnd();

  expect(await screen.findByText('The committee has started')).toBeOnTheScreen();
});

it('keeps the list and offers Retry when the next page fails', async () => {
  renderInbox(({ query }) => (query.cursor ? SERVER_ERROR : FIRST_PAGE));

  await scrollToEnd();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getUnreadRows()).toHaveLength(1);
});
