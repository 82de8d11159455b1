import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** `muted` is for a chip on a surface. */
  variant?: 'surface' | 'muted';
  /** Limits text scaling in a panel that cannot grow. */
  isInBar?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  variant = 'surface',
  isInBar,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const lineCount = useHasLargeText() ? 2 : 1;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, styles[variant], isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={lineCount}
          isInBar={isInBar}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 260, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  muted: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
