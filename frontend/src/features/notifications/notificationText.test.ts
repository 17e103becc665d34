import { LOCALES } from '../../i18n';
import { en } from '../../i18n/en';
import { ur } from '../../i18n/ur';
import { buildNotification, buildReminder } from '../../testing/notificationBuilders';
import { createLocalNotification, getNotificationText } from './notificationText';

const getText = (kind, payload) => getNotificationText(buildNotification({ kind, payload }), 'en');

it.each([
  ['role_changed', { role: 'admin' }, 'Sana Malik made you an admin'],
  ['role_changed', { role: 'member' }, 'You are no longer an admin'],
  ['payer_changed', { payerName: 'Ayesha Khan' }, 'Ayesha Khan now pays for Bilal Ahmed'],
  ['payer_changed', {}, 'You no longer pay for Bilal Ahmed'],
  ['payout_acknowledged', { received: true }, 'Bilal Ahmed received the pot'],
  ['payout_acknowledged', { received: false }, 'Bilal Ahmed has not received the pot'],
])('words %s with %j', (kind, payload, expectedTitle) => {
  expect(getText(kind, payload).title).toBe(expectedTitle);
});

it('names the slot that a join request claims', () => {
  expect(getText('join_requested', { previousName: 'Bilal' }).detail).toBe(
    'Used the code for “Bilal”.',
  );
});

it('quotes the reason for a rejection', () => {
  expect(getText('payment_rejected', { reason: 'Blurred' }).detail).toContain('“Blurred”');
});

it('allows in a scheduled reminder for cash that was paid meanwhile', () => {
  expect(createLocalNotification(buildReminder(1), 'en').body).toBe(
    'Family Committee: Your payment for round 1. If you have already paid, ignore this.',
  );
});

it.each(LOCALES)('uses in %s only placeholders that are given a value', (locale) => {
  const messages = JSON.stringify({ en, ur }[locale].notifications.kinds);
  const placeholders = new Set(messages.match(/(?<=%\{)\w+/g));

  expect([...placeholders].sort()).toEqual([
    'actorName',
    'amount',
    'creditorName',
    'dueDate',
    'memberName',
    'payerName',
    'possessive',
    'previousName',
    'roundNumber',
  ]);
});
