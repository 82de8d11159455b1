import type { StorageServices } from '@/services/AppServices';
import type { SharingService } from '@/services/sharing/SharingService';

export type PreviewSharing = SharingService;

export function createPreviewSharing(_storage: StorageServices): PreviewSharing {
  return {} as PreviewSharing; // STARTER
}
