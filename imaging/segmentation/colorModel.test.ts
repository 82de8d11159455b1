import {
  createDisc,
  createScene,
  DISC,
  DISC_CENTER,
  getRegionLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { compareColorModels, fitColorModel, getLogLikelihoodRatios } from './colorModel';

let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene());
});

const fitShape = (shape) => fitColorModel(analysis.histograms, getRegionLabels(analysis, shape));

test('favors the regions that have the colors of the inside model', () => {
  const ratios = getLogLikelihoodRatios(
    analysis.histograms,
    fitShape(createDisc(DISC_CENTER, 10)),
    fitShape((x) => x < 20),
  );
  expect(Uint8Array.from(ratios, (ratio) => Number(ratio > 0))).toEqual(
    getRegionLabels(analysis, DISC),
  );
});

test('rates equal colors as 1 and disjoint colors as 0', () => {
  const leftModel = fitShape((x) => x < 20);
  expect(
    compareColorModels(
      leftModel,
      fitShape((x) => x > 220),
    ),
  ).toBeCloseTo(1);
  expect(compareColorModels(leftModel, fitShape(DISC))).toBe(0);
});
