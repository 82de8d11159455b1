import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const RISE_TIMING = { duration: 400, easing: Easing.out(Easing.back(1.6)) };
const SETTLE_DELAY_MS = 1100;
const SETTLE_TIMING = { duration: 500, easing: Easing.inOut(Easing.cubic) };
const HIGHLIGHT_TIMING = { duration: 2000, easing: Easing.inOut(Easing.quad) };

export interface LiftAnimation {
  /** 0 is flat on the photo and 1 is fully raised. */
  elevation: SharedValue<number>;
  /** Runs from 0 to 1 while the highlight travels around the contour. */
  highlightProgress: SharedValue<number>;
}

/**
 * Plays each time `liftCount` increases. The subject settles again, because the mask must line up
 * with the photo for the next hold or stroke. With Reduce Motion both values jump to their end.
 */
export function useLiftAnimation(liftCount: number, canStayRaised: boolean): LiftAnimation {
  const elevation = useSharedValue(0);
  const highlightProgress = useSharedValue(1);

  useEffect(() => {
    if (liftCount === 0) return;
    const settle = withDelay(SETTLE_DELAY_MS, withTiming(0, SETTLE_TIMING));
    elevation.set(withSequence(withTiming(1, RISE_TIMING), settle));
    highlightProgress.set(0);
    highlightProgress.set(withTiming(1, HIGHLIGHT_TIMING));
  }, [elevation, highlightProgress, liftCount]);

  useEffect(() => {
    if (!canStayRaised) elevation.set(withTiming(0, { duration: 120 }));
  }, [canStayRaised, elevation]);

  return { elevation, highlightProgress };
}
