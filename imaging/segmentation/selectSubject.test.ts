import {
  BLUE,
  createDisc,
  createScene,
  createSource,
  DISC_CENTER,
  getIou,
  getPixelLabels,
} from '@/test/segmentationScenes';
import { analyzePhoto } from './analysis';
import { selectSubject } from './selectSubject';

test.each([14, 30, 70])(
  'selects a subject of radius %i px near a corner of a large photo',
  async (radius) => {
    const center = { x: 1750, y: 260 };
    const [small, large] = [createDisc(center, radius), createDisc({ x: 800, y: 900 }, 450)];
    const photo = createScene((x, y) => small(x, y) || large(x, y), { width: 2048, height: 1536 });
    const { viewport, labels } = await selectSubject(photo, await analyzePhoto(photo), center);
    expect(getIou(labels, getPixelLabels(small, viewport))).toBeGreaterThan(0.93);
  },
);

test('returns null on a sky with a gradient and noise', async () => {
  const photo = createSource((x, y) =>
    BLUE.map((value) => value + y / 5 + ((x * 7919 + y * y * 31) % 4)),
  );
  expect(await selectSubject(photo, await analyzePhoto(photo), DISC_CENTER)).toBeNull();
});
