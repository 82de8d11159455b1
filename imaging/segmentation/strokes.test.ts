import { createShapeMask } from '@/test/segmentationScenes';
import { readPaintedPixels, traceCenterLine } from './strokes';

const viewport = { rect: { x: 10, y: 10, width: 8, height: 4 }, width: 4, height: 2 };

test('traces a center line without gaps, and drops the part outside the viewport', () => {
  expect(
    traceCenterLine(viewport, [
      { x: 0, y: 13 },
      { x: 30, y: 13 },
    ]),
  ).toEqual([4, 5, 6, 7]);
});

test.each([
  ['keep', [1, 1, 0, 0, 1, 1, 0, 0]],
  ['erase', [0, 0, 1, 1, 0, 0, 1, 1]],
])('reads the pixels that a %s stroke would leave as they are', (mode, expected) => {
  const request = { mask: createShapeMask((x) => x < 14), stroke: { mode } };
  expect([...readPaintedPixels(request, viewport)]).toEqual(expected);
});
