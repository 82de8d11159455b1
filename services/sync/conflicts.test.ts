import { selectCollectionStickers } from '@/domain/collections';
import { listStickerPaths } from '@/domain/paths';
import { selectCameras, selectStickers } from '@/domain/selectors';
import { buildStickerContent } from '@/test/builders';
import { createTestCloud, openSyncDevice, syncInOrder } from '@/test/sync/syncDevice';

const DAY_MS = 86_400_000;
const POSITION = { face: 'back', u: 0.5, v: 0.5, rotationDeg: 0, scale: 1 };

/** Two devices that share one sticker. Their common clock advances on each reading. */
async function openSyncedPair({ clockSkewOfB = 0 } = {}) {
  let time = Date.UTC(2027, 0, 8);
  const cloud = createTestCloud();
  const a = await openSyncDevice(cloud, { getTime: () => (time += 10) });
  const b = await openSyncDevice(cloud, { getTime: () => (time += 10) + clockSkewOfB });
  const sticker = await a.addSticker();
  await syncInOrder(a, b);
  return { cloud, a, b, sticker };
}

const listCameraIds = (device) => selectCameras(device.getLibrary()).map(({ id }) => id);
const getPhoto = (device, sticker) => device.getLibrary().sourcePhotos.get(sticker.sourcePhotoId);
const hasImages = async (device, sticker) =>
  (await Promise.all(listStickerPaths(sticker).map(device.files.hasFile))).every(Boolean);

describe('the default camera', () => {
  test('two fresh installs keep one camera each and upload nothing', async () => {
    const cloud = createTestCloud();
    const [a, b] = [await openSyncDevice(cloud), await openSyncDevice(cloud)];

    await syncInOrder(a, b, a);

    expect([listCameraIds(a).length, listCameraIds(b).length]).toEqual([1, 1]);
    expect(await cloud.listNames()).toEqual([]);
  });

  test('an unused one is deleted when other cameras are pulled', async () => {
    const { b, sticker } = await openSyncedPair();

    expect(listCameraIds(b)).toEqual([sticker.cameraId]);
  });

  test('a renamed one stays', async () => {
    const { cloud } = await openSyncedPair();
    const c = await openSyncDevice(cloud);
    await c.store.renameCamera(listCameraIds(c)[0], 'Mine');

    await c.syncChanges();

    expect(listCameraIds(c)).toHaveLength(2);
  });

  test('a new one appears when two devices delete the last two cameras', async () => {
    const { a, b } = await openSyncedPair();
    await a.store.addCamera();
    await syncInOrder(a, b);
    await a.store.deleteCamera(listCameraIds(a)[0]);
    await b.store.deleteCamera(listCameraIds(b)[1]);

    await syncInOrder(a, b, a);

    expect([listCameraIds(a).length, listCameraIds(b).length]).toEqual([1, 1]);
  });
});

test.each(['aba', 'bab'])('a deletion wins over a later offline edit (order %s)', async (order) => {
  const { a, b, sticker } = await openSyncedPair();
  await a.store.deleteStickers([sticker.id]);
  await b.store.editSticker(sticker.id, buildStickerContent());

  await syncInOrder(...[...order, ...order].map((name) => ({ a, b })[name]));

  expect([selectStickers(a.getLibrary()), selectStickers(b.getLibrary())]).toEqual([[], []]);
});

test('a sticker that is removed from a collection and added again is in it everywhere', async () => {
  const { a, b, sticker } = await openSyncedPair();
  const collection = await a.store.createCollection('Pets', [sticker.id]);
  await syncInOrder(a, b);
  await a.store.removeFromCollection(collection.id, [sticker.id]);
  await syncInOrder(a, b);
  await b.store.addToCollection(collection.id, [sticker.id]);

  await syncInOrder(b, a, b);

  for (const device of [a, b]) {
    expect(selectCollectionStickers(device.getLibrary(), collection.id)).toEqual([sticker]);
  }
});

