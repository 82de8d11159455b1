import { isFreeFilter } from './filterTiers';
import type { StickerStyle } from './records';

/** In style units, on each axis and in both directions. */
export const MAX_SHADOW_OFFSET = 24;

export const DEFAULT_STYLE: StickerStyle = {
  filterId: 'original',
  outlineWidth: 0,
  outlineColor: '#FFFFFF',
  shadowOpacity: 0,
  shadowOffset: { x: 6, y: 10 },
  text: null,
  textFont: 'rounded',
  frame: 'none',
  material: 'none',
};

/** Returns the text as it is drawn: one paragraph, or an empty string. */
export function getVisibleText({ text }: StickerStyle): string {
  return (text ?? '').replace(/\s+/g, ' ').trim();
}

/** Only visible styling counts: an outline color with width 0 changes no pixel. */
export function hasProStyling(style: StickerStyle): boolean {
  return (
    !isFreeFilter(style.filterId) ||
    style.outlineWidth > 0 ||
    style.shadowOpacity > 0 ||
    getVisibleText(style) !== '' ||
    style.frame !== 'none' ||
    style.material !== 'none'
  );
}

export function removeProStyling({ filterId }: StickerStyle): StickerStyle {
  return isFreeFilter(filterId) ? { ...DEFAULT_STYLE, filterId } : DEFAULT_STYLE;
}

/** Returns the value for `Sticker.style`: null for a plain cutout. */
export function normalizeStyle(style: StickerStyle): StickerStyle | null {
  if (hasProStyling(style)) return style;
  return style.filterId === DEFAULT_STYLE.filterId ? null : removeProStyling(style);
}

export function areStylesEqual(first: StickerStyle, second: StickerStyle): boolean {
  return (Object.keys(DEFAULT_STYLE) as (keyof StickerStyle)[]).every(
    (field) => JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}
