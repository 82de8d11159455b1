import { createScene, getPixelLabels, readLabImage } from '@/test/segmentationScenes';
import { getLocalLogOdds } from './localColorModel';

test('rates one color differently in distant windows', () => {
  const isUpper = (_, y) => y < 75;
  const image = readLabImage(createScene((x, y) => isUpper(x, y) === x < 120));
  const redPixels = [70 * image.width + 20, 80 * image.width + 220];
  expect([...getLocalLogOdds(image, getPixelLabels(isUpper), redPixels)].map(Math.sign)).toEqual([
    1, -1,
  ]);
});
