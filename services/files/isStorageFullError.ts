// Android reports ENOSPC; iOS reports NSFileWriteOutOfSpaceError (640); SQLite reports SQLITE_FULL.
const STORAGE_FULL_PATTERN =
  /ENOSPC|no space left|out of space|enough space|Code=640|disk is full/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && STORAGE_FULL_PATTERN.test(error.message);
}
