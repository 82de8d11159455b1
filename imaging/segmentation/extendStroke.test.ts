import {
  createScene,
  createShapeMask,
  DISC,
  DISC_CENTER,
  getIou,
  getPixelLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { extendStroke } from './extendStroke';

let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene());
});

function extendKeepStroke(maskShape, points, radius) {
  const request = {
    mask: createShapeMask(maskShape),
    stroke: { mode: 'keep', points, radius },
    earlierStrokes: [],
  };
  return extendStroke(createScene(), analysis, request);
}

test('a brush that overlaps the background stops at the edge', async () => {
  const { viewport, labels } = await extendKeepStroke(
    (x, y) => DISC(x, y) && x < 140,
    [
      { x: 152, y: 65 },
      { x: 152, y: 85 },
    ],
    14,
  );
  expect(getIou(labels, getPixelLabels(DISC, viewport))).toBeGreaterThan(0.98);
});

test('a dot fills a gap that is thinner than a region', async () => {
  const gap = (x, y) => Math.abs(x - 120) < 1 && Math.abs(y - 75) < 6;
  const { viewport, labels } = await extendKeepStroke(
    (x, y) => DISC(x, y) && !gap(x, y),
    [DISC_CENTER],
    2,
  );
  expect(labels).toEqual(getPixelLabels(DISC, viewport));
});

test('rejects a stroke with no points', async () => {
  await expect(extendKeepStroke(DISC, [], 5)).rejects.toThrow('stroke.points');
});
