import { createId } from '@/domain/ids';
import type { Collection, CollectionItem, Sticker } from '@/domain/records';
import { BASE_TIME } from './builders';

export function buildCollection(fields: Partial<Collection> = {}): Collection {
  return {
    id: createId(),
    name: 'Test collection',
    coverStickerId: null,
    createdAt: BASE_TIME,
    updatedAt: BASE_TIME,
    deleted: false,
    ...fields,
  };
}

export function buildCollectionItems(
  collection: Collection,
  stickers: readonly Sticker[],
): CollectionItem[] {
  return stickers.map((sticker) => ({
    id: createId(),
    collectionId: collection.id,
    stickerId: sticker.id,
    addedAt: BASE_TIME,
    updatedAt: BASE_TIME,
    deleted: false,
  }));
}
