import type { FileStorage } from '@/services/files/FileStorage';

/** A flat map from paths to bytes. */
export interface ByteStore extends Pick<FileStorage, 'getUri' | 'readUri'> {
  getBytes(path: string): Promise<Uint8Array | undefined>;
  setBytes(path: string, bytes: Uint8Array): Promise<void>;
  deleteBytes(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

export function createByteStoreFileStorage(store: ByteStore): FileStorage {
  async function readBytes(path: string) {
    const bytes = await store.getBytes(path);
    if (!bytes) throw new Error(`File ${path} does not exist.`);
    return bytes;
  }

  async function listFiles(directory: string) {
    return (await store.listPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri: store.getUri,
    readUri: store.readUri,
    readBytes,
    listFiles,
    hasFile: async (path) => (await store.getBytes(path)) !== undefined,
    writeBytes: store.setBytes,
    copyFromUri: async (sourceUri, path) => store.setBytes(path, await store.readUri(sourceUri)),
    async moveFile(sourcePath, path) {
      await store.setBytes(path, await readBytes(sourcePath));
      await store.deleteBytes(sourcePath);
    },
    removeFile: store.deleteBytes,
    async removeDirectory(directory) {
      for (const path of await listFiles(directory)) await store.deleteBytes(path);
    },
    async getDirectorySize(directory) {
      const files = await Promise.all((await listFiles(directory)).map(readBytes));
      return files.reduce((byteCount, bytes) => byteCount + bytes.length, 0);
    },
  };
}
