import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ProWordmark } from '@/components/ProWordmark';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { useOverlays } from '@/context/overlays/OverlayProvider';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import { createThemedStyles, useTheme } from '@/context/theme';
import { FREE_CAMERA_LIMIT, FREE_STICKER_LIMIT } from '@/domain/limits';
import { usePaywall } from '@/features/paywall/usePaywall';
import { useAction } from '@/hooks/useAction';
import { formatDate } from '@/i18n/dates';
import { STORE_NAME } from '@/services/billing/platformStore';

function RestoreRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { entitlement } = useStores();
  const { showToast } = useOverlays();
  const [restorePurchases, isRestoring] = useAction(async () => {
    const status = await entitlement.restorePurchases().catch(() => 'restoreFailed' as const);
    if (status === 'cancelled') return;
    if (status === 'restored') return showToast(t('settings.subscription.restored'), 'success');
    const message = t(`paywall.notice.${status}`, { store: STORE_NAME });
    showToast(message, status === 'restoreFailed' ? 'error' : 'info');
  });
  return (
    <ListRow
      icon="rotate-ccw"
      label={t('settings.subscription.restore')}
      aria-busy={isRestoring}
      trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
      onPress={() => restorePurchases()}
    />
  );
}

export function SubscriptionCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { billing } = useServices();
  const { isPro, plan, expiresAt } = useStore(useStores().entitlement);
  const openPaywall = usePaywall();
  const [openManagement] = useAction(() => billing.openSubscriptionManagement());
  const [now] = useState(Date.now);

  return (
    <Card>
      <View style={styles.banner}>
        <ProWordmark />
        {isPro ? (
          <View>
            <View style={styles.status}>
              <Icon name="check-circle" size={18} />
              <Text variant="bodyStrong" style={styles.statusText}>
                {t(`settings.subscription.active.${plan ?? 'unknown'}`)}
              </Text>
            </View>
            {/* The date is in the past during a grace period, or while the store is unreachable. */}
            {expiresAt !== null && expiresAt > now && (
              <Text variant="footnote">
                {t('settings.subscription.paidThrough', { date: formatDate(expiresAt) })}
              </Text>
            )}
          </View>
        ) : (
          <>
            <Text variant="footnote">
              {t('settings.subscription.free', {
                cameraLimit: FREE_CAMERA_LIMIT,
                stickerLimit: FREE_STICKER_LIMIT,
              })}
            </Text>
            <Button
              label={t('settings.subscription.getPro')}
              variant="pro"
              onPress={() => void openPaywall({ kind: 'general' })}
              style={styles.upgradeButton}
            />
          </>
        )}
      </View>
      <View style={styles.rows}>
        {isPro && (
          <ListRow
            role="link"
            icon="credit-card"
            label={t('settings.subscription.manage')}
            trailing={<Icon name="external-link" size={18} color="textSecondary" />}
            onPress={() => openManagement()}
          />
        )}
        <RestoreRow />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.proTint,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  statusText: { flex: 1 },
  upgradeButton: { marginTop: SPACING.xs },
  rows: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
