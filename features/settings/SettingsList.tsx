import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function SettingsList() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
