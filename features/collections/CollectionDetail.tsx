import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function CollectionDetail(_props: { collectionId: string }) {
  return (
    <Screen>
      <ScreenHeader title="CollectionDetail" />
    </Screen>
  );
}
