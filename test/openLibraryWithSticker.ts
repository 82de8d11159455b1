import { selectCameras, selectStickers } from '@/domain/selectors';
import { buildNewSticker } from './builders';
import { openTestLibrary } from './openTestLibrary';

/** Opens a library whose default camera has one saved sticker. */
export async function openLibraryWithSticker(options?: Parameters<typeof openTestLibrary>[0]) {
  const opened = await openTestLibrary(options);
  const [camera] = selectCameras(opened.getLibrary());
  const input = buildNewSticker(opened.storage, { cameraId: camera.id });
  await opened.store.addSticker(input);
  const [sticker] = selectStickers(opened.getLibrary());
  const listDocumentUris = () =>
    [...opened.storage.files.keys()].filter((uri) => uri.startsWith('file:///documents/')).sort();
  return { ...opened, camera, sticker, sourcePhoto: input.sourcePhoto, listDocumentUris };
}
