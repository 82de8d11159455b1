import { createDirectoryCloudStore } from '@/dev/sync/directoryCloudStore';
import type { Library, Sticker } from '@/domain/records';
import { selectCameras } from '@/domain/selectors';
import type { FileStorage } from '@/services/files/FileStorage';
import type { CloudStore } from '@/services/sync/cloud/CloudStore';
import { interceptCloudStore, type CloudMethod } from '@/services/sync/cloud/interceptCloudStore';
import { createSyncService } from '@/services/sync/SyncService';
import type { LibraryStore } from '@/stores/library/libraryStore';
import type { NewSticker } from '@/stores/library/saveActions';
import { createLocalLibrary } from '@/stores/sync/localLibrary';
import { buildNewSticker } from '../builders';
import { createMemoryStorage, type MemoryStorage } from '../memoryStorage';
import { openTestLibrary } from '../openTestLibrary';

const CLOUD_DIRECTORY = 'account';

/** Returns a device's connection to a shared cloud. */
export type ConnectCloud = (documentFiles: FileStorage) => CloudStore;

export function createTestCloud() {
  const storage = createMemoryStorage();
  const connectCloud: ConnectCloud = (documentFiles) =>
    createDirectoryCloudStore(storage.cacheFiles, CLOUD_DIRECTORY, documentFiles);
  const cloudStore = connectCloud(storage.documentFiles);
  const listObjects = async () => (await cloudStore.listChanges(null)).added;
  return {
    connectCloud,
    async listNames(prefix = ''): Promise<string[]> {
      return (await listObjects())
        .map(({ name }) => name)
        .filter((name) => name.startsWith(prefix));
    },
    /** Stores `content` as batch.foreign.json: a string as it is, and any other value as JSON. */
    async addBatch(content: unknown): Promise<void> {
      const name = 'batch.foreign.json';
      const text = typeof content === 'string' ? content : JSON.stringify(content);
      await storage.documentFiles.writeBytes(name, new TextEncoder().encode(text));
      await cloudStore.uploadObject(name, name);
    },
    async eraseObjects(prefix = ''): Promise<void> {
      for (const { id, name } of await listObjects()) {
        if (name.startsWith(prefix)) await cloudStore.deleteObject(id);
      }
    },
  };
}

/** Saves a sticker, by default on the first camera. */
export async function addTestSticker(
  store: LibraryStore,
  storage: MemoryStorage,
  fields: Partial<NewSticker> = {},
): Promise<Sticker> {
  const cameraId = selectCameras(store.getState().library)[0].id;
  const result = await store.addSticker(buildNewSticker(storage, { cameraId, ...fields }));
  if (result.status === 'blocked') throw new Error(`Blocked by ${result.violation.kind}.`);
  return result.value;
}

/** A library with a sync service and no scheduler. Passing `storage` again is a restart. */
export async function openSyncDevice(
  { connectCloud }: { connectCloud: ConnectCloud },
  { storage = createMemoryStorage(), getTime = () => Date.now() } = {},
) {
  const { store } = await openTestLibrary({ storage, getTime, isPro: true, isSyncEnabled: true });
  const files = storage.documentFiles;
  const connection = connectCloud(files);
  const cloudStore = interceptCloudStore(async (method, sendCall) => {
    await device.onCloudCall(method);
    return sendCall(connection);
  });
  const service = createSyncService(
    cloudStore,
    files,
    createLocalLibrary(store, () => 'Camera 1'),
  );

  const device = {
    store,
    storage,
    files,
    service,
    /** Awaited before each cloud call. Throwing from it makes that call fail. */
    onCloudCall: (_method: CloudMethod): unknown => undefined,
    getLibrary: (): Library => store.getState().library,
    getSticker: (id: string): Sticker | undefined => store.getState().library.stickers.get(id),

    async syncChanges(): Promise<void> {
      await cloudStore.getAccountId(false);
      await service.pullChanges();
      await service.pushChanges();
    },

    addSticker: (fields?: Partial<NewSticker>) => addTestSticker(store, storage, fields),
  };
  return device;
}

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.syncChanges();
}
