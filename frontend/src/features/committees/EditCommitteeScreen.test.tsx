import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCommittee,
  buildDraftCommittee,
  createErrorResponse,
  renderScreen,
  fillField,
  pressButton,
} from '../../testing';
import { EditCommitteeScreen } from './EditCommitteeScreen';

function renderEdit(committee, response = committee) {
  return renderScreen('EditCommittee', EditCommitteeScreen, {
    params: { committeeId: committee.id },
    routes: { 'GET /committees/{id}': committee, 'PATCH /committees/{id}': response },
  });
}

test('sends only the changed terms and closes', async () => {
  const { server, getCurrentRoute } = renderEdit(buildDraftCommittee());

  await fillField('Each member pays', '19.15');
  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(server.getRequests('PATCH /committees/{id}')[0].body).toEqual({ contributionMinor: 1915 });
});

test('the slot count cannot go below the member count', async () => {
  renderEdit(buildDraftCommittee());

  expect(await screen.findByRole('button', { name: /Decrease.*slots/i })).toBeDisabled();
});

test('a started committee offers no locked term', async () => {
  renderEdit(buildCommittee());

  expect(await screen.findByLabelText('Grace days')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Each member pays')).toBeNull();
  expect(screen.queryByLabelText('Number of slots')).toBeNull();
});

test('a refusal is explained and keeps the input', async () => {
  renderEdit(buildCommittee(), createErrorResponse(422, 'committee_closed'));

  await fillField('Name', 'Cousins');
  await pressButton('Save');

  expect(await screen.findByText(/This committee has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cousins');
});
