import { Asset } from 'expo-asset';
import type { FontService } from '@/services/fonts/FontService';
import { listFallbackFonts } from './fallbackFonts';

export function createPreviewFonts(): FontService {
  return {
    async readFont({ assetId }) {
      const response = await fetch(Asset.fromModule(assetId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    listFallbackFonts,
  };
}
