import { getButton, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { cutOutSample } from '../support/cutout';

test('cutout', async ({ page }) => {
  page.on('console', (m) => console.log(m.text()));
  await openApp(page);
  await cutOutSample(page, 'sunflower');
  await captureScreen(page, 'cutout-editor');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'cutout-lifted');
});
