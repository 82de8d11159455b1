import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function CollectionList() {
  return (
    <Screen>
      <ScreenHeader title="Collections" />
    </Screen>
  );
}
