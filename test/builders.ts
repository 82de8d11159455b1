import { createCameraRecord } from '@/domain/cameras';
import { applyChanges, EMPTY_LIBRARY } from '@/domain/changes';
import { createId } from '@/domain/ids';
import { createStickerPaths, getPhotoPath } from '@/domain/paths';
import type {
  Camera,
  Collection,
  CollectionItem,
  Library,
  RecordChanges,
  SourcePhoto,
  Sticker,
} from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';
import type { NewSticker, StickerContent } from '@/stores/library/saveActions';
import type { MemoryStorage } from './memoryStorage';

export const BASE_TIME = Date.UTC(2027, 0, 8, 12);

export function buildCamera(fields: Partial<Camera> = {}): Camera {
  return { ...createCameraRecord([], 'Test camera', BASE_TIME), isDefault: false, ...fields };
}

export function buildSourcePhoto(fields: Partial<SourcePhoto> = {}): SourcePhoto {
  const id = fields.id ?? createId();
  return { id, localPath: getPhotoPath(id, 'jpg'), takenAt: null, origin: 'library', ...fields };
}

export function buildSticker(fields: Partial<Sticker> & { cameraId: string }): Sticker {
  const id = fields.id ?? createId();
  return {
    ...createStickerPaths(id),
    id,
    sourcePhotoId: createId(),
    width: 300,
    height: 200,
    style: null,
    placement: { face: 'front', u: 0.2, v: 0.5, rotationDeg: 0, scale: 1, placedAt: BASE_TIME },
    createdAt: BASE_TIME,
    updatedAt: BASE_TIME,
    deleted: false,
    ...fields,
  };
}

export function buildStickers(
  count: number,
  fields: Parameters<typeof buildSticker>[0],
): Sticker[] {
  return Array.from({ length: count }, () => buildSticker(fields));
}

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

export function buildLibrary(records: RecordChanges): Library {
  return applyChanges(EMPTY_LIBRARY, records);
}

/** The bytes are not images: the library stores them without decoding. */
export function buildStickerContent(fields: Partial<StickerContent> = {}): StickerContent {
  const [pngBytes, thumbnailBytes] = [Uint8Array.of(1), Uint8Array.of(2)];
  return {
    style: DEFAULT_STYLE,
    maskBytes: Uint8Array.of(3),
    renderImages: async () => ({ pngBytes, thumbnailBytes, width: 300, height: 200 }),
    ...fields,
  };
}

/** Also puts the photo at `sourceUri` into `storage`. */
export function buildNewSticker(
  storage: MemoryStorage,
  fields: Partial<NewSticker> & { cameraId: string },
): NewSticker {
  const sourceUri = 'file:///picker/photo.jpg';
  storage.files.set(sourceUri, Uint8Array.of(4));
  const sourcePhoto = buildSourcePhoto();
  return { ...buildStickerContent(), id: createId(), sourcePhoto, sourceUri, ...fields };
}
