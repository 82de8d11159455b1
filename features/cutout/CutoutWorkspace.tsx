import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function CutoutWorkspace() {
  return (
    <Screen>
      <ScreenHeader title="Cutout" />
    </Screen>
  );
}
