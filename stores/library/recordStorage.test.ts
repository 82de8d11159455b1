import { buildCamera, buildStickers } from '@/test/builders';
import { createMemoryStorage } from '@/test/memoryStorage';
import { readRecords, serializeChanges } from './recordStorage';

async function createStorageWithStickers(count: number) {
  const { keyValueStorage } = createMemoryStorage();
  const stickers = buildStickers(count, { cameraId: buildCamera().id });
  await keyValueStorage.multiSet(serializeChanges({ stickers }));
  return { keyValueStorage, stickers };
}

test('reads every record of a table that spans several batches', async () => {
  const { keyValueStorage, stickers } = await createStorageWithStickers(501);
  expect((await readRecords(keyValueStorage)).records.stickers).toEqual(stickers);
});

test('never has more than 250 keys pending in multiGet', async () => {
  const { keyValueStorage } = await createStorageWithStickers(501);
  let [pendingKeyCount, maxPendingKeyCount] = [0, 0];
  await readRecords({
    ...keyValueStorage,
    multiGet(keys) {
      pendingKeyCount += keys.length;
      maxPendingKeyCount = Math.max(maxPendingKeyCount, pendingKeyCount);
      return keyValueStorage.multiGet(keys).finally(() => (pendingKeyCount -= keys.length));
    },
  });
  expect(maxPendingKeyCount).toBe(250);
});
