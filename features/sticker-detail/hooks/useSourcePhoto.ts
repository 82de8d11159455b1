import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';
import { useLibrary } from '@/context/stores';
import type { SourcePhoto, Sticker } from '@/domain/records';

/** Returns null if the photo's record or file is missing. The file is assumed until checked. */
export function useSourcePhoto(sticker: Sticker): SourcePhoto | null {
  const { documentFiles } = useServices();
  const sourcePhoto = useLibrary((library) => library.sourcePhotos.get(sticker.sourcePhotoId));
  const [hasFile, setHasFile] = useState(true);

  useEffect(() => {
    if (sourcePhoto) documentFiles.hasFile(sourcePhoto.localPath).then(setHasFile, console.warn);
  }, [documentFiles, sourcePhoto]);

  return sourcePhoto && hasFile ? sourcePhoto : null;
}
