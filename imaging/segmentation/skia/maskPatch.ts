import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '@/domain/geometry';
import { renderImage } from '../../images';
import { BYTES_PER_PIXEL, createImageFromPixels, readPixels } from '../../pixels';

/**
 * Returns a copy of `mask` (null for an empty one) with `draw` applied inside `rect`, in photo
 * coordinates. Copying the bytes outside `rect` is exact, and faster than drawing them.
 */
export function patchMask(
  mask: SkImage | null,
  { width, height }: Size,
  rect: Rect,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const patch = renderImage(rect, (canvas) => {
    canvas.translate(-rect.x, -rect.y);
    if (mask) canvas.drawImage(mask, 0, 0);
    draw(canvas);
  });
  const patchBytes = readPixels(patch).bytes;
  patch.dispose();
  const bytes = mask ? readPixels(mask).bytes : new Uint8Array(width * height * BYTES_PER_PIXEL);
  const bytesPerRow = rect.width * BYTES_PER_PIXEL;
  for (let row = 0; row < rect.height; row++) {
    const offset = ((rect.y + row) * width + rect.x) * BYTES_PER_PIXEL;
    bytes.set(patchBytes.subarray(row * bytesPerRow, (row + 1) * bytesPerRow), offset);
  }
  return createImageFromPixels({ width, height, bytes });
}
