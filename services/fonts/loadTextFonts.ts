import type { StickerStyle } from '@/domain/records';
import { memoizeByIdentity } from '@/domain/selectors';
import { getVisibleText } from '@/domain/style';
import { createFontRegistry } from '@/imaging/rendering/fontRegistry';
import type { TextFonts } from '@/imaging/rendering/text';
import type { FontService } from './FontService';
import { resolveFontId, STICKER_FONTS } from './stickerFonts';

const getFontRegistry = memoizeByIdentity((_fontService: FontService) => createFontRegistry());

/** Returns the fonts that the text of `style` needs, or null without text. Each loads once. */
export async function loadTextFonts(
  fontService: FontService,
  style: StickerStyle,
): Promise<TextFonts | null> {
  const text = getVisibleText(style);
  if (!text) return null;
  const registry = getFontRegistry(fontService);
  const fonts = [
    STICKER_FONTS[resolveFontId(style.textFont)],
    ...fontService.listFallbackFonts(text),
  ];
  await Promise.all(
    fonts.map((font) => registry.loadFont(font.family, () => fontService.readFont(font))),
  );
  return { provider: registry.provider, families: fonts.map(({ family }) => family) };
}
