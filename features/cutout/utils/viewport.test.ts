import {
  fitViewport,
  MAX_ZOOM,
  PAN_MARGIN,
  panViewport,
  toPhotoPoint,
  zoomViewport,
} from './viewport';

const photoSize = { width: 2000, height: 1000 };
const fitted = fitViewport(photoSize, { width: 400, height: 600 });
const focus = { x: 100, y: 250 };

test('the fitted photo is centered on the stage', () => {
  expect(toPhotoPoint(fitted, { x: 200, y: 300 })).toEqual({ x: 1000, y: 500 });
});

test('zooming keeps the pixel between the fingers in position', () => {
  const zoomed = zoomViewport(fitted, 4, focus, fitted, photoSize);

  expect(toPhotoPoint(zoomed, focus)).toEqual(toPhotoPoint(fitted, focus));
});

test('zooming in stops at the largest zoom', () => {
  expect(zoomViewport(fitted, 100, focus, fitted, photoSize).scale).toBe(fitted.scale * MAX_ZOOM);
});

test('zooming out ends at the fitted photo', () => {
  const zoomed = zoomViewport(fitted, 4, focus, fitted, photoSize);

  expect(zoomViewport(zoomed, 0.01, { x: 400, y: 0 }, fitted, photoSize)).toEqual(fitted);
});

test('panning stops when a corner of the photo is a margin inside its fitted position', () => {
  const zoomed = zoomViewport(fitted, 4, focus, fitted, photoSize);

  const panned = panViewport(zoomed, { x: -9000, y: -9000 }, fitted, photoSize);

  expect(toPhotoPoint(panned, { x: 400 - PAN_MARGIN, y: 400 - PAN_MARGIN })).toEqual({
    x: expect.closeTo(2000),
    y: expect.closeTo(1000),
  });
});
