import {
  createScene,
  DISC,
  getIou,
  getPixelLabels,
  getRegionLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto, projectRegionLabels } from './analysis';

test('uses about as many pixels for a large photo as for a small one', async () => {
  const { pixelRegions } = await analyzePhoto(createScene(DISC, { width: 8000, height: 6000 }));
  expect(pixelRegions.length / (await analyzePhoto(createScene())).pixelRegions.length).toBeCloseTo(
    1,
    1,
  );
});

test('yields to timers before it finishes', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);
  await analyzePhoto(createScene());
  expect(onTimeout).toHaveBeenCalled();
});

test('projects region labels into a magnified viewport', async () => {
  const analysis = await analyzePhoto(createScene());
  const viewport = { rect: { x: 100, y: 20, width: 100, height: 80 }, width: 200, height: 160 };
  const labels = projectRegionLabels(analysis, getRegionLabels(analysis, DISC), viewport);
  expect(getIou(labels, getPixelLabels(DISC, viewport))).toBeGreaterThan(0.97);
});
