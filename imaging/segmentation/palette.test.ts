import { createQuantizer } from './palette';

test('gives each cluster of values its own bin', () => {
  const getBin = createQuantizer([Int16Array.of(0, 2, 100, 102, 250, 252)], 3);
  expect([1, 3, 5].map(getBin)).toEqual([0, 2, 4].map(getBin));
  expect(new Set([0, 2, 4].map(getBin)).size).toBe(3);
});

test('uses one bin for a single color', () => {
  expect([0, 1, 2].map(createQuantizer([Int16Array.of(7, 7, 7)], 8))).toEqual([0, 0, 0]);
});
