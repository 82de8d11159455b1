import { createPointSeeds, createScene, getRegionAt } from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { createAffinityMeter, getPositionPriors } from './positionPrior';

let analysis;
beforeAll(async () => {
  analysis = await analyzePhoto(createScene());
});

test('affinity follows edges rather than straight distance', () => {
  const { measureAffinities } = createAffinityMeter(
    analysis,
    createPointSeeds(analysis, { x: 90, y: 75 }),
  );
  const affinities = measureAffinities(analysis.frameRegions.top);
  expect(affinities[getRegionAt(analysis, { x: 150, y: 75 })]).toBeGreaterThan(0.9);
  expect(affinities[getRegionAt(analysis, { x: 74, y: 75 })]).toBeLessThan(0.1);
});

test('the radial prior is positive only within the radius', () => {
  const seeds = { regions: [0], distances: Float32Array.of(0, 0.1, 0.4) };
  const priors = getPositionPriors(seeds, new Float32Array(3), 0.2, { geodesic: 0, radial: 1 });
  expect([...priors].map(Math.sign)).toEqual([1, 1, -1]);
});
