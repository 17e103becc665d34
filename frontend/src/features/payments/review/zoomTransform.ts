export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` translate the content's centre from the viewport's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
/** Enough to read a long screenshot, which is fitted to the viewport's height. */
export const MAX_SCALE = 8;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Translates by `delta`, without uncovering any part of `viewport`. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(x + delta.x, -maxX, maxX),
    y: clampValue(y + delta.y, -maxY, maxY),
  };
}

/** Scales by `factor`, keeping the content at `focalPoint`, in viewport coordinates, stationary. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (viewport.width / 2 + transform.x - focalPoint.x) * growth,
    y: (viewport.height / 2 + transform.y - focalPoint.y) * growth,
  };
  return applyPan({ scale, x: transform.x, y: transform.y }, delta, viewport);
}
