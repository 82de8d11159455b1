import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants';

interface PageProgressProps {
  drawnCount: number;
  stickerCount: number;
  onCancel(): void;
}

export function PageProgress({ drawnCount, stickerCount, onCancel }: PageProgressProps) {
  const { t } = useTranslation();
  const label = t('collections.sheet.progress', { current: drawnCount, total: stickerCount });
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <ProgressBar label={label} completedCount={drawnCount} totalCount={stickerCount} />
      </View>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.sm },
});
