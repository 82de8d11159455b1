import { createScene, readLabImage } from '@/test/segmentationScenes';
import { createRegionGraph } from './regionGraph';

const image = readLabImage(createScene((x) => x < 80));
const thirds = Int32Array.from(image.l, (_, pixel) => Math.floor((pixel % image.width) / 80));
const graph = createRegionGraph(image, { count: 3, indices: thirds });

test('measures the area and the center of each region', () => {
  expect([...graph.areas]).toEqual([12000, 12000, 12000]);
  expect([...graph.centerXs]).toEqual([39.5, 119.5, 199.5]);
});

test('joins adjacent regions by edges as long as their shared border', () => {
  expect([...graph.edgeLengths]).toEqual([150, 150]);
});

test('gives strength only to an edge between different colors', () => {
  expect(graph.edgeStrengths[0]).toBeGreaterThan(1);
  expect(graph.edgeStrengths[1]).toBe(0);
});
