import type { StorageServices } from '@/services/AppServices';
import type { FontService } from '@/services/fonts/FontService';

export type PreviewFonts = FontService;

export function createPreviewFonts(_storage: StorageServices): PreviewFonts {
  return {} as PreviewFonts; // STARTER
}
