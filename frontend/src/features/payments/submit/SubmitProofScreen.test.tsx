import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { getToday } from '../../../i18n';
import {
  buildContributionDetail,
  buildContributionSummary,
  buildPayment,
  createErrorResponse,
  fillField,
  pressButton,
  pressControl,
  renderScreen,
  setOnline,
} from '../../../testing';
import { storeQueuedProof } from '../../../testing/queuedProofs';
import { SubmitProofScreen } from './SubmitProofScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PARAMS = { committeeId: 'committee-1', roundId: 'round-1', contributionId: 'contribution-1' };
const UPLOAD_ROUTE = 'POST /contributions/{id}/payments';

const findHeading = (name) => screen.findByRole('heading', { name });

function renderForm(overrides = {}, payable = []) {
  let contribution = buildContributionDetail({ actions: ['submit'], ...overrides });
  const routes = {
    'GET /contributions': { items: payable },
    'GET /contributions/{id}': () => contribution,
    [UPLOAD_ROUTE]: ({ body }) => {
      const latestPayment = buildPayment({ amountMinor: Number(body.amountMinor) });
      contribution = { ...contribution, state: 'submitted', actions: [], latestPayment };
      return contribution;
    },
  };
  const result = renderScreen('SubmitProof', SubmitProofScreen, { params: PARAMS, routes });
  return {
    ...result,
    getUploads: () => result.server.getRequests(UPLOAD_ROUTE).map(({ body }) => body),
  };
}

async function submitWithPhoto() {
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Crop' });
  await pressButton('Submit');
}

test('sends the balance, paid today, with the chosen method and reference', async () => {
  const { getUploads } = renderForm({ paidMinor: 400_000 });

  await pressControl('radio', 'Bank');
  await fillField('Reference (optional)', ' TX۴۸۲۱ ');
  await submitWithPhoto();

  expect(await findHeading('Proof sent')).toBeOnTheScreen();
  expect(getUploads()).toMatchObject([
    { amountMinor: '600000', paidDate: getToday(), method: 'bank', reference: 'TX4821' },
  ]);
});

test.each([
  ['19.15', '1915'],
  ['1,50,000', '15000000'],
  ['Rs. 150000/-', '15000000'],
  ['۵۰۰۰', '500000'],
])('the amount %s is sent as %s minor units', async (text, amountMinor) => {
  const { getUploads } = renderForm({ amountMinor: 25_000_000 });

  await fillField('Amount paid', text);
  await submitWithPhoto();

  await findHeading('Proof sent');
  expect(getUploads()).toMatchObject([{ amountMinor }]);
});

test.each([
  ['10.000', /Too many digits after the point/],
  ['-5', /more than zero/],
  ['10001', /at most Rs.10,000/],
])('the amount %s is refused with its cause', async (text, message) => {
  const { getUploads } = renderForm();

  await fillField('Amount paid', text);
  await submitWithPhoto();

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(getUploads()).toEqual([]);
});

test.each([
  ['replaces the suggested amount', '10,000', '6,000'],
  ['keeps a typed amount', '2500', '2500'],
])('a changed balance %s', async (_description, amountText, expectedText) => {
  const { server, queryClient } = renderForm();
  await fillField('Amount paid', amountText);

  const contribution = buildContributionDetail({ actions: ['submit'], paidMinor: 400_000 });
  server.setRoutes({ 'GET /contributions/{id}': contribution });
  await act(() => queryClient.invalidateQueries());

  await screen.findByText(/^Rs.4,000 of/);
  expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue(expectedText);
});

test('a photo is required', async () => {
  renderForm();

  await pressButton('Submit');

  expect((await screen.findAllByRole('alert'))[0]).toHaveTextContent('Add a photo of the receipt');
});

test('a part payment names what will still be due', async () => {
  renderForm();

  await fillField('Amount paid', '4000');

  expect(screen.getByText(/Rs.6,000 will still be due/)).toBeOnTheScreen();
});

