import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { NotoSansKR_600SemiBold } from '@expo-google-fonts/noto-sans-kr/600SemiBold';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { FontAsset } from '@/services/fonts/FontService';

const FALLBACK_FONTS: (FontAsset & { pattern: RegExp })[] = [
  {
    family: 'NotoColorEmoji_400Regular',
    assetId: NotoColorEmoji_400Regular,
    pattern: /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u,
  },
  {
    family: 'Inter_600SemiBold',
    assetId: Inter_600SemiBold,
    pattern: /[\u0100-\u052F\u1E00-\u22FF]/,
  },
  {
    family: 'NotoSansArabic_600SemiBold',
    assetId: NotoSansArabic_600SemiBold,
    pattern: /[\u0600-\u06FF]/,
  },
  {
    family: 'NotoSansHebrew_600SemiBold',
    assetId: NotoSansHebrew_600SemiBold,
    pattern: /[\u0590-\u05FF]/,
  },
  {
    family: 'NotoSansSC_600SemiBold',
    assetId: NotoSansSC_600SemiBold,
    pattern: /[\u3000-\u9FFF\uFF00-\uFFEF]/,
  },
  {
    family: 'NotoSansKR_600SemiBold',
    assetId: NotoSansKR_600SemiBold,
    pattern: /[\u3130-\u318F\uAC00-\uD7AF]/,
  },
];

/** Stands in for a phone's system fonts, which CanvasKit does not have. */
export function listFallbackFonts(text: string): FontAsset[] {
  return FALLBACK_FONTS.filter(({ pattern }) => pattern.test(text));
}
