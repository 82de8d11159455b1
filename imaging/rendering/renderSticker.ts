import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { limitSize } from '@/domain/geometry';
import type { StickerStyle } from '@/domain/records';
import { THUMBNAIL_SIDE, type RenderedSticker } from '@/domain/renderedSticker';
import { findAlphaBounds } from '../alpha';
import { encodePng, renderImage, resizeImage } from '../images';

const PADDING = 16;

export function renderSticker(
  photo: SkImage,
  mask: SkImage,
  _style: StickerStyle,
): RenderedSticker {
  const bounds = findAlphaBounds(mask);
  if (!bounds) throw new Error('mask has no opaque pixel.');
  const size = { width: bounds.width + 2 * PADDING, height: bounds.height + 2 * PADDING };
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.SrcIn);
  const image = renderImage(size, (canvas) => {
    canvas.translate(PADDING - bounds.x, PADDING - bounds.y);
    canvas.drawImage(mask, 0, 0);
    canvas.drawImage(photo, 0, 0, paint);
  });
  const thumbnail = resizeImage(image, limitSize(size, THUMBNAIL_SIDE));
  const sticker = { ...size, pngBytes: encodePng(image), thumbnailBytes: encodePng(thumbnail) };
  [paint, image, thumbnail].forEach((resource) => resource.dispose());
  return sticker;
}
