import { createScene, DISC, getPixelLabels, readLabImage } from '@/test/segmentationScenes';
import { findSuperpixels } from './superpixels';

const { count, indices } = findSuperpixels(readLabImage(createScene()), 6);

test('assigns every pixel, and leaves no superpixel empty', () => {
  expect(new Set(indices)).toEqual(new Set(new Array(count).keys()));
});

test('lets no superpixel cross a strong edge', () => {
  const labels = getPixelLabels(DISC);
  const inside = new Set(indices.filter((_, pixel) => labels[pixel] === 1));
  expect(indices.filter((index, pixel) => labels[pixel] === 0 && inside.has(index))).toHaveLength(
    0,
  );
});
