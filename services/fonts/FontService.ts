export interface FontAsset {
  /** The font file's name without its extension. */
  family: string;
  /** The value of the file's `require` call. */
  assetId: number;
}

export interface FontService {
  readFont(font: FontAsset): Promise<Uint8Array>;
  /** Fonts for characters that the bundled fonts lack. Empty on phones, which have system fonts. */
  listFallbackFonts(text: string): FontAsset[];
}
