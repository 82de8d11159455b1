import { markDeleted, reviseRecord } from '@/domain/changes';
import { selectMemberIds } from '@/domain/collections';
import { createId } from '@/domain/ids';
import type { Collection, CollectionItem, Library } from '@/domain/records';
import { findLiveRecord, listLiveRecords, requireLiveRecord } from '@/domain/selectors';
import { MAX_COLLECTION_NAME_LENGTH, parseName } from '@/domain/text';
import type { LibraryContext } from './libraryDatabase';

/** Returns an item for each live sticker of `stickerIds` that is not in the collection yet. */
function createItems(
  library: Library,
  collectionId: string,
  stickerIds: readonly string[],
  now: number,
): CollectionItem[] {
  const memberIds = selectMemberIds(library, collectionId);
  return [...new Set(stickerIds)]
    .filter((stickerId) => !memberIds.has(stickerId) && findLiveRecord(library.stickers, stickerId))
    .map((stickerId) => ({
      id: createId(),
      collectionId,
      stickerId,
      addedAt: now,
      updatedAt: now,
      deleted: false,
    }));
}

function listItems(library: Library, collectionId: string): CollectionItem[] {
  return listLiveRecords(library.collectionItems).filter(
    (item) => item.collectionId === collectionId,
  );
}

export function createCollectionActions({ database }: LibraryContext) {
  function updateCollection(collectionId: string, fields: Partial<Collection>): Promise<void> {
    return database.runTransaction(async ({ library, now, commitChanges }) => {
      const collection = requireLiveRecord(library.collections, collectionId);
      await commitChanges({ collections: [reviseRecord(collection, fields, now)] });
    });
  }

  return {
    createCollection: (name: string, stickerIds: readonly string[] = []): Promise<Collection> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const collection: Collection = {
          id: createId(),
          name: parseName(name, MAX_COLLECTION_NAME_LENGTH),
          coverStickerId: null,
          createdAt: now,
          updatedAt: now,
          deleted: false,
        };
        const collectionItems = createItems(library, collection.id, stickerIds, now);
        await commitChanges({ collections: [collection], collectionItems });
        return collection;
      }),

    renameCollection: async (collectionId: string, name: string): Promise<void> =>
      updateCollection(collectionId, { name: parseName(name, MAX_COLLECTION_NAME_LENGTH) }),

    /** A `coverStickerId` of null restores the mosaic. */
    setCollectionCover: (collectionId: string, coverStickerId: string | null): Promise<void> =>
      updateCollection(collectionId, { coverStickerId }),

    /** Deletes the collection and its items, but not its stickers. */
    deleteCollection: (collectionId: string): Promise<void> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        await commitChanges({
          collections: [markDeleted(requireLiveRecord(library.collections, collectionId), now)],
          collectionItems: listItems(library, collectionId).map((item) => markDeleted(item, now)),
        });
      }),

    /** Resolves to the number of stickers that were not in the collection yet. */
    addToCollection: (collectionId: string, stickerIds: readonly string[]): Promise<number> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        requireLiveRecord(library.collections, collectionId);
        const collectionItems = createItems(library, collectionId, stickerIds, now);
        await commitChanges({ collectionItems });
        return collectionItems.length;
      }),

    /** Deletes every item of those stickers, including duplicates from other devices. */
    removeFromCollection: (collectionId: string, stickerIds: readonly string[]): Promise<void> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const removedIds = new Set(stickerIds);
        const collectionItems = listItems(library, collectionId)
          .filter((item) => removedIds.has(item.stickerId))
          .map((item) => markDeleted(item, now));
        await commitChanges({ collectionItems });
      }),
  };
}
