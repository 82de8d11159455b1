import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ListRow';
import { LockBadge } from '@/components/LockBadge';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACING } from '@/constants';
import { useServices } from '@/context/services';
import { useIsPro, useStores } from '@/context/stores';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAction } from '@/hooks/useAction';
import { SyncStatusPanel } from './components/SyncStatusPanel';

/** The rows of the Settings screen's sync card: the toggle, the status and its actions. */
export function SyncSettings() {
  const { t } = useTranslation();
  const { provider } = useServices().syncPlatform;
  const { sync } = useStores();
  const state = useStore(sync);
  const isPro = useIsPro();
  const openPaywall = usePaywall();

  const [setEnabled] = useAction(async (isEnabled: boolean) => {
    if (!isEnabled) return sync.disableSync();
    if (isPro || (await openPaywall({ kind: 'sync' })).kind === 'upgraded') await sync.enableSync();
  });

  const label = t('sync.toggle', { provider: t(`sync.provider.${provider}`) });
  const disabledHint = isPro ? t('sync.offHint') : t('sync.freeHint');
  return (
    <View style={styles.rows}>
      <ListRow
        icon="cloud"
        label={label}
        description={state.enabled ? t('sync.onHint') : disabledHint}
        trailing={
          <View>
            <Toggle label={label} isOn={state.enabled} onChange={setEnabled} />
            {!isPro && !state.enabled && <LockBadge />}
          </View>
        }
      />
      {state.status !== 'off' && (
        <SyncStatusPanel status={state.status} state={state} provider={provider} />
      )}
      <Text variant="footnote" color="textSecondary">
        {t(`sync.scope.${provider}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
