import type { Page } from '@playwright/test';

export async function grantPro(page: Page) {
  await page.evaluate(() => peelcam.stores.entitlement.setState({ isPro: true })); // STARTER
}
