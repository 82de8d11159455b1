import { Asset } from 'expo-asset';
import type { StorageServices } from '../AppServices';
import type { FontService } from './FontService';

export function createDeviceFonts({ cacheFiles }: StorageServices): FontService {
  return {
    async readFont({ family, assetId }) {
      // In a release build, this copies the file out of the app package without a network.
      const { localUri } = await Asset.fromModule(assetId).downloadAsync();
      if (!localUri) throw new Error(`Font asset "${family}" has no localUri.`);
      return cacheFiles.readUri(localUri);
    },
    listFallbackFonts: () => [],
  };
}
