import { Platform } from 'react-native';
import { findAlphaBounds } from '@/imaging/alpha';
import { decodeImage } from '@/imaging/images';
import { getSegmentationModule } from '@/modules/segmentation';
import type { StorageServices } from '../AppServices';
import { createCrashGuard } from './crashGuard';
import { createPortableSegmentation, prepareMaskPath } from './portableSegmentation';
import type { SegmentationService, SegmentedSubject } from './SegmentationService';

/** Uses the platform's segmenter, and the portable one where that cannot answer. */
export function createDeviceSegmentation(storage: StorageServices): SegmentationService {
  const { cacheFiles, keyValueStorage } = storage;
  const portableSegmentation = createPortableSegmentation(storage);
  const runGuarded = createCrashGuard(keyValueStorage);

  /** ML Kit is known to crash the process on some Android 16 phones. */
  async function callModule<Result>(task: () => Promise<Result>): Promise<Result | null> {
    return Platform.OS === 'android' ? runGuarded(task) : task();
  }

  async function readSubject(maskPath: string): Promise<SegmentedSubject | null> {
    const mask = decodeImage(await cacheFiles.readBytes(maskPath));
    const bounds = findAlphaBounds(mask);
    mask.dispose();
    return bounds && { maskUri: cacheFiles.getUri(maskPath), bounds };
  }

  return {
    async prepareModel() {
      await callModule(() => getSegmentationModule().prepareModel());
    },

    async segmentSubject(photoUri, point) {
      const maskPath = await prepareMaskPath(cacheFiles);
      const maskUri = cacheFiles.getUri(maskPath);
      const status = await callModule(() =>
        getSegmentationModule().segmentSubject(photoUri, point.x, point.y, maskUri),
      ).catch(console.warn);
      if (status === 'mask') return readSubject(maskPath);
      if (status === 'noSubject') return null;
      return portableSegmentation.segmentSubject(photoUri, point);
    },
  };
}
