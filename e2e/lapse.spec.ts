import { expect, getButton, getText, openApp, seedLibrary, test } from './support/app';
import { countCameras, expirePro, getPaywall, grantPro } from './support/entitlement';

const CAMERA_NAMES = ['Pets', 'Coffee', 'Trips', 'Garden', 'Books'];

test('after a lapse all five cameras remain, and a sixth opens the paywall', async ({ page }) => {
  await openApp(page);
  await grantPro(page);
  await seedLibrary(
    page,
    CAMERA_NAMES.map((name) => ({ name })),
  );

  await expirePro(page);

  await expect(getText(page, '5/3 cameras')).toBeVisible();
  for (const [index, name] of CAMERA_NAMES.entries()) {
    if (index > 0) await getButton(page, 'Next camera').click();
    await expect(getText(page, name)).toBeInViewport();
  }
  await getButton(page, 'Add camera').click();
  await expect(getText(getPaywall(page), 'Delete 2 cameras')).toBeVisible();
  expect(await countCameras(page)).toBe(5);
});
