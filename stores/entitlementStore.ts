import { createStore } from 'zustand/vanilla';
import type { AppServices } from '@/services/AppServices';

// STARTER
export function createEntitlementStore(_services: AppServices) {
  const store = createStore<{ isPro: boolean }>(() => ({ isPro: false }));
  return {
    ...store,
    /** Reads the cached entitlement. */
    loadEntitlement: async (): Promise<void> => {},
    /** Follows the store and the app's foreground state. Returns the function that stops it. */
    startMonitoring: (): (() => void) => () => {},
  };
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;
