import { markDeleted } from './changes';
import { listStickerPaths } from './paths';
import type { Library, RecordChanges, Sticker } from './records';
import { listLiveRecords } from './selectors';

/** Returns tombstones for `stickers` and for their collection items. */
export function planStickerDeletion(
  library: Library,
  stickers: readonly Sticker[],
  now: number,
): RecordChanges {
  const stickerIds = new Set(stickers.map((sticker) => sticker.id));
  const items = listLiveRecords(library.collectionItems).filter((item) =>
    stickerIds.has(item.stickerId),
  );
  return {
    stickers: stickers.map((sticker) => markDeleted(sticker, now)),
    collectionItems: items.map((item) => markDeleted(item, now)),
  };
}

/** Lists the image files and the source photo of each sticker. */
export function listReferencedPaths(library: Library, stickers: Iterable<Sticker>): Set<string> {
  const paths = new Set<string>();
  for (const sticker of stickers) {
    for (const path of listStickerPaths(sticker)) paths.add(path);
    const photo = library.sourcePhotos.get(sticker.sourcePhotoId);
    if (photo) paths.add(photo.localPath);
  }
  return paths;
}

/** Lists the files of `deletedStickers`, except a photo that a live sticker still uses. */
export function listRemovablePaths(
  library: Library,
  deletedStickers: readonly Sticker[],
): string[] {
  const paths = listReferencedPaths(library, deletedStickers);
  const photoIds = new Set(deletedStickers.map((sticker) => sticker.sourcePhotoId));
  const stickersSharingPhotos = listLiveRecords(library.stickers).filter((sticker) =>
    photoIds.has(sticker.sourcePhotoId),
  );
  const retainedPaths = listReferencedPaths(library, stickersSharingPhotos);
  return [...paths].filter((path) => !retainedPaths.has(path));
}
