import type { CloudKitError, CloudKitModule, CloudKitResult } from '@/modules/cloud-storage';
import { createCloudKitStore } from '@/services/sync/cloud/cloudKitStore';
import type { MemoryStorage } from '../memoryStorage';

const PAGE_SIZE = 2;

/** The Swift module's interface, in memory. File URIs refer to `storage`. */
export function createMockCloudKit(storage: MemoryStorage) {
  const records = new Map<string, Uint8Array | undefined>();
  const changedNames: string[] = [];
  const state = {
    hasZone: false,
    isQuotaFull: false,
    /** The error of every call. */
    error: null as Omit<CloudKitError, 'message'> | null,
  };

  const createFailure = (code: string) => ({ error: { code, message: 'Mock failure.' } });

  async function runInAccount<Value>(operation: () => CloudKitResult<Value>) {
    return state.error ? { error: { message: 'Mock failure.', ...state.error } } : operation();
  }

  function runInZone<Value>(operation: () => CloudKitResult<Value>) {
    return runInAccount(() => (state.hasZone ? operation() : createFailure('zoneNotFound')));
  }

  const nativeModule: Omit<CloudKitModule, 'addListener'> = {
    getUserRecordName: () => runInAccount(() => ({ value: '_cloudKitUser' })),
    createZone: () => runInAccount(() => ({ value: (state.hasZone = true) })),

    listZoneChanges: (changeToken) =>
      runInZone(() => {
        const start = Number(changeToken ?? 0);
        if (!(start <= changedNames.length)) return createFailure('changeTokenExpired');
        const end = Math.min(start + PAGE_SIZE, changedNames.length);
        const names = [...new Set(changedNames.slice(start, end))];
        const value = {
          savedNames: names.filter((name) => records.has(name)),
          deletedNames: names.filter((name) => !records.has(name)),
          changeToken: String(end),
          hasMore: end < changedNames.length,
        };
        return { value };
      }),

    saveRecord: (name, fileUri) =>
      runInZone(() => {
        if (state.isQuotaFull) return createFailure('quotaExceeded');
        if (records.has(name)) return createFailure('serverRecordChanged');
        records.set(name, storage.files.get(fileUri));
        changedNames.push(name);
        return { value: true };
      }),

    fetchRecord: (name, fileUri) =>
      runInZone(() => {
        const bytes = records.get(name);
        if (!bytes) return createFailure('unknownItem');
        storage.files.set(fileUri, bytes);
        return { value: true };
      }),

    deleteRecord: (name) =>
      runInZone(() => {
        if (!records.delete(name)) return createFailure('unknownItem');
        changedNames.push(name);
        return { value: true };
      }),
  };

  return { state, cloudStore: createCloudKitStore(() => nativeModule, storage.documentFiles) };
}
