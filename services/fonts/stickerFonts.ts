import { Bangers_400Regular } from '@expo-google-fonts/bangers/400Regular';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import type { FontAsset } from './FontService';

/** The fonts of sticker text, by `StickerStyle.textFont`. */
export const STICKER_FONTS = {
  rounded: { family: 'Nunito_900Black', assetId: Nunito_900Black },
  marker: { family: 'Caveat_700Bold', assetId: Caveat_700Bold },
  script: { family: 'Pacifico_400Regular', assetId: Pacifico_400Regular },
  comic: { family: 'Bangers_400Regular', assetId: Bangers_400Regular },
  serif: { family: 'DMSerifDisplay_400Regular', assetId: DMSerifDisplay_400Regular },
} satisfies Record<string, FontAsset>;

export type FontId = keyof typeof STICKER_FONTS;

export const FONT_IDS = Object.keys(STICKER_FONTS) as FontId[];

/** A style that was synced from a newer version can name a font that this one lacks. */
export function resolveFontId(textFont: string): FontId {
  return FONT_IDS.find((id) => id === textFont) ?? 'rounded';
}
