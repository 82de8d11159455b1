import { createScene, DISC_CENTER, getRegionAt } from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { BLANK_CONTRAST, isPlainBackground } from './plainBackground';

let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene());
});

test('the surface around a subject is plain background', () => {
  expect(isPlainBackground(analysis, getRegionAt(analysis, { x: 60, y: 75 }), BLANK_CONTRAST)).toBe(
    true,
  );
});

test('a plain subject is not', () => {
  expect(isPlainBackground(analysis, getRegionAt(analysis, DISC_CENTER), BLANK_CONTRAST)).toBe(
    false,
  );
});
