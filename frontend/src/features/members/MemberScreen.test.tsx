import { screen } from '@testing-library/react-native';

import {
  buildCommittee,
  buildDraftCommittee,
  buildMembership,
  createErrorResponse,
  fillField,
  pressButton,
  pressControl,
  pressLastButton,
  renderScreen,
} from '../../testing';
import { MemberScreen } from './MemberScreen';

function renderMember(overrides, committee = buildDraftCommittee()) {
  const membership = buildMembership({ slotNumber: 2, ...overrides });
  const memberships = committee.memberships.map((other) =>
    other.id === membership.id ? membership : other,
  );
  const result = renderScreen('Member', MemberScreen, {
    params: { committeeId: committee.id, membershipId: membership.id },
    routes: {
      'GET /committees/{id}': { ...committee, memberships },
      [`PATCH /memberships/${membership.id}`]: membership,
      [`DELETE /memberships/${membership.id}`]: null,
    },
  });
  const getUpdates = () =>
    result.server.getRequests('PATCH /memberships/{id}').map(({ body }) => body);
  return { ...result, getUpdates };
}

it('offers only the statement when the server lists no actions', async () => {
  const { getCurrentRoute } = renderMember({ actions: [] }, buildCommittee());
  await screen.findByText('Bilal Ahmed');
  expect(screen.queryByText('Manage')).toBeNull();

  await pressButton(/Statement/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Statement',
    params: { membershipId: 'membership-2' },
  });
});

it('saves a trimmed name and a normalized phone number', async () => {
  const { getUpdates } = renderMember({ actions: ['edit'] });

  await pressButton(/Edit name and phone/);
  await fillField('Name', ' Bilal Bhai ');
  await fillField('Phone (optional)', '0300-1234567');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(getUpdates()).toEqual([{ displayName: 'Bilal Bhai', contactPhone: '+923001234567' }]);
});

it('marks a payout recipient in a draft by choosing a turn', async () => {
  const { getUpdates } = renderMember({ actions: ['set_payout_round'] });

  await pressButton(/Mark as payout recipient/);
  await pressControl('radio', /Sana Malik/);

  await screen.findByText('Payout order saved');
  expect(getUpdates()).toEqual([{ payoutRound: 3 }]);
});

it('marks a payout recipient after Start by opening Payout confirm', async () => {
  const { getCurrentRoute } = renderMember(
    { actions: ['record_payout'] },
    buildCommittee({ currentRound: 2 }),
  );

  await pressButton(/Mark as payout recipient/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'PayoutConfirm',
    params: { roundId: 'round-2' },
  });
});

it.each([
  [/Sana Malik/, 'membership-3'],
  [/Nobody on the app/, null],
])('sets the payer to %s', async (optionName, payerMembershipId) => {
  const { getUpdates } = renderMember({
    userId: undefined,
    payerMembershipId: 'membership-1',
    actions: ['set_payer'],
  });

  await pressButton(/Choose who pays/);
  await pressControl('radio', optionName);

  await screen.findByText('Payer saved');
  expect(getUpdates()).toEqual([{ payerMembershipId }]);
});

it.each([
  ['promote', 'Make admin', 'admin', 'Bilal Ahmed is now an admin'],
  ['demote', 'Remove as admin', 'member', 'Bilal Ahmed is no longer an admin'],
])('runs %s after a confirmation', async (action, label, role, expectedToast) => {
  const { getUpdates } = renderMember({ actions: [action] });

  await pressButton(label);
  expect(getUpdates()).toEqual([]);
  await pressLastButton(label);

  await screen.findByText(expectedToast);
  expect(getUpdates()).toEqual([{ role }]);
});

it('explains why the last admin cannot step down', async () => {
  const { server } = renderMember({ slotNumber: 1, actions: ['demote'] });
  server.setRoutes({ 'PATCH /memberships/{id}': createErrorResponse(422, 'sole_admin') });

  await pressButton('Step down as admin');
  await pressLastButton('Step down as admin');

  expect(await screen.findByRole('alert')).toHaveTextContent(/the only admin/);
});

it('leaves the screen after removing the member', async () => {
  const { getCurrentRoute } = renderMember({ actions: ['remove'] });

  await pressButton('Remove from committee');
  await pressLastButton('Remove from committee');

  await screen.findByText('Bilal Ahmed was removed');
  expect(getCurrentRoute().name).toBe('Tabs');
});

it('does not unlink without a reason', async () => {
  const { server } = renderMember({ actions: ['unlink'] });

  await pressButton('Unlink account');
  await pressLastButton('Unlink account');

  expect(screen.getByText('Give a reason')).toBeOnTheScreen();
  expect(server.getRequests('POST /memberships/{id}/unlink')).toEqual([]);
});
