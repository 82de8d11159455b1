import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import type { AppServices } from '@/services/AppServices';
import { createStoredValue } from '@/services/keyValue/KeyValueStorage';
import { CloudError } from '@/services/sync/cloud/CloudStore';
import type { SyncProgress } from '@/services/sync/engine/SyncContext';
import { createSyncService, type SyncServiceStatus } from '@/services/sync/SyncService';
import type { EntitlementStore } from '../entitlementStore';
import type { LibraryStore } from '../library/libraryStore';
import { createTaskQueue } from '../taskQueue';
import { createLocalLibrary } from './localLibrary';
import {
  startSyncScheduler,
  type SyncAttempt,
  type SyncOutcome,
  type SyncScheduler,
} from './syncScheduler';
import { getFailureStatus, type SyncStatus } from './syncStatus';

const settingsSchema = z.object({
  enabled: z.boolean(),
  /** The only account that receives this library. It is kept while sync is off. */
  accountId: z.string().nullable(),
  lastSyncAt: z.int().nullable(),
  wasStoreDeleted: z.boolean(),
});

type SyncSettings = z.infer<typeof settingsSchema>;

export interface SyncState extends SyncSettings, SyncServiceStatus {
  status: SyncStatus;
  progress: SyncProgress | null;
}

const INITIAL_STATE: SyncState = {
  enabled: false,
  accountId: null,
  lastSyncAt: null,
  wasStoreDeleted: false,
  status: 'off',
  progress: null,
  pendingCount: 0,
  skippedCount: 0,
};

/** The sync setting and its status. Sync runs while it is enabled and Pro is active. */
export function createSyncStore(
  { keyValueStorage, documentFiles, syncPlatform }: AppServices,
  library: LibraryStore,
  entitlement: EntitlementStore,
) {
  const store = createStore<SyncState>(() => INITIAL_STATE);
  const storedSettings = createStoredValue(keyValueStorage, 'sync', settingsSchema);
  const localLibrary = createLocalLibrary(library, () => i18n.t('common.firstCameraName'));
  const service = createSyncService(syncPlatform.cloudStore, documentFiles, localLibrary);
  const enqueueServiceCall = createTaskQueue();
  const enqueueSettingsWrite = createTaskQueue();
  let scheduler: SyncScheduler | null = null;
  let isStarted = false;
  let signedInAccountId: string | null = null;

  function saveSettings(fields: Partial<SyncSettings>): Promise<void> {
    return enqueueSettingsWrite(async () => {
      await storedSettings.writeValue(settingsSchema.parse({ ...store.getState(), ...fields }));
      store.setState(fields);
    });
  }

  async function exchangeChanges({ signal, isInteractive }: SyncAttempt): Promise<SyncStatus> {
    store.setState({ status: 'syncing' });
    signedInAccountId = await syncPlatform.cloudStore.getAccountId(isInteractive);
    if (store.getState().accountId === null) await saveSettings({ accountId: signedInAccountId });
    if (store.getState().accountId !== signedInAccountId) return 'accountChanged';
    const options = {
      signal,
      onProgress: (progress: SyncProgress) => store.setState({ progress }),
    };
    await service.pullChanges(options);
    await service.pushChanges(options);
    await saveSettings({ lastSyncAt: Date.now() });
    return 'upToDate';
  }

  async function runSync(attempt: SyncAttempt): Promise<SyncOutcome> {
    const { signal, isOnline } = attempt;
    let status: SyncStatus = 'offline';
    let retryAfterMs: number | null = null;
    try {
      if (isOnline && !signal.aborted) status = await exchangeChanges(attempt);
    } catch (error) {
      status = getFailureStatus(error);
      if (error instanceof CloudError) retryAfterMs = error.retryAfterMs;
      if (status === 'error' && !signal.aborted) console.warn(error);
    }
    const counts = await service.getStatus().catch(console.warn);
    store.setState({ progress: null, ...counts });
    if (signal.aborted) return { shouldRetry: false };

    store.setState({ status });
    if (status === 'storeDeleted') disableSync({ wasStoreDeleted: true }).catch(console.warn);
    return { shouldRetry: isOnline && (status === 'error' || status === 'offline'), retryAfterMs };
  }

  /** Starts or stops the scheduler after a change of the setting or the entitlement. */
  function updateScheduler(): void {
    const { enabled, wasStoreDeleted } = store.getState();
    const { isPro } = entitlement.getState();
    if (!isStarted || !enabled || !isPro) {
      scheduler?.stopScheduler();
      scheduler = null;
      if (!enabled) store.setState({ status: wasStoreDeleted ? 'storeDeleted' : 'off' });
      else if (!isPro) store.setState({ status: 'proRequired' });
    } else if (!scheduler) {
      store.setState({ status: 'syncing' });
      scheduler = startSyncScheduler(syncPlatform, localLibrary, (attempt) =>
        enqueueServiceCall(() => runSync(attempt)),
      );
    }
  }

  function requestSync(): void {
    if (!scheduler) return;
    store.setState({ status: 'syncing' });
    scheduler.requestSync();
  }

  async function disableSync({ wasStoreDeleted = false } = {}): Promise<void> {
    await saveSettings({ enabled: false, wasStoreDeleted });
    updateScheduler();
    // Not awaited: it follows the aborted sync, whose last request can be slow.
    enqueueServiceCall(service.disconnectCloud).catch(console.warn);
  }

  return {
    ...store,
    requestSync,
    disableSync,

    /** Reads the stored state. Runs before the first frame. */
    async loadSyncState(): Promise<void> {
      store.setState((await storedSettings.readValue()) ?? {});
    },

    /** Starts the sync triggers. Returns the function that stops them. */
    startSync(): () => void {
      const unsubscribe = entitlement.subscribe(updateScheduler);
      isStarted = true;
      updateScheduler();
      return () => {
        unsubscribe();
        isStarted = false;
        updateScheduler();
      };
    },

    async enableSync(): Promise<void> {
      await saveSettings({ enabled: true, wasStoreDeleted: false });
      updateScheduler();
      requestSync();
    },

    /** Answers `accountChanged`: merges this library with that of the signed-in account. */
    async acceptAccount(): Promise<void> {
      const accountId = signedInAccountId;
      await enqueueServiceCall(async () => {
        await service.disconnectCloud();
        await saveSettings({ accountId, lastSyncAt: null });
      });
      requestSync();
    },
  };
}

export type SyncStore = ReturnType<typeof createSyncStore>;
