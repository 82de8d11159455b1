import { openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('shelf', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'shelf-empty');
});
