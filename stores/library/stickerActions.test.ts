import { selectCameraStickers } from '@/domain/selectors';
import { buildCamera, buildNewSticker, buildStickers } from '@/test/builders';
import { openLibraryWithSticker } from '@/test/openLibraryWithSticker';

async function openWithTargetCamera(targetStickerCount) {
  const context = await openLibraryWithSticker();
  const target = buildCamera({ sortIndex: 1 });
  const stickers = buildStickers(targetStickerCount, { cameraId: target.id });
  await context.store.runTransaction(({ commitChanges }) =>
    commitChanges({ cameras: [target], stickers }),
  );
  return { ...context, target, targetStickers: stickers };
}

test('a moved sticker is on the target camera', async () => {
  const { store, sticker, target, getLibrary } = await openWithTargetCamera(0);

  await store.moveStickers([sticker.id], target.id);

  expect(selectCameraStickers(getLibrary(), target.id)).toMatchObject([{ id: sticker.id }]);
});

test('a move does not shift the stickers of the target camera', async () => {
  const { store, sticker, target, targetStickers, getLibrary } = await openWithTargetCamera(2);

  await store.moveStickers([sticker.id], target.id);

  expect(targetStickers.map(({ id }) => getLibrary().stickers.get(id))).toEqual(targetStickers);
});

test('a move into a full camera changes nothing', async () => {
  const { store, sticker, target, getLibrary } = await openWithTargetCamera(24);
  const libraryBefore = getLibrary();

  expect(await store.moveStickers([sticker.id], target.id)).toMatchObject({ status: 'blocked' });
  expect(getLibrary()).toBe(libraryBefore);
});

test('placing a sticker brings it above the others', async () => {
  const { store, storage, camera, sticker, getLibrary } = await openLibraryWithSticker();
  const { value: newer } = await store.addSticker(
    buildNewSticker(storage, { cameraId: camera.id }),
  );

  await store.placeSticker(sticker.id, { face: 'back', u: 0.5, v: 0.5, rotationDeg: 0, scale: 1 });

  const { placement } = getLibrary().stickers.get(sticker.id);
  expect(placement.placedAt).toBeGreaterThan(newer.placement.placedAt);
});
