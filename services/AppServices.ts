import type { BillingService } from './billing/BillingService';
import type { FileStorage } from './files/FileStorage';
import type { FontService } from './fonts/FontService';
import type { HapticsService } from './haptics/HapticsService';
import type { KeyValueStorage } from './keyValue/KeyValueStorage';
import type { PhotoService } from './photos/PhotoService';
import type { SegmentationService } from './segmentation/SegmentationService';
import type { SharingService } from './sharing/SharingService';
import type { SyncPlatform } from './sync/SyncPlatform';

export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  /** The document directory. */
  documentFiles: FileStorage;
  /** Temporary files, which the system may remove. */
  cacheFiles: FileStorage;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface AppServices extends StorageServices {
  billing: BillingService;
  fonts: FontService;
  haptics: HapticsService;
  photos: PhotoService;
  segmentation: SegmentationService;
  sharing: SharingService;
  syncPlatform: SyncPlatform;
}
