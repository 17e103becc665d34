import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../components';
import { useCommitteeQuery } from '../features/committees/queries';
import {
  buildCommittee,
  createErrorResponse,
  failConnection,
  renderWithProviders,
} from '../testing';
import { getData, useApi } from '.';
import { useCommitteeMutation } from './useCommitteeMutation';

function StartButton() {
  const id = 'committee-1';
  const api = useApi();
  const { data } = useCommitteeQuery(id);
  const { mutate } = useCommitteeMutation({
    committeeId: id,
    mutationFn: () => getData(api.POST('/committees/{id}/start', { params: { path: { id } } })),
  });
  return data && <Button label={data.status} onPress={mutate} />;
}

async function pressStart(response) {
  const { server } = renderWithProviders(<StartButton />, {
    routes: {
      'GET /committees/{id}': buildCommittee({ status: 'draft' }),
      'POST /committees/{id}/start': response,
    },
  });
  const button = await screen.findByRole('button', { name: 'draft' });
  server.setRoutes({ 'GET /committees/{id}': buildCommittee({ status: 'active' }) });
  fireEvent.press(button);
}

test('refreshes the committee after a success', async () => {
  await pressStart(buildCommittee());

  expect(await screen.findByRole('button', { name: 'active' })).toBeOnTheScreen();
});

test('shows "Already handled" and refreshes the committee after a 409', async () => {
  await pressStart(createErrorResponse(409, 'already_handled'));

  expect(await screen.findByText('Already handled')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'active' })).toBeOnTheScreen();
});

test('reports a network failure', async () => {
  await pressStart(failConnection);

  expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
});
