import type { PngFile, SharingService } from '@/services/sharing/SharingService';

export interface FakeSharing extends SharingService {
  sharedFiles: PngFile[];
  savedFiles: PngFile[];
  copiedFiles: PngFile[];
  photosAccess: 'granted' | 'denied';
}

/** Records the files that leave the app. */
export function createFakeSharing(): FakeSharing {
  const fake: FakeSharing = {
    sharedFiles: [],
    savedFiles: [],
    copiedFiles: [],
    photosAccess: 'granted',
    sharePng: async (file) => void fake.sharedFiles.push(file),
    async saveToPhotos(file) {
      if (fake.photosAccess === 'denied') return 'denied';
      fake.savedFiles.push(file);
      return 'saved';
    },
    copyToClipboard: async (file) => void fake.copiedFiles.push(file),
  };
  return fake;
}
