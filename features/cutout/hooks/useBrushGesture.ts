import { useMemo } from 'react';
import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/domain/geometry';
import type { BrushStroke } from '@/imaging/segmentation';
import type { Brush } from '../config/tools';
import { isInsidePhoto, toPhotoPoint, type Viewport } from '../utils/viewport';

/** In screen points. Closer samples add nothing to a stroke. */
const MIN_POINT_DISTANCE = 2;
/** A second finger within either limit starts a pinch. After both, it ends a deliberate stroke. */
const PINCH_LIMITS = { delayMs: 400, strokeLength: 60 };

interface BrushGestureOptions {
  /** Null disables the gesture. */
  brush: Brush | null;
  viewport: SharedValue<Viewport>;
  photoSize: Size;
  onStroke(stroke: BrushStroke): void;
}

export interface LiveStroke {
  /** The stage position of the finger that is drawing, or null. */
  finger: SharedValue<Point | null>;
  /** In photo pixels. They remain after the finger lifts, until the canvas shows the stroke. */
  points: SharedValue<Point[]>;
}

interface StrokeProgress extends LiveStroke {
  startTime: SharedValue<number>;
  /** In screen points. */
  strokeLength: SharedValue<number>;
}

function createBrushGesture(
  { brush, viewport, photoSize, onStroke }: BrushGestureOptions,
  { finger, points, startTime, strokeLength }: StrokeProgress,
) {
  function endStroke(shouldCommit: boolean) {
    'worklet';
    if (!finger.get()) return;
    finger.set(null);
    const radius = (brush?.size ?? 0) / 2 / viewport.get().scale;
    const isOnPhoto = points.get().some((point) => isInsidePhoto(point, photoSize, radius));
    if (brush && shouldCommit && isOnPhoto) {
      scheduleOnRN(onStroke, { mode: brush.mode, points: points.get(), radius });
    } else {
      points.set([]);
    }
  }

  return Gesture.Pan()
    .withTestId('brush')
    .enabled(brush !== null)
    .minDistance(0)
    .onTouchesDown(({ numberOfTouches, changedTouches: [{ x, y }] }) => {
      if (numberOfTouches > 1) {
        const isLate = Date.now() - startTime.get() > PINCH_LIMITS.delayMs;
        endStroke(isLate && strokeLength.get() > PINCH_LIMITS.strokeLength);
        return;
      }
      startTime.set(Date.now());
      strokeLength.set(0);
      finger.set({ x, y });
      points.set([toPhotoPoint(viewport.get(), { x, y })]);
    })
    .onTouchesMove(({ changedTouches: [{ x, y }] }) => {
      const lastPosition = finger.get();
      if (!lastPosition) return;
      const distance = Math.hypot(x - lastPosition.x, y - lastPosition.y);
      if (distance < MIN_POINT_DISTANCE) return;
      strokeLength.set(strokeLength.get() + distance);
      finger.set({ x, y });
      points.set([...points.get(), toPhotoPoint(viewport.get(), { x, y })]);
    })
    .onFinalize(({ state }) => endStroke(state !== State.CANCELLED));
}

/** Collects a stroke on the UI thread, and calls `onStroke` once when it ends. */
export function useBrushGesture(options: BrushGestureOptions) {
  const finger = useSharedValue<Point | null>(null);
  const points = useSharedValue<Point[]>([]);
  const startTime = useSharedValue(0);
  const strokeLength = useSharedValue(0);
  const liveStroke: LiveStroke = useMemo(() => ({ finger, points }), [finger, points]);
  const gesture = createBrushGesture(options, { finger, points, startTime, strokeLength });
  return { gesture, liveStroke };
}
