import { listReferencedPaths, listRemovablePaths } from '@/domain/deletion';
import { LIBRARY_DIRECTORIES } from '@/domain/paths';
import type { Library, Sticker } from '@/domain/records';
import { selectStickers } from '@/domain/selectors';
import type { FileStorage } from '@/services/files/FileStorage';
import type { LibraryContext } from './libraryDatabase';

/** Never rejects: `removeUnreferencedFiles` collects whatever a failure leaves behind. */
export async function removeFiles(files: FileStorage, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.removeFile(path)));
}

/** With sync on, the files stay until sync confirms the deletion. */
export async function releaseDeletedFiles(
  { documentFiles, isSyncEnabled }: LibraryContext,
  library: Library,
  deletedStickers: readonly Sticker[],
): Promise<void> {
  if (isSyncEnabled()) return;
  await removeFiles(documentFiles, listRemovablePaths(library, deletedStickers));
}

/**
 * Removes the files of interrupted saves and deletions. Does nothing unless the library has
 * sticker records and all records are readable, since a lost record would orphan a user's images.
 */
export function removeUnreferencedFiles(context: LibraryContext): Promise<void> {
  const { database, documentFiles, isSyncEnabled } = context;
  return database.runTransaction(async ({ library }) => {
    if (library.stickers.size === 0 || database.getState().unreadableKeys.length > 0) return;
    const owners = isSyncEnabled() ? library.stickers.values() : selectStickers(library);
    const referencedPaths = listReferencedPaths(library, owners);
    for (const directory of Object.values(LIBRARY_DIRECTORIES)) {
      const paths = await documentFiles.listFiles(directory);
      await removeFiles(
        documentFiles,
        paths.filter((path) => !referencedPaths.has(path)),
      );
    }
  });
}
