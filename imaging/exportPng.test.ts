import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { buildDiscFile, createPaint, drawImageFile, readImageFile } from '@/test/photoFixtures';
import { exportPng } from './exportPng';

const LIMITS = { longerSide: 512, isSquare: false, maxBytes: 300_000 };

function buildRectangleFile(width, height, paint = createPaint('#C87137')) {
  return drawImageFile({ width, height }, ImageFormat.PNG, (canvas) =>
    canvas.drawRect(Skia.XYWHRect(16, 16, width - 32, height - 32), paint),
  );
}

test.each([
  [1000, 500, 512, 256],
  [100, 200, 256, 512],
])('a %i × %i sticker is scaled to %i × %i', (width, height, expectedWidth, expectedHeight) => {
  const { size } = readImageFile(exportPng(buildRectangleFile(width, height), LIMITS));

  expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
});

test('a square export centers the sticker between transparent bands', () => {
  const limits = { ...LIMITS, longerSide: 320, isSquare: true };

  const { size, getPixel } = readImageFile(exportPng(buildRectangleFile(640, 320), limits));

  expect(size).toEqual({ width: 320, height: 320 });
  expect([80, 160, 240].map((y) => getPixel(160, y)[3])).toEqual([0, 255, 0]);
});

test('the corners of the largest sticker stay transparent at the smallest size', () => {
  const limits = { ...LIMITS, longerSide: 320 };

  const { getPixel } = readImageFile(exportPng(buildRectangleFile(2080, 2080), limits));

  expect([getPixel(0, 0)[3], getPixel(319, 319)[3]]).toEqual([0, 0]);
});

test('a sticker within the byte limit keeps its exact colors', () => {
  const { getPixel } = readImageFile(exportPng(buildDiscFile(256, '#C87137'), LIMITS));

  expect(getPixel(256, 256)).toEqual([0xc8, 0x71, 0x37, 255]);
});

test('the soft edge of a white sticker stays white', () => {
  const { getPixel } = readImageFile(exportPng(buildDiscFile(1400, 'white'), LIMITS));

  const row = Array.from({ length: 512 }, (_, x) => getPixel(x, 100));
  const edgePixels = row.filter(([, , , alpha]) => alpha > 0 && alpha < 255);
  expect(edgePixels).not.toHaveLength(0);
  expect(Math.min(...edgePixels.map(([red]) => red))).toBeGreaterThan(245);
});

test('a noisy sticker is reduced to the byte limit', () => {
  const paint = Skia.Paint();
  paint.setShader(Skia.Shader.MakeFractalNoise(0.7, 0.7, 1, 0, 0, 0));
  const original = buildRectangleFile(512, 512, paint);
  expect(original.length).toBeGreaterThan(2 * LIMITS.maxBytes);

  expect(exportPng(original, LIMITS).length).toBeLessThanOrEqual(LIMITS.maxBytes);
});
