import { createDiscSeeds, expect, getButton, openApp, seedLibrary, test } from './support/app';
import { cutOutSample } from './support/cutout';
import { listStickers, saveSticker, waitForSave } from './support/editor';
import { getPaywall, purchasePro } from './support/entitlement';

test('a free user’s 25th sticker opens the paywall, and is saved only after a purchase', async ({
  page,
}) => {
  await openApp(page);
  const [{ camera }] = await seedLibrary(page, [{ stickers: createDiscSeeds(24) }]);
  await cutOutSample(page, 'sunflower');

  await saveSticker(page);
  await getButton(getPaywall(page), 'Close').click();
  expect(await listStickers(page)).toHaveLength(24);

  await saveSticker(page);
  await purchasePro(page);
  expect(await waitForSave(page, 25)).toMatchObject({ cameraId: camera.id });
});
