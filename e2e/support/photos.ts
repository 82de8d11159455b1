import type { Page } from '@playwright/test';
import type { SampleName } from '@/dev/samples/samplePhotos';
import { expect, getButton } from './app';

async function openPhotoChooser(page: Page) {
  await getButton(page, 'Add sticker').click();
  await getButton(page, /^Choose from library/).click();
}

async function waitForCutout(page: Page) {
  await page.waitForFunction(() => peelcam.stores.draft.getState().draft);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

/** Goes from the shelf to Cutout with one of the sample photos. */
export async function importSamplePhoto(page: Page, name: SampleName) {
  await openPhotoChooser(page);
  await getButton(page, `Sample photo: ${name}`).click();
  await waitForCutout(page);
}

/** Picks a file from the shelf. The import may then fail, so this does not wait for Cutout. */
export async function choosePhotoFile(page: Page, name: string, buffer: Buffer) {
  await openPhotoChooser(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Goes from the shelf to the Sticker Detail of the current camera's newest sticker. */
export async function openNewestSticker(page: Page) {
  await getButton(page, /^Sticker .*from /)
    .first()
    .click();
  await getButton(page, 'Share').waitFor();
}
