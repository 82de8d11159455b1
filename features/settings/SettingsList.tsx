import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { SyncSettings } from '@/features/sync/SyncSettings';
import { LinkRow } from './components/LinkRow';
import { PreferenceRows } from './components/PreferenceRows';
import { ScrollScreen } from './components/ScrollScreen';
import { SettingsSection } from './components/SettingsSection';
import { StorageRows } from './components/StorageRows';
import { SubscriptionCard } from './components/SubscriptionCard';

export function SettingsList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t('settings.title')}>
      <SubscriptionCard />
      <SettingsSection title={t('settings.section.sync')}>
        <SyncSettings />
      </SettingsSection>
      <SettingsSection title={t('settings.section.preferences')}>
        <PreferenceRows />
      </SettingsSection>
      <SettingsSection title={t('settings.section.storage')}>
        <StorageRows />
      </SettingsSection>
      <SettingsSection title={t('settings.section.about')}>
        <LinkRow
          icon="shield"
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <LinkRow
          icon="file-text"
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <LinkRow
          icon="code"
          label={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsSection>
      <Text variant="footnote" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollScreen>
  );
}
