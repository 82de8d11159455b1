import type { StorageServices } from '@/services/AppServices';
import type { PhotoService } from '@/services/photos/PhotoService';

export type PreviewPhotos = PhotoService;

export function createPreviewPhotos(_storage: StorageServices): PreviewPhotos {
  return {} as PreviewPhotos; // STARTER
}
