import { screen } from '@testing-library/react-native';

import { getCommitteeKey } from '../../../api';
import {
  buildCommittee,
  buildContributionSummary,
  buildRoundDetail,
  createErrorResponse,
  failConnection,
  renderScreen,
} from '../../../testing';
import { getRoundKey } from '../../rounds/queries';
import { getContributionsKey } from '../queries';
import { SubmitProofScreen } from './SubmitProofScreen';

const PARAMS = { committeeId: 'committee-1', roundId: 'round-1', contributionId: 'contribution-1' };
const DUE = buildContributionSummary({ actions: ['submit'] });

function renderWithFailure(handler = failConnection) {
  const routes = { 'GET /contributions/{id}': handler };
  return renderScreen('SubmitProof', SubmitProofScreen, { params: PARAMS, routes }).queryClient;
}

function cacheRound(queryClient, contribution) {
  queryClient.setQueryData(getCommitteeKey('committee-1', 'detail'), buildCommittee());
  queryClient.setQueryData(
    getRoundKey('committee-1', 'round-1'),
    buildRoundDetail({ contributions: [contribution] }),
  );
}

test.each(['payable', 'collectable'])('the form opens from the cached %s list', async (filter) => {
  renderWithFailure().setQueryData(getContributionsKey(filter), { items: [DUE] });

  expect(await screen.findByLabelText('Amount paid')).toHaveDisplayValue('10,000');
});

test('the form opens from the cached round and committee', async () => {
  cacheRound(renderWithFailure(), DUE);

  expect(await screen.findByText('Family Committee · round 1')).toBeOnTheScreen();
});

test('the most recent cached copy gives the balance', async () => {
  const queryClient = renderWithFailure();
  queryClient.setQueryData(getContributionsKey('payable'), { items: [DUE] }, { updatedAt: 1 });
  cacheRound(queryClient, { ...DUE, paidMinor: 400_000 });

  expect(await screen.findByLabelText('Amount paid')).toHaveDisplayValue('6,000');
});

test('a cached copy is not used after the user has lost access', async () => {
  cacheRound(renderWithFailure(createErrorResponse(404, 'not_found')), DUE);

  expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
});
