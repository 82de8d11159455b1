import { BlendMode, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { fitRect, limitSize, type Point, type Rect } from '@/domain/geometry';
import { findAlphaBounds, readAlpha } from '@/imaging/alpha';
import { getImageSize, renderImage, resizeImage } from '@/imaging/images';

const OVERVIEW_SIDE = 256;
const THUMBNAIL_SIZE = { width: 132, height: 132 };

/** Scans a reduced copy, which is fast enough for every edit. Null means an empty mask. */
export function estimateMaskBounds(mask: SkImage): Rect | null {
  const overview = resizeImage(mask, limitSize(getImageSize(mask), OVERVIEW_SIDE));
  const scale = mask.width() / overview.width();
  const bounds = findAlphaBounds(overview);
  overview.dispose();
  if (!bounds) return null;
  const { x, y, width, height } = bounds;
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

export function isPointCovered(mask: SkImage, { x, y }: Point): boolean {
  const pixel = renderImage({ width: 1, height: 1 }, (canvas) =>
    canvas.drawImage(mask, -Math.floor(x), -Math.floor(y)),
  );
  const [alpha] = readAlpha(pixel);
  pixel.dispose();
  return alpha >= 128;
}

/** Returns a data URI of the part of `photo` that `mask` covers. */
export function renderThumbnailUri(photo: SkImage, mask: SkImage): string {
  const bounds = estimateMaskBounds(mask) ?? { x: 0, y: 0, ...getImageSize(mask) };
  const target = fitRect(bounds, { x: 0, y: 0, ...THUMBNAIL_SIZE });
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.DstIn);
  paint.setAntiAlias(false);
  const thumbnail = renderImage(THUMBNAIL_SIZE, (canvas) => {
    canvas.drawImageRectOptions(photo, bounds, target, FilterMode.Linear, MipmapMode.None);
    canvas.drawImageRectOptions(mask, bounds, target, FilterMode.Linear, MipmapMode.None, paint);
  });
  const base64 = thumbnail.encodeToBase64();
  thumbnail.dispose();
  paint.dispose();
  return `data:image/png;base64,${base64}`;
}
