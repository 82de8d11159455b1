import { isStorageFullError } from '@/services/files/isStorageFullError';
import { i18n } from './index';

/** Returns the message that users see for a failed action. */
export function describeError(error: unknown): string {
  return i18n.t(isStorageFullError(error) ? 'common.error.storageFull' : 'common.error.unknown');
}
