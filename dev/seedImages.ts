import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import type { StickerStyle } from '@/domain/records';
import type { RenderedSticker } from '@/domain/renderedSticker';
import { encodePng, renderImage } from '@/imaging/images';
import { renderSticker } from '@/imaging/rendering/renderSticker';
import { createPortableSegmenter } from '@/imaging/segmentation';
import type { FontService } from '@/services/fonts/FontService';
import { loadTextFonts } from '@/services/fonts/loadTextFonts';
import {
  loadSamplePhoto,
  SAMPLE_PHOTOS,
  SAMPLE_STROKES,
  type SampleName,
} from './samples/samplePhotos';

/** A sample photo's subject, or a disc of one hex color, which is faster to make. */
export type SeedSubject = SampleName | `#${string}`;

export interface SeedImages extends RenderedSticker {
  photoBytes: Uint8Array;
  maskBytes: Uint8Array;
}

const DISC_PHOTO_SIZE = { width: 256, height: 256 };
const imagesByKey = new Map<string, SeedImages>();

function drawDisc(color: string): { photo: SkImage; mask: SkImage } {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('white'));
  return {
    photo: renderImage(DISC_PHOTO_SIZE, (canvas) => canvas.clear(Skia.Color(color))),
    mask: renderImage(DISC_PHOTO_SIZE, (canvas) => canvas.drawCircle(128, 128, 110, paint)),
  };
}

async function segmentSample(name: SampleName): Promise<{ photo: SkImage; mask: SkImage }> {
  const photo = await loadSamplePhoto(name);
  const segmenter = createPortableSegmenter(photo);
  let mask = await segmenter.segmentSubject(SAMPLE_PHOTOS[name].subjectPoint);
  if (!mask) throw new Error(`The segmenter found no subject in sample "${name}".`);
  const strokes = SAMPLE_STROKES[name] ?? [];
  for (const [index, stroke] of strokes.entries()) {
    const previousMask: SkImage = mask;
    mask = await segmenter.snapStroke(previousMask, stroke, strokes.slice(0, index));
    previousMask.dispose();
  }
  segmenter.dispose();
  return { photo, mask };
}

/** Makes a sticker's files with the app's own segmenter and renderer, once per subject and style. */
export async function getSeedImages(
  subject: SeedSubject,
  style: StickerStyle,
  fontService: FontService,
): Promise<SeedImages> {
  const key = JSON.stringify([subject, style]);
  const cachedImages = imagesByKey.get(key);
  if (cachedImages) return cachedImages;
  const { photo, mask } = subject.startsWith('#')
    ? drawDisc(subject)
    : await segmentSample(subject as SampleName);
  const images = {
    ...renderSticker(photo, mask, style, await loadTextFonts(fontService, style)),
    photoBytes: photo.encodeToBytes(ImageFormat.JPEG, 92),
    maskBytes: encodePng(mask),
  };
  photo.dispose();
  mask.dispose();
  imagesByKey.set(key, images);
  return images;
}
