import { createScene, readLabImage } from '@/test/segmentationScenes';
import { createBrushPrior } from './brushPrior';

const getBrushLogOdds = createBrushPrior(readLabImage(createScene((x) => x < 100)), [90, 91, 92]);

test('favors the color of the center line', () => {
  expect(getBrushLogOdds(99)).toBeGreaterThan(5);
});

test('does not favor the color across an edge', () => {
  expect(getBrushLogOdds(100)).toBeCloseTo(0);
});
