import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '../../../components';
import { getToday } from '../../../i18n';
import {
  buildCommittee,
  buildContributionSummary,
  createErrorResponse,
  failConnection,
  fillField,
  pressButton,
  pressControl,
  pressEnabledButton,
  renderWithProviders,
} from '../../../testing';
import { buildConfirmedContribution } from '../../../testing/reviewBuilders';
import { useCashPaymentSheet } from '.';

jest.useFakeTimers();

const CASH_ROUTE = 'POST /contributions/contribution-2/cash-payments';

function SheetOpener() {
  const { cashSheet, openCashSheet } = useCashPaymentSheet();
  const contribution = buildContributionSummary({ paidMinor: 400_000 }, 2);
  return (
    <>
      <Button label="Open" onPress={() => openCashSheet(contribution)} />
      {cashSheet}
    </>
  );
}

function acceptPayment({ body }) {
  return {
    ...buildConfirmedContribution(2, { ...body, method: 'cash', recordedByAdmin: true }),
    paidMinor: 400_000 + body.amountMinor,
  };
}

function renderSheet(response = acceptPayment, options = {}) {
  const result = renderWithProviders(<SheetOpener />, {
    ...options,
    routes: { 'GET /committees/{id}': buildCommittee(), [CASH_ROUTE]: response },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  return {
    ...result,
    getBodies: () => result.server.getRequests(CASH_ROUTE).map(({ body }) => body),
  };
}

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByText('Got cash')).not.toBeOnTheScreen());

test('records the whole balance for today, once on a double tap', async () => {
  const { getBodies } = renderSheet();
  const button = await screen.findByRole('button', { name: 'Record cash', disabled: false });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitUntilClosed();
  expect(getBodies()).toEqual([
    { id: expect.any(String), amountMinor: 600_000, paidDate: getToday() },
  ]);
});

test('records a part payment typed in Urdu digits, on an earlier date', async () => {
  const { getBodies } = renderSheet();
  await fillField('Amount', '۲۵۰۰');
  await pressButton('Paid on: Today');
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2020, 2, 1)),
  );

  await pressEnabledButton('Record cash');

  await waitUntilClosed();
  expect(getBodies()).toMatchObject([{ amountMinor: 250_000, paidDate: '2020-03-01' }]);
});

test('names what a part payment leaves due', async () => {
  renderSheet();

  await fillField('Amount', '600');

  expect(screen.getByText(/Rs.5,400 will still be due/)).toBeOnTheScreen();
});

test('refuses more than the balance', async () => {
  const { getBodies } = renderSheet();
  await fillField('Amount', '6,000.01');

  await pressEnabledButton('Record cash');

  expect(await screen.findByText('The amount can be at most Rs 6,000')).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
});

test('records a cover by another member', async () => {
  const { getBodies } = renderSheet();
  await pressButton('Paid by: Bilal Ahmed');
  await pressControl('radio', /Sana Malik/);
  expect(screen.getByText(/Bilal Ahmed owes Sana Malik/)).toBeOnTheScreen();

  await pressEnabledButton('Record cash');

  await waitUntilClosed();
  expect(getBodies()).toMatchObject([{ creditorMembershipId: 'membership-3' }]);
});

test('keeps the input and the payment id for a retry', async () => {
  const { server, getBodies } = renderSheet(failConnection);
  await fillField('Amount', '1000');
  await pressEnabledButton('Record cash');
  await screen.findByText(/Couldn't connect/);
  server.setRoutes({ [CASH_ROUTE]: acceptPayment });

  await pressEnabledButton('Record cash');

  await waitUntilClosed();
  const [firstBody, secondBody] = getBodies();
  expect(secondBody).toEqual(firstBody);
});

test('a second part payment has its own id', async () => {
  const { getBodies } = renderSheet();
  await fillField('Amount', '1000');
  await pressEnabledButton('Record cash');
  await waitUntilClosed();

  await pressButton('Open');
  await pressEnabledButton('Record cash');

  await waitUntilClosed();
  expect(new Set(getBodies().map(({ id }) => id)).size).toBe(2);
});

test('reports a failure that arrives after the sheet was closed', async () => {
  let respond;
  renderSheet(() => new Promise((resolve) => (respond = resolve)));
  await pressEnabledButton('Record cash');
  await waitFor(() => expect(respond).toBeDefined());
  await pressButton('Close');

  await act(async () => respond(createErrorResponse(500, 'storage_failed')));

  expect(await screen.findByText(/The server couldn't save this/)).toBeOnTheScreen();
});

test('closes with "Already handled" after a 409', async () => {
  renderSheet(createErrorResponse(409, 'already_handled'));

  await pressEnabledButton('Record cash');

  expect(await screen.findByText('Already handled')).toBeOnTheScreen();
  await waitUntilClosed();
});

test('shares a receipt with the remaining balance', async () => {
  const { services } = renderSheet();
  await fillField('Amount', '1000');

  await pressEnabledButton('Record and share receipt');

  await waitUntilClosed();
  const [message] = services.sharing.shareText.mock.lastCall;
  expect(message).toMatch(
    /^Receipt: Family Committee, round 1\n\nRs\s1,000 received for Bilal Ahmed/,
  );
  expect(message).toMatch(/Still to pay for this round: Rs\s5,000\n\nRecorded by Ayesha Khan$/);
});

test('needs a connection', async () => {
  renderSheet(acceptPayment, { isOnline: false });

  expect(await screen.findByText('Connect to review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record cash' })).toBeNull();
});
