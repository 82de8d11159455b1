import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function StickerGrid() {
  return (
    <Screen>
      <ScreenHeader title="StickerGrid" />
    </Screen>
  );
}
