import type { Page } from '@playwright/test';
import { expect, getButton, getText, openApp, test } from './support/app';
import { cutOutSample } from './support/cutout';
import { saveSticker } from './support/editor';
import { grantPro } from './support/entitlement';
import { openNewestSticker } from './support/photos';

async function enableSync(page: Page, device: string) {
  await openApp(page, { device });
  await grantPro(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await expect(getText(page, 'Up to date')).toBeVisible();
}

function getLastSyncTime(page: Page) {
  return page.evaluate(() => peelcam.stores.sync.getState().lastSyncAt);
}

test('a sticker created on device A appears on device B, which can edit it', async ({
  page: deviceB,
  context,
}) => {
  await enableSync(deviceB, 'b');

  await test.step('device A uploads a new sticker by itself', async () => {
    const deviceA = await context.newPage();
    await enableSync(deviceA, 'a');
    await getButton(deviceA, 'Back').click();
    await cutOutSample(deviceA, 'sunflower');
    const previousSyncTime = await getLastSyncTime(deviceA);
    await saveSticker(deviceA);
    await expect.poll(() => getLastSyncTime(deviceA)).not.toBe(previousSyncTime);
    await deviceA.close();
  });

  await test.step('device B shows it after a sync', async () => {
    const previousSyncTime = await getLastSyncTime(deviceB);
    await getButton(deviceB, 'Sync now').click();
    await expect.poll(() => getLastSyncTime(deviceB)).not.toBe(previousSyncTime);
    await expect(getText(deviceB, 'Up to date')).toBeVisible();
    await getButton(deviceB, 'Back').click();
    await expect(getText(deviceB, '1 sticker')).toBeVisible();
  });

  await test.step('device B has its original photo and its mask', async () => {
    await openNewestSticker(deviceB);
    await expect(getButton(deviceB, /^View original/)).toBeEnabled();
    await getButton(deviceB, 'Edit').click();
    await expect(getButton(deviceB, 'Save sticker')).toBeEnabled();
  });
});
