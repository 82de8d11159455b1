import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SWATCH_COLORS, type SwatchName } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Touchable } from './Touchable';

interface SwatchProps {
  label: string;
  color?: string;
  isSelected: boolean;
  onPress(): void;
  children?: ReactNode;
}

export function Swatch({ label, color, isSelected, onPress, children }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.fill, { backgroundColor: color }]}>{children}</View>
    </Touchable>
  );
}

interface SwatchPickerProps {
  label: string;
  swatchNames: readonly SwatchName[];
  selectedColor: string;
  onSelect(color: string): void;
  /** Extra swatches after the named ones. */
  children?: ReactNode;
}

export function SwatchPicker({
  label,
  swatchNames,
  selectedColor,
  onSelect,
  children,
}: SwatchPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {swatchNames.map((name) => (
        <Swatch
          key={name}
          label={t(`common.color.${name}`)}
          color={SWATCH_COLORS[name]}
          isSelected={SWATCH_COLORS[name] === selectedColor.toUpperCase()}
          onPress={() => onSelect(SWATCH_COLORS[name])}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0 },
  row: { flexGrow: 1, justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  selectedRing: { borderColor: colors.primary },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: 'rgba(128, 128, 128, 0.45)',
    borderRadius: RADIUS.pill,
  },
}));
