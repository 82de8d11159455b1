import {
  createDisc,
  createScene,
  DISC,
  getIou,
  getPixelLabels,
  SCENE_SIZE,
  SCENE_VIEWPORT,
} from '@/test/segmentationScenes';
import { dilatePixels, findBoundaryPixels } from './morphology';
import { refineBoundary } from './refineBoundary';
import { getPixelIndex } from './viewport';

const SPECK_CENTER = { x: 170, y: 75 };
const [speck, pinhole] = [createDisc(SPECK_CENTER, 4), createDisc({ x: 110, y: 75 }, 4)];
const flawedDisc = (x, y) => (DISC(x, y) && !pinhole(x, y)) || speck(x, y);

async function refineFlawedDisc(anchorPixels) {
  const labels = getPixelLabels(flawedDisc);
  const freePixels = dilatePixels(findBoundaryPixels(labels, SCENE_SIZE), SCENE_SIZE, 1).pixels;
  await refineBoundary(
    createScene(flawedDisc),
    { viewport: SCENE_VIEWPORT, labels },
    { freePixels, anchorPixels },
  );
  return labels;
}

test('removes specks and pinholes', async () => {
  expect(getIou(await refineFlawedDisc([]), getPixelLabels(DISC))).toBe(1);
});

test('keeps a speck that the user pointed at', async () => {
  const pixel = getPixelIndex(SCENE_VIEWPORT, SPECK_CENTER);
  expect((await refineFlawedDisc([pixel]))[pixel]).toBe(1);
});
