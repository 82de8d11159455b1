import type { StorageServices } from '@/services/AppServices';
import type { FontService } from '@/services/fonts/FontService';

export type TestFonts = FontService;

export function createTestFonts(_storage: StorageServices): TestFonts {
  return {} as TestFonts; // STARTER
}
