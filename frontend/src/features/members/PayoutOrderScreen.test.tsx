import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildCommittee,
  buildDraftCommittee,
  buildMembership,
  failConnection,
  pressButton,
  pressControl,
  renderScreen,
} from '../../testing';
import { cacheCommittee } from '../committees/queries';
import { PayoutOrderScreen } from './PayoutOrderScreen';

// The drag list uses InteractionManager, which logs one deprecation warning.
jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

const SAVE_ROUTE = 'PUT /committees/{id}/payout-order';
const SHUFFLE_ROUTE = 'POST /committees/{id}/payout-order/shuffle';

const buildOrder = (slotNumbers) =>
  buildDraftCommittee({
    slotCount: 4,
    startDate: '2027-01-31',
    memberships: slotNumbers.map((slotNumber, index) =>
      buildMembership({ slotNumber, payoutRound: index + 1 }),
    ),
  });

function renderOrder(committee = buildOrder([1, 2, 3])) {
  return renderScreen('PayoutOrder', PayoutOrderScreen, {
    params: { committeeId: committee.id },
    routes: { 'GET /committees/{id}': committee, [SAVE_ROUTE]: committee },
  });
}

async function dragRow(from, to) {
  fireEvent(await screen.findByTestId('payout-order'), 'dragEnd', { from, to });
}

const getRowLabels = () =>
  screen.getAllByLabelText(/^Turn \d/).map(({ props }) => props.accessibilityLabel);

it('dates each turn, clamped to a short month', async () => {
  renderOrder();

  expect(await screen.findByLabelText('Turn 2: Bilal Ahmed')).toHaveTextContent(/on 28 Feb/);
});

it('saves several drags as one change', async () => {
  const { server, getCurrentRoute } = renderOrder();

  await dragRow(2, 0);
  await dragRow(1, 2);
  await pressButton('Done');

  await screen.findByText('Payout order saved');
  expect(server.getRequests(SAVE_ROUTE).map(({ body }) => body)).toEqual([
    { membershipIds: ['membership-3', 'membership-2', 'membership-1'] },
  ]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

it('saves nothing when the order ends as it began', async () => {
  const { server, getCurrentRoute } = renderOrder();

  await dragRow(0, 1);
  await dragRow(1, 0);
  await pressButton('Done');

  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

it('moves a row through its screen reader action', async () => {
  renderOrder();

  fireEvent(await screen.findByLabelText('Turn 3: Sana Malik'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(getRowLabels()).toEqual([
    'Turn 1: Ayesha Khan',
    'Turn 2: Sana Malik',
    'Turn 3: Bilal Ahmed',
  ]);
});

it('keeps unsaved moves when a member joins', async () => {
  const { queryClient } = renderOrder();

  await dragRow(2, 0);
  act(() => cacheCommittee(queryClient, buildOrder([1, 2, 3, 4])));

  await screen.findByLabelText('Turn 4: Member 4');
  expect(getRowLabels()[0]).toBe('Turn 1: Sana Malik');
});

it('keeps the moves when saving fails', async () => {
  const { server } = renderOrder();
  server.setRoutes({ [SAVE_ROUTE]: failConnection });

  await dragRow(2, 0);
  await pressButton('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't connect/);
  expect(getRowLabels()[0]).toBe('Turn 1: Sana Malik');
});

it('asks before leaving unsaved moves', async () => {
  renderOrder();

  await dragRow(2, 0);
  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it("draws the unpinned turns and shows the server's result", async () => {
  const { server } = renderOrder();
  await pressControl('switch', 'Pin Ayesha Khan');
  server.setRoutes({
    [SHUFFLE_ROUTE]: buildOrder([1, 3, 2]),
    'GET /committees/{id}': buildOrder([1, 3, 2]),
  });

  await pressButton('Shuffle');
  await pressButton('Draw now');
  await screen.findByText('Sana Malik drew turn 2');
  await pressButton('See the full order');

  expect(server.getRequests(SHUFFLE_ROUTE)[0].body).toEqual({
    pinnedMembershipIds: ['membership-1'],
  });
  expect(getRowLabels()).toEqual([
    'Turn 1: Ayesha Khan',
    'Turn 2: Sana Malik',
    'Turn 3: Bilal Ahmed',
  ]);
});

it('needs two unpinned members for a draw', async () => {
  renderOrder(buildOrder([1, 2]));

  await pressControl('switch', 'Pin Ayesha Khan');
  await pressButton('Shuffle');

  expect(screen.getByText(/at least two members/)).toBeOnTheScreen();
});

it('is locked after Start', async () => {
  renderOrder(buildCommittee());

  expect(await screen.findByText('The order is locked')).toBeOnTheScreen();
});
