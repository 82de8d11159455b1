import { timestampSchema } from '@/domain/records';
import { createStoredValue, type KeyValueStorage } from '../keyValue/KeyValueStorage';

/** An update of Play services may fix the crash, and the app may only have been force-quit. */
export const CRASH_RETRY_DELAY_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Detects a native crash, which no `catch` sees. A marker is stored during each guarded call, so
 * a marker that a later launch finds means that the process ended inside one.
 */
export function createCrashGuard(storage: KeyValueStorage) {
  const marker = createStoredValue(storage, 'segmentationStartedAt', timestampSchema);
  let crashTime: Promise<number | null> | undefined;

  /** Resolves to null, without calling `task`, for `CRASH_RETRY_DELAY_MS` after a crash. */
  return async function runGuarded<Result>(task: () => Promise<Result>): Promise<Result | null> {
    const crashedAt = await (crashTime ??= marker.readValue());
    if (crashedAt !== null && Date.now() - crashedAt < CRASH_RETRY_DELAY_MS) return null;
    await marker.writeValue(Date.now());
    try {
      return await task();
    } finally {
      await marker.removeValue();
    }
  };
}
