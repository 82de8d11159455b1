import { expect, getButton, getText, openApp, seedLibrary, test } from './support/app';
import { countCameras, getPaywall, purchasePro } from './support/entitlement';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{}, {}, {}]);
  await getButton(page, 'Add camera').click();
});

test('a fourth camera opens the paywall and is not created', async ({ page }) => {
  const paywall = getPaywall(page);
  await expect(getText(paywall, 'Make room for more cameras')).toBeInViewport();
  await expect(paywall.getByRole('radio', { name: /Annual/ })).toBeInViewport({ ratio: 1 });
  await expect(getButton(paywall, 'Subscribe')).toBeInViewport({ ratio: 1 });

  await getButton(paywall, 'Close').click();

  await expect(getText(page, '3/3 cameras')).toBeVisible();
  expect(await countCameras(page)).toBe(3);
});

test('subscribing on the paywall creates the fourth camera', async ({ page }) => {
  await purchasePro(page);

  await expect(getText(page, 'Camera 4')).toBeVisible();
  expect(await countCameras(page)).toBe(4);
});
