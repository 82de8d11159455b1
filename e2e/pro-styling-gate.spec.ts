import { expect, getButton, openApp, test } from './support/app';
import { cutOutSample } from './support/cutout';
import { chooseOption, openTab, saveSticker, waitForSave } from './support/editor';
import { getPaywall } from './support/entitlement';
import { countPixels, readPng } from './support/stickerFiles';

const isOutlineBlue = (red: number, green: number, blue: number) =>
  red === 0x8f && green === 0xb8 && blue === 0xde;

test('a free user can save an outlined sticker without its outline', async ({ page }) => {
  await openApp(page);
  await cutOutSample(page, 'sunflower');
  await openTab(page, 'Outline');
  await chooseOption(page, 'Blue');

  await saveSticker(page);
  await getButton(getPaywall(page), 'Save without Pro edits').click();

  const sticker = await waitForSave(page);
  expect(sticker.style).toBeNull();
  expect(countPixels(await readPng(page, sticker.pngPath), isOutlineBlue)).toBe(0);
});
