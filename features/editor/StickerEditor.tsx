import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function StickerEditor() {
  return (
    <Screen>
      <ScreenHeader title="Editor" />
    </Screen>
  );
}
