import { createStore, del, entries, get, keys, set } from 'idb-keyval';
import type { FileStorage } from '@/services/files/FileStorage';
import { createByteStoreFileStorage } from './byteStoreFileStorage';

const MISSING_FILE_URI = 'data:image/png;base64,';

async function readUri(uri: string): Promise<Uint8Array> {
  if (uri === MISSING_FILE_URI) throw new Error('The file of this URI does not exist.');
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Files in the IndexedDB database `name`. `getUri` is synchronous, so it uses a copy in memory. */
export async function openBrowserFileStorage(name: string): Promise<FileStorage> {
  const database = createStore(name, 'files');
  const objectUrls = new Map<string, string>();

  function updateObjectUrl(path: string, bytes: Uint8Array | null) {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    if (bytes) objectUrls.set(path, URL.createObjectURL(new Blob([bytes.slice()])));
    else objectUrls.delete(path);
  }

  for (const [path, bytes] of await entries<string, Uint8Array>(database)) {
    updateObjectUrl(path, bytes);
  }

  return createByteStoreFileStorage({
    readUri,
    getUri: (path) => objectUrls.get(path) ?? MISSING_FILE_URI,
    getBytes: (path) => get<Uint8Array>(path, database),
    listPaths: () => keys<string>(database),
    async setBytes(path, bytes) {
      // The copy keeps IndexedDB from storing the whole buffer behind a view.
      await set(path, bytes.slice(), database);
      updateObjectUrl(path, bytes);
    },
    async deleteBytes(path) {
      await del(path, database);
      updateObjectUrl(path, null);
    },
  });
}
