import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabeledSlider } from '@/components/LabeledSlider';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACING } from '@/constants';
import { BRUSH_SIZE, type Brush } from '../config/tools';

interface BrushOptionsProps {
  brush: Brush;
  onSizeChange(size: number): void;
  onSnapChange(isSnapped: boolean): void;
}

export function BrushOptions({ brush, onSizeChange, onSnapChange }: BrushOptionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <LabeledSlider
        label={t('cutout.brushSize')}
        value={brush.size}
        min={BRUSH_SIZE.min}
        max={BRUSH_SIZE.max}
        onChange={onSizeChange}
      />
      <View style={styles.snapRow}>
        <View style={styles.snapText}>
          <Text variant="label" aria-hidden isInBar>
            {t('cutout.snap.label')}
          </Text>
          <Text variant="footnote" color="textSecondary" isInBar>
            {t(brush.isSnapped ? 'cutout.snap.on' : 'cutout.snap.off')}
          </Text>
        </View>
        <Toggle label={t('cutout.snap.label')} isOn={brush.isSnapped} onChange={onSnapChange} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  snapRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  snapText: { flex: 1 },
});
