import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { clampNumber, type Rect, type Size } from '@/domain/geometry';
import { encodePng } from '@/imaging/images';
import { ALPHA_OFFSET, BYTES_PER_PIXEL, readPixels } from '@/imaging/pixels';
import type { BrushStroke } from '@/imaging/segmentation';
import { getPointBounds } from './layers';

export interface MaskDifference {
  bounds: Rect;
  pngBytes: Uint8Array;
}

/** Phones run JavaScript without a JIT, so the search compares every 4th row and column. */
const SAMPLE_STEP = 4;
const SAMPLE_MARGIN = 4 * SAMPLE_STEP;

/** Returns a rectangle within `size` around `stroke` and the pixels whose alpha differs. */
function findChangedBounds(before: Uint8Array, after: Uint8Array, size: Size, stroke: BrushStroke) {
  const strokeBounds = getPointBounds(stroke.points, stroke.radius);
  let { x: left, y: top } = strokeBounds;
  let [right, bottom] = [left + strokeBounds.width, top + strokeBounds.height];
  for (let y = 0; y < size.height; y += SAMPLE_STEP) {
    for (let x = 0; x < size.width; x += SAMPLE_STEP) {
      const alphaIndex = BYTES_PER_PIXEL * (y * size.width + x) + ALPHA_OFFSET;
      if (before[alphaIndex] === after[alphaIndex]) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  const x = clampNumber(left - SAMPLE_MARGIN, 0, size.width - 1);
  const y = clampNumber(top - SAMPLE_MARGIN, 0, size.height - 1);
  const width = clampNumber(right + SAMPLE_MARGIN - x, 1, size.width - x);
  const height = clampNumber(bottom + SAMPLE_MARGIN - y, 1, size.height - y);
  return { x, y, width, height };
}

/**
 * Returns the coverage that turns `beforeMask` into `afterMask` when it is drawn with source-over
 * (for a "keep" stroke) or destination-out (for an "erase" stroke).
 */
export function encodeMaskDifference(
  beforeMask: SkImage,
  afterMask: SkImage,
  stroke: BrushStroke,
): MaskDifference {
  const { bytes: before, ...size } = readPixels(beforeMask);
  const { bytes: after } = readPixels(afterMask);
  const bounds = findChangedBounds(before, after, size, stroke);

  const { width, height } = bounds;
  const targetAlpha = stroke.mode === 'keep' ? 255 : 0;
  const coverage = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    let alphaIndex = BYTES_PER_PIXEL * ((bounds.y + y) * size.width + bounds.x) + ALPHA_OFFSET;
    for (let x = 0; x < width; x++, alphaIndex += BYTES_PER_PIXEL) {
      const alpha = before[alphaIndex];
      if (alpha === targetAlpha) continue;
      coverage[y * width + x] = (255 * (after[alphaIndex] - alpha)) / (targetAlpha - alpha);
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
