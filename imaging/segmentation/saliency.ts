import type { Size } from '@/domain/geometry';

/** Returns the component at `seed` whose minimum barrier distance from the border is high. */
export function findSalientRegion(pixels: Uint8Array, { width, height }: Size, seed: number) {
  const count = width * height;
  const saliency = new Float32Array(count);
  const isBorder = (index: number) =>
    index < width || index >= count - width || (index + 1) % width < 2;
  for (let channel = 0; channel < 3; channel++) {
    const values = new Uint8Array(count).map((_, index) => pixels[index * 4 + channel]);
    const [highs, lows] = [values.slice(), values.slice()];
    const distances = saliency.map((_, index) => (isBorder(index) ? 0 : 256));
    for (const step of [1, -1, 1]) {
      for (let index = step > 0 ? 0 : count - 1; index >= 0 && index < count; index += step) {
        if (isBorder(index)) continue;
        for (const neighbor of [index - step, index - step * width]) {
          const high = Math.max(highs[neighbor], values[index]);
          const low = Math.min(lows[neighbor], values[index]);
          if (high - low >= distances[index]) continue;
          [distances[index], highs[index], lows[index]] = [high - low, high, low];
        }
      }
    }
    distances.forEach((distance, index) => (saliency[index] += distance));
  }
  if (!(saliency[seed] > 30)) return null;
  const threshold = Math.min(saliency[seed], (1.3 * saliency.reduce((a, b) => a + b)) / count);
  const region = new Uint8Array(count);
  const stack = [seed];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (region[index] || isBorder(index) || saliency[index] < threshold) continue;
    region[index] = 1;
    stack.push(index - 1, index + 1, index - width, index + width);
  }
  return region;
}
