import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { FileStorage, PickedImage } from '../../../services';
import { rotateSize, scaleSize, toPixelRect, type ImageEdit, type Size } from './crop/geometry';

/** Limiting the short side, not the long one, keeps the text of a long screenshot legible. */
const MAX_SHORT_SIDE = 1200;
const MAX_PIXEL_COUNT = 8_000_000;

/** The size budget of a photo or of one screen. A longer image gets proportionally more. */
const TYPICAL_BYTE_COUNT = 400_000;
const TYPICAL_PIXEL_COUNT = 3_300_000;

type Encoding = { scale: number; quality: number };

const PREFERRED_ENCODINGS: Encoding[] = [
  { scale: 1, quality: 0.75 },
  { scale: 1, quality: 0.55 },
];
/** At MAX_PIXEL_COUNT this keeps even random noise under the server's limit of 5 MB. */
const SMALLEST_ENCODING: Encoding = { scale: 0.8, quality: 0.45 };

function limitSize(size: Size): Size {
  const sideScale = MAX_SHORT_SIDE / Math.min(size.width, size.height);
  const areaScale = Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height));
  return scaleSize(size, Math.min(1, sideScale, areaScale));
}

function getByteBudget({ width, height }: Size): number {
  return TYPICAL_BYTE_COUNT * Math.max(1, (width * height) / TYPICAL_PIXEL_COUNT);
}

/** Renders `context` for `consume`, then frees the bitmap, which is 48 MB for a camera photo. */
async function withRenderedImage(
  context: ReturnType<typeof ImageManipulator.manipulate>,
  consume: (image: ImageRef) => Promise<PickedImage>,
): Promise<PickedImage> {
  const image = await context.renderAsync();
  try {
    return await consume(image);
  } finally {
    context.release();
    image.release();
  }
}

function saveJpeg(source: ImageRef, { rotation, crop }: ImageEdit, { scale, quality }: Encoding) {
  const pixelRect = toPixelRect(crop, rotateSize(source, rotation));
  const context = ImageManipulator.manipulate(source);
  if (rotation !== 0) context.rotate(rotation);
  context.crop(pixelRect).resize(scaleSize(limitSize(pixelRect), scale));
  return withRenderedImage(context, (image) =>
    image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
  );
}

/** Re-encodes any image that the device can decode as an upright JPEG without metadata. */
export function encodeProofImage(uri: string, edit: ImageEdit, fileStorage: FileStorage) {
  // Decoding applies the EXIF orientation, which the picker's width and height may ignore.
  return withRenderedImage(ImageManipulator.manipulate(uri), async (source) => {
    for (const encoding of PREFERRED_ENCODINGS) {
      const jpeg = await saveJpeg(source, edit, encoding);
      const { size } = await fileStorage.createUploadPart(jpeg.uri);
      if (size <= getByteBudget(jpeg)) return jpeg;
    }
    return saveJpeg(source, edit, SMALLEST_ENCODING);
  });
}
