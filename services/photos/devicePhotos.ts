import type { StorageServices } from '../AppServices';
import type { PhotoService } from './PhotoService';

export function createDevicePhotos(_platform: StorageServices): PhotoService {
  return {} as PhotoService; // STARTER
}
