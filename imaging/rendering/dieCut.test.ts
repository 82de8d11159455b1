import {
  createDiscSubject,
  createFlatImage,
  drawSquareImage,
  renderPixels,
} from '@/test/stickerPixels';
import { readAlpha } from '../alpha';
import { resizeImage } from '../images';
import { createCutout } from './cutout';
import { renderScene } from './renderSticker';
import { createSceneBuilder } from './scene';
import { DEFAULT_STYLE } from '@/domain/style';

/** Returns the distance from the image's center to its silhouette's edge, in 180 directions. */
function measureRadii(image) {
  const [width, height] = [image.width(), image.height()];
  const alpha = readAlpha(image);
  return Array.from({ length: 180 }, (_, index) => {
    const [dx, dy] = [Math.cos((index * Math.PI) / 90), Math.sin((index * Math.PI) / 90)];
    const getAlpha = (radius) =>
      alpha[Math.floor(height / 2 + radius * dy) * width + Math.floor(width / 2 + radius * dx)];
    let radius = 0;
    while (getAlpha(radius) >= 128) radius += 0.25;
    return radius;
  });
}

test('a 256 pixel disc mask enlarged to 2048 gets an outline of even width', () => {
  const smallMask = drawSquareImage(256, (canvas, paint) =>
    canvas.drawCircle(128, 128, 100, paint),
  );
  const mask = resizeImage(smallMask, { width: 2048, height: 2048 });
  const sceneBuilder = createSceneBuilder(createCutout(createFlatImage(2048, 'red'), mask));
  const scene = sceneBuilder.buildScene({ ...DEFAULT_STYLE, outlineWidth: 12 });

  const widths = measureRadii(renderScene(scene)).map((radius) => radius - 800);

  const expectedWidth = (12 * 1600) / 512;
  expect(Math.min(...widths)).toBeGreaterThan(expectedWidth - 2.5);
  expect(Math.max(...widths)).toBeLessThan(expectedWidth + 2.5);
});

test.each([1, 8, 20])(
  'an outline of %d units adds as many pixels around a 512 pixel subject',
  async (outlineWidth) => {
    const { pixels } = await renderPixels(createDiscSubject(512), { outlineWidth });

    const area = pixels.reduce((sum, { alpha }) => sum + alpha / 255, 0);

    expect(Math.abs(Math.sqrt(area / Math.PI) - 256 - outlineWidth)).toBeLessThan(0.6);
  },
);

test('the outline has its color and round corners', async () => {
  const square = createFlatImage(256, 'red');

  const { getPixel } = await renderPixels(
    { photo: square, mask: square },
    { outlineWidth: 20, outlineColor: '#0000FF' },
  );

  expect(getPixel(20, 150)).toMatchObject({ red: 0, blue: 255, alpha: 255 });
  expect(getPixel(18, 18).alpha).toBe(0);
});

test.each([
  ['a large hole stays open', 60, 0],
  ['a hole that the outline almost closes is filled', 15, 255],
])('%s', async (_name, holeRadius, expectedAlpha) => {
  const mask = drawSquareImage(256, (canvas, paint) => {
    const getDisc = (radius) => ({
      rect: { x: 128 - radius, y: 128 - radius, width: 2 * radius, height: 2 * radius },
      rx: radius,
      ry: radius,
    });
    canvas.drawDRRect(getDisc(128), getDisc(holeRadius), paint);
  });

  const { width, height, getPixel } = await renderPixels(
    { photo: createFlatImage(256, 'red'), mask },
    { outlineWidth: 20 },
  );

  expect(getPixel(width / 2, height / 2).alpha).toBe(expectedAlpha);
});
