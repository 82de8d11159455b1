import { selectCameras, selectStickers } from '@/domain/selectors';
import { CloudError, type CloudErrorCode } from '@/services/sync/cloud/CloudStore';
import type { CloudMethod } from '@/services/sync/cloud/interceptCloudStore';
import type { SyncDevice } from './syncDevice';

export function listStickerIds(device: SyncDevice): string[] {
  return selectStickers(device.getLibrary()).map(({ id }) => id);
}

/** Returns the array that receives the device's cloud calls from now on. */
export function recordCalls(device: SyncDevice): CloudMethod[] {
  const methods: CloudMethod[] = [];
  device.onCloudCall = (method) => methods.push(method);
  return methods;
}

/** Lets `successCount` calls of `failingMethod` through, and fails the later ones with `code`. */
export function failCalls(
  device: SyncDevice,
  failingMethod: CloudMethod,
  code: CloudErrorCode,
  successCount = 0,
): void {
  let callCount = 0;
  device.onCloudCall = (method) => {
    if (method === failingMethod && ++callCount > successCount) throw new CloudError(code, code);
  };
}

/** Renames the first camera `count` times, with a sync after each. */
export async function syncRenames(device: SyncDevice, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await device.store.renameCamera(selectCameras(device.getLibrary())[0].id, `Name ${index}`);
    await device.syncChanges();
  }
}
