import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function StickerPlacement(_props: { stickerId: string }) {
  return (
    <Screen>
      <ScreenHeader title="Placement" />
    </Screen>
  );
}
