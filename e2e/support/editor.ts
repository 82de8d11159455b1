import type { Page } from '@playwright/test';
import { getButton } from './app';

/** Saves the Editor's new sticker to the camera named `cameraName`, or to the current one. */
export async function saveSticker(page: Page, cameraName?: string) {
  await getButton(page, 'Save sticker').click();
  const sheet = page.getByRole('dialog', { name: 'Choose a camera' });
  if (cameraName) await sheet.getByRole('radio', { name: cameraName }).click();
  await getButton(sheet, 'Save').click();
}
