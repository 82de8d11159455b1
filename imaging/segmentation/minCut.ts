import type { Graph } from './graph';

/** A preference that no sum of capacities outweighs. */
export const HARD_CONSTRAINT = 1e6;

/**
 * Returns the labels that minimize the cost of a cut. `preferences[node]` is what label 0 costs
 * more than label 1. `arcCapacities[arc]` is the cost of label 1 at the arc's source with label
 * 0 at its target. Nodes with a tie get label 0.
 *
 * Goldberg and Tarjan, "A New Approach to the Maximum-Flow Problem", JACM 1988: first-in,
 * first-out push-relabel with global relabeling. Flow runs from the nodes that prefer label 0
 * to those that prefer label 1, so it uses each arc's capacity in the reverse direction.
 */
export function findMinCut(
  graph: Graph,
  preferences: Int32Array,
  arcCapacities: Int32Array,
): Uint8Array {
  const { nodeCount } = graph;
  const network: FlowNetwork = {
    graph,
    deficits: preferences.slice(),
    residuals: arcCapacities.slice(),
    heights: new Int32Array(nodeCount),
  };
  let activeNodes = relabelGlobally(network);
  while (activeNodes.length > 0) {
    dischargeNodes(network, activeNodes);
    activeNodes = relabelGlobally(network);
  }
  const labels = new Uint8Array(nodeCount);
  for (let node = 0; node < nodeCount; node++) {
    if (network.heights[node] < nodeCount) labels[node] = 1;
  }
  return labels;
}

interface FlowNetwork {
  graph: Graph;
  /** The flow that a node can still absorb. A negative value is an excess. */
  deficits: Int32Array;
  residuals: Int32Array;
  /** A lower bound of the distance to a deficit; `nodeCount` where none is reachable. */
  heights: Int32Array;
}

/** Sets exact heights, and returns the nodes whose excess can reach a deficit, highest first. */
function relabelGlobally({ graph, deficits, residuals, heights }: FlowNetwork): number[] {
  const { nodeCount, firstArcs, nextArcs, arcTargets } = graph;
  const queue: number[] = [];
  const activeNodes: number[] = [];
  heights.fill(nodeCount);
  for (let node = 0; node < nodeCount; node++) {
    if (deficits[node] <= 0) continue;
    heights[node] = 0;
    queue.push(node);
  }
  for (let head = 0; head < queue.length; head++) {
    const node = queue[head];
    for (let arc = firstArcs[node]; arc >= 0; arc = nextArcs[arc]) {
      const neighbor = arcTargets[arc];
      if (heights[neighbor] < nodeCount || residuals[arc] === 0) continue;
      heights[neighbor] = heights[node] + 1;
      queue.push(neighbor);
      if (deficits[neighbor] < 0) activeNodes.push(neighbor);
    }
  }
  return activeNodes.reverse();
}

/** Pushes excess downhill until none is left or a global relabeling is due. */
function dischargeNodes({ graph, deficits, residuals, heights }: FlowNetwork, queue: number[]) {
  const { nodeCount, firstArcs, nextArcs, arcTargets } = graph;
  const maxDischargeCount = queue.length + nodeCount;
  for (let head = 0; head < queue.length && head < maxDischargeCount; head++) {
    const node = queue[head];
    const height = heights[node];
    let excess = -deficits[node];
    let minNeighborHeight = nodeCount;
    for (let arc = firstArcs[node]; arc >= 0 && excess > 0; arc = nextArcs[arc]) {
      const residual = residuals[arc ^ 1];
      if (residual === 0) continue;
      const neighbor = arcTargets[arc];
      const neighborHeight = heights[neighbor];
      if (neighborHeight >= height) {
        if (neighborHeight < minNeighborHeight) minNeighborHeight = neighborHeight;
        continue;
      }
      const flow = excess < residual ? excess : residual;
      const neighborDeficit = deficits[neighbor];
      if (neighborDeficit >= 0 && neighborDeficit < flow) queue.push(neighbor);
      deficits[neighbor] = neighborDeficit - flow;
      residuals[arc ^ 1] = residual - flow;
      residuals[arc] += flow;
      excess -= flow;
    }
    deficits[node] = -excess;
    if (excess === 0) continue;
    heights[node] = minNeighborHeight + 1;
    if (heights[node] < nodeCount) queue.push(node);
  }
}
