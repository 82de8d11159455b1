import type { Collection, Library, Sticker } from './records';
import {
  compareNewestFirst,
  findLiveRecord,
  listLiveRecords,
  memoizeByIdentity,
  NO_STICKERS,
} from './selectors';

// Sync can leave two live items for one sticker and collection, or a live item of a deleted
// record. The selectors therefore use sets of IDs and check both records.

const MOSAIC_STICKER_COUNT = 4;
const NO_IDS: ReadonlySet<string> = new Set();

const sortCollections = memoizeByIdentity((table: Library['collections']) =>
  listLiveRecords(table).sort(compareNewestFirst),
);

const groupStickerIds = memoizeByIdentity((items: Library['collectionItems']) => {
  const groups = new Map<string, Set<string>>();
  for (const { collectionId, stickerId } of listLiveRecords(items)) {
    groups.set(collectionId, (groups.get(collectionId) ?? new Set<string>()).add(stickerId));
  }
  return groups;
});

const createStickerResolver = memoizeByIdentity((stickers: Library['stickers']) =>
  memoizeByIdentity((stickerIds: ReadonlySet<string>) =>
    [...stickerIds].flatMap((id) => findLiveRecord(stickers, id) ?? []).sort(compareNewestFirst),
  ),
);

/** Live collections, newest first. */
export function selectCollections(library: Library): readonly Collection[] {
  return sortCollections(library.collections);
}

/** The sticker IDs of a collection's live items. They can include IDs of deleted stickers. */
export function selectMemberIds(library: Library, collectionId: string): ReadonlySet<string> {
  return groupStickerIds(library.collectionItems).get(collectionId) ?? NO_IDS;
}

/** Live stickers of a live collection, newest first. */
export function selectCollectionStickers(
  library: Library,
  collectionId: string,
): readonly Sticker[] {
  if (!findLiveRecord(library.collections, collectionId)) return NO_STICKERS;
  return createStickerResolver(library.stickers)(selectMemberIds(library, collectionId));
}

/** Lists the live collections that contain `stickerId`, newest first. */
export function listStickerCollections(library: Library, stickerId: string): Collection[] {
  return selectCollections(library).filter(({ id }) => selectMemberIds(library, id).has(stickerId));
}

/**
 * Lists the newest stickers as a mosaic until a cover is chosen, and then that sticker alone.
 * The newest sticker replaces a cover that was deleted or removed from the collection.
 */
export function listCoverStickers(library: Library, collection: Collection): Sticker[] {
  const stickers = selectCollectionStickers(library, collection.id);
  if (collection.coverStickerId === null) return stickers.slice(0, MOSAIC_STICKER_COUNT);
  const cover = stickers.find((sticker) => sticker.id === collection.coverStickerId);
  return cover ? [cover] : stickers.slice(0, 1);
}
