import type { Page } from '@playwright/test';
import type { Point } from '@/domain/geometry';
import { expect, getButton, openApp, test } from './support/app';
import { getPhotoPoint, holdSubject } from './support/cutout';
import { choosePhotoFile } from './support/photos';
import { createDiscPhoto, readCoverage } from './support/stagePixels';
import { createTouchscreen, dragFingers } from './support/touch';

// The lift is decoration here, and software rendering makes each of its frames slow.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const DISC_CENTER = { x: 0.35, y: 0.55 };

const offsetPoint = ({ x, y }: Point, xOffset: number) => ({ x: x + xOffset, y });

async function expectCoverage(page: Page, point: Point, expected: 'kept' | 'removed') {
  await expect.poll(() => readCoverage(page, point)).toBe(expected);
}

/** Selects a disc of about 50 pt radius and the Erase brush. Returns the disc's center. */
async function startErasing(page: Page): Promise<Point> {
  await openApp(page);
  await choosePhotoFile(page, 'disc.png', createDiscPhoto([DISC_CENTER]));
  const center = await getPhotoPoint(page, DISC_CENTER.x, DISC_CENTER.y);
  await holdSubject(page, center);
  await getButton(page, 'Erase').click();
  await expectCoverage(page, center, 'kept');
  return center;
}

test('undo brings an erased area back', async ({ page }) => {
  const center = await startErasing(page);
  await dragFingers(page, [offsetPoint(center, -20)], [offsetPoint(center, 10)]);
  await expect(getButton(page, 'Reset')).toBeEnabled();
  await expectCoverage(page, center, 'removed');

  await getButton(page, 'Undo').click();

  await expectCoverage(page, center, 'kept');
});

test('a second finger 30 ms after the first zooms and erases nothing', async ({ page }) => {
  const center = await startErasing(page);
  const outsideDisc = offsetPoint(center, 80);
  await expectCoverage(page, outsideDisc, 'removed');
  const fingers = [offsetPoint(center, -20), offsetPoint(center, 20)];
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([fingers[0]]);
  await page.waitForTimeout(30);
  await touchscreen.pressFingers(fingers);
  await touchscreen.moveFingers(fingers, [offsetPoint(center, -120), offsetPoint(center, 120)]);
  await touchscreen.releaseFingers();

  await expectCoverage(page, outsideDisc, 'kept');
  await getButton(page, 'Show the whole photo').click();
  await expectCoverage(page, outsideDisc, 'removed');
  await expectCoverage(page, fingers[0], 'kept');
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('an unfinished cutout continues after a restart, with its undo steps', async ({ page }) => {
  const center = await startErasing(page);
  await page.getByRole('switch', { name: 'Snap to edges' }).click();
  await dragFingers(page, [center], [center]);
  await expect(getButton(page, 'Reset')).toBeEnabled();
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Save sticker')).toBeVisible();

  await openApp(page);
  await getButton(page, /^Continue/).click();
  await getButton(page, 'Back').click();

  await expectCoverage(page, offsetPoint(center, 35), 'kept');
  await expectCoverage(page, center, 'removed');
  await getButton(page, 'Undo').click();
  await expectCoverage(page, center, 'kept');
});
