import { buildNewSticker } from '@/test/builders';
import { openLibraryWithSticker } from '@/test/openLibraryWithSticker';
import { openTestLibrary } from '@/test/openTestLibrary';

const ORPHAN_PATH = 'stickers/orphan.png';

async function isKeptByCleanup(storage, path) {
  await storage.documentFiles.writeBytes(path, Uint8Array.of(1));
  const { store } = await openTestLibrary({ storage });
  await store.removeUnreferencedFiles();
  return storage.documentFiles.hasFile(path);
}

test('an unreferenced file is removed', async () => {
  const { storage } = await openLibraryWithSticker();

  expect(await isKeptByCleanup(storage, ORPHAN_PATH)).toBe(false);
});

test('referenced files are kept', async () => {
  const { store, listDocumentUris } = await openLibraryWithSticker();

  await store.removeUnreferencedFiles();

  expect(listDocumentUris()).toHaveLength(4);
});

test('the files of a draft are kept', async () => {
  const { storage } = await openLibraryWithSticker();

  expect(await isKeptByCleanup(storage, 'drafts/any/source.jpg')).toBe(true);
});

test('no file is removed when there are no sticker records', async () => {
  const { storage } = await openTestLibrary();

  expect(await isKeptByCleanup(storage, ORPHAN_PATH)).toBe(true);
});

test('no file is removed when a record is unreadable', async () => {
  const { storage } = await openLibraryWithSticker();
  storage.values.set('v1/stickers/corrupt', 'not JSON');

  expect(await isKeptByCleanup(storage, ORPHAN_PATH)).toBe(true);
});

test('with sync off, a deleted sticker loses its files at once', async () => {
  const { store, sticker, listDocumentUris } = await openLibraryWithSticker();

  await store.deleteStickers([sticker.id]);

  expect(listDocumentUris()).toEqual([]);
});

test('with sync on, a deleted sticker keeps its files', async () => {
  const { store, sticker, listDocumentUris } = await openLibraryWithSticker({
    isSyncEnabled: true,
  });

  await store.deleteStickers([sticker.id]);
  await store.removeUnreferencedFiles();

  expect(listDocumentUris()).toHaveLength(4);
});

test('a photo stays while another sticker uses it', async () => {
  const { store, storage, camera, sticker, sourcePhoto } = await openLibraryWithSticker();
  await store.addSticker(buildNewSticker(storage, { cameraId: camera.id, sourcePhoto }));

  await store.deleteStickers([sticker.id]);

  expect(await storage.documentFiles.hasFile(sourcePhoto.localPath)).toBe(true);
});
