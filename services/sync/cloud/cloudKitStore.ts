import type { CloudKitModule, CloudKitResult } from '@/modules/cloud-storage';
import type { FileStorage } from '../../files/FileStorage';
import { CloudError, type CloudErrorCode, type CloudStore } from './CloudStore';

/** By the name of the `CKError.Code`. */
const ERROR_CODES: Partial<Record<string, CloudErrorCode>> = {
  notAuthenticated: 'noAccount',
  accountTemporarilyUnavailable: 'noAccount',
  quotaExceeded: 'quotaFull',
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  requestRateLimited: 'retryLater',
  serviceUnavailable: 'retryLater',
  zoneBusy: 'retryLater',
  changeTokenExpired: 'cursorExpired',
  zoneNotFound: 'storeMissing',
  userDeletedZone: 'storeDeleted',
  unknownItem: 'notFound',
};

function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if (!result.error) return result.value;
  const { code, message, retryAfterSeconds } = result.error;
  throw new CloudError(
    ERROR_CODES[code] ?? 'unknown',
    `CloudKit failed with ${code}: ${message}`,
    retryAfterSeconds === undefined ? null : retryAfterSeconds * 1000,
  );
}

/** Each object is one record, whose record name is both its name and its ID. */
export function createCloudKitStore(
  getModule: () => Omit<CloudKitModule, 'addListener'>,
  files: FileStorage,
): CloudStore {
  return {
    getAccountId: async () => unwrapResult(await getModule().getUserRecordName()),

    async createStore() {
      unwrapResult(await getModule().createZone());
    },

    async listChanges(cursor) {
      const page = unwrapResult(await getModule().listZoneChanges(cursor));
      return {
        added: page.savedNames.map((name) => ({ id: name, name })),
        removedIds: page.deletedNames,
        cursor: page.changeToken,
        hasMore: page.hasMore,
      };
    },

    async uploadObject(name, path) {
      const result = await getModule().saveRecord(name, files.getUri(path));
      // Objects are immutable, so a conflict means that this content is already stored.
      if (result.error?.code !== 'serverRecordChanged') unwrapResult(result);
      return name;
    },

    async downloadObject(id, path) {
      unwrapResult(await getModule().fetchRecord(id, files.getUri(path)));
    },

    async deleteObject(id) {
      const result = await getModule().deleteRecord(id);
      if (result.error?.code !== 'unknownItem') unwrapResult(result);
    },
  };
}
