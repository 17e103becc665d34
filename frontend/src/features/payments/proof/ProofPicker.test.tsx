import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import {
  createFakeServices,
  PICKED_IMAGE,
  pressButton,
  renderScreen,
  renderWithProviders,
} from '../../../testing';
import { ProofPicker, usePickerRecovery } from '.';

const PARAMS = { committeeId: 'committee-1', roundId: 'round-1', contributionId: 'contribution-1' };

const findButton = (name) => screen.findByRole('button', { name });

function renderPicker({ params = PARAMS, services = createFakeServices() } = {}) {
  const onChange = jest.fn();
  function PickerScreen() {
    const [value, setValue] = useState(null);
    return (
      <ProofPicker label="Photo" value={value} onChange={onChange.mockImplementation(setValue)} />
    );
  }
  const getValue = () => onChange.mock.lastCall?.[0];
  return { ...renderScreen('SubmitProof', PickerScreen, { params, services }), getValue };
}

test.each([
  ['Camera', 'camera'],
  ['Gallery', 'gallery'],
])('%s gives a re-encoded JPEG', async (buttonName, source) => {
  const { services, getValue } = renderPicker();

  await pressButton(buttonName);

  await findButton('Crop');
  expect(services.imagePicker.pickImage).toHaveBeenCalledWith(source);
  expect(getValue().uri).toBe('file:///cache/1200x1600-q0.75.jpeg');
});

test.each([
  ['Camera', /needs the camera to photograph your receipt/],
  ['Gallery', /needs access to your photos/],
])('denied access to the %s is explained, with a link to Settings', async (buttonName, message) => {
  const { services } = renderPicker();
  services.imagePicker.pickImage.mockResolvedValueOnce({ status: 'denied' });

  await pressButton(buttonName);
  await pressButton('Open Settings');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.systemSettings.openSettings).toHaveBeenCalled();
});

test('the gallery still works when only the camera is denied', async () => {
  const { services } = renderPicker();
  services.imagePicker.pickImage.mockResolvedValueOnce({ status: 'denied' });
  await pressButton('Camera');

  await pressButton('Gallery');

  expect(await findButton('Crop')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});

test('a PDF named .jpg is refused with its cause', async () => {
  const { services, getValue } = renderPicker();
  const image = { ...PICKED_IMAGE, uri: 'file:///cache/statement.pdf.jpg' };
  services.imagePicker.pickImage.mockResolvedValueOnce({ status: 'picked', image });

  await pressButton('Gallery');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn't a photo we can read/);
  expect(getValue()).toBeUndefined();
});

test('the earlier photo can be kept after Change', async () => {
  const { getValue } = renderPicker();
  await pressButton('Gallery');

  await pressButton('Change');
  expect(getValue()).toBeNull();
  await pressButton('Keep the earlier photo');

  expect(getValue()).toMatchObject({ width: 1200, height: 1600 });
});

describe('the crop', () => {
  async function openCrop() {
    await pressButton('Crop');
    const layout = { width: 348, height: 448 };
    fireEvent(screen.getByTestId('crop-canvas'), 'layout', { nativeEvent: { layout } });
  }

  async function renderWithShrunkSelection() {
    const result = renderPicker();
    await pressButton('Gallery');
    await openCrop();
    fireEvent(screen.getByLabelText('Bottom right corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    return result;
  }

  test('can be adjusted without dragging', async () => {
    const { getValue } = await renderWithShrunkSelection();

    await pressButton('Done');

    await waitFor(() => expect(getValue()).toMatchObject({ width: 1140, height: 1520 }));
  });

  test('keeps its selection through a rotation', async () => {
    const { getValue } = await renderWithShrunkSelection();

    await pressButton('Rotate');
    await pressButton('Done');

    await waitFor(() => expect(getValue()).toMatchObject({ width: 1520, height: 1140 }));
  });

  test('can be undone later', async () => {
    const { getValue } = await renderWithShrunkSelection();
    await pressButton('Done');

    await openCrop();
    await pressButton('Reset');
    await pressButton('Done');

    await waitFor(() => expect(getValue()).toMatchObject({ width: 1200, height: 1600 }));
  });
});

describe('after Android has killed the app behind the camera', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.imagePicker.pickImage.mockReturnValueOnce(new Promise(() => {}));
    const { unmount } = renderPicker({ services });
    await pressButton('Camera');
    unmount();
    services.imagePicker.getPendingImage.mockResolvedValueOnce(PICKED_IMAGE);
  });

  function AppRoot() {
    usePickerRecovery();
    return null;
  }

  async function restartApp() {
    const { getCurrentRoute, unmount } = renderWithProviders(<AppRoot />, { services });
    await act(() => AsyncStorage.getAllKeys());
    const route = getCurrentRoute();
    unmount();
    return route;
  }

  test('the form reopens', async () => {
    expect(await restartApp()).toMatchObject({ name: 'SubmitProof', params: PARAMS });
  });

  test('the form gets the photo', async () => {
    const { params } = await restartApp();

    renderPicker({ params });

    expect(await findButton('Crop')).toBeOnTheScreen();
  });

  test('the next start does not reopen the form', async () => {
    await restartApp();

    expect((await restartApp()).name).not.toBe('SubmitProof');
  });
});
