import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { API_URL, buildToken, renderWithProviders } from '../../../testing';
import { ProofImage } from './ProofImage';

test.each([
  ['full', `${API_URL}/proofs/proof-1`],
  ['thumbnail', `${API_URL}/proofs/proof-1?size=thumbnail`],
])('requests the %s image with the token and caches it without', (size, uri) => {
  renderWithProviders(<ProofImage proofId="proof-1" size={size} />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri,
    cacheKey: uri,
    headers: { Authorization: `Bearer ${buildToken()}` },
  });
});

test('a failed load offers Retry, which loads the image again', async () => {
  renderWithProviders(<ProofImage proofId="proof-1" />);

  fireEvent(screen.getByLabelText('Proof photo'), 'error', { nativeEvent: { error: 'offline' } });
  expect(screen.getByText("Couldn't load the photo")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('Proof photo')).toBeOnTheScreen();
});
