import {
  countLabels,
  createDisc,
  createScene,
  DISC,
  DISC_CENTER,
  getRegionAt,
  getRegionLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { createRegionCutter } from './regionCut';

const OTHER_DISC = createDisc({ x: 30, y: 40 }, 20);
let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene((x, y) => DISC(x, y) || OTHER_DISC(x, y)));
});

function cutDisc(constraints) {
  return createRegionCutter(
    analysis,
    [getRegionAt(analysis, DISC_CENTER)],
    constraints,
  )({
    insideWeights: getRegionLabels(analysis, createDisc(DISC_CENTER, 10)),
    outsideWeights: getRegionLabels(analysis, (x) => x > 200),
    priors: new Float32Array(analysis.graph.nodeCount),
  });
}

test('selects the matching regions that are connected to the seed', () => {
  expect(cutDisc()).toEqual(getRegionLabels(analysis, DISC));
});

test('returns neither painted nor blocked regions', () => {
  const painted = getRegionLabels(analysis, (x, y) => DISC(x, y) && x < 100);
  const blocked = getRegionLabels(analysis, (x) => x > 150);
  const labels = cutDisc({ painted, blocked });
  expect(
    countLabels(labels.map((label, region) => label & (painted[region] | blocked[region]))),
  ).toBe(0);
});
