import type { Page } from '@playwright/test';
import { expect, getText, openApp, seedLibrary, test } from './support/app';
import { getCellCheckboxes, getCells, openGrid } from './support/grid';
import { getPoint, holdFinger } from './support/touch';

// On March 14, 2027, New York's clocks go from UTC−5 to UTC−4, so that day has 23 hours.
test.use({ timezoneId: 'America/New_York' });

async function openGridWithStickers(page: Page, dates: string[]) {
  await page.clock.setSystemTime('2027-03-15T09:00:00-04:00');
  await openApp(page);
  const stickers = dates.map(
    (date) => ({ subject: '#E8A87C', createdAt: Date.parse(date) }) as const,
  );
  await seedLibrary(page, [{ stickers }]);
  await openGrid(page);
}

test('stickers of two days are under two date headers, newest first', async ({ page }) => {
  await openGridWithStickers(page, [
    '2027-03-13T23:59:00-05:00',
    '2027-03-14T00:00:00-05:00',
    '2027-03-14T23:59:00-04:00',
  ]);

  await expect(getCells(page)).toHaveCount(3);
  await expect(page.getByRole('heading')).toHaveText([
    'Stickers',
    'Yesterday',
    'Saturday, March 13',
  ]);
  await expect(getText(page, /^\d stickers?$/)).toHaveText(['2 stickers', '1 sticker']);
  const newerHeader = await getPoint(getText(page, 'Yesterday'));
  const olderHeader = await getPoint(getText(page, 'Saturday, March 13'));
  expect(newerHeader.y).toBeLessThan(olderHeader.y);
});

test('a long press selects a sticker', async ({ page }) => {
  await openGridWithStickers(page, ['2027-03-15T08:00:00-04:00']);

  await holdFinger(page, await getPoint(getCells(page)));

  await expect(getCellCheckboxes(page)).toBeChecked();
  await expect(getText(page, '1 selected')).toBeVisible();
});
