import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function StickerDetail(_props: { stickerId: string }) {
  return (
    <Screen>
      <ScreenHeader title="StickerDetail" />
    </Screen>
  );
}
