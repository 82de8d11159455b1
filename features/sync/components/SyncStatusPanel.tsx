import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants';
import { useTheme } from '@/context/theme';
import type { CloudProvider } from '@/services/sync/SyncPlatform';
import type { SyncState } from '@/stores/sync/syncStore';
import { STATUS_APPEARANCES, STATUS_TONES, type PanelStatus } from '../config/statusAppearances';
import { useStatusAction } from '../hooks/useStatusAction';
import { describeStatus } from '../utils/describeStatus';

interface SyncStatusPanelProps {
  status: PanelStatus;
  state: SyncState;
  provider: CloudProvider;
}

export function SyncStatusPanel({ status, state, provider }: SyncStatusPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useStatusAction();
  const { icon, tone, action: defaultAction } = STATUS_APPEARANCES[status];
  // Android signs in from within the app. iOS does so only in the system's settings.
  const action = status === 'noAccount' && provider === 'googleDrive' ? 'connect' : defaultAction;
  const providerName = t(`sync.provider.${provider}`);
  const isSyncing = status === 'syncing';
  const progress = isSyncing ? state.progress : null;

  return (
    <View style={[styles.panel, { backgroundColor: colors[STATUS_TONES[tone].fill] }]}>
      <View style={styles.summary}>
        <View aria-hidden style={styles.icon}>
          {isSyncing ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name={icon} color={STATUS_TONES[tone].icon} />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="bodyStrong" aria-live="polite">
            {t(`sync.${status}.title`, { provider: providerName })}
          </Text>
          <Text variant="footnote">{describeStatus(status, state, provider)}</Text>
          {status === 'upToDate' && state.skippedCount > 0 && (
            <Text variant="footnote">
              {t('sync.skipped', { count: state.skippedCount, provider: providerName })}
            </Text>
          )}
        </View>
      </View>
      {progress && <ProgressBar label={t('sync.syncing.title')} {...progress} />}
      {action && !progress && (
        <Button
          label={t(`sync.action.${action}`)}
          variant={action === 'getPro' ? 'pro' : 'surface'}
          disabled={isSyncing}
          onPress={() => runAction(action)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.md },
  summary: { flexDirection: 'row', gap: SPACING.sm },
  icon: { width: 24, height: 22, justifyContent: 'center', alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  button: { minHeight: MIN_TOUCH_SIZE },
});
