import type { LibraryTransaction } from '@/domain/changes';
import type { Library, Sticker, TableName } from '@/domain/records';
import type { FileStorage } from '../../files/FileStorage';
import type { CloudStore } from '../cloud/CloudStore';
import type { CloudMirror } from './cloudMirror';

/** The device's records. A transaction blocks the user's edits, so it never spans a request. */
export interface LocalLibrary {
  getLibrary(): Library;
  /** False for a stored record that failed validation, which must not be overwritten. */
  isWritable(tableName: TableName, id: string): boolean;
  getDefaultCameraName(): string;
  runTransaction(operation: (transaction: LibraryTransaction) => Promise<void>): Promise<void>;
}

export interface SyncProgress {
  direction: 'download' | 'upload';
  /** Counted in stickers. */
  completedCount: number;
  totalCount: number;
}

/** What the steps of one sync share. */
export interface SyncContext {
  cloudStore: CloudStore;
  /** The document directory. */
  files: FileStorage;
  local: LocalLibrary;
  mirror: CloudMirror;
  /** Records whose files are known to be all present if live, or all removed if deleted. */
  verifiedStickers: WeakSet<Sticker>;
  reportProgress(progress: SyncProgress): void;
}
