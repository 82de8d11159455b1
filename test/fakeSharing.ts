import type { StorageServices } from '@/services/AppServices';
import type { SharingService } from '@/services/sharing/SharingService';

export type FakeSharing = SharingService;

export function createFakeSharing(_storage: StorageServices): FakeSharing {
  return {} as FakeSharing; // STARTER
}
