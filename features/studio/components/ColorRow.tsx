import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Swatch, SwatchPicker } from '@/components/SwatchPicker';
import { Text } from '@/components/Text';
import { RADIUS, SPACING, SWATCH_COLORS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { SWATCH_NAMES, type ColorField } from '../config/swatches';

interface ColorRowProps {
  field: ColorField;
  color: string;
  onSelect(color: string): void;
  onCustomPress(): void;
}

const SPECTRUM = [
  SWATCH_COLORS.red,
  SWATCH_COLORS.yellow,
  SWATCH_COLORS.sage,
  SWATCH_COLORS.blue,
] as const;

export function ColorRow({ field, color, onSelect, onCustomPress }: ColorRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`studio.${field}`);
  const isCustom = SWATCH_NAMES[field].every((name) => SWATCH_COLORS[name] !== color.toUpperCase());
  return (
    <View style={styles.row}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <SwatchPicker
        label={label}
        swatchNames={SWATCH_NAMES[field]}
        selectedColor={color}
        onSelect={onSelect}
      >
        <Swatch
          label={t('common.color.custom')}
          color={color}
          isSelected={isCustom}
          onPress={onCustomPress}
        >
          {!isCustom && (
            <LinearGradient
              colors={SPECTRUM}
              start={[0, 0]}
              end={[1, 1]}
              style={StyleSheet.absoluteFill}
            />
          )}
          <View style={styles.customBadge}>
            <Icon name={isCustom ? 'edit-2' : 'plus'} size={12} />
          </View>
        </Swatch>
      </SwatchPicker>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.xs },
  customBadge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
