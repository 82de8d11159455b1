export type CloudErrorCode =
  | 'noAccount'
  | 'quotaFull'
  | 'offline'
  | 'retryLater'
  | 'cursorExpired'
  /** The store was never created, or the provider reset it. */
  | 'storeMissing'
  /** The user removed the store in the system's settings. */
  | 'storeDeleted'
  | 'notFound'
  | 'unknown';

export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    message: string,
    /** The delay that the server requires before the next request. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'CloudError';
  }
}

export function isCloudError(error: unknown, ...codes: CloudErrorCode[]): error is CloudError {
  return error instanceof CloudError && codes.includes(error.code);
}

export interface CloudObject {
  id: string;
  /** Not unique: a retried upload can leave two objects with the same name and content. */
  name: string;
}

export interface CloudChanges {
  added: CloudObject[];
  removedIds: string[];
  cursor: string;
  hasMore: boolean;
}

/**
 * Immutable objects in the user's cloud storage. Methods reject with a `CloudError`, and every
 * `path` is relative to the document directory.
 */
export interface CloudStore {
  /** Precedes the other calls of a sync. Only if `isInteractive` may it show a consent screen. */
  getAccountId(isInteractive: boolean): Promise<string>;
  /** Does nothing if the store exists. */
  createStore(): Promise<void>;
  /** Returns one page of the changes after `cursor`. A null cursor lists every object. */
  listChanges(cursor: string | null): Promise<CloudChanges>;
  /** Resolves to the object's ID. */
  uploadObject(name: string, path: string): Promise<string>;
  /** Creates parent directories and replaces an existing file. */
  downloadObject(id: string, path: string): Promise<void>;
  /** Does nothing if the object does not exist. */
  deleteObject(id: string): Promise<void>;
}
