import { listFallbackFonts } from '@/dev/fonts/fallbackFonts';
import type { FontService } from '@/services/fonts/FontService';
import { readFontFile } from './readFontFile';

/** Reads by family, because Jest gives every asset the same ID. */
export function createTestFonts(): FontService {
  return { readFont: ({ family }) => readFontFile(family), listFallbackFonts };
}
