import type { Size } from '@/domain/geometry';

export const FAR_DISTANCE = 255;

export interface Dilation {
  /** The pixels reached, in order of distance. */
  pixels: number[];
  /** Each pixel's distance in steps from the nearest seed, or FAR_DISTANCE. */
  distances: Uint8Array;
}

/** Returns the pixels that have a 4-neighbor with the other label. Some appear more than once. */
export function findBoundaryPixels(labels: Uint8Array, { width, height }: Size): number[] {
  const pixels: number[] = [];
  for (let y = 0, pixel = 0; y < height; y++) {
    for (let x = 0; x < width; x++, pixel++) {
      const label = labels[pixel];
      if (x > 0 && labels[pixel - 1] !== label) pixels.push(pixel, pixel - 1);
      if (y > 0 && labels[pixel - width] !== label) pixels.push(pixel, pixel - width);
    }
  }
  return pixels;
}

/**
 * Grows `seeds` by `radius` steps, alternating 4- and 8-neighborhoods to approximate a disc.
 *
 * Rosenfeld and Pfaltz, "Distance Functions on Digital Pictures", Pattern Recognition, 1968.
 */
export function dilatePixels(
  seeds: readonly number[],
  { width, height }: Size,
  radius: number,
): Dilation {
  const pixelCount = width * height;
  const distances = new Uint8Array(pixelCount).fill(FAR_DISTANCE);
  const maxDistance = Math.min(Math.round(radius), FAR_DISTANCE - 1);
  const pixels: number[] = [];
  function visitPixel(pixel: number, distance: number) {
    if (pixel < 0 || pixel >= pixelCount) return;
    distances[pixel] = distance;
    pixels.push(pixel);
  }
  for (const seed of seeds) if (distances[seed] > 0) visitPixel(seed, 0);
  for (let head = 0; head < pixels.length; head++) {
    const pixel = pixels[head];
    const distance = distances[pixel] + 1;
    if (distance > maxDistance) break;
    const x = pixel % width;
    if (distances[pixel - width] > distance) visitPixel(pixel - width, distance);
    if (distances[pixel + width] > distance) visitPixel(pixel + width, distance);
    const rowReach = distance % 2 === 0 ? width : 0;
    for (let center = pixel - rowReach; center <= pixel + rowReach; center += width) {
      if (x > 0 && distances[center - 1] > distance) visitPixel(center - 1, distance);
      if (x < width - 1 && distances[center + 1] > distance) visitPixel(center + 1, distance);
    }
  }
  return { pixels, distances };
}

/**
 * Returns the 4-connected components that contain one of `seeds` and have fewer than `minArea`
 * pixels: specks where the label is 1, pinholes where it is 0.
 *
 * Vincent, "Morphological Area Openings and Closings for Grey-scale Images", 1994.
 */
export function findSmallComponents(
  labels: Uint8Array,
  { width }: Size,
  seeds: readonly number[],
  minArea: number,
): number[][] {
  // A search stops at `minArea`, or when it meets an earlier search, which must have done so.
  const searchIds = new Int32Array(labels.length);
  const components: number[][] = [];
  seeds.forEach((seed, seedIndex) => {
    if (searchIds[seed]) return;
    const searchId = seedIndex + 1;
    const pixels = [seed];
    let isLarge = false;
    searchIds[seed] = searchId;
    function visitPixel(pixel: number) {
      if (labels[pixel] !== labels[seed] || searchIds[pixel] === searchId) return;
      if (searchIds[pixel] || pixels.length + 1 >= minArea) isLarge = true;
      searchIds[pixel] = searchId;
      pixels.push(pixel);
    }
    for (let head = 0; head < pixels.length && !isLarge; head++) {
      const pixel = pixels[head];
      if (pixel % width > 0) visitPixel(pixel - 1);
      if (pixel % width < width - 1) visitPixel(pixel + 1);
      if (pixel >= width) visitPixel(pixel - width);
      if (pixel + width < labels.length) visitPixel(pixel + width);
    }
    if (!isLarge) components.push(pixels);
  });
  return components;
}

/** Returns 1 for each pixel within `radius` steps of `seeds`, and 0 for the others. */
export function getDilatedFlags(seeds: readonly number[], size: Size, radius: number): Uint8Array {
  const flags = new Uint8Array(size.width * size.height);
  for (const pixel of dilatePixels(seeds, size, radius).pixels) flags[pixel] = 1;
  return flags;
}
