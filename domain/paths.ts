import { createId } from './ids';

/** Directories of the files that records reference, relative to the document directory. */
export const LIBRARY_DIRECTORIES = {
  photos: 'photos',
  masks: 'masks',
  stickers: 'stickers',
  thumbnails: 'thumbnails',
} as const;

export const DRAFT_DIRECTORY = 'drafts';

export interface StickerPaths {
  maskPath: string;
  pngPath: string;
  thumbPath: string;
}

/** Every call returns new names, so an edit never overwrites a referenced or cached file. */
export function createStickerPaths(stickerId: string): StickerPaths {
  const fileName = `${stickerId}-${createId().slice(0, 8)}.png`;
  return {
    maskPath: `${LIBRARY_DIRECTORIES.masks}/${fileName}`,
    pngPath: `${LIBRARY_DIRECTORIES.stickers}/${fileName}`,
    thumbPath: `${LIBRARY_DIRECTORIES.thumbnails}/${fileName}`,
  };
}

export function listStickerPaths({ maskPath, pngPath, thumbPath }: StickerPaths): string[] {
  return [maskPath, pngPath, thumbPath];
}

export function getPhotoPath(photoId: string, extension: 'jpg' | 'png'): string {
  return `${LIBRARY_DIRECTORIES.photos}/${photoId}.${extension}`;
}
