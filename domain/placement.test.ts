import fc from 'fast-check';
import { buildSticker } from '@/test/builders';
import { getFacePoint, getPointDistance, getSurfacePoint, LENS } from './cameraSurface';
import { avoidLens, createPlacements, DECAL_SIZE, listDrawnStickers } from './placement';
import { CAMERA_FACES, placementSchema } from './records';

const getDistance = (a, b) =>
  getPointDistance(getSurfacePoint(a).position, getSurfacePoint(b).position);
const getRadius = ({ scale }) => (DECAL_SIZE * scale) / 2;

function getLensClearance(placement) {
  const { x, y } = getFacePoint(placement);
  return (Math.hypot(x - LENS.x, y - LENS.y) - LENS.radius) / getRadius(placement);
}

test('the front fills before any other face', () => {
  const faces = createPlacements([], 24, 0).map(({ face }) => face);

  expect(faces.lastIndexOf('front')).toBe(faces.findIndex((face) => face !== 'front') - 1);
});

test('24 stickers use all five faces', () => {
  expect(new Set(createPlacements([], 24, 0).map(({ face }) => face))).toEqual(
    new Set(CAMERA_FACES),
  );
});

test('24 stickers barely overlap', () => {
  const placements = createPlacements([], 24, 0);

  const gaps = placements.flatMap((a, index) =>
    placements.slice(index + 1).map((b) => getDistance(a, b) / (getRadius(a) + getRadius(b))),
  );

  expect(Math.min(...gaps)).toBeGreaterThan(0.8);
});

test('stickers are tilted slightly, in both directions', () => {
  const angles = createPlacements([], 24, 0).map(({ rotationDeg }) => rotationDeg);

  expect([Math.min(...angles), Math.max(...angles)]).toEqual([-12, 12]);
});

test('adding stickers one at a time gives the same placements as adding them together', () => {
  const placements = [];
  for (let index = 0; index < 100; index++) placements.push(...createPlacements(placements, 1, 0));

  expect(placements).toEqual(createPlacements([], 100, 0));
});

test('a freed slot is used again', () => {
  const placements = createPlacements([], 10, 0);
  const [freed] = placements.splice(2, 1);

  expect(createPlacements(placements, 1, 50)).toEqual([{ ...freed, placedAt: 50 }]);
});

test('a new sticker avoids one that was placed manually', () => {
  const [first] = createPlacements([], 1, 0);
  const manualPlacement = { ...first, u: first.u - 0.08, v: first.v + 0.1, scale: 1.8 };

  const [next] = createPlacements([manualPlacement], 1, 0);

  expect(getDistance(next, manualPlacement)).toBeGreaterThan(getRadius(manualPlacement));
});

test('the 25th sticker is offset from the one below it', () => {
  const placements = createPlacements([], 25, 0);

  expect(getDistance(placements[24], placements[0])).toBeGreaterThan(0.1);
});

test('a new sticker is on top even if the clock went back', () => {
  const [existing] = createPlacements([], 1, 1000);

  expect(createPlacements([existing], 1, 0)[0].placedAt).toBeGreaterThan(existing.placedAt);
});

test('500 placements are all valid records', () => {
  const placements = createPlacements([], 500, 0);

  expect(placements.filter((placement) => !placementSchema.safeParse(placement).success)).toEqual(
    [],
  );
});

test('a sticker of any size and position clears the lens', () => {
  const unit = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(unit, unit, fc.double({ min: 0.2, max: 2, noNaN: true }), (u, v, scale) => {
      const placement = avoidLens({ face: 'front', u, v, scale, rotationDeg: 0, placedAt: 0 });

      expect(getLensClearance(placement)).toBeGreaterThan(0.84);
    }),
  );
});

test('the body draws the 96 most recently placed stickers, the newest last', () => {
  const stickers = createPlacements([], 100, 0).map((placement) =>
    buildSticker({ cameraId: 'camera', placement }),
  );

  expect(listDrawnStickers([...stickers].reverse())).toEqual(stickers.slice(4));
});
