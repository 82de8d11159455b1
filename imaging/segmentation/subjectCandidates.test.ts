import {
  createDisc,
  createPointSeeds,
  createScene,
  DISC_CENTER,
  getRegionLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { proposeSubjects } from './subjectCandidates';

test.each([
  ['in the middle', DISC_CENTER],
  ['on the bottom side', { x: 120, y: 130 }],
  ['on the left side', { x: 25, y: 75 }],
])('proposes a subject %s', async (_, center) => {
  const shape = createDisc(center, 45);
  const analysis = await analyzePhoto(createScene(shape));
  const candidates = await proposeSubjects(analysis, createPointSeeds(analysis, center));
  expect(candidates).toContainEqual(getRegionLabels(analysis, shape));
});
