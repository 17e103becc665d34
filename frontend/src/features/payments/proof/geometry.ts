import { clamp } from 'react-native-reanimated';

export type Size = { width: number; height: number };

/** Edges as fractions of the rotated image's width and height. */
export type CropRect = { left: number; top: number; right: number; bottom: number };

/** Clockwise `rotation` in degrees, a multiple of 90, is applied before `crop`. */
export type ImageEdit = { rotation: number; crop: CropRect };

export const NO_EDIT: ImageEdit = { rotation: 0, crop: { left: 0, top: 0, right: 1, bottom: 1 } };

export const CORNERS = [
  { name: 'topLeft', xEdge: 'left', yEdge: 'top' },
  { name: 'topRight', xEdge: 'right', yEdge: 'top' },
  { name: 'bottomRight', xEdge: 'right', yEdge: 'bottom' },
  { name: 'bottomLeft', xEdge: 'left', yEdge: 'bottom' },
] as const;

export type Corner = (typeof CORNERS)[number];

const MIN_CROP_FRACTION = 0.1;

/** Moves one corner, within the image and short of the opposite edges. */
export function moveCorner(rect: CropRect, corner: Corner, deltaX: number, deltaY: number) {
  'worklet';
  const { left, top, right, bottom } = rect;
  const { xEdge, yEdge } = corner;
  return {
    left: xEdge === 'left' ? clamp(left + deltaX, 0, right - MIN_CROP_FRACTION) : left,
    right: xEdge === 'right' ? clamp(right + deltaX, left + MIN_CROP_FRACTION, 1) : right,
    top: yEdge === 'top' ? clamp(top + deltaY, 0, bottom - MIN_CROP_FRACTION) : top,
    bottom: yEdge === 'bottom' ? clamp(bottom + deltaY, top + MIN_CROP_FRACTION, 1) : bottom,
  };
}

/** Moves the whole rectangle within the image. */
export function moveRect({ left, top, right, bottom }: CropRect, deltaX: number, deltaY: number) {
  'worklet';
  const x = clamp(deltaX, -left, 1 - right);
  const y = clamp(deltaY, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Returns the rectangle that covers the same pixels after a clockwise `rotation` of the image. */
export function rotateRect(rect: CropRect, rotation: number): CropRect {
  if (rotation % 360 === 0) return rect;
  const { left, top, right, bottom } = rect;
  return rotateRect({ left: 1 - bottom, top: left, right: 1 - top, bottom: right }, rotation - 90);
}

export function rotateSize({ width, height }: Size, rotation: number): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Converts to whole pixels inside the image, as the native crop requires. */
export function toPixelRect(rect: CropRect, { width, height }: Size) {
  const originX = clamp(Math.round(rect.left * width), 0, width - 1);
  const originY = clamp(Math.round(rect.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clamp(Math.round(rect.right * width) - originX, 1, width - originX),
    height: clamp(Math.round(rect.bottom * height) - originY, 1, height - originY),
  };
}
