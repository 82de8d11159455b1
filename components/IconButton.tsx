import { MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'surface' | 'muted' | 'plain' | 'active';
}

export function IconButton({ icon, label, variant = 'surface', style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} color={variant === 'active' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
  active: { backgroundColor: colors.primary },
}));
