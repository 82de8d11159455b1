import type { CloudSimulation } from '@/dev/sync/devSyncPlatform';
import { createTestServices } from '../createTestServices';
import { grantPro } from '../entitlement';
import type { MemoryStorage } from '../memoryStorage';
import { loadTestApp } from '../renderScreen';
import { addTestSticker } from './syncDevice';

export const HOUR_MS = 3_600_000;

export const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the stores and the scheduler. Needs fake timers. Passing `storage` is a restart. */
export async function launchApp(storage?: MemoryStorage) {
  const { services, stores } = await loadTestApp({}, createTestServices(storage));
  const { simulation, cloudStore } = services.syncPlatform;
  // Every sync starts with this call.
  const accountSpy = jest.spyOn(cloudStore, 'getAccountId');
  const connectivitySpy = jest.spyOn(services.syncPlatform, 'subscribeToConnectivity');
  const stopSync = stores.sync.startSync();
  return {
    ...stores,
    services,
    stopSync,
    accountSpy,
    connectivitySpy,
    simulateCloud: simulation.setState,
    getStatus: () => stores.sync.getState().status,
    listCloudFiles: (accountId = 'first-account') =>
      [...services.storage.files.keys()].filter((uri) => uri.includes(`${accountId}/objects/`)),
    addSticker: () => addTestSticker(stores.library, services.storage),
  };
}

/** A Pro app with one sticker, after its first sync. */
export async function launchSyncedApp() {
  const app = await launchApp();
  await grantPro(app.services);
  const sticker = await app.addSticker();
  await app.sync.enableSync();
  await advanceTime();
  app.accountSpy.mockClear();
  return { ...app, sticker };
}

export async function syncWithFault(
  app: Awaited<ReturnType<typeof launchApp>>,
  fields: Partial<CloudSimulation>,
) {
  app.simulateCloud(fields);
  app.sync.requestSync();
  await advanceTime();
}
