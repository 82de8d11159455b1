import type { SkImage } from '@shopify/react-native-skia';
import type { StickerStyle } from '@/domain/records';
import type { RenderedSticker } from '@/domain/renderedSticker';

export function renderSticker(photo: SkImage, mask: SkImage, style: StickerStyle): RenderedSticker {
  throw new Error(`STARTER: ${photo.width()} ${mask.width()} ${style.filterId}`);
}
