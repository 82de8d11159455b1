export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest system text scale for content, and for labels in bars of fixed width. */
export const MAX_FONT_SCALE = { content: 2, bar: 1.3 } as const;
