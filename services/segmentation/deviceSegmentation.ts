import type { StorageServices } from '../AppServices';
import type { SegmentationService } from './SegmentationService';

export function createDeviceSegmentation(_platform: StorageServices): SegmentationService {
  return { prepareModel: async () => {}, segmentSubject: async () => null }; // STARTER
}
