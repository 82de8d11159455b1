import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { getCornerAlphas, getPixel } from '@/test/pngPixels';
import { createDiscSeeds, expect, getButton, openApp, seedLibrary, test } from './support/app';
import { saveSticker } from './support/editor';
import { choosePhotoFile, openNewestSticker } from './support/photos';
import { captureSharedFile } from './support/sharing';
import { dragFingers, getPoint } from './support/touch';

const PADDING = 16;

/** A transparent 700 × 600 PNG with a 600 × 500 rectangle of noise, which does not compress. */
function buildNoisyCutout(): Buffer {
  const png = new PNG({ width: 700, height: 600 });
  let randomState = 1;
  const getRandomByte = () => (randomState = (randomState * 48271) % 0x7fffffff) & 0xff;
  for (let y = 50; y < 550; y++) {
    for (let x = 50; x < 650; x++) {
      const color = [getRandomByte(), getRandomByte(), getRandomByte(), 255];
      png.data.set(color, 4 * (y * png.width + x));
    }
  }
  return PNG.sync.write(png);
}

async function exportSticker(page: Page, sizeName: string, destination: string) {
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: sizeName }).click();
  return captureSharedFile(page, () => getButton(page, destination).click());
}

test('a transparent photo exports in each size, within the byte limits', async ({ page }) => {
  await openApp(page);
  await choosePhotoFile(page, 'cutout.png', buildNoisyCutout());
  await getButton(page, 'Next').click();
  await saveSticker(page);
  await openNewestSticker(page);

  const full = await exportSticker(page, 'Full size', 'Save to Photos');
  const messenger = await exportSticker(page, 'Telegram and Signal', 'Save to Files');
  const discord = await exportSticker(page, 'Discord', 'Save to Photos');

  expect([full.png.width, full.png.height]).toEqual([600 + 2 * PADDING, 500 + 2 * PADDING]);
  expect([messenger.png.width, messenger.png.height]).toEqual([512, 431]);
  expect([discord.png.width, discord.png.height]).toEqual([320, 320]);
  expect(messenger.bytes.length).toBeLessThanOrEqual(300_000);
  expect(discord.bytes.length).toBeLessThanOrEqual(512 * 1024);
  for (const { png, bytes } of [full, messenger, discord]) {
    expect(getCornerAlphas(png)).toEqual([0, 0, 0, 0]);
    expect(getPixel(png, png.width / 2, png.height / 2)[3]).toBe(255);
    expect(bytes.includes('eXIf')).toBe(false);
  }
});

test('a pinch zooms the original photo', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createDiscSeeds(1) }]);
  await openNewestSticker(page);
  await getButton(page, 'View original').click();
  const photo = page.getByRole('img', { name: 'Original photo' });
  await photo.click({ trial: true });
  const getPhotoWidth = async () => (await photo.boundingBox())?.width ?? 0;
  const fittedWidth = await getPhotoWidth();

  await dragFingers(
    page,
    [await getPoint(photo, 0.4), await getPoint(photo, 0.6)],
    [await getPoint(photo, 0.1), await getPoint(photo, 0.9)],
  );

  await expect.poll(getPhotoWidth).toBeGreaterThan(1.5 * fittedWidth);
});
