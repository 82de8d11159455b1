import { createStore } from 'zustand/vanilla';
import type { AppServices } from '@/services/AppServices';
import type { EntitlementStore } from '../entitlementStore';
import type { LibraryStore } from '../library/libraryStore';

// STARTER
export function createSyncStore(
  _services: AppServices,
  _library: LibraryStore,
  _entitlement: EntitlementStore,
) {
  const store = createStore<{ enabled: boolean }>(() => ({ enabled: false }));
  return {
    ...store,
    /** Reads the stored state. Runs before the first frame. */
    loadSyncState: async (): Promise<void> => {},
    /** Starts the sync triggers. Returns the function that stops them. */
    startSync: (): (() => void) => () => {},
  };
}

export type SyncStore = ReturnType<typeof createSyncStore>;
