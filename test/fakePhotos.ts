import type { StorageServices } from '@/services/AppServices';
import type { PhotoService } from '@/services/photos/PhotoService';

export type FakePhotos = PhotoService;

export function createFakePhotos(_storage: StorageServices): FakePhotos {
  return {} as FakePhotos; // STARTER
}
