import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '@/domain/geometry';
import { encodePng } from '@/imaging/images';
import { ALPHA_OFFSET, BYTES_PER_PIXEL, readPixels, type Pixels } from '@/imaging/pixels';
import type { BrushStroke } from '@/imaging/segmentation';
import { getPointBounds, getRectBounds, intersectRects } from '../utils/rects';
import { findSampledBounds, SAMPLE_STEP } from './pixelScan';

export interface MaskDifference {
  bounds: Rect;
  pngBytes: Uint8Array;
}

/** Covers the changed pixels that lie between or just beyond the sampled ones. */
const SAMPLE_MARGIN = 4 * SAMPLE_STEP;

/** Returns a rectangle within `size` around `stroke` and the pixels whose alpha differs. */
function findChangedBounds(before: Uint8Array, after: Uint8Array, size: Size, stroke: BrushStroke) {
  const strokeBounds = getPointBounds(stroke.points, stroke.radius);
  const sampledBounds = findSampledBounds(size, (offset) => before[offset] !== after[offset]);
  const bounds = getRectBounds([strokeBounds, sampledBounds ?? strokeBounds], SAMPLE_MARGIN);
  const photoRect = { x: 0, y: 0, ...size };
  return intersectRects(bounds, photoRect) ?? photoRect;
}

/**
 * Returns the coverage that turns the given pixels into `afterMask` when it is drawn with source-over
 * (for a "keep" stroke) or destination-out (for an "erase" stroke).
 */
export function encodeMaskDifference(
  { bytes: before, ...size }: Pixels,
  afterMask: SkImage,
  stroke: BrushStroke,
): MaskDifference {
  const { bytes: after } = readPixels(afterMask);
  const bounds = findChangedBounds(before, after, size, stroke);

  const { width, height } = bounds;
  const targetAlpha = stroke.mode === 'keep' ? 255 : 0;
  const coverage = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    let alphaOffset = BYTES_PER_PIXEL * ((bounds.y + y) * size.width + bounds.x) + ALPHA_OFFSET;
    for (let x = 0; x < width; x++, alphaOffset += BYTES_PER_PIXEL) {
      const alpha = before[alphaOffset];
      if (alpha === targetAlpha) continue;
      coverage[y * width + x] = (255 * (after[alphaOffset] - alpha)) / (targetAlpha - alpha);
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
