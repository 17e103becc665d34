import {
  CORNERS,
  fitSize,
  moveCorner,
  moveRect,
  NO_EDIT,
  rotateRect,
  toPixelRect,
} from './geometry';

const [TOP_LEFT, , BOTTOM_RIGHT] = CORNERS;
const RECT = { left: 0.25, top: 0.125, right: 0.75, bottom: 0.5 };

test('a corner moves only its two edges', () => {
  expect(moveCorner(RECT, BOTTOM_RIGHT, -0.25, 0.25)).toEqual({
    ...RECT,
    right: 0.5,
    bottom: 0.75,
  });
});

test('a corner stops at the border of the image', () => {
  expect(moveCorner(RECT, TOP_LEFT, -2, -2)).toEqual({ ...RECT, left: 0, top: 0 });
});

test('a corner stops short of the opposite corner', () => {
  expect(moveCorner(NO_EDIT.crop, TOP_LEFT, 2, 2)).toEqual({
    left: 0.9,
    top: 0.9,
    right: 1,
    bottom: 1,
  });
});

test('a moved selection keeps its size at the border of the image', () => {
  expect(moveRect(RECT, 2, -2)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.375 });
});

test.each([
  [90, 'right', { left: 0.5, top: 0, right: 1, bottom: 1 }],
  [270, 'left', { left: 0, top: 0, right: 0.5, bottom: 1 }],
  [360, 'top', { left: 0, top: 0, right: 1, bottom: 0.5 }],
])('a rotation by %i degrees moves the top half to the %s', (rotation, _side, expectedRect) => {
  expect(rotateRect({ left: 0, top: 0, right: 1, bottom: 0.5 }, rotation)).toEqual(expectedRect);
});

test('rounding never takes the pixel rectangle outside the image', () => {
  const rect = { left: 0.5, top: 0.5, right: 1, bottom: 1 };

  expect(toPixelRect(rect, { width: 1081, height: 1 })).toEqual({
    originX: 541,
    originY: 0,
    width: 540,
    height: 1,
  });
});

test('a long screenshot is fitted by its height', () => {
  expect(fitSize({ width: 1080, height: 6000 }, { width: 300, height: 500 })).toEqual({
    width: 90,
    height: 500,
  });
});
