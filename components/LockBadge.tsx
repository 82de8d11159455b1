import { View } from 'react-native';
import { RADIUS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Icon } from './Icon';

/** Marks its parent's top right corner as a Pro feature. */
export function LockBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge} testID="lock-badge">
      <Icon name="lock" size={10} color="onPro" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.pro,
  },
}));
