import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { StorageServices } from '@/services/AppServices';
import type { FileStorage } from '@/services/files/FileStorage';
import { CloudError } from '@/services/sync/cloud/CloudStore';
import { interceptCloudStore, type CloudMethod } from '@/services/sync/cloud/interceptCloudStore';
import { createBatchName } from '@/services/sync/engine/cloudFormat';
import type { SyncPlatform } from '@/services/sync/SyncPlatform';
import { createDirectoryCloudStore } from './directoryCloudStore';

const RAW_BATCH_PATH = 'dev-batch.json';

export type CloudFault =
  'none' | 'offline' | 'noAccount' | 'quotaFull' | 'retryLater' | 'storeDeleted';

export interface CloudSimulation {
  fault: CloudFault;
  /** Each account has its own objects. */
  accountId: string;
  latencyMs: number;
  /** Sent with the `retryLater` fault. */
  retryAfterMs: number | null;
}

function isFaultyCall(fault: CloudFault, method: CloudMethod): boolean {
  if (fault === 'quotaFull') return method === 'uploadObject';
  return fault !== 'storeDeleted' || method !== 'getAccountId';
}

/** Sync through the directory `cloudFiles`, with simulated faults. It never uses the network. */
export function createDevSyncPlatform({ documentFiles }: StorageServices, cloudFiles: FileStorage) {
  const simulation = createStore<CloudSimulation>(() => ({
    fault: 'none',
    accountId: 'first-account',
    latencyMs: 0,
    retryAfterMs: null,
  }));
  const getAccountStore = () =>
    createDirectoryCloudStore(cloudFiles, simulation.getState().accountId, documentFiles);

  const platform: SyncPlatform = {
    provider: Platform.OS === 'android' ? 'googleDrive' : 'iCloud',

    cloudStore: interceptCloudStore(async (method, sendCall) => {
      const { fault, latencyMs, retryAfterMs } = simulation.getState();
      const accountStore = getAccountStore();
      if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
      if (fault === 'storeDeleted' && method === 'createStore') {
        simulation.setState({ fault: 'none' });
      } else if (fault !== 'none' && isFaultyCall(fault, method)) {
        throw new CloudError(fault, `Simulated ${fault} in ${method}.`, retryAfterMs);
      }
      return sendCall(accountStore);
    }),

    subscribeToConnectivity(listener) {
      listener(simulation.getState().fault !== 'offline');
      return simulation.subscribe(({ fault }) => listener(fault !== 'offline'));
    },

    subscribeToAccountChange: (listener) =>
      simulation.subscribe(({ accountId }, previous) => {
        if (accountId !== previous.accountId) listener();
      }),
  };

  return {
    ...platform,
    simulation,

    async eraseObjects(): Promise<void> {
      const accountStore = getAccountStore();
      const { added } = await accountStore.listChanges(null);
      for (const { id } of added) await accountStore.deleteObject(id);
    },

    /** Stores `content` as a batch, as a faulty or newer app on another device would. */
    async addRawBatch(content: unknown): Promise<void> {
      const bytes = new TextEncoder().encode(JSON.stringify(content));
      await documentFiles.writeBytes(RAW_BATCH_PATH, bytes);
      await getAccountStore().uploadObject(createBatchName(), RAW_BATCH_PATH);
      await documentFiles.removeFile(RAW_BATCH_PATH);
    },
  };
}

export type DevSyncPlatform = ReturnType<typeof createDevSyncPlatform>;
