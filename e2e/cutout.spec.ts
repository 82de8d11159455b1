import { expect, getButton, openApp, test } from './support/app';
import { getPhotoPoint, holdSubject } from './support/cutout';
import { importSamplePhoto } from './support/photos';
import { readBrightness } from './support/stagePixels';

// The lift is decoration here, and software rendering makes each of its frames slow.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('holding a pet shows its mask without a network', async ({ page, context }) => {
  await openApp(page);
  await importSamplePhoto(page, 'dog');
  const pet = await getPhotoPoint(page, 0.6, 0.52);
  const background = await getPhotoPoint(page, 0.93, 0.1);
  await expect.poll(() => readBrightness(page, pet)).toBeGreaterThan(100);
  const petBrightness = await readBrightness(page, pet);
  const backgroundBrightness = await readBrightness(page, background);
  await context.setOffline(true);

  await holdSubject(page, pet);

  await expect
    .poll(() => readBrightness(page, background))
    .toBeLessThan(0.8 * backgroundBrightness);
  await expect.poll(() => readBrightness(page, pet)).toBeCloseTo(petBrightness, -1);
  await expect(getButton(page, 'Next')).toBeEnabled();
});
