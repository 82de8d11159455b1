import { createDifferenceMeter, type LabImage } from './colorSpace';
import { createGraph } from './graph';
import { findMinCut } from './minCut';

/** Costs are integers in units of 1 / COST_SCALE. */
const COST_SCALE = 16;
/** The cost of separating two adjacent pixels of equal color. */
const PIXEL_SMOOTHNESS = 4;
/** The share of that cost which remains on the strongest edge. */
const MIN_PAIR_COST = 0.05;
/** The cost falls to 1/e at this multiple of the mean squared color difference. */
const CONTRAST_SCALE = 2;
/** The costs are tabulated, with this many levels per factor of 1/e. */
const LEVELS_PER_DECAY = 32;
const MAX_LEVEL = 255;

/** One of each opposite pair of the 8 neighbors, as [dx, dy]. */
const NEIGHBOR_OFFSETS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [-1, 1],
];

/** Returns the squared color difference per cost level, from the pairs at `pixels`. */
function getLevelSize(image: LabImage, pixels: readonly number[]): number {
  const getSquaredDifference = createDifferenceMeter(image);
  let sum = 0;
  for (let index = 0; index < pixels.length; index++) {
    const step = index % 2 ? 1 : image.width;
    sum += getSquaredDifference(pixels[index], Math.max(0, pixels[index] - step));
  }
  return Math.ceil((CONTRAST_SCALE * sum) / pixels.length / LEVELS_PER_DECAY) || 1;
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
  const { width, height } = image;
  const nodes = new Int32Array(labels.length).fill(-1);
  freePixels.forEach((pixel, node) => (nodes[pixel] = node));
  const preferences = new Int32Array(logOdds.map((odds) => COST_SCALE * odds));
  const getSquaredDifference = createDifferenceMeter(image);
  const levelSize = getLevelSize(image, freePixels);
  const endpoints: number[] = [];
  const capacities: number[] = [];

  for (const [dx, dy] of NEIGHBOR_OFFSETS) {
    const step = dy * width + dx;
    const maxCost = (COST_SCALE * PIXEL_SMOOTHNESS) / Math.hypot(dx, dy);
    const costs = Int32Array.from(
      { length: MAX_LEVEL + 1 },
      (_, level) => maxCost * (MIN_PAIR_COST + Math.exp(-level / LEVELS_PER_DECAY)),
    );
    const getPairCost = (pixel: number, neighbor: number) => {
      const level = (getSquaredDifference(pixel, neighbor) / levelSize) | 0;
      return costs[level < MAX_LEVEL ? level : MAX_LEVEL];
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
