import { CAMERA_MATERIALS } from '@/domain/records';
import { createSampleSeeds, getButton, openApp, seedLibrary, test } from '../support/app';
import { openPlacement } from '../support/cameraModel';
import { captureScreen } from '../support/captureScreen';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('studio', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(3) }]);
  await getButton(page, 'Customize').click();
  await captureScreen(page, 'studio');

  await page.getByRole('radio', { name: 'Custom color' }).first().click();
  await page.getByRole('slider', { name: 'Hue' }).click({ position: { x: 150, y: 22 } });
  await captureScreen(page, 'studio-custom-color');
  await getButton(page, 'Done').click();

  await getButton(page, 'Rename Everyday').click();
  await page.getByRole('textbox').fill('W'.repeat(31));
  await captureScreen(page, 'studio-rename-error');
  await page.getByRole('textbox').fill('Weekend trips with the dog WWW');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'studio-long-name');

  await getButton(page, 'Delete camera').click();
  await captureScreen(page, 'studio-delete');
});

test('materials', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(24) }]);
  await getButton(page, 'Customize').click();
  for (const material of CAMERA_MATERIALS) {
    await seedLibrary(page, [{ material }]);
    for (const face of ['front', 'right', 'back', 'left', 'top']) {
      if (face !== 'left') await captureScreen(page, `material-${material}-${face}`);
      await getButton(page, 'Turn camera').click();
    }
  }
});

test('placement', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(4) }]);
  await openPlacement(page);
  await captureScreen(page, 'placement');

  await page.getByRole('radio', { name: 'Top' }).click();
  const sizeSlider = page.getByRole('slider', { name: 'Size' });
  await sizeSlider.click({ position: { x: 150, y: 22 } });
  await captureScreen(page, 'placement-top');
});
