import { buildCamera, buildStickerContent } from '@/test/builders';
import { createTestCloud, openSyncDevice, syncInOrder } from '@/test/sync/syncDevice';
import { failCalls, listStickerIds, recordCalls, syncRenames } from '@/test/sync/syncSteps';
import { CloudError } from '../cloud/CloudStore';
import { MAX_BATCH_COUNT } from './cloudCleanup';

let cloud, a, b, sticker;

beforeEach(async () => {
  cloud = createTestCloud();
  [a, b] = [await openSyncDevice(cloud), await openSyncDevice(cloud)];
  sticker = await a.addSticker();
});

test("a deleted sticker's local files stay until its deletion is uploaded", async () => {
  await a.syncChanges();
  await a.store.deleteStickers([sticker.id]);
  failCalls(a, 'uploadObject', 'offline');

  await expect(a.syncChanges()).rejects.toThrow('offline');

  expect(await a.files.hasFile(sticker.pngPath)).toBe(true);
});

test("a deleted sticker's files go from both devices and the cloud", async () => {
  await syncInOrder(a, b);
  await a.store.deleteStickers([sticker.id]);

  await syncInOrder(a, b);

  expect(await cloud.listNames('file.')).toEqual([]);
  for (const { storage } of [a, b]) {
    expect([...storage.files.keys()].filter((uri) => /documents.*(png|jpg)$/.test(uri))).toEqual(
      [],
    );
  }
});

test('an edit replaces the previous images on the other device and in the cloud', async () => {
  await syncInOrder(a, b);
  await a.store.editSticker(sticker.id, buildStickerContent());

  await syncInOrder(a, b);

  expect(await b.files.listFiles('stickers')).toEqual([a.getSticker(sticker.id).pngPath]);
  expect(await cloud.listNames('file.')).toHaveLength(4);
});

test("the files of another device's unfinished upload stay", async () => {
  await syncInOrder(a, b);
  await b.store.editSticker(sticker.id, buildStickerContent());
  failCalls(b, 'uploadObject', 'offline', 2);
  await expect(b.syncChanges()).rejects.toThrow('offline');

  await a.syncChanges();

  expect(await cloud.listNames('file.')).toHaveLength(6);
});

test('a deletion frees a full cloud, and is then uploaded', async () => {
  await syncInOrder(a, b);
  const capacity = (await cloud.listNames()).length;
  a.onCloudCall = async (method) => {
    const isFull = (await cloud.listNames()).length >= capacity;
    if (method === 'uploadObject' && isFull) throw new CloudError('quotaFull', 'Full.');
  };
  await a.store.deleteStickers([sticker.id]);

  await syncInOrder(a, b);

  expect(listStickerIds(b)).toEqual([]);
});

test('compaction replaces the batches with one that keeps their deletions', async () => {
  await syncInOrder(a, b);
  await syncRenames(a, MAX_BATCH_COUNT - (await cloud.listNames('batch.')).length);
  await a.store.deleteStickers([sticker.id]);
  await a.syncChanges();

  await b.service.pullChanges();

  expect(await cloud.listNames('batch.')).toHaveLength(1);
  expect(listStickerIds(b)).toEqual([]);
});

test('a few edits do not rewrite the batch of a large library', async () => {
  const cameras = Array.from({ length: 100 }, () => buildCamera());
  await cloud.addBatch({ formatVersion: 1, records: { cameras } });

  await syncRenames(a, MAX_BATCH_COUNT);

  expect((await cloud.listNames('batch.')).length).toBeLessThan(MAX_BATCH_COUNT);
  expect(await cloud.listNames('batch.foreign')).toHaveLength(1);
});

test('two devices that compact at the same time lose no record', async () => {
  await syncInOrder(a, b);
  await syncRenames(a, MAX_BATCH_COUNT - (await cloud.listNames('batch.')).length);
  await b.syncChanges();
  const newStickers = [await a.addSticker(), await b.addSticker()];
  await a.store.addCamera();
  await b.store.addCamera();
  const methodLists = [recordCalls(a), recordCalls(b)];

  await Promise.all([a.syncChanges(), b.syncChanges()]);

  const newDevice = await openSyncDevice(cloud);
  await newDevice.service.pullChanges();
  for (const methods of methodLists) expect(methods).toContain('deleteObject');
  expect(listStickerIds(newDevice).sort()).toEqual(
    [sticker, ...newStickers].map(({ id }) => id).sort(),
  );
});

test('a pull completes when another device compacts the batches that it has listed', async () => {
  await a.syncChanges();
  let compaction;
  b.onCloudCall = (method) =>
    method === 'downloadObject' && (compaction ??= syncRenames(a, MAX_BATCH_COUNT));

  await b.service.pullChanges();

  expect(listStickerIds(b)).toEqual([sticker.id]);
});

test('an emptied cloud deletes nothing and is filled again', async () => {
  await a.syncChanges();
  await cloud.eraseObjects();

  await syncInOrder(a, b);

  expect([listStickerIds(a), listStickerIds(b)]).toEqual([[sticker.id], [sticker.id]]);
});
