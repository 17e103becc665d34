import { applyPan, applyZoom, IDENTITY_TRANSFORM, MAX_SCALE } from './zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('keeps the content under the focal point stationary', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 2, { x: 300, y: 200 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test('limits the scale', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 100, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
});

test('centres the content when fully zoomed out', () => {
  expect(applyZoom({ scale: 3, x: 300, y: 500 }, 0, CENTER, VIEWPORT)).toEqual(IDENTITY_TRANSFORM);
});

test('stops a pan at the edges of the content', () => {
  expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
