import { z } from 'zod';
import { LIBRARY_DIRECTORIES } from './paths';

export const CAMERA_MATERIALS = ['matte', 'gloss', 'metal', 'pastel'] as const;
export const CAMERA_FACES = ['front', 'back', 'top', 'left', 'right'] as const;
export const STICKER_FRAMES = ['none', 'instant'] as const;
export const STICKER_MATERIALS = ['none', 'glossy', 'holo', 'paper'] as const;
export const PHOTO_ORIGINS = ['camera', 'library'] as const;

export const MAX_OUTLINE_WIDTH = 20;
export const MIN_PLACEMENT_SCALE = 0.2;
export const MAX_PLACEMENT_SCALE = 2;

export const idSchema = z.guid();
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int();
const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
const unitIntervalSchema = z.number().min(0).max(1);
// Length limits apply at input (text.ts): grapheme counts vary between Unicode versions.
const nameSchema = z.string().min(1);

/** Accepts only a plain file name in `directory`, so a record cannot reference any other file. */
function createPathSchema(directory: string) {
  return z.string().regex(new RegExp(`^${directory}/[\\w-]+\\.(png|jpg)$`));
}

const versionedFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

export const cameraSchema = z.object({
  ...versionedFields,
  name: nameSchema,
  bodyColor: hexColorSchema,
  accentColor: hexColorSchema,
  material: z.enum(CAMERA_MATERIALS),
  sortIndex: z.int(),
  /** True when the app created the camera because the library had none. */
  isDefault: z.boolean(),
  createdAt: timestampSchema,
});

export const stickerStyleSchema = z.object({
  filterId: z.string(),
  outlineWidth: z.number().min(0).max(MAX_OUTLINE_WIDTH),
  outlineColor: hexColorSchema,
  shadowOpacity: unitIntervalSchema,
  shadowOffset: z.object({ x: z.number(), y: z.number() }),
  text: z.string().nullable(),
  textFont: z.string(),
  frame: z.enum(STICKER_FRAMES),
  material: z.enum(STICKER_MATERIALS),
});

export const placementSchema = z.object({
  face: z.enum(CAMERA_FACES),
  u: unitIntervalSchema,
  v: unitIntervalSchema,
  rotationDeg: z.number(),
  scale: z.number().min(MIN_PLACEMENT_SCALE).max(MAX_PLACEMENT_SCALE),
  /** Stacking order: a later placement covers an earlier one. */
  placedAt: timestampSchema,
});

export const stickerSchema = z.object({
  ...versionedFields,
  cameraId: idSchema,
  sourcePhotoId: idSchema,
  maskPath: createPathSchema(LIBRARY_DIRECTORIES.masks),
  pngPath: createPathSchema(LIBRARY_DIRECTORIES.stickers),
  thumbPath: createPathSchema(LIBRARY_DIRECTORIES.thumbnails),
  width: z.int().positive(),
  height: z.int().positive(),
  style: stickerStyleSchema.nullable(),
  placement: placementSchema.nullable(),
  createdAt: timestampSchema,
});

/** Immutable. Its file exists while a sticker that is not deleted references it. */
export const sourcePhotoSchema = z.object({
  id: idSchema,
  localPath: createPathSchema(LIBRARY_DIRECTORIES.photos),
  takenAt: timestampSchema.nullable(),
  origin: z.enum(PHOTO_ORIGINS),
});

const collectionSchema = z.object({
  ...versionedFields,
  name: nameSchema,
  coverStickerId: idSchema.nullable(),
  createdAt: timestampSchema,
});

/** Each addition has its own ID, so the tombstone of an earlier removal does not undo it. */
const collectionItemSchema = z.object({
  ...versionedFields,
  collectionId: idSchema,
  stickerId: idSchema,
  addedAt: timestampSchema,
});

export const RECORD_SCHEMAS = {
  cameras: cameraSchema,
  stickers: stickerSchema,
  sourcePhotos: sourcePhotoSchema,
  collections: collectionSchema,
  collectionItems: collectionItemSchema,
};

export type Camera = z.infer<typeof cameraSchema>;
export type CameraMaterial = Camera['material'];
export type Sticker = z.infer<typeof stickerSchema>;
export type StickerStyle = z.infer<typeof stickerStyleSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type CameraFace = Placement['face'];
export type SourcePhoto = z.infer<typeof sourcePhotoSchema>;
export type PhotoOrigin = SourcePhoto['origin'];
export type Collection = z.infer<typeof collectionSchema>;
export type CollectionItem = z.infer<typeof collectionItemSchema>;

export type TableName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends TableName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

/** All records by ID, tombstones included. */
export type Library = { readonly [Name in TableName]: ReadonlyMap<string, RecordOf<Name>> };

/** Records to insert or replace as one unit. */
export type RecordChanges = { [Name in TableName]?: RecordOf<Name>[] };
