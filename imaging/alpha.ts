import type { SkImage } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { ALPHA_OFFSET, BYTES_PER_PIXEL, readPixels, type Pixels } from './pixels';

// A mask is an image of the working photo's size whose alpha channel is the subject's coverage.

/** Returns one alpha byte per pixel, row by row. */
export function readAlpha(image: SkImage): Uint8Array {
  const { width, height, bytes } = readPixels(image);
  const pixelCount = width * height;
  const alpha = new Uint8Array(pixelCount);
  for (let index = 0, offset = ALPHA_OFFSET; index < pixelCount; offset += BYTES_PER_PIXEL) {
    alpha[index++] = bytes[offset];
  }
  return alpha;
}

/** Returns the smallest rectangle with every non-transparent pixel, or null if there is none. */
export function findPixelBounds({ width, height, bytes }: Pixels): Rect | null {
  // A premultiplied pixel with alpha 0 is 0 in every channel.
  const words = new Uint32Array(bytes.buffer, bytes.byteOffset, width * height);
  let [left, top, right, bottom] = [width, -1, -1, -1];
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    let firstIndex = rowStart;
    while (firstIndex < rowEnd && words[firstIndex] === 0) firstIndex++;
    if (firstIndex === rowEnd) continue;
    let lastIndex = rowEnd - 1;
    while (words[lastIndex] === 0) lastIndex--;
    left = Math.min(left, firstIndex - rowStart);
    right = Math.max(right, lastIndex - rowStart);
    if (top < 0) top = y;
    bottom = y;
  }
  return top < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

export function findAlphaBounds(image: SkImage): Rect | null {
  return findPixelBounds(readPixels(image));
}
