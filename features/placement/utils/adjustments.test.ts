import { adjustPlacement, nudgePlacement } from './adjustments';

const PLACEMENT = { face: 'front', u: 0.25, v: 0.6, rotationDeg: 0, scale: 1, placedAt: 0 };

function listVisitedFaces(direction, stepCount, start = PLACEMENT) {
  let placement = start;
  const faces = Array.from({ length: stepCount }, () => {
    placement = nudgePlacement(placement, direction);
    return placement.face;
  });
  return faces.filter((face, index) => face !== faces[index - 1]);
}

test.each([
  [0.01, 0.2],
  [7, 2],
])('scale %d is limited to %d', (scale, expected) => {
  expect(adjustPlacement(PLACEMENT, { scale }).scale).toBe(expected);
});

test('an angle past half a turn wraps into the range of the slider', () => {
  expect(adjustPlacement(PLACEMENT, { rotationDeg: 200 }).rotationDeg).toBe(-160);
});

test('moving left goes around the body', () => {
  expect(listVisitedFaces({ x: -1, y: 0 }, 45)).toEqual(['front', 'left', 'back', 'right']);
});

test('moving up goes onto the top', () => {
  expect(listVisitedFaces({ x: 0, y: 1 }, 14)).toEqual(['front', 'top']);
});

test('moving right passes the lens', () => {
  expect(listVisitedFaces({ x: 1, y: 0 }, 8)).toEqual(['front', 'right']);
});
