import { createSampleSeeds, getButton, getText, openApp, seedLibrary, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { grantPro } from '../support/entitlement';

test('settings', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(1) }]);
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings-free');

  await grantPro(page);
  await captureScreen(page, 'settings-pro');

  await getButton(page, /^Language/).click();
  await captureScreen(page, 'settings-language');
  await page.getByRole('radio', { name: 'English' }).click();

  await page.evaluate(() => peelcam.stores.library.setState({ unreadableKeys: ['a', 'b'] }));
  await getText(page, /^Version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-unreadable');

  await getButton(page, 'Privacy Policy').click();
  await captureScreen(page, 'settings-privacy');
  await getButton(page, 'Back').click();

  await getButton(page, 'Terms of Use').click();
  await captureScreen(page, 'settings-terms');
  await getButton(page, 'Back').click();

  await getButton(page, 'Licenses').click();
  await captureScreen(page, 'settings-licenses');
  await getButton(page, /^Bangers/).click();
  await captureScreen(page, 'settings-license-text');
});
