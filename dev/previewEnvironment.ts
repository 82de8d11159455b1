import type { AppServices, StorageServices } from '@/services/AppServices';
import { createPortableSegmentation } from '@/services/segmentation/portableSegmentation';
import { getStores, type AppStores } from '@/stores/appStores';
import type { DevEnvironment } from './DevEnvironment';
import { FakeBillingService } from './FakeBillingService';
import { createPreviewFonts } from './fonts/previewFonts';
import { createPreviewPhotos, type PreviewPhotos } from './photos/previewPhotos';
import { loadSampleLibrary } from './sampleLibrary';
import { seedLibrary, type CameraSeed, type SeededCamera } from './seedLibrary';
import { createPreviewSharing, type PreviewSharing } from './sharing/previewSharing';
import { openBrowserFileStorage } from './storage/browserFileStorage';
import { createPrefixedStorage } from './storage/prefixedStorage';
import { createDevSyncPlatform } from './sync/devSyncPlatform';

export interface PreviewEnvironment extends DevEnvironment {
  preview: { photos: PreviewPhotos; sharing: PreviewSharing };
  stores: AppStores;
  seedLibrary(cameras: CameraSeed[]): Promise<SeededCamera[]>;
  loadSampleLibrary(): Promise<void>;
}

declare global {
  /** The preview's environment, for end-to-end tests and the browser console. */
  var peelcam: PreviewEnvironment;
}

/** Tabs with different `deviceName` values have separate storage and share one cloud store. */
export async function createPreviewEnvironment(deviceName: string): Promise<PreviewEnvironment> {
  const storage: StorageServices = {
    keyValueStorage: createPrefixedStorage(`${deviceName}:`),
    documentFiles: await openBrowserFileStorage(`${deviceName}-documents`),
    cacheFiles: await openBrowserFileStorage(`${deviceName}-cache`),
  };
  const billing = new FakeBillingService(storage.keyValueStorage);
  const syncPlatform = createDevSyncPlatform(storage, await openBrowserFileStorage('cloud'));
  const preview = { photos: createPreviewPhotos(), sharing: createPreviewSharing() };
  const services: AppServices = {
    ...storage,
    ...preview,
    billing,
    syncPlatform,
    fonts: createPreviewFonts(),
    haptics: { playHaptic: () => undefined },
    segmentation: createPortableSegmentation(storage),
  };
  globalThis.peelcam = {
    services,
    billing,
    syncPlatform,
    preview,
    stores: getStores(services),
    seedLibrary: (cameras) => seedLibrary(services, cameras),
    loadSampleLibrary: () => loadSampleLibrary(services),
  };
  return globalThis.peelcam;
}
