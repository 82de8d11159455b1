import { createId } from '@/domain/ids';
import type { FileStorage } from '@/services/files/FileStorage';
import { CloudError, type CloudStore } from '@/services/sync/cloud/CloudStore';

const ID_SEPARATOR = '~';

/**
 * A cloud store in `directory` of `cloudFiles`, which several devices can share. An object is a
 * file, a deletion leaves a marker file, and the cursor is the list of the files seen so far.
 */
export function createDirectoryCloudStore(
  cloudFiles: FileStorage,
  directory: string,
  documentFiles: FileStorage,
): CloudStore {
  const objectPrefix = `${directory}/objects/`;
  const markerPrefix = `${directory}/deletions/`;

  return {
    getAccountId: async () => directory,
    createStore: async () => undefined,

    async listChanges(cursor) {
      const seenPaths = new Set<string>(JSON.parse(cursor ?? '[]'));
      const paths = await cloudFiles.listFiles(directory);
      const listNewIds = (prefix: string) =>
        paths
          .filter((path) => path.startsWith(prefix) && !seenPaths.has(path))
          .map((path) => path.slice(prefix.length));
      return {
        added: listNewIds(objectPrefix).map((id) => ({ id, name: id.split(ID_SEPARATOR)[1] })),
        removedIds: listNewIds(markerPrefix),
        cursor: JSON.stringify(paths),
        hasMore: false,
      };
    },

    async uploadObject(name, path) {
      const id = createId() + ID_SEPARATOR + name;
      await cloudFiles.writeBytes(objectPrefix + id, await documentFiles.readBytes(path));
      return id;
    },

    async downloadObject(id, path) {
      const bytes = await cloudFiles.readBytes(objectPrefix + id).catch(() => {
        throw new CloudError('notFound', `Object ${id} does not exist.`);
      });
      await documentFiles.writeBytes(path, bytes);
    },

    async deleteObject(id) {
      await cloudFiles.writeBytes(markerPrefix + id, new Uint8Array());
      await cloudFiles.removeFile(objectPrefix + id);
    },
  };
}
