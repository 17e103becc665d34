import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMonths, getToday } from '../../i18n';
import {
  buildCommittee,
  renderScreen,
  fillField,
  pressButton,
  pressControl,
  pressEnabledButton,
} from '../../testing';
import { ImportCommitteeScreen } from './ImportCommitteeScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => '1. Omar\r\n2) Zara' }));

const FULLY_PAID = 'Earlier rounds are fully paid';

async function openRosterStep() {
  const { server } = renderScreen('ImportCommittee', ImportCommitteeScreen, {
    routes: { 'POST /committees/import': buildCommittee() },
  });
  await fillField('Name', 'Bazaar Committee');
  await fillField('Each member pays', '5000');
  await pressButton('Continue');
  return server;
}

async function enterRoster(text) {
  await fillField('Names in payout order', text);
  await pressButton('Continue');
}

async function openRoundThree() {
  const server = await openRosterStep();
  await enterRoster('1. Bilal\n2. Ayesha\n3. Sana\n4. Omar');
  await fillField('Current round', '3');
  return server;
}

async function markOmarUnpaid() {
  await pressControl('switch', FULLY_PAID);
  await pressButton(/^Round 2/);
  await pressControl('checkbox', '4. Omar');
  await pressButton('Done');
}

async function submitWizard(server) {
  await pressButton('Continue');
  await pressEnabledButton('Bring in committee');
  await waitFor(() => expect(server.getRequests('POST /committees/import')).toHaveLength(1));
  return server.getRequests('POST /committees/import')[0].body;
}

test("sends the roster in payout order with the user's slot marked", async () => {
  const server = await openRoundThree();

  expect(await submitWizard(server)).toMatchObject({
    slotCount: 4,
    currentRound: 3,
    unpaidContributions: [],
    members: [
      { displayName: 'Bilal', isSelf: false },
      { displayName: 'Ayesha', isSelf: true },
      { displayName: 'Sana', isSelf: false },
      { displayName: 'Omar', isSelf: false },
    ],
  });
});

test("makes the user the payer of the further slots under the user's name", async () => {
  const server = await openRosterStep();

  await enterRoster('Ayesha\nBilal\nAyesha 2');

  expect((await submitWizard(server)).members).toEqual([
    { displayName: 'Ayesha', isSelf: true, isPaidBySelf: false },
    { displayName: 'Bilal', isSelf: false, isPaidBySelf: false },
    { displayName: 'Ayesha 2', isSelf: false, isPaidBySelf: true },
  ]);
});

test('shows who was paid out and whose turn it is', async () => {
  await openRoundThree();

  expect(screen.getByText('Bilal, Ayesha')).toBeOnTheScreen();
  expect(screen.getByText("Sana's turn")).toBeOnTheScreen();
});

test("derives the start date from the current round's due date", async () => {
  const server = await openRoundThree();

  await pressButton(/Round 3 is due on/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2027, 0, 10));

  expect(await submitWizard(server)).toMatchObject({ startDate: '2026-11-10' });
});

test('by default the earlier rounds lie in the past', async () => {
  const server = await openRoundThree();

  expect(await submitWizard(server)).toMatchObject({ startDate: addMonths(getToday(), -2) });
});

test('a chosen start date is kept when the current round changes', async () => {
  const server = await openRosterStep();
  await pressButton('Back');
  await pressButton(/^Start date/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2020, 0, 31));
  await pressButton('Continue');
  await enterRoster('Bilal\nAyesha');

  await fillField('Current round', '2');

  expect(screen.getByText('29 Feb 2020')).toBeOnTheScreen();
  expect(await submitWizard(server)).toMatchObject({ startDate: '2020-01-31' });
});

test('sends who still owes for which round', async () => {
  const server = await openRoundThree();

  await markOmarUnpaid();

  expect((await submitWizard(server)).unpaidContributions).toEqual([
    { payoutRound: 4, roundNumber: 2 },
  ]);
});

test.each([
  ['the rounds are marked as fully paid again', () => pressControl('switch', FULLY_PAID)],
  ['their round is no longer an earlier one', () => fillField('Current round', '2')],
])('sends no arrears when %s', async (_name, hideArrears) => {
  const server = await openRoundThree();
  await markOmarUnpaid();

  await hideArrears();

  expect((await submitWizard(server)).unpaidContributions).toEqual([]);
});

test('shows a pasted list for correction', async () => {
  await openRosterStep();

  await pressButton('Paste a copied list');

  expect(screen.getByRole('checkbox', { name: '1. Omar' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: '2. Zara' })).toBeOnTheScreen();
});

test("asks for the user's slot until one is marked", async () => {
  await openRosterStep();
  await enterRoster('Omar\nBaji');
  expect(screen.getByText('Tap your own name in the list')).toBeOnTheScreen();

  await pressControl('checkbox', '2. Baji');

  expect(screen.queryByText('Tap your own name in the list')).toBeNull();
});

test.each([
  ['Enter at least 2 names, one a line', 'Ayesha'],
  ['Name 2 is longer than 60 characters', `Ayesha\n${'ع'.repeat(61)}`],
  ['A committee has at most 50 slots, and this list has 51 names', `Ayesha${'\nAli'.repeat(50)}`],
])('refuses a roster with "%s"', async (message, text) => {
  await openRosterStep();

  await enterRoster(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});
