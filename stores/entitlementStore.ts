import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppServices } from '@/services/AppServices';
import type { Entitlement, Plan, PurchaseResult } from '@/services/billing/BillingService';
import {
  cachedEntitlementSchema,
  isCacheTrusted,
  recordClockTime,
  type CachedEntitlement,
} from '@/services/billing/entitlementCache';
import { createStoredValue } from '@/services/keyValue/KeyValueStorage';

/** Neither store reports an expiry, so an app that stays in the foreground polls for it. */
export const REFRESH_INTERVAL_MS = 15 * 60 * 1000;

export type EntitlementState = Omit<Entitlement, 'lastCheckedAt'>;

export type RestoreStatus = 'restored' | 'nothingToRestore' | 'cancelled';

const FREE_STATE: EntitlementState = { isPro: false, plan: null, expiresAt: null };

/** Whether the user has Pro: the store's last response, for as long as that is trusted. */
export function createEntitlementStore({
  billing,
  keyValueStorage,
}: Pick<AppServices, 'billing' | 'keyValueStorage'>) {
  const storedCache = createStoredValue(keyValueStorage, 'entitlement', cachedEntitlementSchema);
  const store = createStore<EntitlementState>(() => FREE_STATE);
  let cache: CachedEntitlement | null = null;
  let responseCount = 0;

  function publishCache(): void {
    const { isPro, plan, expiresAt } =
      cache && isCacheTrusted(cache, Date.now()) ? cache : FREE_STATE;
    store.setState({ isPro, plan, expiresAt });
  }

  /** Never rejects: a failed write must not fail a purchase that the store has completed. */
  async function updateCache(nextCache: CachedEntitlement): Promise<void> {
    cache = nextCache;
    publishCache();
    await storedCache.writeValue(nextCache).catch(console.warn);
  }

  function applyEntitlement(entitlement: Entitlement): Promise<void> {
    responseCount++;
    return updateCache({ ...entitlement, lastObservedAt: entitlement.lastCheckedAt });
  }

  /** Queries the store. If it is unreachable, the cached entitlement applies until it ages out. */
  async function refreshEntitlement(): Promise<void> {
    const initialResponseCount = responseCount;
    if (cache?.isPro) await updateCache(recordClockTime(cache, Date.now()));
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A purchase that completed during the query is newer than the query's result.
    if (entitlement && responseCount === initialResponseCount) await applyEntitlement(entitlement);
  }

  return {
    ...store,
    refreshEntitlement,

    /** Reads the cached entitlement. */
    async loadEntitlement(): Promise<void> {
      cache = await storedCache.readValue();
      publishCache();
    },

    /** Follows the store and the app's foreground state. Returns the function that stops it. */
    startMonitoring(): () => void {
      const removeBillingListener = billing.onEntitlementChange(applyEntitlement);
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refreshEntitlement();
      });
      const timer = setInterval(refreshEntitlement, REFRESH_INTERVAL_MS);
      void refreshEntitlement();
      return () => {
        removeBillingListener();
        appStateSubscription.remove();
        clearInterval(timer);
      };
    },

    async purchasePlan(plan: Plan): Promise<PurchaseResult['status']> {
      const result = await billing.purchasePlan(plan);
      if (result.status === 'purchased') await applyEntitlement(result.entitlement);
      return result.status;
    },

    async restorePurchases(): Promise<RestoreStatus> {
      const entitlement = await billing.restorePurchases();
      if (!entitlement) return 'cancelled';
      await applyEntitlement(entitlement);
      return entitlement.isPro ? 'restored' : 'nothingToRestore';
    },
  };
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;
