import { createId } from '@/domain/ids';
import { findAlphaBounds } from '@/imaging/alpha';
import { decodeImage, encodePng } from '@/imaging/images';
import { createPortableSegmenter } from '@/imaging/segmentation';
import type { StorageServices } from '../AppServices';
import type { FileStorage } from '../files/FileStorage';
import type { SegmentationService } from './SegmentationService';

const MASK_DIRECTORY = 'segmentation';

/** Removes the previous mask, which its caller has read by now, and returns a path for the next. */
export async function prepareMaskPath(cacheFiles: FileStorage): Promise<string> {
  await cacheFiles.removeDirectory(MASK_DIRECTORY);
  return `${MASK_DIRECTORY}/${createId()}.png`;
}

export function createPortableSegmentation({ cacheFiles }: StorageServices): SegmentationService {
  return {
    prepareModel: async () => undefined,

    async segmentSubject(photoUri, point) {
      const photo = decodeImage(await cacheFiles.readUri(photoUri));
      const segmenter = createPortableSegmenter(photo);
      const mask = await segmenter.segmentSubject(point).finally(() => {
        segmenter.dispose();
        photo.dispose();
      });
      if (!mask) return null;
      const bounds = findAlphaBounds(mask);
      const maskBytes = encodePng(mask);
      mask.dispose();
      if (!bounds) return null;
      const maskPath = await prepareMaskPath(cacheFiles);
      await cacheFiles.writeBytes(maskPath, maskBytes);
      return { maskUri: cacheFiles.getUri(maskPath), bounds };
    },
  };
}
