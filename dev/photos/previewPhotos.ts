import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhotoOrigin } from '@/domain/records';
import type { PhotoService } from '@/services/photos/PhotoService';
import { decodeBrowserPhoto, readImageSize } from './browserDecoder';

export interface ChooserRequest {
  origin: PhotoOrigin;
  /** Null cancels. */
  choosePhoto(uri: string | null): void;
}

export interface PreviewPhotos extends PhotoService {
  store: StoreApi<{
    cameraAccess: 'granted' | 'denied' | 'unavailable';
    /** Set while `PhotoChooser` is open. */
    request: ChooserRequest | null;
  }>;
}

/** `PhotoChooser` stands in for both the camera and the library picker. */
export function createPreviewPhotos(): PreviewPhotos {
  const store: PreviewPhotos['store'] = createStore(() => ({
    cameraAccess: 'granted',
    request: null,
  }));

  function openChooser(origin: PhotoOrigin): Promise<string | null> {
    return new Promise<string | null>((choosePhoto) =>
      store.setState({ request: { origin, choosePhoto } }),
    ).finally(() => store.setState({ request: null }));
  }

  return {
    store,
    async pickPhoto(origin) {
      const { cameraAccess } = store.getState();
      if (origin === 'camera' && cameraAccess !== 'granted') {
        return { status: cameraAccess === 'denied' ? 'cameraDenied' : 'cameraUnavailable' };
      }
      const uri = await openChooser(origin);
      if (uri === null) return { status: 'cancelled' };
      const takenAt = origin === 'camera' ? Date.now() : null;
      return { status: 'picked', photo: { ...(await readImageSize(uri)), uri, origin, takenAt } };
    },
    getPendingPhoto: async () => null,
    releasePhoto: async ({ uri }) => URL.revokeObjectURL(uri),
    decodePhoto: decodeBrowserPhoto,
    openSettings: async () =>
      alert('A phone opens its settings here. In the preview, use the dev menu’s permissions.'),
  };
}
