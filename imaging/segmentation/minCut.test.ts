import fc from 'fast-check';
import { createGraph } from './graph';
import { findMinCut } from './minCut';

const NODE_COUNT = 7;
const nodeArbitrary = fc.nat(NODE_COUNT - 1);
const edgeArbitrary = fc
  .record({
    source: nodeArbitrary,
    target: nodeArbitrary,
    forward: fc.nat(12),
    backward: fc.nat(12),
  })
  .filter(({ source, target }) => source !== target);
const preferencesArbitrary = fc.int32Array({
  min: -20,
  max: 20,
  minLength: NODE_COUNT,
  maxLength: NODE_COUNT,
});

function getCost(labels, preferences, edges) {
  let cost = preferences.reduce(
    (sum, preference, node) => sum + (labels[node] ? 0 : preference),
    0,
  );
  for (const { source, target, forward, backward } of edges) {
    if (labels[source] !== labels[target]) cost += labels[source] ? forward : backward;
  }
  return cost;
}

test('finds the cost that exhaustive search finds', () => {
  const allLabelings = Array.from({ length: 2 ** NODE_COUNT }, (_, bits) =>
    Array.from({ length: NODE_COUNT }, (__, node) => (bits >> node) & 1),
  );
  fc.assert(
    fc.property(
      preferencesArbitrary,
      fc.array(edgeArbitrary, { maxLength: 16, size: 'max' }),
      (preferences, edges) => {
        const graph = createGraph(
          NODE_COUNT,
          edges.flatMap(({ source, target }) => [source, target]),
        );
        const capacities = Int32Array.from(
          edges.flatMap(({ forward, backward }) => [forward, backward]),
        );
        const costs = allLabelings.map((labels) => getCost(labels, preferences, edges));
        expect(getCost(findMinCut(graph, preferences, capacities), preferences, edges)).toBe(
          Math.min(...costs),
        );
      },
    ),
    { numRuns: 300 },
  );
});
