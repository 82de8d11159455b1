import type { LabImage } from './colorSpace';
import { NO_INDEX } from './graph';

export interface Superpixels {
  count: number;
  /** The superpixel of each pixel. */
  indices: Int32Array;
}

const MAX_PRIORITY = 1023;
/** The weight of squared distance in pixels against squared color difference. */
const COMPACTNESS = 12;

/**
 * Grows one connected superpixel from each cell of a grid, always taking the pixel closest to a
 * superpixel's mean color and seed position. A bucket queue keeps the time linear in the pixels.
 *
 * Achanta and Süsstrunk, "Superpixels and Polygons using Simple Non-Iterative Clustering",
 * CVPR 2017.
 */
export function findSuperpixels(
  { width, height, l, a, b }: LabImage,
  cellSize: number,
): Superpixels {
  const columnCount = Math.ceil(width / cellSize);
  const rowCount = Math.ceil(height / cellSize);
  const count = columnCount * rowCount;
  const indices = new Int32Array(width * height).fill(NO_INDEX);
  const owners = new Int32Array(width * height);
  const priorities = new Int16Array(width * height).fill(MAX_PRIORITY + 1);
  const buckets: number[][] = Array.from({ length: MAX_PRIORITY + 1 }, () => []);
  const clusters = Array.from({ length: count }, (_, index) => {
    const x = Math.floor((((index % columnCount) + 0.5) * width) / columnCount);
    const y = Math.floor(((Math.floor(index / columnCount) + 0.5) * height) / rowCount);
    owners[y * width + x] = index;
    priorities[y * width + x] = 0;
    buckets[0].push(y * width + x);
    return { index, x, y, area: 0, lSum: 0, aSum: 0, bSum: 0 };
  });
  let lowestPriority = 0;

  function offerPixel(pixel: number, x: number, y: number, cluster: (typeof clusters)[number]) {
    const { area } = cluster;
    const dl = l[pixel] - ((cluster.lSum / area) | 0);
    const da = a[pixel] - ((cluster.aSum / area) | 0);
    const db = b[pixel] - ((cluster.bSum / area) | 0);
    const dx = x - cluster.x;
    const dy = y - cluster.y;
    const distance = (dl * dl + da * da + db * db + COMPACTNESS * (dx * dx + dy * dy)) >> 4;
    const priority = distance < MAX_PRIORITY ? distance : MAX_PRIORITY;
    if (priority >= priorities[pixel]) return;
    priorities[pixel] = priority;
    owners[pixel] = cluster.index;
    buckets[priority].push(pixel);
    if (priority < lowestPriority) lowestPriority = priority;
  }

  while (lowestPriority <= MAX_PRIORITY) {
    const pixel = buckets[lowestPriority].pop();
    if (pixel === undefined) {
      lowestPriority++;
      continue;
    }
    if (indices[pixel] >= 0) continue;
    const cluster = clusters[owners[pixel]];
    indices[pixel] = cluster.index;
    cluster.area++;
    cluster.lSum += l[pixel];
    cluster.aSum += a[pixel];
    cluster.bSum += b[pixel];
    const x = pixel % width;
    const y = (pixel - x) / width;
    if (x > 0 && indices[pixel - 1] < 0) offerPixel(pixel - 1, x - 1, y, cluster);
    if (x < width - 1 && indices[pixel + 1] < 0) offerPixel(pixel + 1, x + 1, y, cluster);
    if (y > 0 && indices[pixel - width] < 0) offerPixel(pixel - width, x, y - 1, cluster);
    if (y < height - 1 && indices[pixel + width] < 0) offerPixel(pixel + width, x, y + 1, cluster);
  }
  return { count, indices };
}
