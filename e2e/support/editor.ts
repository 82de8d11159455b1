import type { Page } from '@playwright/test';
import { expect, getButton } from './app';
import { openNewestSticker } from './photos';
import { getPoint } from './touch';

/** Saves the Editor's new sticker to the camera named `cameraName`, or to the current one. */
export async function saveSticker(page: Page, cameraName?: string) {
  await getButton(page, 'Save sticker').click();
  const sheet = page.getByRole('dialog', { name: 'Choose a camera' });
  if (cameraName) await sheet.getByRole('radio', { name: cameraName }).click();
  await getButton(sheet, 'Save').click();
}

/** Goes from the shelf to the Editor of the current camera's newest sticker. */
export async function editNewestSticker(page: Page) {
  await openNewestSticker(page);
  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Save sticker')).toBeEnabled();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}

/** Drags the slider named `name` from its left end to `fraction` of its track. */
export async function dragSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const [start, end] = [await getPoint(slider, 0.03), await getPoint(slider, fraction)];
  // Chromium treats a long touch drag to the right as its back gesture.
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
}

export function listStickers(page: Page) {
  return page.evaluate(() => [...peelcam.stores.library.getState().library.stickers.values()]);
}

/** Waits until the library has `count` stickers and the Editor is closed, and returns the newest. */
export async function waitForSave(page: Page, count = 1) {
  await page.waitForFunction(() => peelcam.stores.draft.getState().draft === null);
  await expect(page.getByRole('tablist')).toBeHidden();
  const stickers = await listStickers(page);
  expect(stickers).toHaveLength(count);
  return stickers[count - 1];
}
