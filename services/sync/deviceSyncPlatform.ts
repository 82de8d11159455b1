import type { StorageServices } from '../AppServices';
import type { SyncPlatform } from './SyncPlatform';

export function createDeviceSyncPlatform(_platform: StorageServices): SyncPlatform {
  return {} as SyncPlatform; // STARTER
}
