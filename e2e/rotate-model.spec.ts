import type { Page } from '@playwright/test';
import type { Point } from '@/domain/geometry';
import { expect, getButton, getText, openApp, seedLibrary, test } from './support/app';
import {
  getModel,
  GREEN,
  MAGENTA,
  measureModelColor,
  pollPixelCount,
  waitForDecal,
} from './support/cameraModel';
import { dragFingers, getPoint } from './support/touch';

/** The drag distance that turns the camera by half a turn. */
const HALF_TURN_DISTANCE = 285;

// Reduce Motion turns inertia off, so the final angle does not depend on the speed of the machine.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Moves 78 points at 650 points per second. Its own timestamps make that speed exact. */
async function flingLeft(page: Page, { x, y }: Point) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const types = ['touchStart', ...Array(6).fill('touchMove'), 'touchEnd'];
  for (const [step, type] of types.entries()) {
    const touchPoints = type === 'touchEnd' ? [] : [{ x: x - 13 * step, y }];
    const timestamp = startSeconds + 0.02 * Math.min(step, 6);
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [
    {
      name: 'First',
      stickers: [
        { subject: MAGENTA },
        { subject: GREEN, placement: { face: 'back', u: 0.5, v: 0.6 } },
      ],
    },
    { name: 'Second' },
  ]);
});

test('dragging rotates the model and shows each decal on its own face only', async ({ page }) => {
  await waitForDecal(page, MAGENTA);
  expect((await measureModelColor(page, GREEN)).pixelCount).toBe(0);

  const start = await getPoint(getModel(page), 0.9);
  await dragFingers(page, [start], [{ x: start.x - HALF_TURN_DISTANCE, y: start.y }]);

  await pollPixelCount(page, GREEN).toBeGreaterThan(2000);
  expect((await measureModelColor(page, MAGENTA)).pixelCount).toBe(0);
  await expect(getText(page, 'First')).toBeVisible();
});

test('tapping a decal opens its sticker, and the model is drawn again on return', async ({
  page,
}) => {
  const { x, y } = await waitForDecal(page, MAGENTA);

  await page.touchscreen.tap(x, y);

  await expect(getButton(page, 'Place on camera')).toBeVisible();
  await expect(getModel(page)).toHaveCount(0);
  await getButton(page, 'Back').click();
  await pollPixelCount(page, MAGENTA).toBeGreaterThan(2000);
});

test('a short fling keeps turning the model to its back', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page);
  await waitForDecal(page, MAGENTA);

  await flingLeft(page, await getPoint(getModel(page), 0.8));

  await pollPixelCount(page, GREEN).toBeGreaterThan(2000);
});
