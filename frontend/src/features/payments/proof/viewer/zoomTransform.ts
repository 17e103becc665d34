import { clamp } from 'react-native-reanimated';

import type { Size } from '../geometry';

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` translate the content's centre from the viewport's centre. */
interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
/** Enough to read a long screenshot, which is fitted to the viewport's height. */
export const MAX_SCALE = 8;

/** Translates by `delta`, without uncovering any part of `viewport`. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clamp(x + delta.x, -maxX, maxX),
    y: clamp(y + delta.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping the content at `focalPoint`, in viewport coordinates, stationary. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return applyPan({ scale, x: transform.x, y: transform.y }, delta, viewport);
}
