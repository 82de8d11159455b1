import { createSampleSeeds, getButton, openApp, seedLibrary, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { grantPro } from '../support/entitlement';

test('shelf', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'shelf-empty');

  await seedLibrary(page, [
    { stickers: createSampleSeeds(6) },
    { name: 'Weekend trips with the dog WWW', stickers: createSampleSeeds(25) },
    {},
  ]);
  await captureScreen(page, 'shelf');

  await getButton(page, 'Next camera').click();
  await captureScreen(page, 'shelf-over-limit');

  await grantPro(page);
  await getButton(page, 'Next camera').click();
  await captureScreen(page, 'shelf-pro-empty-camera');
});

test('shelf without GL', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    Object.assign(HTMLCanvasElement.prototype, {
      getContext(this: HTMLCanvasElement, kind: string, ...options: unknown[]) {
        return kind.startsWith('webgl')
          ? null
          : Reflect.apply(getContext, this, [kind, ...options]);
      },
    });
  });
  await openApp(page);
  await seedLibrary(page, [{ stickers: createSampleSeeds(3) }]);
  await captureScreen(page, 'shelf-no-gl');
});

test('load failure', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('EIO: read failed.');
    };
  });
  await page.goto('/?menu=hidden');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'load-failure');
});

test('crash', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  // Settings reads the length of `unreadableKeys` while it renders.
  await page.evaluate(() => peelcam.stores.library.setState({ unreadableKeys: undefined }));
  await getButton(page, 'Restart').waitFor();
  await captureScreen(page, 'crash');
});
