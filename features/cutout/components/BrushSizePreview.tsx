import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SWATCH_COLORS } from '@/constants';

const VISIBLE_DURATION_MS = 1200;

/** Shows the brush at its real size in the middle of the stage after each change of `size`. */
export function BrushSizePreview({ size }: { size: number }) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const previousSize = useRef(size);

  useEffect(() => {
    if (size === previousSize.current) return;
    previousSize.current = size;
    opacity.set(1);
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0), ReduceMotion.Never));
  }, [opacity, size]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.container, fadeStyle]}>
      <View style={[styles.circle, { width: size, height: size }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  circle: {
    borderWidth: 2,
    borderColor: SWATCH_COLORS.white,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.35)',
    boxShadow: '0 0 6px rgba(0, 0, 0, 0.6)',
  },
});
