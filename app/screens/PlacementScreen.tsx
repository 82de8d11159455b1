import { StickerPlacement } from '@/features/placement/StickerPlacement';
import type { ScreenProps } from '../routes';

export function PlacementScreen({ route }: ScreenProps<'Placement'>) {
  return <StickerPlacement {...route.params} />;
}
