import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SWATCH_COLORS } from '@/constants';
import { createThemedStyles } from '@/context/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, disabled, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 50,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.trackInactive,
  },
  trackOn: { backgroundColor: colors.track },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: SWATCH_COLORS.white,
    boxShadow: SHADOWS.card,
  },
}));
