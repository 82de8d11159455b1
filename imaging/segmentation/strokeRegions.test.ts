import {
  countLabels,
  createDisc,
  createScene,
  createShapeMask,
  DISC,
  DISC_CENTER,
  getIou,
  getRegionLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { selectStrokeRegions } from './strokeRegions';

let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene());
});

function selectWithDot(maskShape, mode, point) {
  const stroke = { mode, points: [point], radius: 3 };
  return selectStrokeRegions(analysis, {
    mask: createShapeMask(maskShape),
    stroke,
    earlierStrokes: [],
  });
}

test('a Keep dot selects the missing part of the subject', () => {
  const labels = selectWithDot((x, y) => DISC(x, y) && x < 120, 'keep', { x: 145, y: 60 });
  expect(
    getIou(
      labels,
      getRegionLabels(analysis, (x, y) => DISC(x, y) && x >= 120),
    ),
  ).toBeGreaterThan(0.9);
});

test('an Erase dot selects the excess background', () => {
  const excess = createDisc({ x: 165, y: 75 }, 28);
  const labels = selectWithDot((x, y) => DISC(x, y) || excess(x, y), 'erase', { x: 178, y: 70 });
  expect(
    getIou(
      labels,
      getRegionLabels(analysis, (x, y) => excess(x, y) && !DISC(x, y)),
    ),
  ).toBeGreaterThan(0.85);
});

test('an Erase dot inside a plain subject leaves most of it', () => {
  const labels = selectWithDot(DISC, 'erase', DISC_CENTER);
  expect(countLabels(labels)).toBeLessThan(countLabels(getRegionLabels(analysis, DISC)) / 4);
});

test('a dot on what is already painted selects nothing', () => {
  expect(countLabels(selectWithDot(DISC, 'keep', DISC_CENTER))).toBe(0);
});
