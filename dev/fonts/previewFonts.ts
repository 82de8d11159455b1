import { Asset } from 'expo-asset';
import type { StorageServices } from '@/services/AppServices';
import type { FontService } from '@/services/fonts/FontService';
import { listFallbackFonts } from './fallbackFonts';

export function createPreviewFonts(_storage?: StorageServices): FontService {
  return {
    async readFont({ assetId }) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    listFallbackFonts,
  };
}
