import { AppState } from 'react-native';
import { grantPro } from '@/test/entitlement';
import {
  advanceTime,
  HOUR_MS,
  launchApp,
  launchSyncedApp,
  syncWithFault,
} from '@/test/sync/syncApp';
import { EDIT_DEBOUNCE_MS } from './syncScheduler';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.useRealTimers());

test('with sync off, neither the cloud nor the connectivity is queried', async () => {
  const app = await launchApp();
  await grantPro(app.services);
  await app.addSticker();

  await advanceTime(HOUR_MS);

  expect(app.accountSpy).not.toHaveBeenCalled();
  expect(app.connectivitySpy).not.toHaveBeenCalled();
});

test('turning sync on uploads the library', async () => {
  const app = await launchSyncedApp();

  expect(app.listCloudFiles()).not.toEqual([]);
});

test('a finished sync records its time', async () => {
  const app = await launchSyncedApp();

  expect(app.sync.getState()).toMatchObject({
    status: 'upToDate',
    lastSyncAt: expect.any(Number),
  });
});

test('an idle app does not poll', async () => {
  const app = await launchSyncedApp();

  await advanceTime(HOUR_MS);

  expect(app.accountSpy).not.toHaveBeenCalled();
});

test('a burst of edits causes one sync, which shows no consent screen', async () => {
  const app = await launchSyncedApp();
  await app.addSticker();
  await app.addSticker();

  await advanceTime(HOUR_MS);

  expect(app.accountSpy.mock.calls).toEqual([[false]]);
});

test('a user request may show the consent screen', async () => {
  const app = await launchSyncedApp();

  app.sync.requestSync();
  await advanceTime();

  expect(app.accountSpy.mock.calls).toEqual([[true]]);
});

test('returning to the foreground causes a sync', async () => {
  const app = await launchSyncedApp();

  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await advanceTime();

  expect(app.accountSpy).toHaveBeenCalledTimes(1);
});

test('an edit during a sync is sent by another sync', async () => {
  const app = await launchSyncedApp();
  await app.addSticker();
  await syncWithFault(app, { latencyMs: EDIT_DEBOUNCE_MS });
  await advanceTime(EDIT_DEBOUNCE_MS * 3);
  await app.addSticker();

  await advanceTime(HOUR_MS);

  expect(app.sync.getState()).toMatchObject({ status: 'upToDate', pendingCount: 0 });
});
