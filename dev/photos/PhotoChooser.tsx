import type { PreviewPhotos } from './previewPhotos';

export function PhotoChooser(_props: { photos: PreviewPhotos }) {
  return null; // STARTER
}
