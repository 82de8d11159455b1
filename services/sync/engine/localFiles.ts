import { listReferencedPaths, listRemovablePaths } from '@/domain/deletion';
import type { Library, Sticker } from '@/domain/records';
import type { FileStorage } from '../../files/FileStorage';
import type { SyncContext } from './SyncContext';

export async function listMissingPaths(
  files: FileStorage,
  paths: Iterable<string>,
): Promise<string[]> {
  const missingPaths: string[] = [];
  for (const path of paths) if (!(await files.hasFile(path))) missingPaths.push(path);
  return missingPaths;
}

/** Lists the live stickers that lack a file, as after a restore from a partial backup. */
export async function listIncompleteStickers(context: SyncContext): Promise<Sticker[]> {
  const { files, local, verifiedStickers } = context;
  const library = local.getLibrary();
  const incompleteStickers: Sticker[] = [];
  for (const sticker of library.stickers.values()) {
    if (sticker.deleted || verifiedStickers.has(sticker)) continue;
    const missingPaths = await listMissingPaths(files, listReferencedPaths(library, [sticker]));
    if (missingPaths.length > 0) incompleteStickers.push(sticker);
    else if (library.sourcePhotos.has(sticker.sourcePhotoId)) verifiedStickers.add(sticker);
  }
  return incompleteStickers;
}

/** Removes the files of `stickers` that no live sticker of `library` uses. */
export async function removeStickerFiles(
  files: FileStorage,
  library: Library,
  stickers: readonly Sticker[],
): Promise<void> {
  if (stickers.length === 0) return;
  for (const path of listRemovablePaths(library, stickers)) await files.removeFile(path);
}

/** Removes the local files of the deleted stickers that `isConfirmed` accepts. */
export function releaseDeletedStickers(
  { files, local, verifiedStickers }: Pick<SyncContext, 'files' | 'local' | 'verifiedStickers'>,
  isConfirmed: (sticker: Sticker) => boolean,
): Promise<void> {
  return local.runTransaction(async ({ library }) => {
    const stickers = [...library.stickers.values()].filter(
      (sticker) => sticker.deleted && !verifiedStickers.has(sticker) && isConfirmed(sticker),
    );
    await removeStickerFiles(files, library, stickers);
    for (const sticker of stickers) verifiedStickers.add(sticker);
  });
}
