import { LicenseList } from '@/features/settings/LicenseList';

export function LicensesScreen() {
  return <LicenseList />;
}
