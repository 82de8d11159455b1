import fc from 'fast-check';
import {
  findNearestLocation,
  getBodyDistance,
  getFacePoint,
  getPointDistance,
  getSurfacePoint,
  wrapFacePoint,
} from './cameraSurface';
import { CAMERA_FACES } from './records';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const createLocation = (margin) =>
  fc.record({
    face: fc.constantFrom(...CAMERA_FACES),
    u: createRange(margin, 1 - margin),
    v: createRange(margin, 1 - margin),
  });

/** A point of the largest decal, which may reach around two edges. */
const decalPoint = fc
  .tuple(createLocation(0), createRange(-1.1, 1.1), createRange(-1.1, 1.1))
  .map(([location, offsetX, offsetY]) => {
    const { x, y } = getFacePoint(location);
    return { face: location.face, x: x + offsetX, y: y + offsetY };
  });

test('every point of a decal lies on the body', () => {
  fc.assert(
    fc.property(decalPoint, ({ face, x, y }) => {
      expect(getBodyDistance(wrapFacePoint(face, x, y).position)).toBeCloseTo(0);
    }),
  );
});

test.each(CAMERA_FACES)(
  'the %s face continues around its side edges without stretching',
  (face) => {
    for (let x = -2.5; x < 2.5; x += 0.01) {
      const [start, end] = [x, x + 0.01].map((value) => wrapFacePoint(face, value, 0).position);

      expect(getPointDistance(start, end)).toBeCloseTo(0.01, 4);
    }
  },
);

test.each(CAMERA_FACES)('the %s face is not mirrored', (face) => {
  const { position, normal } = wrapFacePoint(face, 0, 0);
  const [right, up] = [wrapFacePoint(face, 0.1, 0), wrapFacePoint(face, 0, 0.1)].map((point) =>
    ['x', 'y', 'z'].map((axis) => point.position[axis] - position[axis]),
  );

  const tripleProduct =
    normal.x * (right[1] * up[2] - right[2] * up[1]) +
    normal.y * (right[2] * up[0] - right[0] * up[2]) +
    normal.z * (right[0] * up[1] - right[1] * up[0]);

  expect(tripleProduct).toBeCloseTo(0.01, 4);
});

test('the nearest location to a surface point is its own', () => {
  fc.assert(
    fc.property(createLocation(0.1), (location) => {
      expect(findNearestLocation(getSurfacePoint(location).position)).toEqual({
        face: location.face,
        u: expect.closeTo(location.u),
        v: expect.closeTo(location.v),
      });
    }),
  );
});
