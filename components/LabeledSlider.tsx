import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants';
import { useTheme } from '@/context/theme';
import { Text } from './Text';

interface LabeledSliderProps {
  label: string;
  value: number;
  /** Defaults to the rounded value. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  onSlideStart?(): void;
  onSlideEnd?(value: number): void;
}

export function LabeledSlider({
  label,
  value,
  valueText = String(Math.round(value)),
  min,
  max,
  step = 1,
  onChange,
  onSlideStart,
  onSlideEnd,
}: LabeledSliderProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="label" aria-hidden isInBar style={styles.label}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.track}
        maximumTrackTintColor={colors.trackInactive}
        thumbTintColor={colors.primary}
        onValueChange={onChange}
        onSlidingStart={onSlideStart}
        onSlidingComplete={onSlideEnd}
        style={styles.slider}
      />
      <Text variant="label" align="right" aria-hidden isInBar style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 64 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  value: { minWidth: 40, fontVariant: ['tabular-nums'] },
});
