import * as ExpoImagePicker from 'expo-image-picker';

import type { ImagePicker, ImagePickerResult, PickedImage } from '../types';

const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function readImage({ assets }: ExpoImagePicker.ImagePickerResult): PickedImage | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

function toPickerResult(result: ExpoImagePicker.ImagePickerResult): ImagePickerResult {
  const image = readImage(result);
  return image ? { status: 'picked', image } : { status: 'cancelled' };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

async function pickFromCamera(): Promise<ImagePickerResult> {
  const { granted } = await ExpoImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return toPickerResult(await ExpoImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10 the camera also requests the storage permission.
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

/** The system photo picker grants access to the chosen image, so no permission is requested. */
async function pickFromGallery(): Promise<ImagePickerResult> {
  return toPickerResult(await ExpoImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
}

export const imagePicker: ImagePicker = {
  pickImage: (source) => (source === 'camera' ? pickFromCamera() : pickFromGallery()),
  async getPendingImage() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? readImage(result) : null;
  },
};
