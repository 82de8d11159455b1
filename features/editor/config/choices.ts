import { FILTER_IDS, FILTER_TIERS } from '@/domain/filterTiers';
import {
  MAX_OUTLINE_WIDTH,
  STICKER_FRAMES,
  STICKER_MATERIALS,
  type StickerStyle,
} from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';

export interface StyleChoice<Id extends string> {
  id: Id;
  tier: 'free' | 'pro';
  /** The style of the choice's thumbnail. */
  previewStyle: StickerStyle;
}

/** Separates a white border or card from the light tile behind it. */
const LIFTED_STYLE: StickerStyle = { ...DEFAULT_STYLE, shadowOpacity: 0.3 };

export const FILTER_CHOICES = FILTER_IDS.map((id) => ({
  id,
  tier: FILTER_TIERS[id],
  previewStyle: { ...DEFAULT_STYLE, filterId: id },
})) satisfies StyleChoice<string>[];

export const FRAME_CHOICES = STICKER_FRAMES.map((id) => ({
  id,
  tier: id === 'none' ? 'free' : 'pro',
  previewStyle: { ...LIFTED_STYLE, frame: id },
})) satisfies StyleChoice<string>[];

export const MATERIAL_CHOICES = STICKER_MATERIALS.map((id) => ({
  id,
  tier: id === 'none' ? 'free' : 'pro',
  previewStyle: { ...LIFTED_STYLE, outlineWidth: MAX_OUTLINE_WIDTH, material: id },
})) satisfies StyleChoice<string>[];
