import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PngFile, SharingService } from '@/services/sharing/SharingService';

export interface PreviewSharing extends SharingService {
  store: StoreApi<{ photosAccess: 'granted' | 'denied' }>;
}

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function createBlob({ bytes }: PngFile): Blob {
  return new Blob([bytes.slice()], { type: 'image/png' });
}

function downloadFile(file: PngFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(createBlob(file));
  link.download = file.fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** A download stands in for the share sheet and for the photo library. */
export function createPreviewSharing(): PreviewSharing {
  const store: PreviewSharing['store'] = createStore(() => ({ photosAccess: 'granted' }));
  return {
    store,
    sharePng: async (file) => downloadFile(file),
    async saveToPhotos(file) {
      if (store.getState().photosAccess === 'denied') return 'denied';
      downloadFile(file);
      return 'saved';
    },
    copyToClipboard: (file) =>
      navigator.clipboard.write([new ClipboardItem({ 'image/png': createBlob(file) })]),
  };
}
