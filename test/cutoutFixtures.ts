import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Point, Rect, Size } from '@/domain/geometry';
import { createId } from '@/domain/ids';
import { readAlpha } from '@/imaging/alpha';
import { encodePng, renderImage } from '@/imaging/images';
import { importPhoto } from '@/services/photos/importPhoto';
import type { TestServices } from './createTestServices';
import { createPaint } from './photoFixtures';

export const PHOTO_SIZE = { width: 200, height: 100 };

/** Returns an image that is `background` except for `rect`, which is `color`. */
export function drawRectImage(
  rect: Rect,
  { size = PHOTO_SIZE as Size, color = 'white', background = 'transparent' } = {},
): SkImage {
  return renderImage(size, (canvas) => {
    canvas.clear(Skia.Color(background));
    canvas.drawRect(rect, createPaint(color));
  });
}

/** Returns a JPEG of a red `subjectRect` on blue. */
export function encodeSubjectPhoto(subjectRect: Rect, size: Size = PHOTO_SIZE): Uint8Array {
  const photo = drawRectImage(subjectRect, { size, color: '#E62828', background: '#3C78C8' });
  return photo.encodeToBytes(ImageFormat.JPEG, 95);
}

/** Writes the files of a draft. The default photo's subject is the fake segmenter's mask. */
export async function importTestPhoto(
  services: TestServices,
  bytes = encodeSubjectPhoto({ x: 50, y: 25, width: 100, height: 50 }),
) {
  return importPhoto(services, await services.photos.createPickedPhoto(bytes));
}

/** Makes the segmenter answer each press with a square of 40 px around it. */
export function segmentSquares({ segmentation, cacheFiles }: TestServices): void {
  segmentation.segmentSubject = async (_photoUri, { x, y }) => {
    const bounds = { x: x - 20, y: y - 20, width: 40, height: 40 };
    const maskPath = `${createId()}.png`;
    await cacheFiles.writeBytes(maskPath, encodePng(drawRectImage(bounds)));
    return { maskUri: cacheFiles.getUri(maskPath), bounds };
  };
}

export function getAlphaAt(mask: SkImage, { x, y }: Point): number {
  return readAlpha(mask)[y * mask.width() + x];
}
