import { createDiscSeeds, expect, getButton, openApp, seedLibrary, test } from './support/app';
import { getCells, openGrid } from './support/grid';

test('deleting a camera removes it, its stickers and their files', async ({ page }) => {
  await openApp(page);
  const [, keptCamera] = await seedLibrary(page, [
    { name: 'Old', stickers: createDiscSeeds(5) },
    { name: 'New', stickers: createDiscSeeds(1) },
  ]);
  await openGrid(page);
  await expect(getCells(page)).toHaveCount(6);
  await getButton(page, 'Back').click();

  await getButton(page, 'Customize').click();
  await getButton(page, 'Delete camera').click();
  await getButton(page.getByRole('dialog'), 'Delete camera').click();
  await openGrid(page);

  await expect(getCells(page)).toHaveCount(1);
  await expect(getButton(page, /, camera$/)).toHaveText([/New/]);
  await expect
    .poll(() => page.evaluate(() => peelcam.services.documentFiles.listFiles('stickers')))
    .toEqual([keptCamera.stickers[0].pngPath]);
});
