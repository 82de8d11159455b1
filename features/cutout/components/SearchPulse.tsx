import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { RADIUS, SWATCH_COLORS } from '@/constants';
import type { Point } from '@/domain/geometry';
import { HOLD_RING_RADIUS } from '../scene/HoldRing';
import type { Viewport } from '../utils/viewport';

const PULSE_TIMING = { duration: 1000, easing: Easing.out(Easing.quad) };

interface SearchPulseProps {
  /** In photo pixels. */
  point: Point;
  viewport: SharedValue<Viewport>;
}

/** A ring that spreads from `point`. It is a view, so it animates without redrawing the photo. */
export function SearchPulse({ point, viewport }: SearchPulseProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, PULSE_TIMING), -1)), [progress]);

  const pulseStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return {
      opacity: 1 - progress.get(),
      transform: [
        { translateX: x + point.x * scale },
        { translateY: y + point.y * scale },
        { scale: 1 + progress.get() },
      ],
    };
  });

  return <Animated.View style={[styles.ring, pulseStyle]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -HOLD_RING_RADIUS,
    top: -HOLD_RING_RADIUS,
    width: 2 * HOLD_RING_RADIUS,
    height: 2 * HOLD_RING_RADIUS,
    borderWidth: 2,
    borderColor: SWATCH_COLORS.white,
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
    pointerEvents: 'none',
  },
});
