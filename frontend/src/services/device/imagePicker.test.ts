import * as ExpoImagePicker from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker');

const IMAGE = { uri: 'file:///cache/photo.heic', width: 3024, height: 4032 };
const PICKED_RESULT = { canceled: false, assets: [IMAGE] };

beforeEach(() => {
  ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

it('returns the photo from the camera', async () => {
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'picked', image: IMAGE });
});

it('keeps the gallery available when the camera is denied', async () => {
  ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
  expect(await imagePicker.pickImage('gallery')).toEqual({ status: 'picked', image: IMAGE });
});

it('reports a storage permission that is refused while the camera opens', async () => {
  const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ExpoImagePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

it('reports a cancelled picker', async () => {
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('gallery')).toEqual({ status: 'cancelled' });
});

it.each([
  ['an image', PICKED_RESULT, IMAGE],
  ['an error', { code: 'ERR_FAILED', message: 'failed' }, null],
  ['nothing', null, null],
])('reads a pending result that holds %s', async (_description, result, expectedImage) => {
  ExpoImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingImage()).toEqual(expectedImage);
});
