import type { StorageServices } from '../AppServices';
import type { SegmentationService } from './SegmentationService';

export function createPortableSegmentation(_platform: StorageServices): SegmentationService {
  return { prepareModel: async () => {}, segmentSubject: async () => null }; // STARTER
}
