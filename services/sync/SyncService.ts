import { countRecords } from '@/domain/merge';
import { planPush } from '@/domain/syncPlans';
import type { FileStorage } from '../files/FileStorage';
import { isCloudError, type CloudStore } from './cloud/CloudStore';
import { interceptCloudStore } from './cloud/interceptCloudStore';
import { compactBatches, deleteUnusedFiles } from './engine/cloudCleanup';
import { createCloudMirror } from './engine/cloudMirror';
import { releaseDeletedStickers } from './engine/localFiles';
import { pullRecords } from './engine/pullRecords';
import { pushRecords } from './engine/pushRecords';
import { refreshMirror } from './engine/refreshMirror';
import type { LocalLibrary, SyncContext, SyncProgress } from './engine/SyncContext';

export class NewerFormatError extends Error {
  constructor() {
    super('The cloud holds a batch whose formatVersion is newer than this app supports.');
  }
}

export interface SyncOptions {
  /** Once it is aborted, no further request starts. */
  signal?: AbortSignal;
  onProgress?(progress: SyncProgress): void;
}

export interface SyncServiceStatus {
  /** Local changes that the cloud does not have. */
  pendingCount: number;
  /** Cloud records that failed validation. */
  skippedCount: number;
}

/** One call at a time. The caller first checks the account with `CloudStore.getAccountId`. */
export interface SyncService {
  pullChanges(options?: SyncOptions): Promise<void>;
  /** Call it after `pullChanges`, which finds out what the cloud holds. */
  pushChanges(options?: SyncOptions): Promise<void>;
  /** Sends no request. */
  getStatus(): Promise<SyncServiceStatus>;
  /** Clears the mirror, and removes deleted stickers' files without waiting for confirmation. */
  disconnectCloud(): Promise<void>;
}

function bindAbortSignal(cloudStore: CloudStore, signal?: AbortSignal): CloudStore {
  return interceptCloudStore(async (_method, sendCall) => {
    if (signal?.aborted) throw new Error('The sync was aborted.');
    return sendCall(cloudStore);
  });
}

export function createSyncService(
  cloudStore: CloudStore,
  files: FileStorage,
  local: LocalLibrary,
): SyncService {
  const mirror = createCloudMirror(files);
  const sharedContext = { files, local, mirror, verifiedStickers: new WeakSet() };

  function createContext({ signal, onProgress }: SyncOptions = {}): SyncContext {
    return {
      ...sharedContext,
      cloudStore: bindAbortSignal(cloudStore, signal),
      reportProgress: (progress) => onProgress?.(progress),
    };
  }

  function checkFormat(): void {
    const batches = [...mirror.batches.values()];
    if (batches.some(({ state }) => state === 'newerFormat')) throw new NewerFormatError();
  }

  return {
    async pullChanges(options) {
      const context = createContext(options);
      await mirror.loadMirror();
      await refreshMirror(context);
      checkFormat();
      await pullRecords(context);
    },

    async pushChanges(options) {
      const context = createContext(options);
      checkFormat();
      try {
        await pushRecords(context);
      } catch (error) {
        if (!isCloudError(error, 'quotaFull')) throw error;
        // Deletions may free enough space. If not, this still publishes the finished stickers.
        await deleteUnusedFiles(context);
        await pushRecords(context);
      } finally {
        const { stickers } = mirror.getLibrary();
        await releaseDeletedStickers(context, ({ id }) => stickers.get(id)?.deleted === true);
      }
      await deleteUnusedFiles(context);
      await compactBatches(context);
    },

    async getStatus() {
      await mirror.loadMirror();
      const changes = planPush(local.getLibrary(), mirror.getLibrary());
      return {
        // To the user, a source photo is part of its sticker.
        pendingCount: countRecords({ ...changes, sourcePhotos: [] }),
        skippedCount: [...mirror.batches.values()].reduce(
          (count, batch) => count + batch.invalidCount,
          0,
        ),
      };
    },

    async disconnectCloud() {
      await mirror.clearMirror();
      await releaseDeletedStickers(sharedContext, () => true);
    },
  };
}
