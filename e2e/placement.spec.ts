import type { Page } from '@playwright/test';
import { expect, getButton, openApp, seedLibrary, test } from './support/app';
import {
  getModel,
  MAGENTA,
  measureModelColor,
  openPlacement,
  waitForDecal,
} from './support/cameraModel';
import { dragFingers, getPoint } from './support/touch';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function savePlacement(page: Page) {
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done')).toHaveCount(0);
  return page.evaluate(
    () => [...peelcam.stores.library.getState().library.stickers.values()][0].placement,
  );
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [
    { stickers: [{ subject: MAGENTA, placement: { rotationDeg: 0, scale: 1 } }] },
  ]);
  await openPlacement(page);
});

test('the sticker follows a drag across the body and onto the next face', async ({ page }) => {
  const start = await waitForDecal(page, MAGENTA);
  const lower = { x: start.x - 40, y: start.y + 60 };

  await dragFingers(page, [start], [lower]);
  await expect
    .poll(async () => {
      const { x, y } = await measureModelColor(page, MAGENTA);
      return Math.hypot(x - lower.x, y - lower.y);
    })
    .toBeLessThan(5);
  await dragFingers(page, [lower], [{ x: 10, y: lower.y }]);

  expect(await savePlacement(page)).toMatchObject({ face: 'left' });
});

test('two fingers scale the sticker up to its limit and turn it clockwise', async ({ page }) => {
  await waitForDecal(page, MAGENTA);
  const { x, y } = await getPoint(getModel(page));

  await dragFingers(
    page,
    [
      { x: x - 30, y },
      { x: x + 30, y },
    ],
    [
      { x: x - 120, y: y - 120 },
      { x: x + 120, y: y + 120 },
    ],
  );

  const placement = await savePlacement(page);
  expect(placement?.scale).toBe(2);
  expect(placement?.rotationDeg).toBeGreaterThan(10);
});
