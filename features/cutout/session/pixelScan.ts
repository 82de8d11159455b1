import type { Rect, Size } from '@/domain/geometry';
import { ALPHA_OFFSET, BYTES_PER_PIXEL } from '@/imaging/pixels';

/** Phones run JavaScript without a JIT, so a scan visits only every 4th row and column. */
export const SAMPLE_STEP = 4;

/**
 * Returns the bounds of the sampled pixels that match, or null if there is none. `isMatch` receives
 * the byte offset of a pixel's alpha in an RGBA image of `size`.
 */
export function findSampledBounds(
  size: Size,
  isMatch: (alphaOffset: number) => boolean,
): Rect | null {
  let [left, top, right, bottom] = [size.width, size.height, -1, -1];
  for (let y = 0; y < size.height; y += SAMPLE_STEP) {
    const rowOffset = y * size.width * BYTES_PER_PIXEL + ALPHA_OFFSET;
    for (let x = 0; x < size.width; x += SAMPLE_STEP) {
      if (!isMatch(rowOffset + x * BYTES_PER_PIXEL)) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return bottom < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
