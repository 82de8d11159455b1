import {
  createDisc,
  createPointSeeds,
  createScene,
  DISC,
  DISC_CENTER,
  getRegionLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { createCueMeter } from './candidateCues';

let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene());
});

function measureShape(shape, point = DISC_CENTER) {
  const measureCues = createCueMeter(analysis, createPointSeeds(analysis, point).distances);
  return measureCues(getRegionLabels(analysis, shape));
}

test('a whole subject has stronger edges and a more distinct surround than a part', () => {
  const [whole, part] = [measureShape(DISC), measureShape(createDisc(DISC_CENTER, 20))];
  expect(whole.edgeStrength).toBeGreaterThan(part.edgeStrength);
  expect(whole.surroundSimilarity).toBeLessThan(part.surroundSimilarity);
});

test('clearance falls as the press nears the boundary', () => {
  expect(measureShape(DISC, { x: 150, y: 75 }).clearance).toBeLessThan(
    measureShape(DISC).clearance,
  );
});

test('the bottom of the frame is not frame contact', () => {
  expect(measureShape(createDisc({ x: 120, y: 150 }, 40)).frameContact).toBe(0);
  expect(measureShape(createDisc({ x: 120, y: 0 }, 40)).frameContact).toBeGreaterThan(1);
});

test('every cue is finite for a candidate with no boundary', () => {
  expect(Object.values(measureShape(() => true)).filter((cue) => !Number.isFinite(cue))).toEqual(
    [],
  );
});
