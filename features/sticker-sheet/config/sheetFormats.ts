/** In millimeters. */
export const PAPER_SIZES = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

/** The longer side of a printed sticker, in millimeters. */
export const STICKER_SIDES = { small: 35, medium: 45, large: 60 };

export type PaperName = keyof typeof PAPER_SIZES;
export type StickerSizeName = keyof typeof STICKER_SIDES;

export const PAPER_NAMES = Object.keys(PAPER_SIZES) as PaperName[];
export const STICKER_SIZE_NAMES = Object.keys(STICKER_SIDES) as StickerSizeName[];

export interface SheetFormat {
  paper: PaperName;
  stickerSize: StickerSizeName;
}

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaper(regionCode: string | null): PaperName {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}
