import { createCameraActions } from './cameraActions';
import { createCollectionActions } from './collectionActions';
import { removeUnreferencedFiles } from './fileCleanup';
import type { LibraryContext } from './libraryDatabase';
import { createSaveActions } from './saveActions';
import { createStickerActions } from './stickerActions';

/** The records and every action on them. Actions reject on a storage error and change nothing. */
export function createLibraryStore(context: LibraryContext) {
  return {
    ...context.database,
    ...createCameraActions(context),
    ...createSaveActions(context),
    ...createStickerActions(context),
    ...createCollectionActions(context),
    removeUnreferencedFiles: () => removeUnreferencedFiles(context),
  };
}

export type LibraryStore = ReturnType<typeof createLibraryStore>;
