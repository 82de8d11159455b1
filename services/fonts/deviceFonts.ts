import type { StorageServices } from '../AppServices';
import type { FontService } from './FontService';

export function createDeviceFonts(_platform: StorageServices): FontService {
  return {} as FontService; // STARTER
}
