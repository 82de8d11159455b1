import type { Page } from '@playwright/test';
import type { SyncState } from '@/stores/sync/syncStore';
import { expect, getButton, getText, openApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expirePro, grantPro } from '../support/entitlement';

const STATES: Record<string, Partial<SyncState>> = {
  syncing: {
    status: 'syncing',
    progress: { direction: 'upload', completedCount: 17, totalCount: 42 },
  },
  skipped: { status: 'upToDate', skippedCount: 2 },
  offline: { status: 'offline', pendingCount: 3 },
  'no-account': { status: 'noAccount' },
  'quota-full': { status: 'quotaFull' },
  'storage-full': { status: 'storageFull' },
  error: { status: 'error' },
  'update-required': { status: 'updateRequired' },
  'store-deleted': { status: 'storeDeleted', enabled: false },
  'account-changed': { status: 'accountChanged', enabled: true },
};

async function captureSyncCard(page: Page, name: string) {
  await page.getByText(/iPhone/).scrollIntoViewIfNeeded();
  await captureScreen(page, `sync-${name}`);
}

test('sync', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Settings').click();
  await captureSyncCard(page, 'locked');
  await grantPro(page);
  await captureSyncCard(page, 'off');
  await page.getByRole('switch', { name: 'Sync with iCloud' }).click();
  await expect(getText(page, 'Up to date')).toBeVisible();
  await captureSyncCard(page, 'up-to-date');

  for (const [name, state] of Object.entries(STATES)) {
    await page.evaluate((fields) => peelcam.stores.sync.setState(fields), state);
    await captureSyncCard(page, name);
  }
  await getButton(page, 'Use this account').click();
  await captureScreen(page, 'sync-account-dialog');
  await getButton(page, 'Cancel').click();

  await expirePro(page);
  await captureSyncCard(page, 'pro-required');
  await page.evaluate(() => peelcam.stores.preferences.updatePreferences({ language: 'es' }));
  await captureSyncCard(page, 'spanish');
});
