import { getButton, openApp, seedLibrary, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { cutOutSample } from '../support/cutout';
import { chooseOption, dragSlider, editNewestSticker, openTab } from '../support/editor';

test('editor', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{}, { name: 'Summer holiday with the family' }]);
  await cutOutSample(page, 'balloon');
  await page.getByRole('radio', { name: 'Neon' }).locator('img').waitFor({ state: 'attached' });
  await captureScreen(page, 'editor-filters');
  await chooseOption(page, 'Comic');
  await captureScreen(page, 'editor-pro-filter');
  await chooseOption(page, 'Vivid');
  await openTab(page, 'Outline');
  await dragSlider(page, 'Width', 0.7);
  await captureScreen(page, 'editor-outline');
  await openTab(page, 'Shadow');
  await dragSlider(page, 'Opacity', 0.4);
  await captureScreen(page, 'editor-shadow');
  await openTab(page, 'Text');
  await page.getByRole('textbox').fill('Up and away');
  await chooseOption(page, 'Script');
  await captureScreen(page, 'editor-text');
  await openTab(page, 'Material');
  await chooseOption(page, 'Holo');
  await captureScreen(page, 'editor-material');
  await chooseOption(page, 'Glossy');
  await openTab(page, 'Frame');
  await chooseOption(page, 'Instant');
  await captureScreen(page, 'editor-frame');
  await getButton(page, 'Compare with the plain cutout').click();
  await captureScreen(page, 'editor-compare');
  await getButton(page, 'Save sticker').click();
  await captureScreen(page, 'editor-choose-camera');
});

test('editor after a lapse', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: [{ style: { outlineWidth: 12, material: 'paper' } }] }]);
  await editNewestSticker(page);
  await getButton(page, 'Save sticker').click();
  await getButton(page, 'Save without Pro edits').click();
  await captureScreen(page, 'editor-remove-styling');
  await getButton(page, 'Cancel').click();
  await page.evaluate(() => peelcam.stores.draft.updateDraft({ maskPath: 'missing.png' }));
  await captureScreen(page, 'editor-load-failure');
});

test('editor in Turkish', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: [{ subject: 'dog' }] }]);
  await editNewestSticker(page);
  await openTab(page, 'Text');
  await page.getByRole('textbox').fill('Günaydın, şahane bir gün başlıyor! 🐶');
  await page.evaluate(() => peelcam.stores.preferences.updatePreferences({ language: 'tr' }));
  await captureScreen(page, 'editor-turkish-text');
  await openTab(page, 'Gölge');
  await captureScreen(page, 'editor-turkish-shadow');
});
