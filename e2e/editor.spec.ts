import { PNG } from 'pngjs';
import type { Page } from '@playwright/test';
import { createDiscSeeds, expect, getButton, openApp, seedLibrary, test } from './support/app';
import {
  chooseOption,
  dragSlider,
  editNewestSticker,
  openTab,
  waitForSave,
} from './support/editor';
import { grantPro } from './support/entitlement';
import { countPixels, readPng } from './support/stickerFiles';
import { createTouchscreen, getPoint } from './support/touch';

const isYellow = (red: number, green: number, blue: number) =>
  red > 220 && green > 190 && blue < 130;

async function countYellowPreviewPixels(page: Page) {
  const screenshot = await page.getByRole('img', { name: 'Sticker preview' }).screenshot();
  return countPixels(PNG.sync.read(screenshot), isYellow);
}

test('a styled edit is previewed, compared, restored after a restart, and saved', async ({
  page,
}) => {
  await openApp(page);
  await grantPro(page);
  const [{ stickers }] = await seedLibrary(page, [{ stickers: createDiscSeeds(1, '#2040C0') }]);
  await editNewestSticker(page);

  await test.step('the preview shows the outline', async () => {
    await openTab(page, 'Outline');
    await dragSlider(page, 'Width', 0.8);
    await chooseOption(page, 'Yellow');
    await expect.poll(() => countYellowPreviewPixels(page)).toBeGreaterThan(3000);
  });

  await test.step('holding the sticker shows the plain cutout', async () => {
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers([
      await getPoint(page.getByRole('img', { name: 'Sticker preview' })),
    ]);
    await expect.poll(() => countYellowPreviewPixels(page)).toBe(0);
    await touchscreen.releaseFingers();
  });

  await test.step('the draft survives a restart', async () => {
    await openTab(page, 'Text');
    await page.getByRole('textbox').fill('Günaydın');
    await openApp(page);
    await getButton(page, 'Continue').click();
    await expect.poll(() => countYellowPreviewPixels(page)).toBeGreaterThan(3000);
  });

  await getButton(page, 'Save sticker').click();

  const sticker = await waitForSave(page);
  expect(sticker).toMatchObject({ createdAt: stickers[0].createdAt, style: { text: 'Günaydın' } });
  expect(countPixels(await readPng(page, sticker.pngPath), isYellow)).toBeGreaterThan(3000);
  expect(countPixels(await readPng(page, sticker.thumbPath), isYellow)).toBeGreaterThan(500);
});
