import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

// STARTER
export function LegalDocument(_props: { document: 'privacy' | 'terms' }) {
  return (
    <Screen>
      <ScreenHeader title="Legal" />
    </Screen>
  );
}
