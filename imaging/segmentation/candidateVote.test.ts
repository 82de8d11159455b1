import { combineCandidates, scoreCues } from './candidateVote';

const candidates = [Uint8Array.of(1, 1, 0), Uint8Array.of(1, 0, 1), Uint8Array.of(1, 0, 1)];

test('a clear winner decides alone', () => {
  expect([...combineCandidates(candidates, [10, 0, 0])]).toEqual([1, 1, 0]);
});

test('the majority decides between close scores', () => {
  expect([...combineCandidates(candidates, [0.1, 0, 0])]).toEqual([1, 0, 1]);
});

test('a cue with no weight does not count', () => {
  expect(scoreCues({ size: 2, clearance: 5 }, { size: 3 })).toBe(6);
});
