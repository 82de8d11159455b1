import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { useStores } from '@/context/stores';
import { createThemedStyles } from '@/context/theme';
import { useStorageUsage, type StorageUsage } from '../hooks/useStorageUsage';
import { formatByteCount } from '../utils/formatByteCount';

const CATEGORIES = ['stickers', 'photos'] as const;

function UsageBreakdown({ usage }: { usage: StorageUsage }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {CATEGORIES.map((category) => (
          <View key={category} style={[styles[category], { flexGrow: usage[category] }]} />
        ))}
      </View>
      {CATEGORIES.map((category) => (
        <View key={category} accessible style={styles.legendRow}>
          <View style={[styles.legendDot, styles[category]]} />
          <Text variant="footnote" style={styles.legendLabel}>
            {t(`settings.storage.${category}`)}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatByteCount(usage[category], i18n.language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function StorageRows() {
  const { t, i18n } = useTranslation();
  const { usage, updateUsage } = useStorageUsage();
  const unreadableCount = useStore(useStores().library, (state) => state.unreadableKeys.length);
  const isMeasured = typeof usage === 'object';

  return (
    <>
      <ListRow
        icon="hard-drive"
        label={t('settings.storage.used')}
        description={isMeasured ? undefined : t(`settings.storage.${usage}`)}
        trailing={
          isMeasured && <Text>{formatByteCount(usage.stickers + usage.photos, i18n.language)}</Text>
        }
        onPress={usage === 'failed' ? updateUsage : undefined}
      />
      {isMeasured && <UsageBreakdown usage={usage} />}
      {unreadableCount > 0 && (
        <ListRow
          icon="alert-triangle"
          tone="danger"
          label={t('settings.storage.unreadable', { count: unreadableCount })}
          description={t('settings.storage.unreadableNote')}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  breakdown: { gap: SPACING.sm, paddingBottom: SPACING.md },
  bar: {
    flexDirection: 'row',
    height: 10,
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  stickers: { backgroundColor: colors.track },
  photos: { backgroundColor: colors.rose },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendDot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  legendLabel: { flex: 1 },
}));
