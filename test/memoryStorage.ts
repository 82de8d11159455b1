import { createByteStoreFileStorage } from '@/dev/storage/byteStoreFileStorage';
import type { StorageServices } from '@/services/AppServices';
import type { FileStorage } from '@/services/files/FileStorage';
import type { KeyValueStorage } from '@/services/keyValue/KeyValueStorage';

export interface MemoryStorage extends StorageServices {
  values: Map<string, string>;
  /** The bytes of every file, by URI. */
  files: Map<string, Uint8Array>;
  /** Called before each write or removal. Throwing from it makes that operation fail. */
  onWrite: () => void;
  /** Makes each write or removal after the next `successCount` reject with `message`. */
  failWrites(message: string, successCount?: number): void;
  /** Returns one more file storage, with its own root, on the same `files`. */
  createFileStorage(rootUri: string): FileStorage;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const files = new Map<string, Uint8Array>();

  const keyValueStorage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      storage.onWrite();
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      storage.onWrite();
      for (const key of keys) values.delete(key);
    },
  };

  function createFileStorage(rootUri: string): FileStorage {
    return createByteStoreFileStorage({
      getUri: (path) => rootUri + path,
      getBytes: async (path) => files.get(rootUri + path),
      listPaths: async () =>
        [...files.keys()]
          .filter((uri) => uri.startsWith(rootUri))
          .map((uri) => uri.slice(rootUri.length)),
      async readUri(uri) {
        const bytes = files.get(uri);
        if (!bytes) throw new Error(`File ${uri} does not exist.`);
        return bytes;
      },
      async setBytes(path, bytes) {
        storage.onWrite();
        files.set(rootUri + path, bytes);
      },
      async deleteBytes(path) {
        storage.onWrite();
        files.delete(rootUri + path);
      },
    });
  }

  const storage: MemoryStorage = {
    values,
    files,
    onWrite: () => undefined,
    failWrites(message, successCount = 0) {
      let writeCount = 0;
      storage.onWrite = () => {
        if (++writeCount > successCount) throw new Error(message);
      };
    },
    createFileStorage,
    keyValueStorage,
    documentFiles: createFileStorage('file:///documents/'),
    cacheFiles: createFileStorage('file:///cache/'),
  };
  return storage;
}
