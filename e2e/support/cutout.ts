import type { Page } from '@playwright/test';
import type { SampleName } from '@/dev/samples/samplePhotos';
import { fitRect, type Point } from '@/domain/geometry';
import { expect, getButton } from './app';
import { importSamplePhoto } from './photos';
import { createTouchscreen } from './touch';

/** Returns the page position at the given fractions of the photo, which must not be zoomed. */
export async function getPhotoPoint(page: Page, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  const stage = page.getByRole('img', { name: 'Your photo' });
  // A trial click waits until the stage is still and nothing covers it.
  await stage.click({ trial: true });
  const stageRect = await stage.boundingBox();
  const photoSize = await page.evaluate(() => peelcam.stores.draft.getState().draft?.workingSize);
  if (!stageRect || !photoSize) throw new Error('Cutout does not show a photo.');
  const { x, y, width, height } = fitRect(photoSize, stageRect);
  return { x: x + width * xFraction, y: y + height * yFraction };
}

/** Holds a finger at `point` until subject number `subjectNumber` is selected. */
export async function holdSubject(page: Page, point: Point, subjectNumber = 1) {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([point]);
  await expect(getButton(page, `Remove subject ${subjectNumber}`)).toBeVisible();
  await touchscreen.releaseFingers();
}

/** Goes from the shelf to Cutout, and selects the subject in the middle of a sample photo. */
export async function liftSample(page: Page, name: SampleName) {
  await importSamplePhoto(page, name);
  await holdSubject(page, await getPhotoPoint(page));
}

/** Goes from the shelf to the Editor with the subject of a sample photo. */
export async function cutOutSample(page: Page, name: SampleName) {
  await liftSample(page, name);
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Save sticker')).toBeVisible();
}
