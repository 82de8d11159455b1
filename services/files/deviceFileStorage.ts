import { Directory, File } from 'expo-file-system';
import type { FileStorage } from './FileStorage';

export function createDeviceFileStorage(root: Directory): FileStorage {
  function prepareDestination(path: string): File {
    const file = new File(root, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  function listDescendants(directoryPath: string): string[] {
    const directory = new Directory(root, directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => {
      const path = `${directoryPath}/${entry.name}`;
      return entry instanceof Directory ? listDescendants(path) : [path];
    });
  }

  function removeEntry(entry: File | Directory): void {
    if (entry.exists) entry.delete();
  }

  return {
    getUri: (path) => new File(root, path).uri,
    hasFile: async (path) => new File(root, path).exists,
    readBytes: async (path) => new File(root, path).bytes(),
    readUri: async (uri) => new File(uri).bytes(),
    writeBytes: async (path, bytes) => prepareDestination(path).write(bytes),
    copyFromUri: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourcePath, path) =>
      new File(root, sourcePath).move(prepareDestination(path), { overwrite: true }),
    removeFile: async (path) => removeEntry(new File(root, path)),
    removeDirectory: async (directory) => removeEntry(new Directory(root, directory)),
    listFiles: async (directory) => listDescendants(directory),
    async getDirectorySize(directoryPath) {
      const directory = new Directory(root, directoryPath);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
  };
}
