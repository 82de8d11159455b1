import { getCornerAlphas, getPixel } from '@/test/pngPixels';
import {
  createDiscSeeds,
  expect,
  getButton,
  getText,
  openApp,
  seedLibrary,
  test,
} from './support/app';
import { getCellCheckboxes, getCells, openGrid } from './support/grid';
import { captureSharedFile } from './support/sharing';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createDiscSeeds(3, '#FF0000') }]);
  await openGrid(page);
  await getButton(page, 'Select').click();
  await getCellCheckboxes(page).nth(0).click();
  await getCellCheckboxes(page).nth(1).click();
  await getButton(page, 'Add to collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Red dots');
  await getButton(page, 'Create').click();
  await expect(getText(page, 'Added 2 stickers to “Red dots”')).toBeVisible();
});

test('a collection survives a restart, and deleting it keeps its stickers', async ({ page }) => {
  await openApp(page);
  await openGrid(page);
  await getButton(page, 'Collections').click();
  await getButton(page, 'Red dots, 2 stickers').click();
  await expect(getCells(page)).toHaveCount(2);

  await getButton(page, 'Collection options').click();
  await getButton(page, 'Delete collection').click();
  await getButton(
    page.getByRole('dialog', { name: 'Delete “Red dots”?' }),
    'Delete collection',
  ).click();

  await expect(getText(page, 'No collections yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getCells(page)).toHaveCount(3);
});

test('a collection is shared as a transparent A4 page', async ({ page }) => {
  await getButton(page, 'Collections').click();
  await getButton(page, 'Red dots, 2 stickers').click();
  await getButton(page, 'Share sticker sheet').click();
  await page.getByRole('radio', { name: 'A4' }).click();

  const { fileName, png } = await captureSharedFile(page, () =>
    getButton(page, 'Share page').click(),
  );

  expect(fileName).toBe('Red dots.png');
  expect([png.width, png.height]).toEqual([2480, 3508]);
  expect(getCornerAlphas(png)).toEqual([0, 0, 0, 0]);
  const firstRowCenters = [390, 957, 1523].map((x) => getPixel(png, x, 622));
  expect(firstRowCenters).toEqual([
    [255, 0, 0, 255],
    [255, 0, 0, 255],
    [0, 0, 0, 0],
  ]);
});
