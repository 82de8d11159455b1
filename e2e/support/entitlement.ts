import type { Page } from '@playwright/test';
import { getButton } from './app';

export async function grantPro(page: Page) {
  await page.evaluate(async () => {
    await peelcam.billing.setSubscription('annual');
    await peelcam.stores.entitlement.refreshEntitlement();
  });
}

export async function expirePro(page: Page) {
  await page.evaluate(async () => {
    await peelcam.billing.expireSubscription();
    await peelcam.stores.entitlement.refreshEntitlement();
  });
}

export function getPaywall(page: Page) {
  return page.getByTestId('paywall');
}

/** Buys the selected plan on the open paywall and leaves the paywall. */
export async function purchasePro(page: Page) {
  await getButton(getPaywall(page), /^(Subscribe|Upgrade)$/).click();
  await getButton(getPaywall(page), 'Continue').click();
}

export function countCameras(page: Page) {
  return page.evaluate(() => {
    const { cameras } = peelcam.stores.library.getState().library;
    return [...cameras.values()].filter(({ deleted }) => !deleted).length;
  });
}
