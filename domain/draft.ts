import { z } from 'zod';
import { DRAFT_DIRECTORY } from './paths';
import { idSchema, sourcePhotoSchema, stickerStyleSchema } from './records';

export const MAX_SOURCE_SIDE = 4096;
export const MAX_WORKING_SIDE = 2048;

/** The one sticker in progress. All its files are under `getDraftDirectory(id)`. */
export const draftSchema = z.object({
  /** Also the ID of the sticker that a new draft saves, which makes saving idempotent. */
  id: idSchema,
  /** The saved sticker that this draft edits, or null for a new sticker. */
  stickerId: idSchema.nullable(),
  /** The record to save. For a new photo, its `localPath` does not exist until then. */
  sourcePhoto: sourcePhotoSchema,
  /** The upright photo without metadata, at most `MAX_SOURCE_SIDE` pixels. */
  sourcePath: z.string(),
  /** The same photo at most `MAX_WORKING_SIDE` pixels. Masks have this size. */
  workingPath: z.string(),
  workingSize: z.object({ width: z.int().positive(), height: z.int().positive() }),
  /** The mask that Cutout starts from: a saved sticker's mask, or the photo's own alpha. */
  initialMaskPath: z.string().nullable(),
  /** The finished mask that Editor renders. */
  maskPath: z.string().nullable(),
  style: stickerStyleSchema,
  step: z.enum(['cutout', 'editor']),
});

export type Draft = z.infer<typeof draftSchema>;

export function getDraftDirectory(draftId: string): string {
  return `${DRAFT_DIRECTORY}/${draftId}`;
}
