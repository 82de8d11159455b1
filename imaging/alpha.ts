import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import type { Rect } from '@/domain/geometry';
import { getImageSize } from './images';

// A mask is an image of the working photo's size whose alpha channel is the subject's coverage.

/** Returns one alpha byte per pixel, row by row. */
export function readAlpha(image: SkImage): Uint8Array {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.Alpha_8,
    alphaType: AlphaType.Premul,
  });
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`Cannot read the alpha of a ${size.width} × ${size.height} image.`);
  }
  return pixels;
}

/** Returns the smallest rectangle with every non-transparent pixel, or null if there is none. */
export function findAlphaBounds(image: SkImage): Rect | null {
  const { width, height } = getImageSize(image);
  const alpha = readAlpha(image);
  let [left, top, right, bottom] = [width, -1, -1, -1];
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    let firstX = 0;
    while (firstX < width && alpha[rowOffset + firstX] === 0) firstX++;
    if (firstX === width) continue;
    let lastX = width - 1;
    while (lastX > right && alpha[rowOffset + lastX] === 0) lastX--;
    left = Math.min(left, firstX);
    right = lastX;
    if (top < 0) top = y;
    bottom = y;
  }
  return top < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}
