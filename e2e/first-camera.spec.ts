import { expect, getButton, getText, openApp, seedLibrary, test } from './support/app';
import { dragFingers, getPoint } from './support/touch';

test('a fresh install shows one empty camera with the hint and the counters', async ({ page }) => {
  await openApp(page);

  await expect(getText(page, 'Make your first sticker.')).toBeVisible();
  await expect(getText(page, '1/3 cameras')).toBeVisible();
  await expect(getText(page, '0/24 stickers')).toBeVisible();
  await expect(getButton(page, 'Next camera')).toBeHidden();
});

test('a swipe beside the model shows the next camera', async ({ page }) => {
  await openApp(page);
  await seedLibrary(page, [{ name: 'First' }, { name: 'Second' }]);
  const start = await getPoint(getText(page, 'First'));

  await dragFingers(page, [start], [{ x: start.x - 160, y: start.y }]);

  await expect(getText(page, 'Second')).toBeVisible();
});
