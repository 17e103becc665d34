import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  API_URL,
  buildCommittee,
  buildDraftCommittee,
  buildMembership,
  failConnection,
  fillField,
  pressButton,
  renderScreen,
} from '../../testing';
import { InviteScreen } from './InviteScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const draft = buildDraftCommittee({ slotCount: 4, memberships: [buildMembership()] });
const buildClaimCode = (code) => ({ code, expiresAt: '2027-01-23T09:00:00Z' });
const buildSlot = (slotNumber, overrides) =>
  buildMembership({ slotNumber, userId: undefined, actions: ['issue_claim_code'], ...overrides });
const respondWithMember = ({ body }) => buildSlot(2, body);

function renderInvite(committee, routes) {
  const result = renderScreen('Invite', InviteScreen, {
    params: { committeeId: committee.id },
    routes: {
      'GET /committees/{id}': committee,
      'POST /memberships': respondWithMember,
      'POST /memberships/{id}/claim-code': buildClaimCode('N3WCDE'),
      ...routes,
    },
  });
  return {
    ...result,
    getAdditions: () => result.server.getRequests('POST /memberships').map(({ body }) => body),
  };
}

async function enterNames(text) {
  await pressButton(/Add by name/);
  await fillField('Names', text);
}

describe('in a draft', () => {
  it('copies the code', async () => {
    renderInvite(draft);

    await pressButton(/Copy the code/);

    expect(setStringAsync).toHaveBeenCalledWith('K7M4QX');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  it('shares the terms and the link', async () => {
    const { services } = renderInvite(draft);

    await pressButton('Share invite');

    const [message] = services.sharing.shareText.mock.lastCall;
    expect(message).toMatch(/Family Committee.*Rs\s10,000 every month/s);
    expect(message).toContain(`${API_URL}/join/K7M4QX`);
  });

  it('adds a pasted list in order, namesakes included', async () => {
    const { getAdditions } = renderInvite(draft);

    await enterNames('1. Ali\r\n2) Ali\r\n\r\n۳۔ نسرین');
    await pressButton('Add 3 members');

    await screen.findByText('3 members added');
    expect(getAdditions().map(({ displayName }) => displayName)).toEqual(['Ali', 'Ali', 'نسرین']);
    expect(new Set(getAdditions().map(({ id }) => id)).size).toBe(3);
  });

  it.each([
    ['A\nB\nC\nD', 'That is 4 names, but only 3 slots are open'],
    [`Ali\n${'ب'.repeat(61)}`, 'Name 2: Use at most 60 characters'],
    [' ', 'Enter a name'],
  ])('adds nobody from %j', async (text, expectedError) => {
    const { getAdditions } = renderInvite(draft);

    await enterNames(text);
    await pressButton(/^Add (\d )?members?$/);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getAdditions()).toEqual([]);
  });

  it('keeps the unsent names after a failure, and retries with the same id', async () => {
    const addMember = jest
      .fn(respondWithMember)
      .mockImplementationOnce(respondWithMember)
      .mockImplementationOnce(failConnection);
    const { getAdditions } = renderInvite(draft, { 'POST /memberships': addMember });

    await enterNames('Ali\nSana\nZara');
    await pressButton('Add 3 members');
    await screen.findByDisplayValue('Sana\nZara');
    await pressButton('Add 2 members');

    await screen.findByText('2 members added');
    const [, failedRequest, retriedRequest] = getAdditions();
    expect(retriedRequest).toEqual(failedRequest);
  });

  it('finishes the list when a lost response has already taken one of its slots', async () => {
    const { server } = renderInvite(draft, {
      'POST /memberships': (request) => {
        const memberships = [...draft.memberships, respondWithMember(request)];
        server.setRoutes({
          'GET /committees/{id}': { ...draft, memberships },
          'POST /memberships': respondWithMember,
        });
        return failConnection();
      },
    });

    await enterNames('Ali\nSana\nZara');
    await pressButton('Add 3 members');
    await screen.findByText('2 of 4 slots filled');
    await pressButton('Add 3 members');

    expect(await screen.findByText('3 members added')).toBeOnTheScreen();
  });
});

describe('after Start', () => {
  const committee = buildCommittee({
    slotCount: 4,
    memberships: [
      buildMembership(),
      buildSlot(2, { claimCode: buildClaimCode('R2D3TW') }),
      buildSlot(3),
      buildSlot(4, { payerMembershipId: 'membership-1' }),
    ],
  });
  const getIssueRoutes = (server) =>
    server.getRequests('POST /memberships/{id}/claim-code').map(({ route }) => route);

  it('shares a valid claim code without replacing it', async () => {
    const { server, services } = renderInvite(committee);

    await pressButton(/Bilal Ahmed/);
    await pressButton('Share invite');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('/join/R2D3TW'),
    );
    expect(getIssueRoutes(server)).toEqual([]);
  });

  it('issues a code on opening a slot that has none', async () => {
    const { server } = renderInvite(committee);

    await pressButton(/Sana Malik/);

    await waitFor(() =>
      expect(getIssueRoutes(server)).toEqual(['POST /memberships/membership-3/claim-code']),
    );
  });

  it('shares one message with the code of each slot that has no payer', async () => {
    const { services } = renderInvite(committee);

    await pressButton('Share all codes');

    await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalled());
    const [message] = services.sharing.shareText.mock.lastCall;
    expect(message.match(/^.+: \w{6}$/gm)).toEqual([
      'Bilal Ahmed, turn 2: R2D3TW',
      'Sana Malik, turn 3: N3WCDE',
    ]);
  });
});
