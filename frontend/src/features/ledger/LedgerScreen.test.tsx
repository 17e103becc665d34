import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCommittee,
  buildMembership,
  buildRound,
  failConnection,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { buildDebt, buildLedger, buildLedgerRow } from '../../testing/ledgerBuilders';
import { COLUMN_WIDTH, ROW_HEIGHT } from './grid/layout';
import { LedgerScreen } from './LedgerScreen';

function renderLedger({ committee, ledger = buildLedger(), locale } = {}) {
  return renderScreen('Ledger', LedgerScreen, {
    params: { committeeId: 'committee-1' },
    locale,
    routes: {
      'GET /committees/{id}': buildCommittee({ currentRound: 2, ...committee }),
      'GET /committees/{id}/ledger': ledger,
      'GET /committees/{id}/ledger.csv': () =>
        new Response('\uFEFFعید کمیٹی', { headers: { 'Content-Type': 'text/csv' } }),
    },
  });
}

async function waitForSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  return sharing.shareFile.mock.lastCall[0];
}

it('shows the totals to the paisa', async () => {
  renderLedger();

  expect(await screen.findByTestId('total-collected')).toHaveTextContent(/Rs 44,000.05/);
  expect(screen.getByTestId('total-paidOut')).toHaveTextContent(/Rs 30,000$/);
  expect(screen.getByTestId('total-cashBalance')).toHaveTextContent(/Rs 4,000.05/);
});

it.each([
  'Ayesha Khan, round 1: Confirmed, their turn',
  'Ayesha Khan, round 2: Due',
  'Ayesha Khan, round 3: Not due',
  'Bilal Ahmed, round 3: Overdue',
  'Sana Malik, round 2: Part paid',
])('has the cell "%s"', async (label) => {
  renderLedger();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it("opens a cell's contribution", async () => {
  const { getCurrentRoute } = renderLedger();

  await pressButton(/Sana Malik, round 2/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Contribution',
    params: { roundId: 'round-2', membershipId: 'membership-3' },
  });
});

it('mounts only the cells near the viewport of 50 by 50', async () => {
  const numbers = Array.from({ length: 50 }, (_, index) => index + 1);
  renderLedger({
    committee: {
      slotCount: 50,
      memberships: numbers.map((slotNumber) => buildMembership({ slotNumber })),
      rounds: numbers.map((number) => buildRound({ number })),
    },
    ledger: buildLedger({
      rows: numbers.map((slotNumber) =>
        buildLedgerRow(slotNumber, { contributionStates: Array(50).fill('due') }),
      ),
    }),
  });
  const scrollTo = (testID, contentOffset) =>
    fireEvent.scroll(screen.getByTestId(testID), { nativeEvent: { contentOffset } });
  await screen.findByTestId('ledger-rows');
  expect(screen.queryByLabelText(/Member 50, round 50/)).toBeNull();

  scrollTo('ledger-rows', { x: 0, y: 45 * ROW_HEIGHT });
  scrollTo('ledger-columns', { x: 45 * COLUMN_WIDTH, y: 0 });

  expect(screen.getByLabelText(/Member 50, round 50/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Member 50, round 1:|Ayesha Khan, round 50/)).toBeNull();
});

it('offers Retry when only the ledger fails to load', async () => {
  const { server } = renderLedger({ ledger: failConnection });
  await screen.findByText("Couldn't load this");
  server.setRoutes({ 'GET /committees/{id}/ledger': buildLedger() });

  await pressButton('Retry');

  expect(await screen.findByText('In hand')).toBeOnTheScreen();
});

it.each([
  [['settle'], 1],
  [[], 0],
])('lists a cover with actions %j beside %d Settle buttons', async (actions, expectedCount) => {
  renderLedger({ ledger: buildLedger({ debts: [buildDebt({ actions })] }) });

  await pressControl('radio', 'Covers · 1');

  expect(screen.getByText('Sana Malik owes Ayesha Khan for round 1')).toBeOnTheScreen();
  expect(screen.queryAllByText('Settle')).toHaveLength(expectedCount);
});

it('opens a cancelled committee on who is owed and who owes', async () => {
  renderLedger({ committee: { status: 'cancelled' } });

  expect(await screen.findByRole('button', { name: /Sana Malik/ })).toHaveTextContent(
    /Gets back Rs 14,000.05/,
  );
  expect(screen.getByRole('button', { name: /Ayesha Khan/ })).toHaveTextContent(
    /Pays back Rs 20,000/,
  );
});

describe('export', () => {
  it("shares the CSV in the app's language with its byte order mark", async () => {
    const { server, services } = renderLedger({ locale: 'ur' });

    await pressButton('فائل بنائیں');
    await pressButton(/CSV/);

    const file = await waitForSharedFile(services);
    expect(Buffer.from(file.content).toString()).toBe('\uFEFFعید کمیٹی');
    expect(server.getRequests('GET /committees/{id}/ledger.csv')[0].query).toEqual({
      locale: 'ur',
    });
  });

  it('shares a PDF that embeds the Urdu font', async () => {
    const { services } = renderLedger();

    await pressButton('Export');
    await pressButton(/PDF/);

    expect((await waitForSharedFile(services)).fileName).toMatch(
      /^Family Committee - Register [\d-]{10}\.pdf$/,
    );
    expect(services.printer.renderPdf.mock.lastCall[0].html).toMatch(
      /font-family: Nastaliq;[^}]*url\("data:font/,
    );
  });

  it('reports a PDF that could not be rendered', async () => {
    const { services } = renderLedger();
    services.printer.renderPdf.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Export');
    await pressButton(/PDF/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});
