import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { LANGUAGES } from '@/i18n/languages';
import { createStoredValue, type KeyValueStorage } from '@/services/keyValue/KeyValueStorage';

const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  /** The camera that the shelf shows. */
  currentCameraId: z.string().nullable(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(storage: KeyValueStorage) {
  const storedPreferences = createStoredValue(storage, 'preferences', preferencesSchema);
  const store = createStore<Preferences>(() => ({
    language: 'system',
    appearance: 'system',
    currentCameraId: null,
  }));

  /** Applies at once, and rejects if the preferences could not be stored. */
  function updatePreferences(fields: Partial<Preferences>): Promise<void> {
    store.setState(fields);
    return storedPreferences.writeValue(store.getState());
  }

  return {
    ...store,
    updatePreferences,
    async loadPreferences(): Promise<void> {
      store.setState((await storedPreferences.readValue()) ?? {});
    },
    /** A failed write only changes which camera the next launch shows, so it is not reported. */
    selectCamera(currentCameraId: string): void {
      updatePreferences({ currentCameraId }).catch(console.warn);
    },
  };
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;