test('shows the reason for the last rejection', async () => {
  renderForm({
    latestPayment: buildPayment({ status: 'rejected', rejectReason: 'Blurred photo' }),
  });

  expect(await screen.findByText('Blurred photo')).toBeOnTheScreen();
});

test("names a slot that is not the user's, also when the names are the same", async () => {
  renderForm({ isOwn: false });

  expect(await screen.findByText('For Ayesha Khan')).toBeOnTheScreen();
});

test('copies the payment instructions', async () => {
  renderForm({ paymentInstructions: 'JazzCash 0300 1234567' });

  await pressButton('Copy payment details');

  expect(setStringAsync).toHaveBeenCalledWith('JazzCash 0300 1234567');
});

test('asks before a form with a photo is closed', async () => {
  renderForm();
  await pressButton('Gallery');

  await pressButton('Close');

  expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
});

test('offline the proof is queued, and it is sent on reconnection', async () => {
  renderForm();
  await screen.findByLabelText('Amount paid');
  setOnline(false);

  await submitWithPhoto();
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  setOnline(true);

  expect(await findHeading('Proof sent')).toBeOnTheScreen();
});

test('a full phone shows the cause and keeps the form', async () => {
  const { services } = renderForm();
  services.fileStorage.saveFile.mockRejectedValueOnce(new Error('disk full'));

  await submitWithPhoto();
  expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
  await pressButton('Submit');

  expect(await findHeading('Proof sent')).toBeOnTheScreen();
});

test('a refusal shows its cause and keeps what was entered', async () => {
  const { server } = renderForm();
  server.setRoutes({ [UPLOAD_ROUTE]: createErrorResponse(422, 'date_in_future') });

  await fillField('Reference (optional)', '48210937');
  await submitWithPhoto();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can't be in the future/);
  expect(screen.getByLabelText('Reference (optional)')).toHaveDisplayValue('48210937');
});

test('a refused entry is fixed without picking its photo again', async () => {
  await storeQueuedProof({
    status: 'refused',
    refusalCode: 'amount_exceeds_balance',
    reference: 'TX1',
  });
  const { getUploads } = renderForm({ paidMinor: 400_000 });
  await screen.findByText('That is more than what is left to pay.');

  await fillField('Amount paid', '6000');
  await pressButton('Submit');

  await findHeading('Proof sent');
  expect(getUploads()).toMatchObject([
    { id: 'payment-1', amountMinor: '600000', reference: 'TX1' },
  ]);
});

test("the result leads on to the user's next slot", async () => {
  const { getCurrentRoute } = renderForm({}, [buildContributionSummary({ isOwn: true }, 3)]);

  await submitWithPhoto();
  await pressButton('Next: Round 1 · for Sana Malik');

  expect(getCurrentRoute().params).toEqual({ ...PARAMS, contributionId: 'contribution-3' });
});

test('an admin who may review the sent proof goes on to its review', async () => {
  const { getCurrentRoute } = renderForm({
    state: 'submitted',
    actions: ['review'],
    latestPayment: buildPayment(),
  });

  await pressButton('Review now');

  expect(getCurrentRoute().name).toBe('ReviewProof');
});

test('an entry whose photo is missing asks for another and keeps its details', async () => {
  await storeQueuedProof({ status: 'refused', refusalCode: 'image_missing', reference: 'TX1' });
  renderForm();

  await screen.findByDisplayValue('TX1');

  expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
});

test('an admin can record cash instead of attaching a photo', async () => {
  renderForm({ actions: ['submit', 'record_cash'] });

  await pressButton('Got cash');

  expect(await screen.findByRole('button', { name: 'Record cash' })).toBeOnTheScreen();
});

test('a member who paid cash and has no photo is told to ask the admin', async () => {
  renderForm();

  await pressControl('radio', 'Cash');

  expect(screen.getByText(/Ask the admin to record it/)).toBeOnTheScreen();
});
