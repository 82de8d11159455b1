import type { LocalLibrary } from '@/services/sync/engine/SyncContext';
import type { LibraryDatabase } from '../library/libraryDatabase';
import { getRecordKey } from '../library/recordStorage';

export interface ObservableLibrary extends LocalLibrary {
  /** Reports every commit but those of sync itself. Returns the function that unsubscribes. */
  subscribeToEdits(listener: () => void): () => void;
}

/** Adapts the library's database to what sync needs. */
export function createLocalLibrary(
  database: LibraryDatabase,
  getDefaultCameraName: () => string,
): ObservableLibrary {
  let isInSyncTransaction = false;
  return {
    getDefaultCameraName,
    getLibrary: () => database.getState().library,
    isWritable: (tableName, id) =>
      !database.getState().unreadableKeys.includes(getRecordKey(tableName, id)),
    runTransaction: (operation) =>
      database.runTransaction(async (transaction) => {
        isInSyncTransaction = true;
        try {
          await operation(transaction);
        } finally {
          isInSyncTransaction = false;
        }
      }),
    subscribeToEdits: (listener) =>
      database.subscribe(() => {
        if (!isInSyncTransaction) listener();
      }),
  };
}
