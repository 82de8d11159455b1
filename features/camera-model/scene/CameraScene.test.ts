import { getFaceLocation, LENS } from '@/domain/cameraSurface';
import { encodePng } from '@/imaging/images';
import { buildCamera, buildSticker } from '@/test/builders';
import { drawRectImage } from '@/test/cutoutFixtures';
import { createMemoryStorage } from '@/test/memoryStorage';
import { Orbit } from '../utils/Orbit';
import { CameraScene } from './CameraScene';

const VIEW_SIZE = { width: 400, height: 360 };
const FRONT = { face: 'front', u: 0.25, v: 0.6, rotationDeg: 0, scale: 1, placedAt: 1 };
const BACK = { ...FRONT, face: 'back' };

function encodeThumbnail(opaqueWidth) {
  const rect = { x: 0, y: 0, width: opaqueWidth, height: 64 };
  return encodePng(drawRectImage(rect, { size: { width: 128, height: 64 } }));
}

/** Each seed is a placement, and the opaque width of a 128 × 64 thumbnail or null for no file. */
async function openScene(seeds) {
  const { documentFiles } = createMemoryStorage();
  const orbit = new Orbit(FRONT, false);
  const scene = new CameraScene({ render: jest.fn() }, orbit, documentFiles, jest.fn());
  const camera = buildCamera();
  const stickers = [];
  for (const { placement, opaqueWidth = 128 } of seeds) {
    const sticker = buildSticker({ cameraId: camera.id, placement });
    if (opaqueWidth)
      await documentFiles.writeBytes(sticker.thumbPath, encodeThumbnail(opaqueWidth));
    stickers.push(sticker);
  }
  scene.setAppearance(camera);
  scene.stickers.setStickers(stickers);
  await scene.stickers.waitUntilLoaded();
  const drawUntilIdle = () => {
    let frameCount = 1;
    while (scene.drawFrame(VIEW_SIZE, 1 / 60)) frameCount++;
    return frameCount;
  };
  drawUntilIdle();
  return { scene, orbit, stickers, drawUntilIdle };
}

function startLanding(scene, stickerId, isMotionReduced = false) {
  const request = { stickerId, isMotionReduced, onImpact: jest.fn(), onEnd: jest.fn() };
  scene.setLanding(request);
  return request;
}

test('a decal keeps the aspect ratio of its thumbnail', async () => {
  const { scene, stickers } = await openScene([{ placement: { ...BACK, u: 0.5 } }]);
  const { geometry } = scene.stickers.getEntry(stickers[0].id).decal.mesh;

  geometry.computeBoundingBox();

  const { min, max } = geometry.boundingBox;
  expect((max.x - min.x) / (max.y - min.y)).toBeCloseTo((128 + 32) / (64 + 32));
});

test('a tap finds the topmost of two overlapping stickers', async () => {
  const { scene, stickers } = await openScene([
    { placement: { ...FRONT, placedAt: 2 } },
    { placement: FRONT },
  ]);

  expect(scene.findStickerAt(scene.projectLocation(FRONT))).toBe(stickers[0].id);
});

test('a tap passes through the transparent part of the upper sticker', async () => {
  const { scene, stickers } = await openScene([
    { placement: { ...FRONT, placedAt: 2 }, opaqueWidth: 20 },
    { placement: FRONT },
  ]);

  expect(scene.findStickerAt(scene.projectLocation(FRONT))).toBe(stickers[1].id);
});

test('a tap does not reach a sticker on the far side', async () => {
  const { scene } = await openScene([{ placement: { ...BACK, u: 0.75, scale: 2 } }]);

  expect(scene.findStickerAt(scene.projectLocation(FRONT))).toBeUndefined();
});

test('a tap on the lens finds no sticker', async () => {
  const lensCenter = getFaceLocation('front', LENS);
  const { scene } = await openScene([{ placement: { ...FRONT, u: 0.45, scale: 2 } }]);

  expect(scene.findStickerAt(scene.projectLocation({ ...lensCenter, u: 0.55 }))).toBeUndefined();
});

test('the location under a point projects back to that point', async () => {
  const { scene } = await openScene([]);

  expect(scene.findLocationAt(scene.projectLocation(FRONT))).toEqual({
    isOnBody: true,
    location: { face: 'front', u: expect.closeTo(FRONT.u), v: expect.closeTo(FRONT.v) },
  });
});

test('a point beside the body gives the nearest face', async () => {
  const { scene } = await openScene([]);

  expect(scene.findLocationAt({ x: 0, y: 180 })).toMatchObject({
    isOnBody: false,
    location: { face: 'left' },
  });
});

test('a missing thumbnail leaves the other decals in place', async () => {
  const { scene, stickers } = await openScene([
    { placement: { ...FRONT, placedAt: 2 }, opaqueWidth: null },
    { placement: FRONT },
  ]);

  expect(scene.findStickerAt(scene.projectLocation(FRONT))).toBe(stickers[1].id);
});

test('the decal of a removed sticker is released', async () => {
  const { scene, stickers } = await openScene([{ placement: FRONT }]);
  const onDispose = jest.fn();
  const { material } = scene.stickers.getEntry(stickers[0].id).decal.mesh;
  material.uniforms.map.value.addEventListener('dispose', onDispose);

  scene.stickers.setStickers([]);

  expect(onDispose).toHaveBeenCalledTimes(1);
});

test('a scene that is disposed while loading creates no more decals', async () => {
  const { scene, stickers } = await openScene([{ placement: FRONT }]);
  scene.stickers.setStickers([]);
  scene.stickers.setStickers(stickers);

  scene.dispose();
  await scene.stickers.waitUntilLoaded();

  expect(scene.stickers.group.children).toEqual([]);
});

test('a landing turns to the face of the sticker and leaves it at rest there', async () => {
  const { scene, orbit, stickers, drawUntilIdle } = await openScene([{ placement: BACK }]);

  startLanding(scene, stickers[0].id);
  drawUntilIdle();

  expect(orbit.getFace()).toBe('back');
  expect(scene.stickers.getEntry(stickers[0].id).decal.mesh.scale.x).toBe(1);
});

test.each([false, true])(
  'a landing has one impact and one end when Reduce Motion is %s',
  async (isMotionReduced) => {
    const { scene, stickers, drawUntilIdle } = await openScene([{ placement: FRONT }]);

    const { onImpact, onEnd } = startLanding(scene, stickers[0].id, isMotionReduced);
    drawUntilIdle();

    expect([onImpact.mock.calls.length, onEnd.mock.calls.length]).toEqual([1, 1]);
  },
);

test('the landing of a sticker without a thumbnail ends at once', async () => {
  const { scene, stickers, drawUntilIdle } = await openScene([
    { placement: FRONT, opaqueWidth: null },
  ]);

  const { onEnd } = startLanding(scene, stickers[0].id);

  expect(drawUntilIdle()).toBe(1);
  expect(onEnd).toHaveBeenCalled();
});
