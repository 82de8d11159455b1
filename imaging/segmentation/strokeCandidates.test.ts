import {
  countLabels,
  createPointSeeds,
  createSource,
  DISC_CENTER,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { proposeExtensions } from './strokeCandidates';

test('proposes extensions from small to large where no edge limits them', async () => {
  const analysis = await analyzePhoto(createSource((x, y) => [x, y, 100]));
  const noRegions = new Uint8Array(analysis.graph.nodeCount);
  const constraints = { painted: noRegions, blocked: noRegions };
  const sizes = proposeExtensions(
    analysis,
    createPointSeeds(analysis, DISC_CENTER),
    constraints,
    [],
  ).map(countLabels);
  expect(sizes.at(-1)).toBeGreaterThan(10 * sizes[0]);
});
