import { getCornerAlphas } from '@/test/pngPixels';
import { expect, getButton, openApp, seedLibrary, test } from './support/app';
import {
  getModel,
  MAGENTA,
  measureColor,
  measureModelColor,
  pollPixelCount,
  waitForDecal,
} from './support/cameraModel';
import { captureSharedFile } from './support/sharing';
import { dragFingers, getPoint } from './support/touch';

const RED = '#D9564A';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: [{ subject: MAGENTA, placement: { u: 0.3, v: 0.5 } }] }]);
  await getButton(page, 'Customize').click();
  await getButton(page, 'Share camera').waitFor();
  await waitForDecal(page, MAGENTA);
});

test('a chosen color paints the model and survives a restart', async ({ page }) => {
  const { pixelCount } = await measureModelColor(page, RED);

  await page.getByRole('radio', { name: 'Red' }).click();
  await expect(page.getByRole('radio', { name: 'Red' })).toBeChecked();
  await openApp(page);

  await pollPixelCount(page, RED).toBeGreaterThan(pixelCount + 1000);
});

test('pinching zooms in', async ({ page }) => {
  const { pixelCount } = await measureModelColor(page, MAGENTA);
  const { x, y } = await getPoint(getModel(page));
  const createFingers = (gap: number) => [
    { x: x - gap, y },
    { x: x + gap, y },
  ];

  await dragFingers(page, createFingers(50), createFingers(130));

  await pollPixelCount(page, MAGENTA).toBeGreaterThan(1.5 * pixelCount);
});

test('"Share camera" shares a transparent PNG of the decorated camera', async ({ page }) => {
  const { fileName, png } = await captureSharedFile(page, () =>
    getButton(page, 'Share camera').click(),
  );

  expect(fileName).toBe('Everyday.png');
  expect(getCornerAlphas(png)).toEqual([0, 0, 0, 0]);
  expect(measureColor(png, MAGENTA).pixelCount).toBeGreaterThan(20_000);
});
