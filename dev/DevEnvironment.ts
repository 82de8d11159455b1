import type { AppServices } from '@/services/AppServices';
import type { FakeBillingService } from './FakeBillingService';
import type { PreviewPhotos } from './photos/previewPhotos';
import type { PreviewSharing } from './sharing/previewSharing';
import type { DevSyncPlatform } from './sync/devSyncPlatform';

/** The services that `App` receives, and the stand-ins among them that the dev menu controls. */
export interface DevEnvironment {
  services: AppServices;
  billing: FakeBillingService;
  syncPlatform: DevSyncPlatform;
  /** Null on a phone, which uses the device's own services for these. */
  preview: { photos: PreviewPhotos; sharing: PreviewSharing } | null;
}
