import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the checkbox role and state. */
export function CheckMark({ isChecked, style }: CheckMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked, style]}>
      {isChecked && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.track,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
