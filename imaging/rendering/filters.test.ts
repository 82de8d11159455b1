import { readFileSync } from 'node:fs';
import { FILTER_IDS } from '@/domain/filterTiers';
import { STICKER_MATERIALS } from '@/domain/records';
import { createFlatImage, drawSquareImage, renderPixels } from '@/test/stickerPixels';
import { decodeImage, resizeImage } from '../images';

const SIDE = 96;
const STYLES = [
  ...FILTER_IDS.slice(1).map((filterId) => ({ filterId })),
  ...STICKER_MATERIALS.slice(1).map((material) => ({ material })),
];

const subject = {
  photo: resizeImage(decodeImage(readFileSync('dev/samples/parrot.jpg')), {
    width: SIDE,
    height: SIDE,
  }),
  mask: drawSquareImage(SIDE, (canvas, paint) => canvas.drawCircle(48, 48, 38, paint), {
    sigma: 2,
  }),
};

/** Returns the mean absolute difference of two images' bytes. */
function getDifference(first, second) {
  const total = first.data.reduce(
    (sum, value, index) => sum + Math.abs(value - second.data[index]),
    0,
  );
  return total / first.data.length;
}

test.each(STYLES)('%j leaves alpha unchanged', async (style) => {
  const [plain, styled] = [await renderPixels(subject), await renderPixels(subject, style)];

  expect(styled.pixels.map(({ alpha }) => alpha)).toEqual(plain.pixels.map(({ alpha }) => alpha));
});

test('every filter and material looks different from the others', async () => {
  const stickers = await Promise.all([{}, ...STYLES].map((style) => renderPixels(subject, style)));

  const differences = stickers.flatMap((sticker, index) =>
    stickers.slice(index + 1).map((other) => getDifference(sticker, other)),
  );

  expect(Math.min(...differences)).toBeGreaterThan(1.5);
});

test('a filter from a newer version is drawn as the original', async () => {
  const sticker = await renderPixels(subject, { filterId: 'constructor' });

  expect(getDifference(sticker, await renderPixels(subject))).toBe(0);
});

test('a filter leaves the outline in its own color', async () => {
  const style = { filterId: 'neon', outlineWidth: 20, outlineColor: '#00FF00' };
  const hardSubject = { photo: subject.photo, mask: subject.photo };

  const { getPixel } = await renderPixels(hardSubject, style);

  expect(getPixel(18, 60)).toMatchObject({ red: 0, green: 255, blue: 0, alpha: 255 });
});

test('a filter that is enlarged for a large subject keeps its color up to the edge', async () => {
  const size = { width: 1200, height: 24 };
  const strip = resizeImage(createFlatImage(1, 'gray'), size);

  const { getPixel } = await renderPixels({ photo: strip, mask: strip }, { filterId: 'duotone' });

  const [center, corner] = [getPixel(600, 28), getPixel(16, 16)];
  expect(center.red).toBeGreaterThan(center.green + 50);
  expect(corner).toMatchObject({ red: center.red, green: center.green, alpha: 255 });
});
