import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { CameraSeed, SeededCamera } from '@/dev/seedLibrary';

/** Fails a test whose page throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

function getSafeAreaInsets(viewportWidth: number) {
  if (viewportWidth < 360) return { top: 20, bottom: 0 };
  return viewportWidth < 600 ? { top: 47, bottom: 34 } : { top: 24, bottom: 20 };
}

/** Opens the app with a phone's safe areas. Calling it again is a restart with the same data. */
export async function openApp(page: Page, { device = 'a', hasDevMenu = false } = {}) {
  const session = await page.context().newCDPSession(page);
  const insets = getSafeAreaInsets(page.viewportSize()?.width ?? 0);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`/?device=${device}${hasDevMenu ? '' : '&menu=hidden'}`);
  await page.waitForFunction(
    () => globalThis.peelcam?.stores.library.getState().library.cameras.size,
  );
}

/** Adds records with real image files. Seed `n` applies to the shelf's camera `n`. */
export function seedLibrary(page: Page, cameras: CameraSeed[]): Promise<SeededCamera[]> {
  return page.evaluate((seeds) => peelcam.seedLibrary(seeds), cameras);
}

/** Returns seeds for `count` discs of one color, which are faster to make than photo stickers. */
export function createDiscSeeds(count: number, color: `#${string}` = '#E8A87C') {
  return Array.from({ length: count }, () => ({ subject: color }));
}

/** Returns seeds for `count` stickers of the sample photos. */
export function createSampleSeeds(count: number) {
  return Array.from({ length: count }, () => ({}));
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the top one stay in the document, so text queries need a visibility filter. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}
