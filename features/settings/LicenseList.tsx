import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function LicenseList() {
  return (
    <Screen>
      <ScreenHeader title="Licenses" />
    </Screen>
  );
}
