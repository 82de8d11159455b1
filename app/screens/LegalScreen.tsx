import { LegalDocument } from '@/features/settings/LegalDocument';
import type { ScreenProps } from '../routes';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  return <LegalDocument {...route.params} />;
}
