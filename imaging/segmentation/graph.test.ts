import { createGraph, findConnectedNodes } from './graph';

const chain = createGraph(4, [0, 1, 1, 2, 2, 3]);

test('connects nodes only through nodes labeled 1', () => {
  expect([...findConnectedNodes(chain, Uint8Array.of(1, 1, 0, 1), [0])]).toEqual([1, 1, 0, 0]);
});

test('ignores a seed labeled 0', () => {
  expect([...findConnectedNodes(chain, Uint8Array.of(0, 1, 1, 1), [0])]).toEqual([0, 0, 0, 0]);
});
