import { listStickerPaths } from '@/domain/paths';
import { selectCameras } from '@/domain/selectors';
import { getRecordKey } from '@/stores/library/recordStorage';
import { buildCamera, buildSticker } from '@/test/builders';
import { createTestCloud, openSyncDevice, syncInOrder } from '@/test/sync/syncDevice';
import { failCalls, listStickerIds, recordCalls, syncRenames } from '@/test/sync/syncSteps';
import { CloudError } from './cloud/CloudStore';
import { MAX_BATCH_COUNT } from './engine/cloudCleanup';
import { NewerFormatError } from './SyncService';

let cloud, a, b, sticker;

beforeEach(async () => {
  cloud = createTestCloud();
  [a, b] = [await openSyncDevice(cloud), await openSyncDevice(cloud)];
  sticker = await a.addSticker();
});

const restartDevice = ({ storage }) => openSyncDevice(cloud, { storage });

describe('transfers', () => {
  test('a sticker arrives with its mask, image, thumbnail and original photo', async () => {
    await syncInOrder(a, b);

    const { localPath } = a.getLibrary().sourcePhotos.get(sticker.sourcePhotoId);
    expect(b.getSticker(sticker.id)).toEqual(sticker);
    for (const path of [...listStickerPaths(sticker), localPath]) {
      expect(await b.files.readBytes(path)).toEqual(await a.files.readBytes(path));
    }
  });

  test('a sticker whose image is not in the cloud does not appear until it is', async () => {
    await a.syncChanges();
    await cloud.eraseObjects(`file.${sticker.id}.${sticker.updatedAt}.stickers`);
    await b.syncChanges();
    expect(listStickerIds(b)).toEqual([]);

    await syncInOrder(a, b);

    expect(listStickerIds(b)).toEqual([sticker.id]);
  });

  test('an idle sync makes two calls, also after a restart', async () => {
    await a.syncChanges();
    const restartedDevice = await restartDevice(a);
    const methods = recordCalls(restartedDevice);

    await restartedDevice.syncChanges();

    expect(methods).toEqual(['getAccountId', 'listChanges']);
  });

  test('a rename uploads one batch and no image', async () => {
    await a.syncChanges();
    const methods = recordCalls(a);

    await syncRenames(a, 1);

    expect(methods).toEqual(['getAccountId', 'listChanges', 'uploadObject']);
  });

  test('an interrupted upload resumes after a restart without repeating a file', async () => {
    failCalls(a, 'uploadObject', 'offline', 3);
    await expect(a.syncChanges()).rejects.toThrow('offline');

    await (await restartDevice(a)).syncChanges();

    expect(await cloud.listNames('file.')).toHaveLength(4);
  });

  test('an interrupted download resumes after a restart without repeating a file', async () => {
    await a.syncChanges();
    const objectCount = (await cloud.listNames()).length;
    failCalls(b, 'downloadObject', 'offline', objectCount - 1);
    await expect(b.syncChanges()).rejects.toThrow('offline');
    const restartedDevice = await restartDevice(b);
    const methods = recordCalls(restartedDevice);

    await restartedDevice.service.pullChanges();

    expect(methods).toEqual(['listChanges', 'downloadObject']);
  });

  test('a file that is missing locally is downloaded again', async () => {
    await a.syncChanges();
    await a.files.removeFile(sticker.pngPath);

    await (await restartDevice(a)).syncChanges();

    expect(await a.files.hasFile(sticker.pngPath)).toBe(true);
  });

  test('a sticker whose image is lost does not block the others', async () => {
    await a.files.removeFile(sticker.pngPath);
    const intactSticker = await a.addSticker();

    await syncInOrder(a, b);

    expect(listStickerIds(b)).toEqual([intactSticker.id]);
  });

  test('a sticker without its original photo still syncs', async () => {
    await a.files.removeFile(a.getLibrary().sourcePhotos.get(sticker.sourcePhotoId).localPath);

    await syncInOrder(a, b);

    expect(listStickerIds(b)).toEqual([sticker.id]);
  });

  test('an expired cursor causes a new listing and no new upload', async () => {
    await a.syncChanges();
    const expectedNames = await cloud.listNames();
    const errors = [new CloudError('cursorExpired', 'Expired.')];
    a.onCloudCall = (method) =>
      method === 'listChanges' && errors.length && Promise.reject(errors.pop());

    await a.syncChanges();

    expect(await cloud.listNames()).toEqual(expectedNames);
  });

  test('waiting changes are still counted after a restart', async () => {
    await a.syncChanges();
    await a.addSticker();

    expect(await (await restartDevice(a)).service.getStatus()).toMatchObject({ pendingCount: 1 });
  });
});

describe('validation', () => {
  test.each([
    ['a missing field', () => ({ width: undefined })],
    ['a path outside its directory', () => ({ pngPath: 'stickers/../drafts/photo.png' })],
    ["another sticker's file", () => ({ pngPath: sticker.pngPath })],
  ])(
    'a sticker with %s is skipped and reported, and its batch applies',
    async (_title, getFields) => {
      const camera = buildCamera();
      const stickers = [buildSticker({ cameraId: camera.id, deleted: true, ...getFields() })];
      await cloud.addBatch({ formatVersion: 1, records: { cameras: [camera], stickers } });

      await a.syncChanges();

      expect([...a.getLibrary().stickers.keys()]).toEqual([sticker.id]);
      expect(selectCameras(a.getLibrary())).toContainEqual(camera);
      expect(await a.service.getStatus()).toMatchObject({ skippedCount: 1 });
    },
  );

  test('a batch that is not JSON is reported and survives compaction', async () => {
    await cloud.addBatch('{"formatVer');

    await syncRenames(a, MAX_BATCH_COUNT + 1);

    expect(await a.service.getStatus()).toEqual({ pendingCount: 0, skippedCount: 1 });
    expect(await cloud.listNames('batch.foreign')).toHaveLength(1);
  });

  test('a newer format stops the sync and leaves the cloud intact', async () => {
    await cloud.addBatch({ formatVersion: 2 });

    await expect(a.syncChanges()).rejects.toThrow(NewerFormatError);

    expect(await cloud.listNames()).toEqual(['batch.foreign.json']);
  });

  test('an unreadable local record is not overwritten and does not block the others', async () => {
    const readableSticker = await a.addSticker();
    const key = getRecordKey('stickers', sticker.id);
    b.storage.values.set(key, 'corrupt');
    const restartedDevice = await restartDevice(b);

    await syncInOrder(a, restartedDevice);

    expect(b.storage.values.get(key)).toBe('corrupt');
    expect(listStickerIds(restartedDevice)).toEqual([readableSticker.id]);
  });
});
