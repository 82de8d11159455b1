import type { Size } from '@/domain/geometry';

/** Lightness and two opponent color channels, as integers of comparable perceptual scale. */
export interface LabImage extends Size {
  l: Int16Array;
  a: Int16Array;
  b: Int16Array;
}

const LINEAR_MAX = 4095;
/** Shading changes lightness inside a subject more than it changes hue, so chroma counts more. */
const CHROMA_SCALE = 4;

const LINEAR_BY_SRGB = Uint16Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  const linear = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  return Math.round(linear * LINEAR_MAX);
});

/** CIELAB's nonlinearity, scaled by 1024. */
const RESPONSE_BY_LINEAR = Uint16Array.from({ length: LINEAR_MAX + 1 }, (_, linear) => {
  const value = linear / LINEAR_MAX;
  return Math.round(1024 * (value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116));
});

/**
 * Converts sRGB bytes to CIELAB (CIE 15:2004) in fixed point. `l` is 2 L*; `a` and `b` are
 * 4 a* and 4 b*, because shading changes lightness inside a subject more than it changes hue.
 */
export function convertToLab(rgba: Uint8Array, { width, height }: Size): LabImage {
  const pixelCount = width * height;
  const l = new Int16Array(pixelCount);
  const a = new Int16Array(pixelCount);
  const b = new Int16Array(pixelCount);
  for (let pixel = 0, offset = 0; pixel < pixelCount; pixel++, offset += 4) {
    const red = LINEAR_BY_SRGB[rgba[offset]];
    const green = LINEAR_BY_SRGB[rgba[offset + 1]];
    const blue = LINEAR_BY_SRGB[rgba[offset + 2]];
    const x = RESPONSE_BY_LINEAR[(444 * red + 385 * green + 195 * blue) >> 10];
    const y = RESPONSE_BY_LINEAR[(218 * red + 732 * green + 74 * blue) >> 10];
    const z = RESPONSE_BY_LINEAR[(18 * red + 112 * green + 894 * blue) >> 10];
    l[pixel] = ((232 * y) >> 10) - 32;
    a[pixel] = (500 * CHROMA_SCALE * (x - y)) >> 10;
    b[pixel] = (200 * CHROMA_SCALE * (y - z)) >> 10;
  }
  return { width, height, l, a, b };
}

/** Returns a function that gives the squared color distance between two pixels. */
export function createDifferenceMeter({ l, a, b }: LabImage) {
  return function getSquaredDifference(pixel: number, neighbor: number): number {
    const dl = l[pixel] - l[neighbor];
    const da = a[pixel] - a[neighbor];
    const db = b[pixel] - b[neighbor];
    return dl * dl + da * da + db * db;
  };
}
