import type { Page } from '@playwright/test';
import { createDiscSeeds, getButton, openApp, seedLibrary, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getCellCheckboxes, getCells, openGrid } from '../support/grid';

const LONGEST_NAME = 'Wonderful weekend walks with Grandmother';

async function openSampleGrid(page: Page) {
  await openApp(page);
  await page.evaluate(() => peelcam.loadSampleLibrary());
  await openGrid(page);
}

function dismissSheet(page: Page) {
  return page.mouse.click(10, 10);
}

test('empty grid and collections', async ({ page }) => {
  await openApp(page);
  await openGrid(page);
  await captureScreen(page, 'grid-empty');
  await getButton(page, 'Collections').click();
  await captureScreen(page, 'collections-empty');
  await getButton(page, 'New collection').click();
  await page.getByRole('textbox').fill(LONGEST_NAME);
  await captureScreen(page, 'collections-new');
  await getButton(page, 'Create').click();
  await captureScreen(page, 'collection-empty');
  await getButton(page, 'Add stickers').click();
  await captureScreen(page, 'collection-nothing-to-add');
});

test('grid', async ({ page }) => {
  await openSampleGrid(page);
  await captureScreen(page, 'grid');
  await getButton(page, 'Select').click();
  await getCellCheckboxes(page).nth(0).click();
  await getCellCheckboxes(page).nth(2).click();
  await captureScreen(page, 'grid-selection');
  await getButton(page, 'Move to camera').click();
  await captureScreen(page, 'grid-move');
  await dismissSheet(page);
  await getButton(page, 'Add to collection').click();
  await captureScreen(page, 'grid-add-to-collection');
  await dismissSheet(page);
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'grid-delete');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Search stickers').click();
  await page.getByRole('searchbox').fill('anim');
  await captureScreen(page, 'grid-search');
  await page.getByRole('searchbox').fill('giraffe');
  await captureScreen(page, 'grid-search-empty');
  await getButton(page, 'Clear search').click();
  await getCells(page).first().click();
  await getButton(page, /^(Edit collections|Add to collection)$/).click();
  await captureScreen(page, 'detail-collections');
});

test('collections', async ({ page }) => {
  await openSampleGrid(page);
  await page.evaluate(async (name) => {
    const { library } = peelcam.stores;
    await library.createCollection(
      name,
      [...library.getState().library.stickers.keys()].slice(0, 2),
    );
  }, LONGEST_NAME);
  await getButton(page, 'Collections').click();
  await captureScreen(page, 'collections');
  await getButton(page, /^Wonderful.*stickers$/).click();
  await captureScreen(page, 'collection-long-name');
  await getButton(page, 'Back').click();
  await getButton(page, 'Animals, 4 stickers').click();
  await captureScreen(page, 'collection');
  await getButton(page, 'Collection options').click();
  await captureScreen(page, 'collection-menu');
  await getButton(page.getByRole('dialog'), 'Choose cover').click();
  await captureScreen(page, 'collection-cover');
  await getCells(page).first().click();
  await getButton(page, 'Add stickers').click();
  await getCellCheckboxes(page).first().click();
  await captureScreen(page, 'collection-add');
  await getButton(page, 'Add 1 sticker').click();
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Whole day: Today' }).click();
  await captureScreen(page, 'collection-selection');
});

test('sticker sheet', async ({ page }) => {
  await openSampleGrid(page);
  await seedLibrary(page, [{ stickers: Array(14).fill({ createdAt: Date.UTC(2025, 5, 1) }) }]);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Share sticker sheet').click();
  await captureScreen(page, 'sticker-sheet');
  await page.evaluate(() => {
    const files = peelcam.services.documentFiles;
    const { readBytes } = files;
    let readCount = 0;
    files.readBytes = (path) => (readCount++ < 7 ? readBytes(path) : new Promise(() => undefined));
  });
  await getButton(page, 'Share page 1').click();
  await captureScreen(page, 'sticker-sheet-progress');
});

test('missing image and empty camera', async ({ page }) => {
  await openApp(page);
  const [{ stickers }] = await seedLibrary(page, [{ stickers: createDiscSeeds(2) }, {}]);
  await page.evaluate(
    (path) => peelcam.services.documentFiles.removeFile(path),
    stickers[0].thumbPath,
  );
  await openGrid(page);
  await captureScreen(page, 'grid-missing-image');
  await getButton(page, 'Camera 2, camera').click();
  await captureScreen(page, 'grid-empty-camera');
});
