import { createViewport, getPaddedBounds, getPixelIndex } from './viewport';

const rect = { x: 100, y: 50, width: 400, height: 100 };

test('keeps the aspect ratio at the requested pixel count', () => {
  expect(createViewport(rect, 400)).toEqual({ rect, width: 40, height: 10 });
});

test('does not magnify beyond maxScale', () => {
  expect(createViewport(rect, 1e6, 1).width).toBe(400);
});

test('maps a point outside to the nearest pixel', () => {
  expect(getPixelIndex(createViewport(rect, 400), { x: 900, y: 0 })).toBe(39);
});

test('clamps padded bounds to the limit', () => {
  expect(getPaddedBounds([{ x: 2, y: 95 }], 10, { width: 100, height: 100 })).toEqual({
    x: 0,
    y: 85,
    width: 12,
    height: 15,
  });
});
