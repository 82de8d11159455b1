import { selectCameras } from '@/domain/selectors';
import { buildCamera, buildSticker } from '@/test/builders';
import { createMemoryStorage } from '@/test/memoryStorage';
import { openTestLibrary } from '@/test/openTestLibrary';
import { createLibraryDatabase } from './libraryDatabase';
import { getRecordKey, serializeChanges } from './recordStorage';

async function openWithCorruptCamera() {
  const storage = createMemoryStorage();
  const [validCamera, corruptCamera] = [buildCamera(), buildCamera()];
  const corruptKey = getRecordKey('cameras', corruptCamera.id);
  await storage.keyValueStorage.multiSet(serializeChanges({ cameras: [validCamera] }));
  storage.values.set(corruptKey, '{"id":');
  return { ...(await openTestLibrary({ storage })), validCamera, corruptCamera, corruptKey };
}

test('the other records load when one is corrupt', async () => {
  const { getLibrary, validCamera } = await openWithCorruptCamera();

  expect(selectCameras(getLibrary())).toEqual([validCamera]);
});

test('a corrupt record is reported', async () => {
  const { store, corruptKey } = await openWithCorruptCamera();

  expect(store.getState().unreadableKeys).toEqual([corruptKey]);
});

test('a corrupt record is never overwritten', async () => {
  const { store, storage, corruptCamera, corruptKey } = await openWithCorruptCamera();

  const write = store.runTransaction(({ commitChanges }) =>
    commitChanges({ cameras: [corruptCamera] }),
  );

  await expect(write).rejects.toThrow(corruptKey);
  expect(storage.values.get(corruptKey)).toBe('{"id":');
});

test('a record with a path outside its directory is unreadable', async () => {
  const storage = createMemoryStorage();
  const sticker = buildSticker({ cameraId: buildCamera().id, pngPath: 'stickers/../secret.png' });
  await storage.keyValueStorage.multiSet(serializeChanges({ stickers: [sticker] }));

  const { store } = await openTestLibrary({ storage });

  expect(store.getState().unreadableKeys).toEqual([getRecordKey('stickers', sticker.id)]);
});

test('no transaction runs after a failed load', async () => {
  const { keyValueStorage } = createMemoryStorage();
  jest.spyOn(keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('EIO'));
  const database = createLibraryDatabase(keyValueStorage);
  await database.loadRecords().catch(() => undefined);

  await expect(database.runTransaction(async () => undefined)).rejects.toThrow('loadRecords');
});

test('a failed write leaves the published records unchanged', async () => {
  const { store, storage, getLibrary } = await openTestLibrary();
  const libraryBefore = getLibrary();
  storage.failWrites('ENOSPC');

  await expect(store.addCamera()).rejects.toThrow('ENOSPC');

  expect(getLibrary()).toBe(libraryBefore);
});
