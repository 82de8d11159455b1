import { StickerDetail } from '@/features/sticker-detail/StickerDetail';
import type { ScreenProps } from '../routes';

export function StickerDetailScreen({ route }: ScreenProps<'StickerDetail'>) {
  return <StickerDetail {...route.params} />;
}
