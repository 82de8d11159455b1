import { convertToLab } from './colorSpace';

test.each([
  ['black', [0, 0, 0], [0, 0, 0]],
  ['white', [255, 255, 255], [100, 0, 0]],
  ['red', [255, 0, 0], [53.2, 80.1, 67.2]],
  ['blue', [0, 0, 255], [32.3, 79.2, -107.9]],
])('converts %s to its scaled CIELAB value', (_, rgb, expected) => {
  const { l, a, b } = convertToLab(Uint8Array.of(...rgb, 255), { width: 1, height: 1 });
  const error = Math.hypot(l[0] / 2 - expected[0], a[0] / 4 - expected[1], b[0] / 4 - expected[2]);
  expect(error).toBeLessThan(2);
});
