import { listReferencedPaths } from '@/domain/deletion';
import type { Sticker } from '@/domain/records';
import { listLiveRecords, selectCameras, selectStickers } from '@/domain/selectors';
import { CloudError } from '@/services/sync/cloud/CloudStore';
import { interceptCloudStore } from '@/services/sync/cloud/interceptCloudStore';
import { BASE_TIME, buildStickerContent } from '../builders';
import { createMemoryStorage } from '../memoryStorage';
import { createTestCloud, openSyncDevice, type ConnectCloud, type SyncDevice } from './syncDevice';

const INJECTED_CRASH = new Error('Injected crash.');

function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** What the users did, on any device. */
export function createSimulatedWorld() {
  return {
    cloud: createTestCloud(),
    time: BASE_TIME,
    isQuotaFull: false,
    createdIds: new Set<string>(),
    deletedIds: new Set<string>(),
    /** The bytes that were saved under each path. */
    fileContents: new Map<string, Uint8Array>(),
    /** Sync failures that no step injected. */
    unexpectedErrors: [] as unknown[],
  };
}

export type SimulatedWorld = ReturnType<typeof createSimulatedWorld>;

/** A device whose cloud calls wait for a step, so that the syncs of several devices interleave. */
export async function openSimulatedDevice(world: SimulatedWorld, clockSkewMs: number) {
  const storage = createMemoryStorage();
  const waitingCalls: ((outcome: 'succeed' | 'failBefore' | 'failAfter') => void)[] = [];
  let isSyncing = false;
  let isOffline = false;
  let remainingWriteCount = Infinity;
  storage.onWrite = () => {
    if (--remainingWriteCount < 0) throw INJECTED_CRASH;
  };

  const connectCloud: ConnectCloud = (files) =>
    interceptCloudStore(async (method, sendCall) => {
      const outcome = await new Promise((resolve) => waitingCalls.push(resolve));
      if (remainingWriteCount < 0) throw INJECTED_CRASH;
      if (isOffline || outcome === 'failBefore') throw new CloudError('offline', 'Injected.');
      if (world.isQuotaFull && method === 'uploadObject') {
        throw new CloudError('quotaFull', 'Injected.');
      }
      const result = await sendCall(world.cloud.connectCloud(files));
      if (outcome === 'failAfter') throw new CloudError('offline', 'Injected.');
      return result;
    });
  const openDevice = () =>
    openSyncDevice({ connectCloud }, { storage, getTime: () => world.time + clockSkewMs });
  let device = await openDevice();

  async function releaseCalls(count: number, outcome: Parameters<(typeof waitingCalls)[0]>[0]) {
    for (let index = 0; index < count && waitingCalls.length > 0; index++) {
      waitingCalls.shift()?.(outcome);
      await flushMicrotasks();
    }
  }

  /** Starts a sync unless one is running, and lets `callCount` of its calls through. */
  async function advanceSync(callCount: number) {
    if (!isSyncing) {
      isSyncing = true;
      void device
        .syncChanges()
        .catch((error) => {
          const isInjected = error === INJECTED_CRASH || error.message === 'Injected.';
          if (!isInjected) world.unexpectedErrors.push(error);
        })
        .finally(() => (isSyncing = false));
      await flushMicrotasks();
    }
    await releaseCalls(callCount, 'succeed');
  }

  async function recordFiles(sticker: Sticker | undefined) {
    for (const path of listReferencedPaths(device.getLibrary(), sticker ? [sticker] : [])) {
      if (world.fileContents.has(path)) continue;
      world.fileContents.set(path, await device.files.readBytes(path));
    }
  }

  const createMask = () => new TextEncoder().encode(`mask ${world.fileContents.size}`);
  const pickCamera = (index: number) => pickItem(selectCameras(device.getLibrary()), index)!;

  function applyToSticker(action: (sticker: Sticker, index: number) => Promise<unknown>) {
    return async (index: number) => {
      const sticker = pickItem(selectStickers(device.getLibrary()), index);
      if (sticker) await action(sticker, index >> 3);
    };
  }

  async function addSticker(fields: Parameters<SyncDevice['addSticker']>[0]) {
    const sticker = await device.addSticker({ maskBytes: createMask(), ...fields });
    world.createdIds.add(sticker.id);
    await recordFiles(sticker);
  }

  /** Each step takes one random number, from which it picks its records or its count. */
  const steps = {
    addSticker: (index: number) => addSticker({ cameraId: pickCamera(index).id }),
    reusePhoto: applyToSticker((sticker) =>
      addSticker({ sourcePhoto: device.getLibrary().sourcePhotos.get(sticker.sourcePhotoId) }),
    ),
    editSticker: applyToSticker(async ({ id }) => {
      await device.store.editSticker(id, buildStickerContent({ maskBytes: createMask() }));
      await recordFiles(device.getSticker(id));
    }),
    placeSticker: applyToSticker(({ id }, rotationDeg) =>
      device.store.placeSticker(id, { face: 'back', u: 0.5, v: 0.5, scale: 1, rotationDeg }),
    ),
    moveSticker: applyToSticker(({ id }, index) =>
      device.store.moveStickers([id], pickCamera(index).id),
    ),
    deleteSticker: applyToSticker(({ id }) => {
      world.deletedIds.add(id);
      return device.store.deleteStickers([id]);
    }),
    toggleCollectionItem: applyToSticker(async ({ id }, index) => {
      const collection = pickItem(listLiveRecords(device.getLibrary().collections), index);
      if (!collection) await device.store.createCollection('Collection', [id]);
      else if ((await device.store.addToCollection(collection.id, [id])) === 0) {
        await device.store.removeFromCollection(collection.id, [id]);
      }
    }),
    addCamera: () => device.store.addCamera(),
    renameCamera: (index: number) => device.store.renameCamera(pickCamera(index).id, `N${index}`),
    deleteCamera(index: number) {
      const camera = pickCamera(index);
      for (const { id, cameraId } of selectStickers(device.getLibrary())) {
        if (cameraId === camera.id) world.deletedIds.add(id);
      }
      return device.store.deleteCamera(camera.id);
    },

    advanceSync: (index: number) => advanceSync(index % 8),
    finishSync: () => advanceSync(Infinity),
    /** Leaves enough batches that the next syncs compact them. */
    async syncManyRenames(index: number) {
      for (let count = 0; count < 12; count++) {
        await steps.renameCamera(index + count);
        await advanceSync(Infinity);
      }
    },
    async failCall(index: number) {
      await advanceSync(index % 8);
      await releaseCalls(1, index & 8 ? 'failBefore' : 'failAfter');
    },
    /** Ends the process after some more writes of a sync, and launches the app again. */
    async restartApp(index: number) {
      remainingWriteCount = index % 24;
      await advanceSync(index >> 3);
      remainingWriteCount = -1;
      await releaseCalls(Infinity, 'succeed');
      remainingWriteCount = Infinity;
      device = await openDevice();
      await device.store.removeUnreferencedFiles();
    },
    removeUnreferencedFiles: () => device.store.removeUnreferencedFiles(),
    setOffline: (index: number) => void (isOffline = index % 2 === 1),
    setQuotaFull: (index: number) => void (world.isQuotaFull = index % 3 === 1),
    eraseCloud: () => world.cloud.eraseObjects(),
  };

  return { steps, getDevice: () => device };
}
