import type { StorageServices } from '../AppServices';
import type { SharingService } from './SharingService';

export function createDeviceSharing(_platform: StorageServices): SharingService {
  return {} as SharingService; // STARTER
}
