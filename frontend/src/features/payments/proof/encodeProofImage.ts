import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { FileStorage, PickedImage } from '../../../services';
import { rotateRect, scaleSize, toPixelRect, type ImageEdit, type Size } from './geometry';

/** Limiting the short side, not the long one, keeps the text of a long screenshot legible. */
const MAX_SHORT_SIDE = 1200;
const MAX_PIXEL_COUNT = 8_000_000;
const MAX_BYTE_COUNT = 5_000_000;

/** The size budget of a photo or of one screen. A longer image gets proportionally more. */
const TYPICAL_BYTE_COUNT = 400_000;
const TYPICAL_PIXEL_COUNT = 3_300_000;

const TRANSPARENCY_SAMPLE_SIZE = { width: 32, height: 32 };

type Encoding = { scale: number; compress?: number };

interface Codec {
  format: SaveFormat;
  preferredEncodings: Encoding[];
  /** At MAX_PIXEL_COUNT this keeps even random noise under MAX_BYTE_COUNT. */
  smallestEncoding: Encoding;
  getByteBudget(size: Size): number;
}

const JPEG_CODEC: Codec = {
  format: SaveFormat.JPEG,
  preferredEncodings: [
    { scale: 1, compress: 0.75 },
    { scale: 1, compress: 0.55 },
  ],
  smallestEncoding: { scale: 0.8, compress: 0.45 },
  getByteBudget: ({ width, height }) =>
    TYPICAL_BYTE_COUNT * Math.max(1, (width * height) / TYPICAL_PIXEL_COUNT),
};

const PNG_CODEC: Codec = {
  format: SaveFormat.PNG,
  preferredEncodings: [{ scale: 1 }, { scale: 0.7 }],
  smallestEncoding: { scale: 0.35 },
  getByteBudget: () => MAX_BYTE_COUNT,
};

function limitSize(size: Size): Size {
  const sideScale = MAX_SHORT_SIDE / Math.min(size.width, size.height);
  const areaScale = Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height));
  return scaleSize(size, Math.min(1, sideScale, areaScale));
}

/** Renders `context` for `consume`, then frees the bitmap, which is 48 MB for a camera photo. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  consume: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await consume(image);
  } finally {
    context.release();
    image.release();
  }
}

/** Pixels cannot be read, but a lossy WebP file has an ALPH chunk only if some are transparent. */
async function hasTransparentPixels(source: ImageRef): Promise<boolean> {
  const context = ImageManipulator.manipulate(source).resize(TRANSPARENCY_SAMPLE_SIZE);
  const { base64 = '' } = await withRenderedImage(context, (image) =>
    image.saveAsync({ format: SaveFormat.WEBP, compress: 0.1, base64: true }),
  );
  return atob(base64).includes('ALPH');
}

/** Rotates last, when the bitmap is smallest. */
function applyEdit(source: ImageRef, { rotation, crop }: ImageEdit, scale: number) {
  const pixelRect = toPixelRect(rotateRect(crop, 360 - rotation), source);
  const context = ImageManipulator.manipulate(source)
    .crop(pixelRect)
    .resize(scaleSize(limitSize(pixelRect), scale));
  return rotation === 0 ? context : context.rotate(rotation);
}

/**
 * Re-encodes any image that the device can decode as an upright JPEG without metadata. A PNG with
 * transparent pixels stays a PNG: in a JPEG they would turn black, and hide the receipt's text.
 */
export async function encodeProofImage(
  uri: string,
  edit: ImageEdit,
  fileStorage: FileStorage,
): Promise<PickedImage> {
  const isPng = (await fileStorage.createUploadPart(uri)).type === 'image/png';

  // Decoding applies the EXIF orientation, which the picker's width and height may ignore.
  return withRenderedImage(ImageManipulator.manipulate(uri), async (source) => {
    const codec = isPng && (await hasTransparentPixels(source)) ? PNG_CODEC : JPEG_CODEC;
    const saveImage = ({ scale, ...options }: Encoding) =>
      withRenderedImage(applyEdit(source, edit, scale), (image) =>
        image.saveAsync({ ...options, format: codec.format }),
      );

    for (const encoding of codec.preferredEncodings) {
      const output = await saveImage(encoding);
      const { size } = await fileStorage.createUploadPart(output.uri);
      if (size <= codec.getByteBudget(output)) return output;
    }
    return saveImage(codec.smallestEncoding);
  });
}
