import { fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

import { createFormatters, createTranslator, LOCALES } from '../../i18n';
import { activity } from '../../i18n/en/activity';
import { buildCommittee, failConnection, renderWithProviders, pressButton } from '../../testing';
import { describeActivity } from './activity/describeActivity';
import { ActivityTab } from './ActivityTab';

function buildEntry(kind, payload = {}, dayCount = 0) {
  return {
    id: kind,
    committeeId: 'committee-1',
    kind,
    at: moment().subtract(dayCount, 'days').toISOString(),
    payload: {
      currency: 'PKR',
      actorMembershipId: 'membership-1',
      actorName: 'Ayesha',
      membershipId: 'membership-2',
      memberName: 'Bilal',
      roundNumber: 4,
      amountMinor: 500_000,
      ...payload,
    },
  };
}

function describeEntry(entry, locale = 'en') {
  return describeActivity(entry, createTranslator(locale), createFormatters(locale));
}

const FIRST_PAGE = { items: [buildEntry('committee_started')], nextCursor: 'page-2' };
const SECOND_PAGE = { items: [buildEntry('committee_created', {}, 1)] };

function renderTab(handler) {
  return renderWithProviders(<ActivityTab committeeId="committee-1" />, {
    routes: { 'GET /committees/{id}': buildCommittee(), 'GET /activity': handler },
  });
}

async function scrollToEnd() {
  fireEvent(await screen.findByText('Ayesha started the committee'), 'endReached');
}

test.each(LOCALES)('every kind has its own complete sentence in %s', (locale) => {
  const payload = {
    previousName: 'Billu',
    payerName: 'Sana',
    creditorName: 'Sana',
    changedFields: ['name'],
  };
  const kinds = Object.keys(activity.kinds);

  const sentences = kinds.map((kind) => describeEntry(buildEntry(kind, payload), locale).sentence);

  expect(new Set(sentences).size).toBe(kinds.length);
  expect(sentences.filter((sentence) => /^ | {2}| $|missing/.test(sentence))).toEqual([]);
});

test.each([
  ['role_changed', { role: 'admin' }, 'Ayesha made Bilal an admin'],
  [
    'role_changed',
    { role: 'member', actorMembershipId: 'membership-2' },
    'Bilal stepped down as admin',
  ],
  ['role_changed', { role: 'member', actorName: 'Bilal' }, "Bilal ended Bilal's role as admin"],
  ['payer_changed', {}, 'Nobody else pays for Bilal now'],
  ['payment_submitted', {}, "Ayesha sent proof of Bilal's Rs\u00A05,000 for round 4"],
  ['payout_acknowledged', { received: false }, "Ayesha said that the round 4 pot hasn't arrived"],
  ['committee_updated', { changedFields: ['graceDays'] }, 'Ayesha changed the grace days'],
  ['added_later', {}, 'Ayesha made a change. Update Baari to see it'],
])('describes %s with %j', (kind, payload, expected) => {
  expect(describeEntry(buildEntry(kind, payload)).sentence).toBe(expected);
});

test.each([
  ['payment_rejected', { reason: 'Blurred' }, ['Reason: Blurred']],
  ['payment_confirmed', { selfConfirmed: true }, ['Self-confirmed']],
  [
    'payout_order_shuffled',
    { order: ['Ayesha', 'Sana'], pinnedNames: ['Ayesha'] },
    ['Order: Ayesha, Sana', 'Kept out of the draw: Ayesha'],
  ],
])('adds details to %s', (kind, payload, expected) => {
  expect(describeEntry(buildEntry(kind, payload)).details).toEqual(expected);
});

test('loads the next page under its own day', async () => {
  renderTab(({ query }) => (query.cursor === 'page-2' ? SECOND_PAGE : FIRST_PAGE));

  await scrollToEnd();

  expect(await screen.findByText('Ayesha created the committee')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('keeps only the first page after closing', async () => {
  const { queryClient, unmount } = renderTab(({ query }) =>
    query.cursor ? SECOND_PAGE : FIRST_PAGE,
  );
  await scrollToEnd();
  await screen.findByText('Ayesha created the committee');

  unmount();

  expect(queryClient.getQueryData(['committee', 'committee-1', 'activity']).pages).toEqual([
    FIRST_PAGE,
  ]);
});

test('a failed page can be retried', async () => {
  const { server } = renderTab(({ query }) => (query.cursor ? failConnection() : FIRST_PAGE));
  await scrollToEnd();
  await screen.findByText(/Couldn't connect/);
  server.setRoutes({ 'GET /activity': SECOND_PAGE });

  await pressButton('Retry');

  expect(await screen.findByText('Ayesha created the committee')).toBeOnTheScreen();
});

test("an entry about a payment opens the payment's history", async () => {
  const ids = { roundId: 'round-4', membershipId: 'membership-2' };
  const { getCurrentRoute } = renderTab({
    items: [buildEntry('cash_recorded', { ...ids, contributionId: 'contribution-2' })],
  });

  fireEvent.press(await screen.findByText(/in cash from Bilal/));

  expect(getCurrentRoute()).toMatchObject({ name: 'Contribution', params: ids });
});
