import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { expect, getButton, getText, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getPhotoPoint, holdSubject, liftSample } from '../support/cutout';
import { choosePhotoFile, importSamplePhoto } from '../support/photos';
import { createDiscPhoto } from '../support/stagePixels';
import { createTouchscreen, dragFingers, getPoint, holdFinger } from '../support/touch';

const FRAME_DURATION_MS = 17;
const LIFT_DURATION_MS = 2200;

/** Advances the paused clock by `delayMs`, and captures that frame of an animation. */
async function captureFrame(page: Page, name: string, delayMs: number) {
  // Skipping the frames between keeps software rendering from falling behind the fake clock.
  await page.clock.runFor(FRAME_DURATION_MS);
  await page.clock.fastForward(delayMs);
  await page.clock.runFor(2 * FRAME_DURATION_MS);
  await captureScreen(page, name);
}

test('cutout lift', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await importSamplePhoto(page, 'sunflower');
  const point = await getPhotoPoint(page);
  await captureScreen(page, 'cutout-hint');

  // The segmenter waits until the progress state has been captured.
  const segmentationGate = await page.evaluateHandle(() => {
    const { segmentation } = peelcam.services;
    const { segmentSubject } = segmentation;
    const gate = { open: () => {}, isReady: false };
    segmentation.segmentSubject = async (photoUri, photoPoint) => {
      const subject = await segmentSubject(photoUri, photoPoint);
      gate.isReady = true;
      await new Promise<void>((resolve) => (gate.open = resolve));
      return subject;
    };
    return gate;
  });
  const pauseClock = async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);

  await pauseClock();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([point]);
  await captureFrame(page, 'cutout-holding', 300);
  await page.clock.resume();
  await page.waitForFunction((gate) => gate.isReady, segmentationGate);
  await touchscreen.releaseFingers();
  await captureScreen(page, 'cutout-finding');

  await pauseClock();
  await segmentationGate.evaluate((gate) => gate.open());
  await expect(getButton(page, 'Next')).toBeEnabled();
  await captureFrame(page, 'cutout-lifting', 650);
  await page.clock.fastForward(LIFT_DURATION_MS);
  await captureFrame(page, 'cutout-lifted', LIFT_DURATION_MS);
  await page.clock.resume();

  await getButton(page, 'Close').click();
  await captureScreen(page, 'cutout-discard');
});

test('cutout refine', async ({ page }) => {
  await openApp(page);
  await liftSample(page, 'parrot');
  const [start, end] = [await getPhotoPoint(page, 0.4, 0.55), await getPhotoPoint(page, 0.55, 0.6)];
  await getButton(page, 'Erase').click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'cutout-refining');

  await getButton(page, 'Zoom in').click();
  await page.getByRole('switch').click();
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers([start]);
  await touchscreen.moveFingers([start], [end]);
  await captureScreen(page, 'cutout-magnifier');
  await touchscreen.releaseFingers();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Show the whole photo').click();
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'cutout-preview');
});

test('cutout without a subject', async ({ page }) => {
  await openApp(page);
  const discCenters = [
    { x: 0.3, y: 0.6 },
    { x: 0.7, y: 0.5 },
  ];
  await choosePhotoFile(page, 'discs.png', createDiscPhoto(discCenters));
  await holdFinger(page, await getPhotoPoint(page, 0.2, 0.15));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'cutout-no-subject');

  for (const [index, { x, y }] of discCenters.entries()) {
    await holdSubject(page, await getPhotoPoint(page, x, y), index + 1);
  }
  await page.waitForTimeout(LIFT_DURATION_MS);
  await captureScreen(page, 'cutout-several-subjects');
});

test('cutout with everything erased', async ({ page }) => {
  await openApp(page);
  await importSamplePhoto(page, 'dog');
  const point = await getPhotoPoint(page);
  await getButton(page, 'Keep').click();
  await captureScreen(page, 'cutout-paint');

  await page.getByRole('switch').click();
  await dragFingers(page, [point], [point]);
  await getButton(page, 'Erase').click();
  // The eraser must be wider than the stroke that it removes.
  const { x, y } = await getPoint(page.getByRole('slider'), 0.8);
  await page.mouse.click(x, y);
  await dragFingers(page, [point], [point]);
  await expect(getText(page, /^Everything is erased/)).toBeVisible();
  await captureScreen(page, 'cutout-erased');
});

test('cutout of a transparent photo', async ({ page }) => {
  await openApp(page);
  const png = PNG.sync.read(createDiscPhoto([{ x: 0.5, y: 0.5 }]));
  for (let index = 0; index < png.data.length; index += 4) {
    if (png.data[index] < png.data[index + 2]) png.data[index + 3] = 0;
  }
  await choosePhotoFile(page, 'transparent.png', PNG.sync.write(png));
  await expect(getButton(page, 'Remove subject 1')).toBeVisible();
  await captureScreen(page, 'cutout-transparent');

  await page.evaluate(() => peelcam.stores.preferences.setState({ language: 'es' }));
  await captureScreen(page, 'cutout-spanish');
  await page.evaluate(() => peelcam.stores.preferences.setState({ language: 'tr' }));
  await getButton(page, 'Sil').click();
  await captureScreen(page, 'cutout-turkish');
});

test('cutout of an unreadable photo', async ({ page }) => {
  await openApp(page);
  const failRead = await page.evaluateHandle(() => {
    const { documentFiles } = peelcam.services;
    const { readBytes } = documentFiles;
    const control = { reject: () => {} };
    documentFiles.readBytes = (path) =>
      path === peelcam.stores.draft.getState().draft?.workingPath
        ? new Promise((_, reject) => (control.reject = () => reject(new Error('Read failed.'))))
        : readBytes(path);
    return control;
  });
  await importSamplePhoto(page, 'dog');
  await captureScreen(page, 'cutout-loading');
  await failRead.evaluate((control) => control.reject());
  await captureScreen(page, 'cutout-unreadable');
});
