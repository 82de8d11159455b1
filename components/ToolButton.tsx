import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { LockBadge } from './LockBadge';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  isActive?: boolean;
  isLocked?: boolean;
  isDestructive?: boolean;
  /** `surface` is for a button that is not on a panel. */
  variant?: 'muted' | 'surface';
}

/** A round icon above a label. */
export function ToolButton({
  icon,
  label,
  isActive,
  isLocked,
  isDestructive,
  variant = 'muted',
  style,
  ...props
}: ToolButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inactiveIconColor = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      aria-label={isLocked ? `${label}, ${t('common.pro')}` : label}
      aria-selected={isActive}
      style={[styles.button, style]}
      {...props}
    >
      <View
        style={[
          styles.circle,
          styles[variant],
          isActive && styles.active,
          isDestructive && styles.destructive,
        ]}
      >
        <Icon name={icon} color={isActive ? 'onPrimary' : inactiveIconColor} />
        {isLocked && <LockBadge />}
      </View>
      <Text variant="caption" color={isActive ? 'primary' : 'textSecondary'} align="center" isInBar>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: SPACING.xs, minWidth: MIN_TOUCH_SIZE },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  active: { backgroundColor: colors.primary },
  destructive: { backgroundColor: colors.dangerTint },
}));
