import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function Paywall() {
  return (
    <Screen>
      <ScreenHeader title="Paywall" />
    </Screen>
  );
}
