import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HSL } from 'three';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants';
import { createThemedStyles, useTheme } from '@/context/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { convertHexToHsl, convertHslToHex } from '../utils/hsl';

interface CustomColorPanelProps {
  title: string;
  color: string;
  /** Called while a slider moves. */
  onPreview(color: string): void;
  onSelect(color: string): void;
  onClose(): void;
}

const CHANNELS = [
  { key: 'h', name: 'hue', max: 360 },
  { key: 's', name: 'saturation', max: 100 },
  { key: 'l', name: 'lightness', max: 100 },
] as const;
const TRACK_STOPS = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);
const TRACK_HEIGHT = 12;

/** Replaces the studio's pickers instead of opening a sheet, whose scrim would tint the model. */
export function CustomColorPanel({
  title,
  color,
  onPreview,
  onSelect,
  onClose,
}: CustomColorPanelProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  // A hex color cannot hold the hue of a gray, so the sliders keep their own values.
  const [hsl, setHsl] = useState(() => convertHexToHsl(color));

  function previewColor(nextHsl: HSL) {
    setHsl(nextHsl);
    onPreview(convertHslToHex(nextHsl));
  }

  function closePanel() {
    onSelect(color);
    onClose();
  }

  useBackHandler(true, closePanel);

  return (
    <>
      <View style={styles.header}>
        <View style={[styles.sample, { backgroundColor: color }]} />
        <View style={styles.fill}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {color}
          </Text>
        </View>
        <Button label={t('common.done')} size="compact" onPress={closePanel} />
      </View>
      {CHANNELS.map(({ key, name, max }) => {
        const trackHsl = key === 'h' ? { h: 0, s: 0.7, l: 0.6 } : hsl;
        const [first, second, ...rest] = TRACK_STOPS.map((value) =>
          convertHslToHex({ ...trackHsl, [key]: value }),
        );
        return (
          <View key={key} style={styles.channel}>
            <Text variant="label" aria-hidden isInBar style={styles.label}>
              {t(`studio.${name}`)}
            </Text>
            <View style={styles.fill}>
              <LinearGradient
                colors={[first, second, ...rest]}
                start={[0, 0]}
                end={[1, 0]}
                style={styles.track}
              />
              <Slider
                accessibilityLabel={t(`studio.${name}`)}
                value={Math.round(hsl[key] * max)}
                maximumValue={max}
                step={1}
                tapToSeek
                minimumTrackTintColor="transparent"
                maximumTrackTintColor="transparent"
                thumbTintColor={colors.text}
                onValueChange={(value) => previewColor({ ...hsl, [key]: value / max })}
                onSlidingComplete={(value) =>
                  onSelect(convertHslToHex({ ...hsl, [key]: value / max }))
                }
                style={styles.slider}
              />
            </View>
          </View>
        );
      })}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sample: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.trackInactive,
    borderRadius: RADIUS.pill,
  },
  fill: { flex: 1 },
  channel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: '30%' },
  track: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2,
    right: 0,
    left: 0,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  slider: { height: MIN_TOUCH_SIZE },
}));
