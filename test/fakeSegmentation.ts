import { createId } from '@/domain/ids';
import { decodeImage, encodePng, getImageSize, renderImage } from '@/imaging/images';
import type { StorageServices } from '@/services/AppServices';
import type { SegmentationService } from '@/services/segmentation/SegmentationService';
import { createPaint } from './photoFixtures';

export interface FakeSegmentation extends SegmentationService {
  delayMs: number;
  hasSubject: boolean;
}

/** Answers with a fixed mask, the middle half of the photo, after `delayMs`. */
export function createFakeSegmentation({ cacheFiles }: StorageServices): FakeSegmentation {
  const fake: FakeSegmentation = {
    delayMs: 0,
    hasSubject: true,
    prepareModel: async () => undefined,
    async segmentSubject(photoUri) {
      await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
      if (!fake.hasSubject) return null;
      const size = getImageSize(decodeImage(await cacheFiles.readUri(photoUri)));
      const [x, y] = [Math.floor(size.width / 4), Math.floor(size.height / 4)];
      const bounds = { x, y, width: 2 * x, height: 2 * y };
      const mask = renderImage(size, (canvas) => canvas.drawRect(bounds, createPaint('white')));
      const maskPath = `masks/${createId()}.png`;
      await cacheFiles.writeBytes(maskPath, encodePng(mask));
      return { maskUri: cacheFiles.getUri(maskPath), bounds };
    },
  };
  return fake;
}
