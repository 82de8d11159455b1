export const NO_INDEX = -1;

/**
 * An undirected graph as linked lists of arcs. Edge `e` has the arcs `2e` and `2e + 1`, so
 * `arc >> 1` is an arc's edge and `arc ^ 1` is its reverse.
 */
export interface Graph {
  nodeCount: number;
  edgeCount: number;
  firstArcs: Int32Array;
  nextArcs: Int32Array;
  arcTargets: Int32Array;
}

/** `endpoints` holds the two nodes of each edge. Arc `2e` leads from the first to the second. */
export function createGraph(nodeCount: number, endpoints: readonly number[]): Graph {
  const arcCount = endpoints.length;
  const firstArcs = new Int32Array(nodeCount).fill(NO_INDEX);
  const nextArcs = new Int32Array(arcCount);
  const arcTargets = new Int32Array(arcCount);
  for (let arc = 0; arc < arcCount; arc++) {
    const source = endpoints[arc];
    arcTargets[arc ^ 1] = source;
    nextArcs[arc] = firstArcs[source];
    firstArcs[source] = arc;
  }
  return { nodeCount, edgeCount: arcCount / 2, firstArcs, nextArcs, arcTargets };
}

/** Returns 1 for each node that a path of nodes labeled 1 connects to one of `seeds`. */
export function findConnectedNodes(
  { nodeCount, firstArcs, nextArcs, arcTargets }: Graph,
  labels: Uint8Array,
  seeds: readonly number[],
): Uint8Array {
  const connected = new Uint8Array(nodeCount);
  const queue = seeds.filter((seed) => labels[seed]);
  for (const seed of queue) connected[seed] = 1;
  for (let head = 0; head < queue.length; head++) {
    for (let arc = firstArcs[queue[head]]; arc >= 0; arc = nextArcs[arc]) {
      const neighbor = arcTargets[arc];
      if (connected[neighbor] || !labels[neighbor]) continue;
      connected[neighbor] = 1;
      queue.push(neighbor);
    }
  }
  return connected;
}
