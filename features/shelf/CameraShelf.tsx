import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function CameraShelf(_props: { landingStickerId?: string }) {
  return (
    <Screen>
      <ScreenHeader title="Shelf" />
    </Screen>
  );
}
