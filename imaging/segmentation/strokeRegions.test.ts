import {
  BLUE,
  countLabels,
  createDisc,
  createScene,
  createShapeMask,
  createSource,
  DISC,
  DISC_CENTER,
  getIou,
  getRegionLabels,
  RED,
  YELLOW,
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

test('an Erase dot does not spread over a pattern that continues around it', async () => {
  const body = createDisc(DISC_CENTER, 70);
  const getPatternColor = (x, y) => [RED, YELLOW][(Math.floor(x / 9) + Math.floor(y / 9)) % 2];
  const patternAnalysis = await analyzePhoto(
    createSource((x, y) => (body(x, y) ? getPatternColor(x, y) : BLUE)),
  );
  const stroke = { mode: 'erase', points: [DISC_CENTER], radius: 3 };
  const labels = selectStrokeRegions(patternAnalysis, {
    mask: createShapeMask(body),
    stroke,
    earlierStrokes: [],
  });
  expect(countLabels(labels)).toBeLessThan(
    countLabels(getRegionLabels(patternAnalysis, body)) / 10,
  );
});
