import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Point, Rect } from '@/domain/geometry';
import { readAlpha } from '@/imaging/alpha';
import { encodePng } from '@/imaging/images';
import type { BrushStroke } from '@/imaging/segmentation';
import { getPointBounds } from './layers';

export interface MaskDifference {
  bounds: Rect;
  pngBytes: Uint8Array;
}

const PIXELS_PER_WORD = 4;

/** Compares four pixels at a time, because phones run JavaScript without a JIT. */
function findChangedBounds(before: Uint8Array, after: Uint8Array, width: number): Rect | null {
  const wordCount = Math.floor(before.length / PIXELS_PER_WORD);
  const beforeWords = new Uint32Array(before.buffer, before.byteOffset, wordCount);
  const afterWords = new Uint32Array(after.buffer, after.byteOffset, wordCount);
  const min: Point = { x: Infinity, y: Infinity };
  const max: Point = { x: -1, y: -1 };
  // The last iteration covers the pixels after the last whole word.
  for (let wordIndex = 0; wordIndex <= wordCount; wordIndex++) {
    if (wordIndex < wordCount && beforeWords[wordIndex] === afterWords[wordIndex]) continue;
    const startIndex = wordIndex * PIXELS_PER_WORD;
    for (let index = startIndex; index < startIndex + PIXELS_PER_WORD; index++) {
      if (before[index] === after[index]) continue;
      const x = index % width;
      max.y = (index - x) / width;
      if (max.y < min.y) min.y = max.y;
      if (x < min.x) min.x = x;
      if (x > max.x) max.x = x;
    }
  }
  return max.y < 0 ? null : getPointBounds([min, { x: max.x + 1, y: max.y + 1 }], 0);
}

/**
 * Returns the coverage that turns `beforeMask` into `afterMask` when it is drawn with source-over
 * (`mode` "keep") or destination-out ("erase"), or null if the masks are equal.
 */
export function encodeMaskDifference(
  beforeMask: SkImage,
  afterMask: SkImage,
  mode: BrushStroke['mode'],
): MaskDifference | null {
  const [before, after] = [readAlpha(beforeMask), readAlpha(afterMask)];
  const maskWidth = beforeMask.width();
  const bounds = findChangedBounds(before, after, maskWidth);
  if (!bounds) return null;

  const { width, height } = bounds;
  const targetAlpha = mode === 'keep' ? 255 : 0;
  const coverage = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const rowOffset = (bounds.y + y) * maskWidth + bounds.x;
    for (let x = 0; x < width; x++) {
      const alpha = before[rowOffset + x];
      if (alpha === targetAlpha) continue;
      coverage[y * width + x] = (255 * (after[rowOffset + x] - alpha)) / (targetAlpha - alpha);
    }
  }

  const info = { width, height, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const data = Skia.Data.fromBytes(new Uint8Array(coverage.buffer));
  const image = Skia.Image.MakeImage(info, data, width);
  if (!image) throw new Error(`Cannot allocate a ${width} × ${height} image.`);
  const pngBytes = encodePng(image);
  image.dispose();
  data.dispose();
  return { bounds, pngBytes };
}
