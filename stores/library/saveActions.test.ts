import { listStickerPaths } from '@/domain/paths';
import { selectStickers } from '@/domain/selectors';
import { DEFAULT_STYLE } from '@/domain/style';
import { buildNewSticker, buildStickerContent, buildStickers } from '@/test/builders';
import { openLibraryWithSticker } from '@/test/openLibraryWithSticker';
import { openTestLibrary } from '@/test/openTestLibrary';

const OUTLINED_STYLE = { ...DEFAULT_STYLE, outlineWidth: 8 };

test('a saved sticker is there after a restart', async () => {
  const { storage, sticker } = await openLibraryWithSticker();

  const { getLibrary } = await openTestLibrary({ storage });

  expect(selectStickers(getLibrary())).toEqual([sticker]);
});

test('the images open after the document directory has moved', async () => {
  const { storage } = await openLibraryWithSticker();
  for (const [uri, bytes] of [...storage.files]) {
    storage.files.delete(uri);
    storage.files.set(uri.replace('documents', 'moved'), bytes);
  }
  const documentFiles = storage.createFileStorage('file:///moved/');

  const { getLibrary } = await openTestLibrary({ storage: { ...storage, documentFiles } });

  const paths = listStickerPaths(selectStickers(getLibrary())[0]);
  expect(await Promise.all(paths.map(documentFiles.hasFile))).toEqual([true, true, true]);
});

test('saving the same draft twice at once makes one sticker', async () => {
  const { store, storage, camera, getLibrary } = await openLibraryWithSticker();
  const input = buildNewSticker(storage, { cameraId: camera.id });

  await Promise.all([store.addSticker(input), store.addSticker(input)]);

  expect(selectStickers(getLibrary())).toHaveLength(2);
});

test('two saves at once cannot both take the last free slot', async () => {
  const { store, storage, camera } = await openLibraryWithSticker();
  const stickers = buildStickers(22, { cameraId: camera.id });
  await store.runTransaction(({ commitChanges }) => commitChanges({ stickers }));
  const saveSticker = () => store.addSticker(buildNewSticker(storage, { cameraId: camera.id }));

  const results = await Promise.all([saveSticker(), saveSticker()]);

  expect(results.map(({ status }) => status)).toEqual(['done', 'blocked']);
});

test.each([0, 2000])('a save writes two keys beside %d other stickers', async (stickerCount) => {
  const { store, storage, camera } = await openLibraryWithSticker({ isPro: true });
  const stickers = buildStickers(stickerCount, { cameraId: camera.id });
  await store.runTransaction(({ commitChanges }) => commitChanges({ stickers }));
  const multiSet = jest.spyOn(storage.keyValueStorage, 'multiSet');

  await store.addSticker(buildNewSticker(storage, { cameraId: camera.id }));

  expect(multiSet.mock.calls.map(([entries]) => entries.length)).toEqual([2]);
});

test('a free user cannot save Pro styling', async () => {
  const { store, storage, camera } = await openLibraryWithSticker();

  const input = buildNewSticker(storage, { cameraId: camera.id, style: OUTLINED_STYLE });

  expect(await store.addSticker(input)).toEqual({
    status: 'blocked',
    violation: { kind: 'proStyle' },
  });
});

test('a free user cannot add Pro styling in an edit', async () => {
  const { store, sticker } = await openLibraryWithSticker();

  const result = await store.editSticker(
    sticker.id,
    buildStickerContent({ style: OUTLINED_STYLE }),
  );

  expect(result).toEqual({ status: 'blocked', violation: { kind: 'proStyle' } });
});

test('a save that fails at its record leaves no files behind', async () => {
  const { store, storage, camera, listDocumentUris } = await openLibraryWithSticker();
  const urisBefore = listDocumentUris();
  jest.spyOn(storage.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk is full'));

  const save = store.addSticker(buildNewSticker(storage, { cameraId: camera.id }));

  await expect(save).rejects.toThrow('disk is full');
  expect(listDocumentUris()).toEqual(urisBefore);
});

test('an edit keeps the date, camera and placement', async () => {
  const { store, sticker, getLibrary } = await openLibraryWithSticker({ isPro: true });
  const { createdAt, cameraId, placement } = sticker;

  await store.editSticker(sticker.id, buildStickerContent({ style: OUTLINED_STYLE }));

  expect(selectStickers(getLibrary())).toMatchObject([
    { createdAt, cameraId, placement, style: OUTLINED_STYLE },
  ]);
});

test('an edit removes the previous files', async () => {
  const { store, storage, sticker } = await openLibraryWithSticker();

  await store.editSticker(sticker.id, buildStickerContent());

  const paths = listStickerPaths(sticker);
  expect(await Promise.all(paths.map(storage.documentFiles.hasFile))).toEqual([
    false,
    false,
    false,
  ]);
});
