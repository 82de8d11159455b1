import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkCanvas } from '@shopify/react-native-skia';
import type { Size } from '@/domain/geometry';
import { MAX_DECAL_COUNT } from '@/domain/placement';
import { memoizeByIdentity } from '@/domain/selectors';
import { decodeImage, getImageSize, renderImage } from '@/imaging/images';
import { readPixels, type Pixels } from '@/imaging/pixels';
import type { FileStorage } from '@/services/files/FileStorage';

/** Transparent pixels around a decal's content, which leave room for its shadow. */
export const DECAL_MARGIN = 16;

/** "PEELCAM" as center lines, 28 units high. */
const WORDMARK_PATH =
  'M0 28V0H11A8 8 0 0 1 11 16H0 M52 0H34V28H52M34 14H49 M86 0H68V28H86M68 14H83 M102 0V28H119 ' +
  'M155 4A14 14 0 1 0 155 24 M167 28L179 0L191 28M171 20H187 M206 28V0L219 20L232 0V28';

function renderDecalImage(contentSize: Size, draw: (canvas: SkCanvas) => void): Pixels {
  const size = {
    width: contentSize.width + 2 * DECAL_MARGIN,
    height: contentSize.height + 2 * DECAL_MARGIN,
  };
  const image = renderImage(size, (canvas) => {
    canvas.translate(DECAL_MARGIN, DECAL_MARGIN);
    draw(canvas);
  });
  const pixels = readPixels(image);
  image.dispose();
  return pixels;
}

export function renderWordmark(): Pixels {
  return renderDecalImage({ width: 232, height: 28 }, (canvas) => {
    const path = Skia.Path.MakeFromSVGString(WORDMARK_PATH);
    if (!path) throw new Error('WORDMARK_PATH is not a valid SVG path.');
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('white'));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(5);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    canvas.drawPath(path, paint);
  });
}

function decodeThumbnail(bytes: Uint8Array): Pixels {
  const thumbnail = decodeImage(bytes);
  try {
    return renderDecalImage(getImageSize(thumbnail), (canvas) => canvas.drawImage(thumbnail, 0, 0));
  } finally {
    thumbnail.dispose();
  }
}

/** Least recently used first. Each edit has a new path, so an entry is never stale. */
const getCache = memoizeByIdentity((_files: FileStorage) => new Map<string, Pixels>());

/** Decoded images outlive a canvas, so the next screen shows the same camera without decoding. */
export async function loadDecalImage(files: FileStorage, path: string): Promise<Pixels> {
  const cache = getCache(files);
  const image = cache.get(path) ?? decodeThumbnail(await files.readBytes(path));
  cache.delete(path);
  cache.set(path, image);
  if (cache.size > MAX_DECAL_COUNT) {
    const [oldestPath] = cache.keys();
    cache.delete(oldestPath);
  }
  return image;
}
