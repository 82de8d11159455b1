import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyChanges, EMPTY_LIBRARY, type LibraryTransaction } from '@/domain/changes';
import type { LimitViolation } from '@/domain/limits';
import type { Library, RecordChanges } from '@/domain/records';
import type { FileStorage } from '@/services/files/FileStorage';
import type { KeyValueStorage } from '@/services/keyValue/KeyValueStorage';
import { createTaskQueue } from '../taskQueue';
import { readRecords, serializeChanges } from './recordStorage';

export interface LibraryState {
  library: Library;
  /** Keys of stored records that failed validation. They are never overwritten. */
  unreadableKeys: string[];
}

export interface LibraryDatabase extends StoreApi<LibraryState> {
  loadRecords(): Promise<void>;
  runTransaction<Result>(
    operation: (transaction: LibraryTransaction) => Promise<Result>,
  ): Promise<Result>;
}

/** What the library's actions depend on. */
export interface LibraryContext {
  database: LibraryDatabase;
  documentFiles: FileStorage;
  isPro(): boolean;
  isSyncEnabled(): boolean;
  /** Returns the localized name of camera `cameraNumber`, counted from 1. */
  getCameraName(cameraNumber: number): string;
}

export type ActionResult<Value> =
  { status: 'done'; value: Value } | { status: 'blocked'; violation: LimitViolation };

export function createLibraryDatabase(
  storage: KeyValueStorage,
  getTime: () => number = () => Date.now(),
): LibraryDatabase {
  const store = createStore<LibraryState>(() => ({ library: EMPTY_LIBRARY, unreadableKeys: [] }));
  const enqueueTask = createTaskQueue();
  let isLoaded = false;

  async function commitChanges(changes: RecordChanges) {
    const { library, unreadableKeys } = store.getState();
    const entries = serializeChanges(changes);
    if (entries.length === 0) return library;
    const protectedEntry = entries.find(([key]) => unreadableKeys.includes(key));
    if (protectedEntry) throw new Error(`Cannot overwrite unreadable record ${protectedEntry[0]}.`);
    await storage.multiSet(entries);
    store.setState({ library: applyChanges(library, changes) });
    return store.getState().library;
  }

  return {
    ...store,
    loadRecords: () =>
      enqueueTask(async () => {
        const { records, unreadableKeys } = await readRecords(storage);
        store.setState({ library: applyChanges(EMPTY_LIBRARY, records), unreadableKeys });
        isLoaded = true;
      }),
    runTransaction: (operation) =>
      enqueueTask(async () => {
        if (!isLoaded) throw new Error('Cannot run a transaction before loadRecords succeeds.');
        return operation({ library: store.getState().library, now: getTime(), commitChanges });
      }),
  };
}
