import { SettingsList } from '@/features/settings/SettingsList';

export function SettingsScreen() {
  return <SettingsList />;
}
