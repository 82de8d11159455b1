import { isStorageFullError } from '@/services/files/isStorageFullError';
import { CloudError } from '@/services/sync/cloud/CloudStore';
import { NewerFormatError } from '@/services/sync/SyncService';

export type SyncStatus =
  | 'off'
  | 'proRequired'
  | 'syncing'
  | 'upToDate'
  | 'offline'
  | 'noAccount'
  | 'quotaFull'
  /** The signed-in account is not the one that this library synced with. */
  | 'accountChanged'
  /** Another device wrote a newer format. */
  | 'updateRequired'
  /** The user removed the app's cloud data, which turned sync off. */
  | 'storeDeleted'
  /** The phone's own storage is full. */
  | 'storageFull'
  | 'error';

export function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof NewerFormatError) return 'updateRequired';
  if (error instanceof CloudError) {
    switch (error.code) {
      case 'offline':
      case 'noAccount':
      case 'quotaFull':
      case 'storeDeleted':
        return error.code;
    }
  }
  return isStorageFullError(error) ? 'storageFull' : 'error';
}
