import type { Graph } from './graph';

/**
 * Returns each node's distance from the nearest of `seeds`, or Infinity beyond `maxDistance`. A
 * label-correcting queue needs no heap, and converges in a few passes on small planar graphs.
 *
 * Bai and Sapiro, "A Geodesic Framework for Fast Interactive Image and Video Segmentation and
 * Matting", ICCV 2007.
 */
export function findGeodesics(
  { nodeCount, firstArcs, nextArcs, arcTargets }: Graph,
  edgeCosts: Float32Array,
  seeds: readonly number[],
  maxDistance = Infinity,
): Float32Array {
  const distances = new Float32Array(nodeCount).fill(Infinity);
  const isQueued = new Uint8Array(nodeCount);
  const queue = [...seeds];
  for (const seed of seeds) distances[seed] = 0;
  for (let head = 0; head < queue.length; head++) {
    const node = queue[head];
    const nodeDistance = distances[node];
    isQueued[node] = 0;
    for (let arc = firstArcs[node]; arc >= 0; arc = nextArcs[arc]) {
      const neighbor = arcTargets[arc];
      const distance = nodeDistance + edgeCosts[arc >> 1];
      // The margin keeps float32 rounding from relaxing an arc forever.
      if (distance >= distances[neighbor] * 0.9999 || distance > maxDistance) continue;
      distances[neighbor] = distance;
      if (!isQueued[neighbor]) queue.push(neighbor);
      isQueued[neighbor] = 1;
    }
  }
  return distances;
}
