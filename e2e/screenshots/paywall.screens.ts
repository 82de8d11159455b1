import type { Page } from '@playwright/test';
import type { FakeBillingState } from '@/dev/FakeBillingService';
import {
  createDiscSeeds,
  createSampleSeeds,
  expect,
  getButton,
  getText,
  openApp,
  seedLibrary,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { cutOutSample } from '../support/cutout';
import { editNewestSticker, saveSticker } from '../support/editor';
import { getPaywall, grantPro } from '../support/entitlement';

function updateStore(page: Page, fields: Partial<FakeBillingState>) {
  return page.evaluate((state) => peelcam.billing.updateState(state), fields);
}

async function capturePaywall(page: Page, state: string) {
  await expect(page.getByTestId('showcase-sticker')).toHaveCount(3);
  await captureScreen(page, `paywall-${state}`);
}

test('paywall states', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(1) }, {}, {}]);
  const paywall = getPaywall(page);

  await updateStore(page, { isUnreachable: true });
  await getButton(page, 'Add camera').click();
  await capturePaywall(page, 'prices-unavailable');

  await updateStore(page, { isUnreachable: false, latencyMs: 5000, purchaseMode: 'failed' });
  await getButton(paywall, 'Try again').click();
  await capturePaywall(page, 'loading');
  await expect(getButton(paywall, 'Subscribe')).toBeEnabled();
  await capturePaywall(page, 'camera-limit');

  await getButton(paywall, 'Subscribe').click();
  await capturePaywall(page, 'purchasing');
  await expect(getButton(paywall, 'Try again')).toBeVisible();
  await capturePaywall(page, 'failed');

  await updateStore(page, { latencyMs: 0, purchaseMode: 'pending' });
  await getButton(paywall, 'Restore').click();
  await capturePaywall(page, 'nothing-to-restore');
  await getButton(paywall, 'Subscribe').click();
  await capturePaywall(page, 'pending');

  await page.evaluate(() => peelcam.billing.approvePendingPurchase());
  await capturePaywall(page, 'success');
});

test('paywall over the limit', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [
    { name: 'Summer holidays by the seaside', stickers: createDiscSeeds(26) },
    {},
    {},
    {},
    { stickers: [{ subject: 'parrot', style: { outlineWidth: 12 } }] },
  ]);
  await getButton(page, 'Add camera').click();
  await capturePaywall(page, 'over-limit');
});

test('paywall at the sticker limit', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createDiscSeeds(24) }, { name: 'Summer trip' }]);
  await cutOutSample(page, 'sunflower');
  await saveSticker(page, 'Everyday');
  await capturePaywall(page, 'sticker-limit');
  await getButton(getPaywall(page), 'Use another camera').click();
  await captureScreen(page, 'paywall-cameras-with-room');
});

test('paywall for a subscriber', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(1) }, {}, {}]);
  // Pro becomes active between the blocked action and the opening of the paywall.
  await page.evaluate(async () => {
    const { library } = peelcam.stores;
    const blockedResult = await library.addCamera();
    library.addCamera = async () => blockedResult;
  });
  await grantPro(page);
  await getButton(page, 'Add camera').click();
  await capturePaywall(page, 'already-pro');
});

test('paywall for Pro styling', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: [{ subject: 'fish', style: { outlineWidth: 12 } }] }]);
  await editNewestSticker(page);
  await getButton(page, 'Save sticker').click();
  await capturePaywall(page, 'pro-style');
});

test('paywall for sync', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: [{ subject: 'balloon' }] }]);
  await getButton(page, 'Settings').click();
  await page.getByRole('switch').click();
  await capturePaywall(page, 'sync');
});

for (const [language, settingsLabel, upgradeLabel] of [
  ['en', 'Settings', 'Get Pro'],
  ['es', 'Ajustes', 'Conseguir Pro'],
  ['tr', 'Ayarlar', 'Pro’ya geç'],
] as const) {
  test(`paywall without stickers in ${language}`, async ({ page }) => {
    await openApp(page);
    await page.evaluate(
      (value) => peelcam.stores.preferences.updatePreferences({ language: value }),
      language,
    );
    await getButton(page, settingsLabel).click();
    await getText(page, upgradeLabel).click();
    await capturePaywall(page, `general-${language}`);
  });
}
