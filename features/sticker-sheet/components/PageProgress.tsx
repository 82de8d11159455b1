import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';

interface PageProgressProps {
  drawnCount: number;
  stickerCount: number;
  onCancel(): void;
}

export function PageProgress({ drawnCount, stickerCount, onCancel }: PageProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('collections.sheet.progress', { current: drawnCount, total: stickerCount });
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stickerCount}
        aria-valuenow={drawnCount}
        style={styles.progress}
      >
        <Text variant="label">{label}</Text>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * drawnCount) / stickerCount}%` }]} />
        </View>
      </View>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.sm },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.trackInactive },
  fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.track },
}));
