import type { StorageServices } from '@/services/AppServices';
import type { SyncPlatform } from '@/services/sync/SyncPlatform';

export type DevSyncPlatform = SyncPlatform;

export function createDevSyncPlatform(
  _storage: StorageServices,
  _cloudFiles: StorageServices['documentFiles'],
): DevSyncPlatform {
  return {} as DevSyncPlatform; // STARTER
}
