import { BlendMode, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { fitRect, type Rect } from '@/domain/geometry';
import { renderImage } from '@/imaging/images';

const THUMBNAIL_SIZE = { width: 132, height: 132 };

/** Returns a data URI of the part of `photo` that `mask` covers within `bounds`. */
export function renderThumbnailUri(photo: SkImage, mask: SkImage, bounds: Rect): string {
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
