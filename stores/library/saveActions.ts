import { reviseRecord } from '@/domain/changes';
import { checkAddSticker, type LimitViolation } from '@/domain/limits';
import { createStickerPaths, listStickerPaths } from '@/domain/paths';
import { createPlacements, listPlacements } from '@/domain/placement';
import { stickerSchema, type SourcePhoto, type Sticker, type StickerStyle } from '@/domain/records';
import type { RenderedSticker } from '@/domain/renderedSticker';
import { requireLiveRecord } from '@/domain/selectors';
import { hasProStyling, normalizeStyle } from '@/domain/style';
import { removeFiles } from './fileCleanup';
import type { ActionResult, LibraryContext } from './libraryDatabase';

export interface StickerContent {
  style: StickerStyle;
  maskBytes: Uint8Array;
  /** Called only if the limits allow the save. */
  renderImages(): Promise<RenderedSticker>;
}

export interface NewSticker extends StickerContent {
  /** Saving the same ID again returns the existing sticker. */
  id: string;
  cameraId: string;
  sourcePhoto: SourcePhoto;
  /** Copied to `sourcePhoto.localPath`, unless another sticker already stored that photo. */
  sourceUri: string;
}

export function createSaveActions({ database, documentFiles, isPro }: LibraryContext) {
  function checkStyle(style: StickerStyle): LimitViolation | null {
    return hasProStyling(style) ? { kind: 'proStyle' } : null;
  }

  /** Writes the content's files and returns the sticker fields that describe them. */
  async function writeContent(stickerId: string, content: StickerContent, writtenPaths: string[]) {
    const { pngBytes, thumbnailBytes, width, height } = await content.renderImages();
    const paths = createStickerPaths(stickerId);
    writtenPaths.push(...listStickerPaths(paths));
    await documentFiles.writeBytes(paths.maskPath, content.maskBytes);
    await documentFiles.writeBytes(paths.pngPath, pngBytes);
    await documentFiles.writeBytes(paths.thumbPath, thumbnailBytes);
    return { ...paths, width, height, style: normalizeStyle(content.style) };
  }

  /** If `save` fails, removes the files that it listed, so a full disk does not stay full. */
  async function runWithRollback(
    save: (writtenPaths: string[]) => Promise<Sticker>,
  ): Promise<ActionResult<Sticker>> {
    const writtenPaths: string[] = [];
    try {
      return { status: 'done', value: await save(writtenPaths) };
    } catch (error) {
      await removeFiles(documentFiles, writtenPaths);
      throw error;
    }
  }

  return {
    addSticker: (input: NewSticker): Promise<ActionResult<Sticker>> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const { id, cameraId, sourcePhoto } = input;
        const existingSticker = library.stickers.get(id);
        if (existingSticker) return { status: 'done', value: existingSticker };
        requireLiveRecord(library.cameras, cameraId);
        const violation = isPro()
          ? null
          : (checkAddSticker(library, cameraId) ?? checkStyle(input.style));
        if (violation) return { status: 'blocked', violation };

        return runWithRollback(async (writtenPaths) => {
          const contentFields = await writeContent(id, input, writtenPaths);
          // A photo file without a record may be the partial copy of an interrupted save.
          const isPhotoStored =
            library.sourcePhotos.has(sourcePhoto.id) &&
            (await documentFiles.hasFile(sourcePhoto.localPath));
          if (!isPhotoStored) {
            writtenPaths.push(sourcePhoto.localPath);
            await documentFiles.copyFromUri(input.sourceUri, sourcePhoto.localPath);
          }
          const [placement] = createPlacements(listPlacements(library, cameraId), 1, now);
          const sticker = stickerSchema.parse({
            ...contentFields,
            id,
            cameraId,
            sourcePhotoId: sourcePhoto.id,
            placement,
            createdAt: now,
            updatedAt: now,
            deleted: false,
          });
          await commitChanges({ stickers: [sticker], sourcePhotos: [sourcePhoto] });
          return sticker;
        });
      }),

    /** Replaces the sticker's images and style. Its date, camera and placement are unchanged. */
    editSticker: (stickerId: string, content: StickerContent): Promise<ActionResult<Sticker>> =>
      database.runTransaction(async ({ library, now, commitChanges }) => {
        const previous = requireLiveRecord(library.stickers, stickerId);
        const violation = isPro() ? null : checkStyle(content.style);
        if (violation) return { status: 'blocked', violation };

        const result = await runWithRollback(async (writtenPaths) => {
          const contentFields = await writeContent(stickerId, content, writtenPaths);
          const sticker = stickerSchema.parse(reviseRecord(previous, contentFields, now));
          await commitChanges({ stickers: [sticker] });
          return sticker;
        });
        await removeFiles(documentFiles, listStickerPaths(previous));
        return result;
      }),
  };
}
