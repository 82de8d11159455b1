import {
  BASE_TIME,
  buildCamera,
  buildCollection,
  buildCollectionItems,
  buildLibrary,
  buildSticker,
} from '@/test/builders';
import { applyChanges, markDeleted } from './changes';
import { listCoverStickers, listStickerCollections, selectCollectionStickers } from './collections';
import type { RecordChanges } from './records';

const camera = buildCamera();
const stickers = [0, 1, 2, 3, 4].map((age) =>
  buildSticker({ cameraId: camera.id, createdAt: BASE_TIME - age }),
);
const collection = buildCollection();
const items = buildCollectionItems(collection, stickers);
const library = buildLibrary({
  stickers,
  collections: [collection],
  collectionItems: [...items].reverse(),
});

describe('selectCollectionStickers', () => {
  const selectAfter = (changes: RecordChanges) =>
    selectCollectionStickers(applyChanges(library, changes), collection.id);

  test('lists the stickers newest first', () => {
    expect(selectAfter({})).toEqual(stickers);
  });

  test('lists a sticker with two live items once', () => {
    const collectionItems = buildCollectionItems(collection, [stickers[0]]);
    expect(selectAfter({ collectionItems })).toEqual(stickers);
  });

  test('ignores a live item of a deleted sticker', () => {
    expect(selectAfter({ stickers: [markDeleted(stickers[0], 0)] })).toEqual(stickers.slice(1));
  });

  test('ignores an item whose sticker has not been synced yet', () => {
    const collectionItems = buildCollectionItems(collection, [
      buildSticker({ cameraId: camera.id }),
    ]);
    expect(selectAfter({ collectionItems })).toEqual(stickers);
  });

  test('ignores the live items of a deleted collection', () => {
    expect(selectAfter({ collections: [markDeleted(collection, 0)] })).toEqual([]);
  });

  test('returns the same array after a change to another table', () => {
    expect(selectAfter({ cameras: [camera] })).toBe(selectAfter({}));
  });
});

describe('listStickerCollections', () => {
  test('lists only live collections that contain the sticker', () => {
    const deletedCollection = buildCollection({ deleted: true });
    const changedLibrary = applyChanges(library, {
      collections: [buildCollection(), deletedCollection],
      collectionItems: buildCollectionItems(deletedCollection, stickers),
    });
    expect(listStickerCollections(changedLibrary, stickers[0].id)).toEqual([collection]);
  });
});

describe('listCoverStickers', () => {
  const withCover = { ...collection, coverStickerId: stickers[3].id };

  test('is a mosaic of the four newest stickers until a cover is chosen', () => {
    expect(listCoverStickers(library, collection)).toEqual(stickers.slice(0, 4));
  });

  test('is the chosen sticker alone', () => {
    expect(listCoverStickers(library, withCover)).toEqual([stickers[3]]);
  });

  test.each([
    ['deleted', { stickers: [markDeleted(stickers[3], 0)] }],
    ['removed', { collectionItems: [markDeleted(items[3], 0)] }],
  ])('is the newest sticker after the cover sticker is %s', (_, changes) => {
    expect(listCoverStickers(applyChanges(library, changes), withCover)).toEqual([stickers[0]]);
  });
});
