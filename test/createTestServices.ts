import { FakeBillingService } from '@/dev/FakeBillingService';
import { createDevSyncPlatform } from '@/dev/sync/devSyncPlatform';
import type { AppServices } from '@/services/AppServices';
import { createFakePhotos } from './fakePhotos';
import { createFakeSegmentation } from './fakeSegmentation';
import { createFakeSharing } from './fakeSharing';
import { createMemoryStorage } from './memoryStorage';
import { createTestFonts } from './testFonts';

/** Passing the `storage` of earlier services is a restart of the same device. */
export function createTestServices(storage = createMemoryStorage()) {
  const { keyValueStorage, documentFiles, cacheFiles } = storage;
  const services = {
    keyValueStorage,
    documentFiles,
    cacheFiles,
    billing: new FakeBillingService(keyValueStorage),
    fonts: createTestFonts(),
    haptics: { playHaptic: jest.fn() },
    photos: createFakePhotos(storage),
    segmentation: createFakeSegmentation(storage),
    sharing: createFakeSharing(),
    syncPlatform: createDevSyncPlatform(storage, storage.createFileStorage('file:///cloud/')),
  } satisfies AppServices;
  return { ...services, storage };
}

export type TestServices = ReturnType<typeof createTestServices>;
