export interface FontService {
  /** Reads a bundled font file. `assetId` is the value of its `require` call. */
  readFont(assetId: number): Promise<Uint8Array>;
  /** Fonts for characters that the bundled fonts lack. Empty on phones, which have system fonts. */
  readFallbackFonts(text: string): Promise<{ family: string; bytes: Uint8Array }[]>;
}
