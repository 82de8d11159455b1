import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { fitRect, limitSize, type Point, type Rect } from '@/domain/geometry';
import { findAlphaBounds } from '@/imaging/alpha';
import { getImageSize, renderImage, resizeImage } from '@/imaging/images';

const OVERVIEW_SIDE = 256;
const THUMBNAIL_SIZE = { width: 132, height: 132 };

/** Measures a reduced copy, so the time does not depend on the mask. Null means an empty mask. */
export function estimateMaskBounds(mask: SkImage): Rect | null {
  const overview = resizeImage(mask, limitSize(getImageSize(mask), OVERVIEW_SIDE));
  const scale = mask.width() / overview.width();
  const bounds = findAlphaBounds(overview);
  overview.dispose();
  if (!bounds) return null;
  const { x, y, width, height } = bounds;
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Returns four bytes per pixel of the integer rectangle `rect`. The last is the coverage. */
export function readMaskPixels(mask: SkImage, { x, y, width, height }: Rect): Uint8Array {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const pixels = mask.readPixels(x, y, info);
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`Cannot read ${width} × ${height} mask pixels at (${x}, ${y}).`);
  }
  return pixels;
}

export function isPointCovered(mask: SkImage, { x, y }: Point): boolean {
  const [, , , alpha] = readMaskPixels(mask, {
    x: Math.floor(x),
    y: Math.floor(y),
    width: 1,
    height: 1,
  });
  return alpha >= 128;
}

/** Returns a data URI of the part of `photo` that `mask` covers within `bounds`. */
export function renderThumbnailUri(photo: SkImage, mask: SkImage, bounds: Rect): string {
  const target = fitRect(bounds, { x: 0, y: 0, ...THUMBNAIL_SIZE });
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.DstIn);
  const thumbnail = renderImage(THUMBNAIL_SIZE, (canvas) => {
    canvas.clear(Skia.Color('transparent'));
    paint.setAntiAlias(false);
    canvas.drawImageRectOptions(photo, bounds, target, FilterMode.Linear, MipmapMode.None);
    canvas.drawImageRectOptions(mask, bounds, target, FilterMode.Linear, MipmapMode.None, paint);
  });
  const base64 = thumbnail.encodeToBase64();
  thumbnail.dispose();
  paint.dispose();
  return `data:image/png;base64,${base64}`;
}
