import { screen } from '@testing-library/react-native';
import { grantPro, purchasePro } from '@/test/entitlement';
import '@/test/mockShelf';
import { pressButton, pressControl } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

async function renderSettings({ isPro = true, ...syncState } = {}) {
  const { services, stores } = await loadTestApp();
  if (isPro) await grantPro(services);
  stores.sync.setState(syncState);
  return { sync: stores.sync, ...(await renderScreen(services, 'Settings')) };
}

const pressToggle = () => pressControl('switch', 'Sync with iCloud');

test('a Pro user turns sync on', async () => {
  await renderSettings();

  await pressToggle();

  expect(screen.getByRole('switch', { name: 'Sync with iCloud' })).toBeChecked();
});

test('a free user gets the paywall, and sync stays off', async () => {
  const { sync, getRouteName } = await renderSettings({ isPro: false });

  await pressToggle();

  expect([getRouteName(), sync.getState().enabled]).toEqual(['Paywall', false]);
});

test('an upgrade from the toggle turns sync on', async () => {
  const { sync } = await renderSettings({ isPro: false });
  await pressToggle();

  await purchasePro();

  expect(sync.getState().enabled).toBe(true);
});

test('a lapsed user can turn sync off', async () => {
  const { sync } = await renderSettings({ isPro: false, enabled: true, status: 'proRequired' });

  await pressToggle();

  expect(sync.getState().enabled).toBe(false);
});

test.each([
  [
    { status: 'syncing', progress: { direction: 'upload', completedCount: 2, totalCount: 9 } },
    /Uploading sticker 3 of 9/,
  ],
  [{ status: 'upToDate', lastSyncAt: new Date(2026, 4, 3, 9, 41).getTime() }, /May 3, 2026, 9:41/],
  [{ status: 'upToDate', skippedCount: 2 }, /2 items in iCloud couldn’t be read/],
  [{ status: 'offline', pendingCount: 3 }, /3 changes are waiting/],
  [{ status: 'noAccount' }, /Sign in to your Apple Account/],
  [{ status: 'quotaFull' }, 'iCloud is full'],
  [{ status: 'proRequired' }, 'Pro required'],
  [{ status: 'storeDeleted' }, /data was removed from iCloud/],
])('the state %j is described', async (syncState, expectedText) => {
  await renderSettings({ enabled: true, ...syncState });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry requests a sync', async () => {
  const { sync } = await renderSettings({ enabled: true, status: 'error' });
  const requestSpy = jest.spyOn(sync, 'requestSync');

  await pressButton('Retry');

  expect(requestSpy).toHaveBeenCalledTimes(1);
});

test.each([
  ['Upload and sync', 1],
  ['Cancel', 0],
])('answering "%s" for another account accepts it %i times', async (answer, callCount) => {
  const { sync } = await renderSettings({ enabled: true, status: 'accountChanged' });
  const acceptSpy = jest.spyOn(sync, 'acceptAccount');
  await pressButton('Use this account');

  await pressButton(answer);

  expect(acceptSpy).toHaveBeenCalledTimes(callCount);
});
