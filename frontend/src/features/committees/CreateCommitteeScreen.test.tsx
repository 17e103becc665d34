import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getDeviceTimeZone, getToday } from '../../i18n';
import {
  buildDraftCommittee,
  failConnection,
  renderScreen,
  fillField,
  pressButton,
  pressControl,
  pressEnabledButton,
} from '../../testing';
import { CreateCommitteeScreen } from './CreateCommitteeScreen';

function renderWizard(response = buildDraftCommittee()) {
  return renderScreen('CreateCommittee', CreateCommitteeScreen, {
    routes: { 'POST /committees': response },
  });
}

async function enterTerms(amount = '10,000') {
  await fillField('Name', 'Eid Committee');
  await fillField('Each member pays', amount);
  await pressButton('Continue');
}

afterEach(() => jest.restoreAllMocks());

test('sends the entered terms and opens the draft', async () => {
  const { server, getCurrentRoute } = renderWizard();

  await pressControl('radio', 'Weekly');
  await enterTerms('Rs. 1,50,000/-');
  await fillField('Number of slots', '۵');
  await pressControl('switch', "Deduct the recipient's own share");
  await fillField('Where to pay (optional)', ' JazzCash 0300 1234567 ');
  await pressButton('Continue');
  await pressEnabledButton('Create committee');

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'Committee',
      params: { committeeId: 'committee-1' },
    }),
  );
  expect(server.getRequests('POST /committees')[0].body).toEqual({
    id: expect.any(String),
    name: 'Eid Committee',
    currency: 'PKR',
    contributionMinor: 15_000_000,
    frequency: 'weekly',
    startDate: getToday(),
    graceDays: 2,
    slotCount: 5,
    autoConfirmRecipient: false,
    paymentInstructions: 'JazzCash 0300 1234567',
    timeZone: getDeviceTimeZone(),
  });
});

test('previews a pot above the limit of one contribution', async () => {
  renderWizard();

  await enterTerms('250,000');
  await fillField('Number of slots', '20');

  expect(screen.getByText('Rs 5,000,000')).toBeOnTheScreen();
});

test('an ambiguous amount blocks the step and names the cause', async () => {
  renderWizard();

  await enterTerms('10.000');

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many digits after the point/);
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('an error clears as it is corrected', async () => {
  renderWizard();
  await enterTerms('10.000');

  await fillField('Each member pays', '10,000');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('reads the amount in the chosen currency', async () => {
  renderWizard();

  await pressButton(/PKR/);
  await pressControl('radio', /Kuwaiti dinar/);
  await enterTerms('1.255');

  expect(screen.getByText('KWD 12.550')).toBeOnTheScreen();
});

test('a retry after a failure repeats the same request', async () => {
  const { server } = renderWizard(failConnection);
  await enterTerms();
  await pressButton('Continue');
  await pressEnabledButton('Create committee');
  await screen.findByText(/Couldn't connect/);

  await pressEnabledButton('Create committee');

  await waitFor(() => expect(server.getRequests('POST /committees')).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests('POST /committees');
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test("Android's back button returns to the previous step with its input", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  renderWizard();
  jest.replaceProperty(Platform, 'OS', 'android');
  await enterTerms();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eid Committee');
});

test('closing a half-filled wizard asks first', async () => {
  const { getCurrentRoute } = renderWizard();
  await fillField('Name', 'Eid');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /Discard/ })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('CreateCommittee');
});
