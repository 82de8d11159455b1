import {
  BLUE,
  createDisc,
  createScene,
  createSource,
  DISC,
  DISC_CENTER,
  getIou,
  getRegionLabels,
  RED,
  YELLOW,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { selectSubjectRegions } from './subjectRegions';

async function getSelectionIou(photo, point, expectedShape) {
  const analysis = await analyzePhoto(photo);
  return getIou(
    await selectSubjectRegions(analysis, point),
    getRegionLabels(analysis, expectedShape),
  );
}

test('a press near the edge selects the whole subject', async () => {
  expect(await getSelectionIou(createScene(), { x: 154, y: 75 }, DISC)).toBe(1);
});

test('a press on one color of a striped subject selects both colors', async () => {
  const photo = createSource((x, y) => (DISC(x, y) ? [RED, YELLOW][Math.floor(x / 14) % 2] : BLUE));
  expect(await getSelectionIou(photo, DISC_CENTER, DISC)).toBeGreaterThan(0.95);
});

test('a small spot of the background color stays in the subject', async () => {
  const [body, eye] = [createDisc(DISC_CENTER, 60), createDisc({ x: 150, y: 60 }, 6)];
  const photo = createScene((x, y) => body(x, y) && !eye(x, y));
  expect(await getSelectionIou(photo, DISC_CENTER, body)).toBe(1);
});

test('a large opening stays out of the subject', async () => {
  const [body, opening] = [createDisc(DISC_CENTER, 60), createDisc({ x: 140, y: 75 }, 22)];
  const ring = (x, y) => body(x, y) && !opening(x, y);
  expect(await getSelectionIou(createScene(ring), { x: 90, y: 75 }, ring)).toBeGreaterThan(0.97);
});
