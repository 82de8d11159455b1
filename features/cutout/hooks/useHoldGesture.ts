import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/domain/geometry';
import { HOLD_DURATION_MS } from '../config/tools';
import { isInsidePhoto, toPhotoPoint, type Viewport } from '../utils/viewport';

// The ring is a progress indicator: with Reduce Motion it would otherwise be full at once.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const MAX_FINGER_DRIFT = 12;

interface HoldGestureOptions {
  isEnabled: boolean;
  viewport: SharedValue<Viewport>;
  photoSize: Size;
  /** `point` is in photo pixels. */
  onHold(point: Point): void;
}

export interface Hold {
  /** The stage position of the last press. */
  position: SharedValue<Point>;
  /** Rises from 0 to 1 while the finger is held. */
  progress: SharedValue<number>;
  isPressed: SharedValue<boolean>;
}

export function useHoldGesture({ isEnabled, viewport, photoSize, onHold }: HoldGestureOptions) {
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const progress = useSharedValue(0);
  const isPressed = useSharedValue(false);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('hold')
        .enabled(isEnabled)
        .minDuration(HOLD_DURATION_MS)
        .maxDistance(MAX_FINGER_DRIFT)
        .onTouchesDown(({ numberOfTouches, changedTouches: [{ x, y }] }) => {
          const isOnPhoto = isInsidePhoto(toPhotoPoint(viewport.get(), { x, y }), photoSize);
          isPressed.set(numberOfTouches === 1 && isOnPhoto);
          if (!isPressed.get()) return;
          position.set({ x, y });
          progress.set(0);
          progress.set(withTiming(1, FILL_TIMING));
        })
        .onStart(() => {
          if (isPressed.get()) scheduleOnRN(onHold, toPhotoPoint(viewport.get(), position.get()));
          isPressed.set(false);
        })
        .onFinalize(() => isPressed.set(false)),
    [isEnabled, isPressed, onHold, photoSize, position, progress, viewport],
  );

  const hold: Hold = { position, progress, isPressed };
  return { gesture, hold };
}
