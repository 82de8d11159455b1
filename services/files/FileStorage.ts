/** Files under one root directory. Paths are relative, because the root moves on iOS updates. */
export interface FileStorage {
  /** Returns a URI for image views and native modules. It must not be persisted. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Reads a local file by URI, such as the result of `getUri` or of the photo picker. */
  readUri(uri: string): Promise<Uint8Array>;
  /** Creates parent directories and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies the local file at `sourceUri`, under the same rules as `writeBytes`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Renames a file, under the same rules as `writeBytes`. */
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  removeDirectory(directory: string): Promise<void>;
  /** Lists the paths of all files below `directory`, at any depth. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns the total size in bytes of all files below `directory`. */
  getDirectorySize(directory: string): Promise<number>;
}
