import { expirePro, grantPro } from '@/test/entitlement';
import {
  advanceTime,
  HOUR_MS,
  launchApp,
  launchSyncedApp,
  syncWithFault,
} from '@/test/sync/syncApp';
import { INITIAL_BACKOFF_MS } from './syncScheduler';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  console.warn.mockRestore();
});

describe('offline', () => {
  async function launchOfflineApp() {
    const app = await launchSyncedApp();
    app.simulateCloud({ fault: 'offline' });
    await app.addSticker();
    await advanceTime(HOUR_MS);
    return app;
  }

  test('changes are counted, and no request is made', async () => {
    const app = await launchOfflineApp();

    expect(app.sync.getState()).toMatchObject({ status: 'offline', pendingCount: 1 });
    expect(app.accountSpy).not.toHaveBeenCalled();
  });

  test('changes are sent on reconnection', async () => {
    const app = await launchOfflineApp();

    app.simulateCloud({ fault: 'none' });
    await advanceTime();

    expect(app.sync.getState()).toMatchObject({ status: 'upToDate', pendingCount: 0 });
  });

  test('changes are sent after a restart', async () => {
    const app = await launchOfflineApp();
    app.stopSync();
    const previousFileCount = app.listCloudFiles().length;

    await launchApp(app.services.storage);
    await advanceTime();

    expect(app.listCloudFiles().length).toBeGreaterThan(previousFileCount);
  });
});

describe('failures', () => {
  test('an error is retried until it ends', async () => {
    const app = await launchSyncedApp();
    await syncWithFault(app, { fault: 'retryLater' });
    expect(app.getStatus()).toBe('error');

    app.simulateCloud({ fault: 'none' });
    await advanceTime(INITIAL_BACKOFF_MS);

    expect(app.getStatus()).toBe('upToDate');
  });

  test('retries back off', async () => {
    const app = await launchSyncedApp();
    await syncWithFault(app, { fault: 'retryLater' });

    await advanceTime(HOUR_MS);

    expect(app.accountSpy.mock.calls.length).toBeLessThan(20);
  });

  test("no trigger shortens the server's delay", async () => {
    const app = await launchSyncedApp();
    await syncWithFault(app, { fault: 'retryLater', retryAfterMs: HOUR_MS });
    await app.addSticker();
    app.sync.requestSync();

    await advanceTime(HOUR_MS - 1000);
    expect(app.accountSpy).toHaveBeenCalledTimes(1);
    await advanceTime(1000);
    expect(app.accountSpy).toHaveBeenCalledTimes(2);
  });

  test.each(['noAccount', 'quotaFull'])('%s is reported and not retried', async (fault) => {
    const app = await launchSyncedApp();
    await app.addSticker();
    await syncWithFault(app, { fault });

    await advanceTime(HOUR_MS);

    expect(app.getStatus()).toBe(fault);
    expect(app.accountSpy).toHaveBeenCalledTimes(1);
  });

  test('a newer format asks for an update', async () => {
    const app = await launchSyncedApp();
    await app.services.syncPlatform.addRawBatch({ formatVersion: 2 });

    await syncWithFault(app, {});

    expect(app.getStatus()).toBe('updateRequired');
  });

  test('a full disk is reported as storageFull', async () => {
    const app = await launchSyncedApp();
    app.services.storage.failWrites('ENOSPC');

    await syncWithFault(app, {});

    expect(app.getStatus()).toBe('storageFull');
  });

  test('a store that the user deleted turns sync off', async () => {
    const app = await launchSyncedApp();

    await syncWithFault(app, { fault: 'storeDeleted' });

    expect(app.sync.getState()).toMatchObject({ enabled: false, status: 'storeDeleted' });
  });

  test('turning sync on again creates a deleted store', async () => {
    const app = await launchSyncedApp();
    await syncWithFault(app, { fault: 'storeDeleted' });

    await app.sync.enableSync();
    await advanceTime();

    expect(app.getStatus()).toBe('upToDate');
  });
});

describe('another account', () => {
  test('receives nothing, even from a sync that was running', async () => {
    const app = await launchSyncedApp();
    await app.addSticker();
    await syncWithFault(app, { latencyMs: 100 });
    await advanceTime(300);

    app.simulateCloud({ accountId: 'second-account' });
    await advanceTime(HOUR_MS);

    expect(app.getStatus()).toBe('accountChanged');
    expect(app.listCloudFiles('second-account')).toEqual([]);
  });

  test('receives the whole library once it is accepted', async () => {
    const app = await launchSyncedApp();
    await syncWithFault(app, { accountId: 'second-account' });

    await app.sync.acceptAccount();
    await advanceTime();

    expect(app.listCloudFiles('second-account')).toHaveLength(app.listCloudFiles().length);
  });
});

describe('stopping', () => {
  test('sync pauses while Pro has lapsed, and then continues', async () => {
    const app = await launchSyncedApp();
    await expirePro(app.services);
    await app.addSticker();
    await advanceTime(HOUR_MS);
    expect([app.getStatus(), app.accountSpy.mock.calls]).toEqual(['proRequired', []]);

    await grantPro(app.services);
    await advanceTime();

    expect(app.sync.getState()).toMatchObject({ status: 'upToDate', pendingCount: 0 });
  });

  test('turning sync off starts no further request', async () => {
    const app = await launchSyncedApp();
    const expectedFiles = app.listCloudFiles();
    await app.addSticker();
    await syncWithFault(app, { latencyMs: 100 });

    await app.sync.disableSync();
    await advanceTime(HOUR_MS);

    expect([app.getStatus(), app.listCloudFiles()]).toEqual(['off', expectedFiles]);
  });

  test('turning sync off removes the files of unconfirmed deletions', async () => {
    const app = await launchSyncedApp();
    await app.library.deleteStickers([app.sticker.id]);

    await app.sync.disableSync();
    await advanceTime();

    expect(await app.services.documentFiles.hasFile(app.sticker.pngPath)).toBe(false);
  });
});
