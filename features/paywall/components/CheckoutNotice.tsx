import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { useTheme } from '@/context/theme';
import { STORE_NAME } from '@/services/billing/platformStore';

const NOTICES = {
  pending: { icon: 'clock', isError: false },
  nothingToRestore: { icon: 'info', isError: false },
  pricesUnavailable: { icon: 'wifi-off', isError: false },
  purchaseFailed: { icon: 'alert-circle', isError: true },
  restoreFailed: { icon: 'alert-circle', isError: true },
} satisfies Record<string, { icon: IconName; isError: boolean }>;

type NoticeKind = keyof typeof NOTICES;

export function isNoticeKind(status: string): status is NoticeKind {
  return status in NOTICES;
}

export function CheckoutNotice({ kind }: { kind: NoticeKind }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, isError } = NOTICES[kind];
  const color = isError ? 'dangerText' : 'text';
  const backgroundColor = isError ? colors.dangerTint : colors.surfaceMuted;
  const message = t(`paywall.notice.${kind}`, { store: STORE_NAME });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="footnote" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  message: { flex: 1 },
});
