import {
  countLabels,
  createDisc,
  createScene,
  DISC,
  DISC_CENTER,
  getIou,
  getPixelLabels,
  readLabImage,
  SCENE_SIZE,
} from '@/test/segmentationScenes';
import { cutBoundary } from './boundaryCut';
import { dilatePixels, findBoundaryPixels } from './morphology';

const image = readLabImage(createScene());

function cutWithoutColorEvidence(labels) {
  const { pixels } = dilatePixels(findBoundaryPixels(labels, SCENE_SIZE), SCENE_SIZE, 4);
  cutBoundary(image, labels, pixels, new Float32Array(pixels.length));
  return labels;
}

test('moves the boundary to an edge within the band', () => {
  expect(
    getIou(
      cutWithoutColorEvidence(getPixelLabels(createDisc(DISC_CENTER, 38))),
      getPixelLabels(DISC),
    ),
  ).toBe(1);
});

test('leaves the pixels outside the band', () => {
  const labels = cutWithoutColorEvidence(getPixelLabels(createDisc(DISC_CENTER, 20)));
  expect(countLabels(labels)).toBeLessThan(Math.PI * 26 ** 2);
});
