import { Skia } from '@shopify/react-native-skia';
import { runWithResources } from './resources';

/** A typeface provider that reads and registers each family once. */
export function createFontRegistry() {
  const provider = Skia.TypefaceFontProvider.Make();
  const loadsByFamily = new Map<string, Promise<void>>();

  function registerFont(family: string, bytes: Uint8Array): void {
    runWithResources((track) => {
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(track(Skia.Data.fromBytes(bytes)));
      if (!typeface) throw new Error(`Cannot decode font "${family}" from ${bytes.length} bytes.`);
      provider.registerFont(track(typeface), family);
    });
  }

  return {
    provider,
    /** A failed load is forgotten, so the next call tries again. */
    async loadFont(family: string, readBytes: () => Promise<Uint8Array>): Promise<void> {
      const load =
        loadsByFamily.get(family) ?? readBytes().then((bytes) => registerFont(family, bytes));
      loadsByFamily.set(family, load);
      try {
        await load;
      } catch (error) {
        loadsByFamily.delete(family);
        throw error;
      }
    },
  };
}