test('deleting one of two stickers of a photo keeps the original on every device', async () => {
  const { cloud, a, b, sticker } = await openSyncedPair();
  const sourcePhoto = getPhoto(a, sticker);
  await a.addSticker({ sourcePhoto });
  await syncInOrder(a, b);
  await a.store.deleteStickers([sticker.id]);
  const c = await openSyncDevice(cloud);

  await syncInOrder(a, b, c);

  for (const { files } of [a, b, c]) expect(await files.hasFile(sourcePhoto.localPath)).toBe(true);
});

test('a photo that was deleted everywhere else returns with an offline sticker of it', async () => {
  const { a, b, sticker } = await openSyncedPair();
  const sourcePhoto = getPhoto(b, sticker);
  await b.addSticker({ sourcePhoto });
  await a.store.deleteStickers([sticker.id]);

  await syncInOrder(a, b, a);

  expect(await a.files.hasFile(sourcePhoto.localPath)).toBe(true);
});

test('an edit of a pulled record wins although the clock is a day behind', async () => {
  const { a, b, sticker } = await openSyncedPair({ clockSkewOfB: -DAY_MS });
  await b.store.placeSticker(sticker.id, POSITION);

  await syncInOrder(b, a);

  expect(a.getSticker(sticker.id).placement).toMatchObject(POSITION);
});

test('a placement that wins over an image edit brings its images back', async () => {
  const { a, b, sticker } = await openSyncedPair();
  await a.store.editSticker(sticker.id, buildStickerContent());
  await a.syncChanges();
  await b.store.placeSticker(sticker.id, POSITION);

  await syncInOrder(b, a);

  expect(a.getSticker(sticker.id)).toMatchObject({ pngPath: sticker.pngPath, placement: POSITION });
  expect(await hasImages(a, sticker)).toBe(true);
});

test('images that are deleted while their placement is uploaded return with the next sync', async () => {
  const { a, b, sticker } = await openSyncedPair();
  await a.store.editSticker(sticker.id, buildStickerContent());
  await b.store.placeSticker(sticker.id, POSITION);
  await b.service.pullChanges();
  await a.syncChanges();
  await b.service.pushChanges();

  await syncInOrder(a, b, a);

  expect(a.getSticker(sticker.id).placement).toMatchObject(POSITION);
  expect(await hasImages(a, sticker)).toBe(true);
});

test('a winning placement whose images are lost takes those of the image edit', async () => {
  const { cloud, a, b, sticker } = await openSyncedPair();
  await a.store.editSticker(sticker.id, buildStickerContent());
  await a.syncChanges();
  const { pngPath } = a.getSticker(sticker.id);
  await b.store.placeSticker(sticker.id, POSITION);
  await b.files.removeFile(sticker.pngPath);
  const restartedB = await openSyncDevice(cloud, { storage: b.storage });

  await syncInOrder(restartedB, a);

  expect(a.getSticker(sticker.id)).toMatchObject({ pngPath, placement: POSITION });
  expect(await hasImages(restartedB, a.getSticker(sticker.id))).toBe(true);
});

test('a sticker made offline on a deleted camera moves to the first remaining one', async () => {
  const { a, b, sticker } = await openSyncedPair();
  const { value: remainingCamera } = await a.store.addCamera();
  await a.store.deleteCamera(sticker.cameraId);
  const { id } = await b.addSticker();

  await syncInOrder(a, b, a);

  for (const device of [a, b]) {
    expect(selectStickers(device.getLibrary())).toMatchObject([
      { id, cameraId: remainingCamera.id },
    ]);
  }
});

test('an edit made during a pull is not overwritten by it', async () => {
  const { a, b, sticker } = await openSyncedPair();
  await a.store.editSticker(sticker.id, buildStickerContent());
  await a.syncChanges();
  let downloadCount = 0;
  b.onCloudCall = (method) =>
    method === 'downloadObject' &&
    ++downloadCount === 2 &&
    b.store.placeSticker(sticker.id, POSITION);

  await b.syncChanges();

  expect(b.getSticker(sticker.id).placement).toMatchObject(POSITION);
});
