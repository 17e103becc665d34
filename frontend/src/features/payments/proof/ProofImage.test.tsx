import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { API_URL, buildToken, renderWithProviders, setOnline } from '../../../testing';
import { ProofImage, ProofThumbnail } from '.';

function failLoad() {
  fireEvent(screen.getByLabelText('Proof photo'), 'error', { nativeEvent: { error: 'offline' } });
}

test.each([
  ['image', ProofImage, `${API_URL}/proofs/proof-1`],
  ['thumbnail', ProofThumbnail, `${API_URL}/proofs/proof-1?size=thumbnail`],
])('requests the %s with the token and caches it without', (_name, Component, uri) => {
  renderWithProviders(<Component proofId="proof-1" />);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri,
    cacheKey: uri,
    headers: { Authorization: `Bearer ${buildToken()}` },
  });
});

test('a failed load offers Retry, which loads the image again', async () => {
  renderWithProviders(<ProofImage proofId="proof-1" />);

  failLoad();
  expect(screen.getByText("Couldn't load the photo")).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('Proof photo')).toBeOnTheScreen();
});

test('a load that failed offline is repeated on reconnection', () => {
  renderWithProviders(<ProofImage proofId="proof-1" />, { isOnline: false });
  failLoad();

  setOnline(true);

  expect(screen.getByLabelText('Proof photo')).toBeOnTheScreen();
});
