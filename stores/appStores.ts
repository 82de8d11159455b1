import { memoizeByIdentity } from '@/domain/selectors';
import { applyLanguage, i18n } from '@/i18n';
import type { AppServices } from '@/services/AppServices';
import { createDraftStore, type DraftStore } from './draftStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createLibraryDatabase } from './library/libraryDatabase';
import { createLibraryStore, type LibraryStore } from './library/libraryStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSyncStore, type SyncStore } from './sync/syncStore';

export interface AppStores {
  draft: DraftStore;
  entitlement: EntitlementStore;
  library: LibraryStore;
  preferences: PreferencesStore;
  sync: SyncStore;
}

function getCameraName(cameraNumber: number): string {
  return cameraNumber === 1
    ? i18n.t('common.firstCameraName')
    : i18n.t('common.numberedCameraName', { number: cameraNumber });
}

/** Returns the one set of stores that belongs to `services`. */
export const getStores = memoizeByIdentity((services: AppServices): AppStores => {
  const entitlement = createEntitlementStore(services);
  const library = createLibraryStore({
    database: createLibraryDatabase(services.keyValueStorage),
    documentFiles: services.documentFiles,
    isPro: () => entitlement.getState().isPro,
    isSyncEnabled: (): boolean => sync.getState().enabled,
    getCameraName,
  });
  const sync: SyncStore = createSyncStore(services, library, entitlement);
  return {
    draft: createDraftStore(services),
    entitlement,
    library,
    preferences: createPreferencesStore(services.keyValueStorage),
    sync,
  };
});

/** Reads what the first frame needs. Writes nothing unless every read succeeded. */
export async function loadStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.preferences.loadPreferences(),
    stores.library.loadRecords(),
    stores.draft.loadDraft(),
    stores.entitlement.loadEntitlement(),
    stores.sync.loadSyncState(),
  ]);
  await applyLanguage(stores.preferences.getState().language);
  await stores.library.ensureCamera();
}
