import type { Page } from '@playwright/test';
import { getButton, getText, openApp, seedLibrary, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePhotoFile, importSamplePhoto, openNewestSticker } from '../support/photos';

async function takePhoto(page: Page, cameraAccess: 'denied' | 'unavailable') {
  await page.evaluate((access) => {
    peelcam.preview.photos.store.setState({ cameraAccess: access });
  }, cameraAccess);
  await getButton(page, 'Add sticker').click();
  await getButton(page, /^Take photo/).click();
}

test('photo source', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add sticker').click();
  await captureScreen(page, 'source-picker');
  await getButton(page, /^Choose from library/).click();
  await captureScreen(page, 'source-preview-chooser');
  await getButton(page, 'Cancel').click();
  await takePhoto(page, 'denied');
  await captureScreen(page, 'source-denied');
  await getButton(page, 'Cancel').click();
  await takePhoto(page, 'unavailable');
  await captureScreen(page, 'source-no-camera');
  await getButton(page, 'Cancel').click();
  await choosePhotoFile(page, 'empty.jpg', Buffer.alloc(0));
  await captureScreen(page, 'source-error');
  await getButton(page, 'OK').click();

  await importSamplePhoto(page, 'parrot');
  await openApp(page);
  await getText(page, 'Finish your sticker?').waitFor();
  await captureScreen(page, 'source-draft-offer');
  await getButton(page, 'Discard').click();

  await page.evaluate(() => (peelcam.services.photos.pickPhoto = () => new Promise(() => {})));
  await getButton(page, 'Add sticker').click();
  await getButton(page, /^Choose from library/).click();
  await captureScreen(page, 'source-importing');
});

test('sticker detail', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: [{ subject: 'sunflower' }] }]);
  await openNewestSticker(page);
  await captureScreen(page, 'detail');
  await getButton(page, 'Export').click();
  await captureScreen(page, 'detail-export');
  await page.evaluate(() => peelcam.preview.sharing.store.setState({ photosAccess: 'denied' }));
  await getButton(page, 'Save to Photos').click();
  await captureScreen(page, 'detail-export-denied');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete sticker').click();
  await captureScreen(page, 'detail-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'View original').click();
  await captureScreen(page, 'original');
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'original-zoomed');
});

test('sticker detail without its original', async ({ page }) => {
  await openApp(page);
  const name = 'Weekend trips with the family!';
  await seedLibrary(page, [{ name, stickers: [{ subject: 'balloon' }] }]);
  await page.evaluate(() => peelcam.services.documentFiles.removeDirectory('photos'));
  await openNewestSticker(page);
  await captureScreen(page, 'detail-original-missing');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'detail-cannot-edit');
  await getButton(page, 'OK').click();
  await page.evaluate(() => peelcam.stores.preferences.updatePreferences({ language: 'es' }));
  await captureScreen(page, 'detail-spanish');
});
