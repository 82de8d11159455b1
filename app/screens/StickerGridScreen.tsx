import { StickerGrid } from '@/features/sticker-grid/StickerGrid';

export function StickerGridScreen() {
  return <StickerGrid />;
}
