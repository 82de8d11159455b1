import type { Page } from '@playwright/test';
import {
  createDiscSeeds,
  expect,
  getButton,
  getText,
  openApp,
  seedLibrary,
  test,
} from './support/app';
import { grantPro } from './support/entitlement';
import { openNewestSticker } from './support/photos';

async function enableSync(page: Page, device: string) {
  await openApp(page, { device });
  await grantPro(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await expect(getText(page, 'Up to date')).toBeVisible();
}

function waitForUpload(page: Page, previousSyncAt: number | null) {
  return page.waitForFunction(
    (time) => {
      const { lastSyncAt, pendingCount } = peelcam.stores.sync.getState();
      return lastSyncAt !== time && pendingCount === 0;
    },
    previousSyncAt,
    { polling: 100 },
  );
}

test('a sticker created on device A appears on device B, with its original', async ({
  page: deviceB,
  context,
}) => {
  const deviceA = await context.newPage();
  await enableSync(deviceB, 'b');
  await enableSync(deviceA, 'a');

  const previousSyncAt = await deviceA.evaluate(() => peelcam.stores.sync.getState().lastSyncAt);
  await seedLibrary(deviceA, [{ name: 'Pets', stickers: createDiscSeeds(1) }]);
  await waitForUpload(deviceA, previousSyncAt);
  await expect(getText(deviceA, 'Up to date')).toBeVisible();
  await deviceA.close();

  await getButton(deviceB, 'Sync now').click();
  await deviceB.waitForFunction(() => peelcam.stores.library.getState().library.stickers.size > 0);
  await expect(getText(deviceB, 'Up to date')).toBeVisible();
  await getButton(deviceB, 'Back').click();
  await expect(getText(deviceB, 'Pets')).toBeVisible();
  await expect(getText(deviceB, '1 sticker')).toBeVisible();
  await openNewestSticker(deviceB);
  await expect(getButton(deviceB, /^View original/)).toBeEnabled();
});
