import { screen } from '@testing-library/react-native';

import {
  buildCommittee,
  buildDraftCommittee,
  buildMembership,
  createErrorResponse,
  fillField,
  pressButton,
  pressControl,
  renderWithProviders,
} from '../../testing';
import { MembersTab } from './MembersTab';

const admin = buildMembership();
const member = buildMembership({ slotNumber: 2 });
const request = {
  ...member,
  status: 'pending',
  slotNumber: undefined,
  actions: ['approve', 'remove'],
};

function renderTab(committee) {
  return renderWithProviders(<MembersTab committeeId="committee-1" />, {
    routes: { 'GET /committees/{id}': committee },
  });
}

async function renderRequest() {
  const { server } = renderTab(buildDraftCommittee({ memberships: [admin, request] }));
  await screen.findByText('Waiting for you');
  return server;
}

it('shows the slot, turn, counts and status of a member', async () => {
  const nameOnlyMember = {
    ...member,
    userId: undefined,
    payoutRound: 3,
    paidCount: 4,
    overdueCount: 1,
  };
  renderTab(buildCommittee({ memberships: [admin, nameOnlyMember] }));

  const row = await screen.findByRole('button', { name: /Bilal Ahmed/ });

  expect(row).toHaveTextContent(/Slot 2 · turn 3 · 4 paid · 1 overdue/);
  expect(row).toHaveTextContent(/Name only/);
});

it.each(['ب'.repeat(60), '🌙 Chand', "O'Neil"])(
  'shows the name %s as typed',
  async (displayName) => {
    renderTab(buildCommittee({ memberships: [admin, { ...member, displayName }] }));

    expect(await screen.findByText(displayName)).toBeOnTheScreen();
  },
);

it('opens the second of two members with the same name', async () => {
  const namesakes = [2, 3].map((slotNumber) => buildMembership({ slotNumber, displayName: 'Ali' }));
  const { getCurrentRoute } = renderTab(buildCommittee({ memberships: [admin, ...namesakes] }));

  await pressButton(/Slot 3/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Member',
    params: { membershipId: 'membership-3' },
  });
});

it('filters the list by the search text', async () => {
  renderTab(buildCommittee());

  await pressButton('Search members');
  await fillField('Search members', 'sana');

  expect(screen.getByText('Sana Malik')).toBeOnTheScreen();
  expect(screen.queryByText('Bilal Ahmed')).toBeNull();
});

it('mounts only the first rows of 50 members', async () => {
  const memberships = Array.from({ length: 50 }, (_, index) =>
    buildMembership({ slotNumber: index + 1 }),
  );
  renderTab(buildCommittee({ slotCount: 50, memberships }));

  await screen.findByText('50 members');

  expect(screen.queryByText('Member 50')).toBeNull();
});

it('moves an approved request into the list before the refetch answers', async () => {
  const server = await renderRequest();
  server.setRoutes({
    'POST /memberships/membership-2/approve': member,
    'GET /committees/{id}': () => new Promise(() => {}),
  });

  await pressButton('Approve Bilal Ahmed');

  expect(await screen.findByText('2 members')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for you')).toBeNull();
});

it('declines a request', async () => {
  const server = await renderRequest();
  server.setRoutes({ 'DELETE /memberships/membership-2': null });

  await pressButton('Decline Bilal Ahmed');

  expect(await screen.findByText('Request declined')).toBeOnTheScreen();
});

it('explains an approval that came after the last slot was taken', async () => {
  const server = await renderRequest();
  server.setRoutes({
    'POST /memberships/{id}/approve': createErrorResponse(422, 'not_accepting_members'),
  });

  await pressButton('Approve Bilal Ahmed');

  expect(await screen.findByText('This committee is not taking members')).toBeOnTheScreen();
});

it('lists the members in payout order', async () => {
  renderTab(
    buildCommittee({
      memberships: [
        { ...admin, payoutRound: 2 },
        { ...member, payoutRound: 1 },
      ],
    }),
  );

  const [firstRow] = await screen.findAllByRole('button', { name: /Slot \d/ });

  expect(firstRow).toHaveTextContent(/Bilal Ahmed/);
});

describe('a claim to a name that is listed twice', () => {
  function renderClaim() {
    const slots = ['Bilal', 'Sana', 'Bilal 2'].map((displayName, index) =>
      buildMembership({
        slotNumber: index + 2,
        displayName,
        userId: undefined,
        actions: ['set_payer'],
      }),
    );
    const claim = { ...request, id: 'request-1', claimedMembershipId: 'membership-2' };
    const { server } = renderTab(buildCommittee({ memberships: [admin, ...slots, claim] }));
    server.setRoutes({
      'POST /memberships/request-1/approve': member,
      'PATCH /memberships/{id}': slots[2],
    });
    return server;
  }

  async function approveClaim() {
    await pressButton('Approve Bilal Ahmed');
    await screen.findByText('Bilal Ahmed is now a member');
  }

  it('makes the member the payer of the second slot when that is ticked', async () => {
    const server = renderClaim();

    await pressControl('checkbox', 'Also pays for turn 4');
    await approveClaim();

    expect(server.getRequests('PATCH /memberships/{id}')).toMatchObject([
      { route: 'PATCH /memberships/membership-4', body: { payerMembershipId: 'membership-2' } },
    ]);
  });

  it('leaves the second slot alone by default', async () => {
    const server = renderClaim();

    await approveClaim();

    expect(server.getRequests('PATCH /memberships/{id}')).toEqual([]);
  });
});
