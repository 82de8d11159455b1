import type { LabImage } from './colorSpace';
import { createGraph } from './graph';
import { findMinCut } from './minCut';

const COST_SCALE_PX = 16;
/** The cost of separating two adjacent pixels of equal color. */
const PIXEL_SMOOTHNESS = 4;
/** The share of that cost which remains on the strongest edge. */
const MIN_PAIR_COST = 0.05;
const CONTRAST_SCALE = 2;

/** One of each opposite pair of the 8 neighbors, as [dx, dy]. */
const NEIGHBOR_OFFSETS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1],
];

function estimateMeanContrast({ width, l, a, b }: LabImage, pixels: readonly number[]): number {
  let sum = 0;
  let count = 0;
  for (let index = 0; index < pixels.length; index += 3, count++) {
    const pixel = pixels[index];
    const neighbor = Math.max(0, pixel - (index % 2 ? 1 : width));
    sum +=
      (l[pixel] - l[neighbor]) ** 2 + (a[pixel] - a[neighbor]) ** 2 + (b[pixel] - b[neighbor]) ** 2;
  }
  return sum / count + 4;
}

/**
 * Relabels `freePixels` in place by a graph cut, with every other pixel fixed. `logOdds` holds
 * the evidence for label 1 at each free pixel.
 *
 * Lombaert, Sun, Grady and Xu, "A Multilevel Banded Graph Cuts Method for Fast Image
 * Segmentation", ICCV 2005.
 */
export function cutBoundary(
  image: LabImage,
  labels: Uint8Array,
  freePixels: readonly number[],
  logOdds: Float32Array,
): void {
  const { width, height, l, a, b } = image;
  const nodes = new Int32Array(labels.length).fill(-1);
  freePixels.forEach((pixel, node) => (nodes[pixel] = node));
  const preferences = new Int32Array(logOdds.map((odds) => COST_SCALE_PX * odds));
  const contrastUnit = Math.ceil((CONTRAST_SCALE * estimateMeanContrast(image, freePixels)) / 32);
  const endpoints: number[] = [];
  const capacities: number[] = [];

  for (const [dx, dy] of NEIGHBOR_OFFSETS) {
    const step = dy * width + dx;
    const maxCost = (COST_SCALE_PX * PIXEL_SMOOTHNESS) / Math.hypot(dx, dy);
    const costs = Int32Array.from(
      { length: 256 },
      (_, level) => maxCost * (MIN_PAIR_COST + Math.exp(-level / 32)),
    );
    const getPairCost = (pixel: number, neighbor: number) => {
      const dl = l[pixel] - l[neighbor];
      const da = a[pixel] - a[neighbor];
      const db = b[pixel] - b[neighbor];
      const level = ((dl * dl + da * da + db * db) / contrastUnit) | 0;
      return costs[level < 255 ? level : 255];
    };
    for (let node = 0; node < freePixels.length; node++) {
      const pixel = freePixels[node];
      const x = pixel % width;
      const next = pixel + step;
      if (x + dx >= 0 && x + dx < width && next < width * height) {
        const cost = getPairCost(pixel, next);
        if (nodes[next] < 0) {
          preferences[node] += labels[next] ? cost : -cost;
        } else {
          endpoints.push(node, nodes[next]);
          capacities.push(cost, cost);
        }
      }
      const previous = pixel - step;
      if (previous >= 0 && nodes[previous] < 0 && x - dx >= 0 && x - dx < width) {
        const cost = getPairCost(pixel, previous);
        preferences[node] += labels[previous] ? cost : -cost;
      }
    }
  }

  const graph = createGraph(freePixels.length, endpoints);
  const nodeLabels = findMinCut(graph, preferences, new Int32Array(capacities));
  freePixels.forEach((pixel, node) => (labels[pixel] = nodeLabels[node]));
}
