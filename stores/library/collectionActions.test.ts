import { selectCollections, selectCollectionStickers } from '@/domain/collections';
import { listLiveRecords, selectCameras, selectStickers } from '@/domain/selectors';
import { buildCollectionItems, buildStickers } from '@/test/builders';
import { openTestLibrary } from '@/test/openTestLibrary';

/** Opens a library with three stickers, the first of which is in a collection. */
async function openLibraryWithCollection() {
  const { store, storage, getLibrary } = await openTestLibrary();
  const stickers = buildStickers(3, { cameraId: selectCameras(getLibrary())[0].id });
  await store.runTransaction(({ commitChanges }) => commitChanges({ stickers }));
  const stickerIds = stickers.map((sticker) => sticker.id);
  const collection = await store.createCollection('Pets', [stickerIds[0]]);
  const listMembers = () => selectCollectionStickers(getLibrary(), collection.id);
  const listLiveItems = () => listLiveRecords(getLibrary().collectionItems);
  return {
    store,
    storage,
    getLibrary,
    stickers,
    stickerIds,
    collection,
    listMembers,
    listLiveItems,
  };
}

test('keeps a collection, its name, cover and stickers after a restart', async () => {
  const { store, storage, collection, stickers } = await openLibraryWithCollection();
  await store.renameCollection(collection.id, '  Cats ');
  await store.setCollectionCover(collection.id, stickers[0].id);
  const library = (await openTestLibrary({ storage })).getLibrary();
  expect(selectCollections(library)).toMatchObject([
    { name: 'Cats', coverStickerId: stickers[0].id },
  ]);
  expect(selectCollectionStickers(library, collection.id)).toEqual([stickers[0]]);
});

test.each([' ', 'a'.repeat(41)])('rejects the name %p', async (name) => {
  const { store, collection } = await openLibraryWithCollection();
  await expect(store.createCollection(name)).rejects.toThrow(RangeError);
  await expect(store.renameCollection(collection.id, name)).rejects.toThrow(RangeError);
});

test('adds only the stickers that are not in the collection yet', async () => {
  const { store, collection, stickerIds, listLiveItems } = await openLibraryWithCollection();
  expect(await store.addToCollection(collection.id, [...stickerIds, ...stickerIds])).toBe(2);
  expect(listLiveItems()).toHaveLength(3);
});

test('does not add a deleted sticker', async () => {
  const { store, collection, stickerIds } = await openLibraryWithCollection();
  await store.deleteStickers([stickerIds[1]]);
  expect(await store.addToCollection(collection.id, [stickerIds[1]])).toBe(0);
});

test('adds no sticker when the write fails', async () => {
  const { store, storage, collection, stickerIds, listMembers } = await openLibraryWithCollection();
  storage.failWrites('Write failed.');
  await expect(store.addToCollection(collection.id, stickerIds)).rejects.toThrow('Write failed.');
  expect(listMembers()).toHaveLength(1);
});

test('removes every item of a sticker that two devices added', async () => {
  const { store, collection, stickers, listLiveItems } = await openLibraryWithCollection();
  const collectionItems = buildCollectionItems(collection, [stickers[0]]);
  await store.runTransaction(({ commitChanges }) => commitChanges({ collectionItems }));
  await store.removeFromCollection(collection.id, [stickers[0].id]);
  expect(listLiveItems()).toEqual([]);
});

test('leaves a removed sticker in its other collections', async () => {
  const { store, collection, stickerIds, listLiveItems } = await openLibraryWithCollection();
  const otherCollection = await store.createCollection('Other', [stickerIds[0]]);
  await store.removeFromCollection(collection.id, stickerIds);
  expect(listLiveItems()).toMatchObject([{ collectionId: otherCollection.id }]);
});

test('adds a removed sticker again under a new item ID', async () => {
  const { store, collection, stickerIds, listLiveItems } = await openLibraryWithCollection();
  const [firstItem] = listLiveItems();
  await store.removeFromCollection(collection.id, [stickerIds[0]]);
  await store.addToCollection(collection.id, [stickerIds[0]]);
  expect(listLiveItems()[0].id).not.toBe(firstItem.id);
});

test('deletes a collection and its items, and keeps its stickers', async () => {
  const { store, collection, getLibrary, listLiveItems } = await openLibraryWithCollection();
  await store.deleteCollection(collection.id);
  expect(selectCollections(getLibrary())).toEqual([]);
  expect(listLiveItems()).toEqual([]);
  expect(selectStickers(getLibrary())).toHaveLength(3);
});

test('deletes the items of a deleted camera’s stickers', async () => {
  const { store, stickers, getLibrary } = await openLibraryWithCollection();
  await store.deleteCamera(stickers[0].cameraId);
  expect([...getLibrary().collectionItems.values()]).toMatchObject([{ deleted: true }]);
});
