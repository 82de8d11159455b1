import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function OriginalPhoto(_props: { stickerId: string }) {
  return (
    <Screen>
      <ScreenHeader title="OriginalPhoto" />
    </Screen>
  );
}
