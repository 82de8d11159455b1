import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ThemeColors } from '@/constants';
import { useTheme } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  surface: { fill: 'surface', content: 'text' },
  plain: { fill: null, content: 'primary' },
  danger: { fill: 'danger', content: 'onDanger' },
  pro: { fill: 'pro', content: 'onPro' },
} satisfies Record<string, { fill: keyof ThemeColors | null; content: keyof ThemeColors }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** `compact` is for headers and bars. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={content} />}
      <Text
        variant="bodyStrong"
        color={content}
        align="center"
        isInBar={size === 'compact'}
        numberOfLines={size === 'compact' ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
