import { createGraph } from './graph';
import { findGeodesics } from './geodesic';

const triangle = createGraph(3, [0, 1, 1, 2, 0, 2]);
const costs = Float32Array.of(1, 2, 9);

test('prefers a cheap detour to a costly edge', () => {
  expect([...findGeodesics(triangle, costs, [0])]).toEqual([0, 1, 3]);
});

test('leaves nodes beyond maxDistance unreached', () => {
  expect([...findGeodesics(triangle, costs, [0], 2)]).toEqual([0, 1, Infinity]);
});
