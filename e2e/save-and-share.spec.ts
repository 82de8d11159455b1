import { getCornerAlphas, getPixel } from '@/test/pngPixels';
import { expect, getButton, getText, openApp, test } from './support/app';
import { cutOutSample } from './support/cutout';
import { saveSticker } from './support/editor';
import { openNewestSticker } from './support/photos';
import { captureSharedFile } from './support/sharing';

test('a sticker lifted from a photo survives restarts and is shared as a transparent PNG', async ({
  page,
}) => {
  await openApp(page);
  await cutOutSample(page, 'sunflower');

  await test.step('the unsaved sticker is offered after a restart', async () => {
    await openApp(page);
    await getButton(page, 'Continue').click();
    await saveSticker(page);
    await expect(getText(page, '1/24 stickers')).toBeVisible();
  });

  await openApp(page);
  await openNewestSticker(page);
  const { fileName, png } = await captureSharedFile(page, () => getButton(page, 'Share').click());

  expect(fileName).toMatch(/^Peelcam \d{4}-\d\d-\d\d .+\.png$/);
  expect(getCornerAlphas(png)).toEqual([0, 0, 0, 0]);
  expect(getPixel(png, png.width / 2, png.height / 2)[3]).toBe(255);
});
