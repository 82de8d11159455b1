import { findBoundaryPixels, findSmallComponents, getDilatedFlags } from './morphology';

const size = { width: 4, height: 3 };
const labels = Uint8Array.of(...[0, 0, 0, 1], ...[1, 0, 0, 0], ...[1, 1, 0, 0]);

test('finds the pixels on both sides of a boundary', () => {
  expect(new Set(findBoundaryPixels(Uint8Array.of(0, 0, 1, 1), { width: 4, height: 1 }))).toEqual(
    new Set([1, 2]),
  );
});

test('dilation does not wrap to the next row', () => {
  expect([...getDilatedFlags([3], size, 1)]).toEqual([0, 0, 1, 1, 0, 0, 0, 1, 0, 0, 0, 0]);
});

test('finds only the components below the minimum area', () => {
  expect(findSmallComponents(labels, size, [...labels.keys()], 3)).toEqual([[3]]);
});
