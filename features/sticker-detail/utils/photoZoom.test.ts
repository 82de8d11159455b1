import { clampOffset, FITTED_ZOOM, MAX_SCALE, scaleZoom } from './photoZoom';

const VIEWPORT = { width: 400, height: 800 };
const PHOTO = { width: 2000, height: 1000 };

test('zooming keeps the point under the fingers in place', () => {
  expect(scaleZoom(FITTED_ZOOM, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({
    x: -100,
    y: 0,
    scale: 2,
  });
});

test.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('a zoom factor of %d stops at scale %d', (factor, scale) => {
  expect(scaleZoom(FITTED_ZOOM, factor, { x: 0, y: 0 }, VIEWPORT).scale).toBe(scale);
});

test('the photo pans only to its edge, and stays centered along an axis where it fits', () => {
  expect(clampOffset({ x: 900, y: 900, scale: 2 }, PHOTO, VIEWPORT)).toEqual({
    x: 200,
    y: 0,
    scale: 2,
  });
});
