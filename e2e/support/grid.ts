import type { Locator, Page } from '@playwright/test';
import { expect, getButton } from './app';

const STICKER_LABEL = /^Sticker .*from /;

export async function openGrid(page: Page) {
  await getButton(page, 'Collection').click();
  await expect(page.getByRole('heading', { name: 'Stickers', exact: true })).toBeVisible();
}

/** The cells outside selection mode. */
export function getCells(page: Page): Locator {
  return getButton(page, STICKER_LABEL);
}

/** The cells in selection mode. */
export function getCellCheckboxes(page: Page): Locator {
  return page.getByRole('checkbox', { name: STICKER_LABEL });
}
