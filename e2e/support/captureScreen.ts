import { test, type Page } from '@playwright/test';

const TRANSITION_MS = 700;

/** Writes screenshots/SIZE-THEME/NAME.png once transitions have ended. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}
