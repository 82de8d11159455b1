import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import { LIBRARY_DIRECTORIES } from '@/domain/paths';
import type { FileStorage } from '@/services/files/FileStorage';

/** A sync changes the library many times, and measuring visits every file. */
const REMEASURE_DELAY_MS = 2000;

/** Sizes in bytes. `stickers` includes masks and thumbnails. */
export type StorageUsage = Record<'stickers' | 'photos', number>;

async function measureStorage(files: FileStorage): Promise<StorageUsage> {
  const { photos, ...stickerDirectories } = LIBRARY_DIRECTORIES;
  const [photoSize, ...stickerSizes] = await Promise.all(
    [photos, ...Object.values(stickerDirectories)].map((name) => files.getDirectorySize(name)),
  );
  return { photos: photoSize, stickers: stickerSizes.reduce((sum, size) => sum + size) };
}

/** Measures the library's files, and again after the library has changed. */
export function useStorageUsage() {
  const { documentFiles } = useServices();
  const { library } = useStores();
  const [usage, setUsage] = useState<StorageUsage | 'measuring' | 'failed'>('measuring');

  const updateUsage = useCallback(() => {
    measureStorage(documentFiles).then(setUsage, () => setUsage('failed'));
  }, [documentFiles]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    updateUsage();
    const unsubscribe = library.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(updateUsage, REMEASURE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [library, updateUsage]);

  return { usage, updateUsage };
}
